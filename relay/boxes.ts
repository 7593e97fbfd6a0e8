import { METRES_PER_DEG, metresBetween, RAD, shareNearest } from "../src/lib";
import type { Position } from "../src/types/trip";

/** In the order that Flatbush takes. */
export type Box = [west: number, south: number, east: number, north: number];

export function boxOf(points: Position[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function widened([west, south, east, north]: Box, metres: number): Box {
  const latDeg = metres / METRES_PER_DEG;
  const lngDeg = latDeg / Math.cos(south * RAD);
  return [west - lngDeg, south - latDeg, east + lngDeg, north + latDeg];
}

export function boxRound(position: Position, metres: number): Box {
  return widened(boxOf([position]), metres);
}

/** The point of a line that is nearest to a target. It lies between point `piece` and the next. */
export function nearestOnLine(line: Position[], target: Position): { position: Position; piece: number; gapM: number } {
  let best = { piece: 0, share: 0, gapSquared: Infinity };
  for (let piece = 0; piece < line.length - 1; piece++) {
    const { share, gapSquared } = shareNearest(line[piece], line[piece + 1], target);
    if (gapSquared < best.gapSquared) best = { piece, share, gapSquared };
  }
  const { piece, share } = best;
  const [from, to = from] = [line[piece], line[piece + 1]];
  const position = sixDecimals({
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  });
  return { position, piece, gapM: metresBetween(position, target) };
}

export function sixDecimals({ lat, lng }: Position): Position {
  return { lat: Math.round(lat * 1e6) / 1e6, lng: Math.round(lng * 1e6) / 1e6 };
}

/** The item of least cost, or `undefined` if there is none. */
export function leastBy<Item>(items: Item[], costOf: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < least) [best, least] = [item, cost];
  }
  return best;
}
