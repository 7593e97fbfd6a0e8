import { METRES_PER_DEG, metresBetween, shareNearest } from "../../src/lib";
import type { Position } from "../../src/types/trip";
import { pointsOf, type Line } from "./lines";

/** Less than the width of the rails, and than the error of any survey from the air. */
const NEGLIGIBLE_DEG = 1 / METRES_PER_DEG;
/** Shorter than the way between two stations, so that each has a piece of its own. */
const LONGEST_JOINED_METRES = 250;

/** A point of a line, with the traits of the piece that starts there. A speed is negative where trains keep off. */
export type LinePoint = { position: Position; speeds: number[]; tunnel: boolean };

export function pointsAlong(parts: Line["parts"]): LinePoint[] {
  return parts.flatMap(({ track, backwards }, i) => {
    const { kmh, backKmh = kmh, shunned = [], tunnel } = track;
    const speeds = [shunned[0] ? -kmh : kmh, shunned[1] ? -backKmh : backKmh];
    const points = pointsOf(track);
    if (backwards) for (const list of [points, speeds]) list.reverse();
    // A part's last point is the next one's first.
    return points.slice(0, i === parts.length - 1 ? undefined : -1).map((position) => ({ position, speeds, tunnel }));
  });
}

/**
 * Leaves out the points that neither bend the line nor change its traits, which on a main line is most of them.
 * The pieces at its ends stay as they are, because their headings decide where a train can turn.
 */
export function thinned(points: LinePoint[]): LinePoint[] {
  let last = points[0];
  return points.filter((point, i) => {
    const next = points[i + 1]?.position;
    const isSpare =
      i > 1 &&
      i < points.length - 2 &&
      point.tunnel === last.tunnel &&
      point.speeds.every((kmh, way) => kmh === last.speeds[way]) &&
      shareNearest(last.position, next, point.position).gapSquared < NEGLIGIBLE_DEG ** 2 &&
      metresBetween(last.position, next) <= LONGEST_JOINED_METRES;
    if (!isSpare) last = point;
    return !isSpare;
  });
}
