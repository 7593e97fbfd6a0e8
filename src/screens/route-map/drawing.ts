import { lightOf, LIGHTS, RAD, signedDeg, type Light } from "@/lib";
import type { Leg, Position } from "@/types/trip";

// Sizes are in points on the screen.
export const LINE_WIDTH = 5;
/** A line keeps to the right of its way, so that a road that is taken twice shows both passes. */
const KEEP_RIGHT = 3;
/** A shorter piece could not be seen, and its heading would throw the line about. */
const LEAST_PIECE = 3;
const FINGER_REACH = 22;
const MAX_LAT = 85;

/** On Mercator's sheet, in degrees of longitude, which is how all three maps lie on the screen. */
export type Spot = { x: number; y: number };

export function toSpot({ lat, lng }: Position, nearLng: number): Spot {
  const y = Math.asinh(Math.tan(Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RAD)) / RAD;
  // Within half a turn of the start, so that a route over the date line stays in one piece.
  return { x: nearLng + signedDeg(lng - nearLng), y };
}

export function toPosition({ x, y }: Spot): Position {
  return { lat: Math.atan(Math.sinh(y * RAD)) / RAD, lng: x };
}

/** The route's points, each with the index of the segment that leads to it, a list for each leg. */
export type Trace = { legs: (Spot & { segment: number })[][]; lights: Light[]; min: Spot; max: Spot };

export function traceOf(legs: Leg[]): Trace {
  const { lng } = legs[0].points[0];
  const lights: Light[] = [];
  const [min, max] = [toSpot(legs[0].points[0], lng), toSpot(legs[0].points[0], lng)];
  const traced = legs.map(({ segments, points }) => {
    const line: Trace["legs"][number] = [];
    function reach(point: Position, segment: number): void {
      const { x, y } = toSpot(point, lng);
      min.x = Math.min(min.x, x);
      min.y = Math.min(min.y, y);
      max.x = Math.max(max.x, x);
      max.y = Math.max(max.y, y);
      line.push({ x, y, segment });
    }
    reach(segments[0].start, lights.length);
    for (const each of segments) {
      const segment = lights.push(lightOf(each)) - 1;
      for (let i = each.innerPoints[0]; i < each.innerPoints[1]; i++) reach(points[i], segment);
      reach(each.end, segment);
    }
    return line;
  });
  return { legs: traced, lights, min, max };
}

type Piece = { from: Spot; to: Spot; segment: number };

export type Drawing = {
  degPerPoint: number;
  /** In the order of painting. Neighbours of one colour are one line, because thousands of lines are slow. */
  layers: { light: Light; lines: Spot[][] }[];
  /** The segment that is painted at a spot, else the nearest within a finger's reach, else -1. */
  segmentAt(spot: Spot): number;
  lineOf(segment: number): Spot[];
};

/** The route as it is painted at one scale. Taps are judged on these same pieces, so they agree with the colour. */
export function drawTrace({ legs, lights }: Trace, degPerPoint: number): Drawing {
  const pieces = legs.flatMap((points) => piecesOf(points, degPerPoint));
  const lines = new Map(LIGHTS.map((light): [Light, Spot[][]] => [light, []]));
  const continues = (i: number): boolean =>
    i > 0 && pieces[i]?.from === pieces[i - 1].to && lights[pieces[i].segment] === lights[pieces[i - 1].segment];
  pieces.forEach(({ from, to, segment }, i) => {
    const own = lines.get(lights[segment])!;
    if (continues(i)) own[own.length - 1].push(to);
    else own.push([from, to]);
  });

  function segmentAt(spot: Spot): number {
    let best = { segment: -1, layer: -1, gap: FINGER_REACH };
    pieces.forEach(({ from, to, segment }, i) => {
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const share = ((spot.x - from.x) * dx + (spot.y - from.y) * dy) / (dx * dx + dy * dy) || 0;
      const along = Math.min(1, Math.max(0, share));
      const gap = Math.hypot(from.x + along * dx - spot.x, from.y + along * dy - spot.y) / degPerPoint;
      // A line's bends are round, and its ends square.
      const isPainted = gap <= LINE_WIDTH / 2 && (share === along || continues(share < 0 ? i : i + 1));
      const layer = isPainted ? LIGHTS.indexOf(lights[segment]) : -1;
      if (layer > best.layer || (layer === best.layer && gap < best.gap)) best = { segment, layer, gap };
    });
    return best.segment;
  }

  function lineOf(segment: number): Spot[] {
    // One too short to have a piece of its own shows at the next that has.
    const shown = (pieces.find((piece) => piece.segment >= segment) ?? pieces[pieces.length - 1])?.segment;
    return pieces.flatMap((piece) => (piece.segment === shown ? [piece.from, piece.to] : []));
  }

  return {
    degPerPoint,
    layers: [...lines].flatMap(([light, own]) => (own.length > 0 ? { light, lines: own } : [])),
    segmentAt,
    lineOf,
  };
}

function piecesOf(points: Trace["legs"][number], degPerPoint: number): Piece[] {
  const leastSquared = (LEAST_PIECE * degPerPoint) ** 2;
  const kept = [0];
  for (let i = 1; i < points.length; i++) {
    const last = points[kept[kept.length - 1]];
    const squared = (points[i].x - last.x) ** 2 + (points[i].y - last.y) ** 2;
    if (squared >= leastSquared || i === points.length - 1) kept.push(i);
  }
  const shifted = kept.map((index, i) => {
    const [before, after] = [points[kept[i - 1] ?? index], points[kept[i + 1] ?? index]];
    const [dx, dy] = [after.x - before.x, after.y - before.y];
    const scale = (KEEP_RIGHT * degPerPoint) / (Math.hypot(dx, dy) || Infinity);
    return { x: points[index].x + dy * scale, y: points[index].y - dx * scale };
  });
  // A piece that spans several segments stands for the one in its middle.
  return shifted
    .slice(1)
    .map((to, i) => ({ from: shifted[i], to, segment: points[(kept[i] + kept[i + 1] + 1) >> 1].segment }));
}
