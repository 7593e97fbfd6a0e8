import { metresBetween, shareNearest } from "../../src/lib";
import type { Position } from "../../src/types/trip";
import { MAX_SNAP_METRES } from "../routes/legs";
import { headingDeg, lengthOf, pointsOf, type Passage, type RailNetwork } from "./network";

const METRES_PER_DEG = 111_000;
/** A station's tracks, or a town's two stations, lie about this much farther than the nearest rail. */
const SPREAD_METRES = 400;

/** A point of a passage at which a rider could get on or off. */
export type Platform = {
  passage: Passage;
  position: Position;
  /** It lies between this point of the passage and the next. */
  piece: number;
  alongM: number;
  headingDeg: number;
  /** From the place that the rider named. */
  walkM: number;
};

/** Every track near a place, both ways, because the nearest one often leads somewhere else. */
export function platformsNear(network: RailNetwork, place: Position): Platform[] {
  const all = network.passagesNear(place, MAX_SNAP_METRES / METRES_PER_DEG).map((passage) => nearestOn(passage, place));
  const nearestM = all.reduce((least, { walkM }) => Math.min(least, walkM), Infinity);
  return all.filter(({ walkM }) => walkM <= Math.min(MAX_SNAP_METRES, 2 * nearestM + SPREAD_METRES));
}

function nearestOn(passage: Passage, place: Position): Platform {
  const points = pointsOf(passage);
  let best = { piece: 0, position: points[0], walkM: Infinity };
  for (let piece = 0; piece < points.length - 1; piece++) {
    const [from, to] = [points[piece], points[piece + 1]];
    const { share } = shareNearest(from, to, place);
    const position = { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
    const walkM = metresBetween(place, position);
    if (walkM < best.walkM) best = { piece, position, walkM };
  }
  const alongM = lengthOf([...points.slice(0, best.piece + 1), best.position]);
  return { ...best, passage, alongM, headingDeg: headingDeg(points[best.piece], points[best.piece + 1]) };
}
