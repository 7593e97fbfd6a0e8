import type { BySide, Segment } from "../../types/trip";
import { RAD } from "../angles";
import { isSunlit } from "../trip/verdict";

/** Segments whose sun stands within this many degrees in the cabin's sky share one set of rays. */
const CELL_DEG = 3;
const CELLS_ROUND = Math.floor(180 / CELL_DEG) + 1;

/** A direction to the sun, folded onto the right, and how long the sun spent there on each side. */
export type Beam = { x: number; y: number; z: number; seconds: BySide };

export function gatherBeams(segments: Segment[]): Beam[] {
  const cells = new Map<number, BySide & { angleSum: number; elevationSum: number }>();
  for (const segment of segments) {
    const { relAngleDeg, sunElevationDeg, durationSec } = segment;
    if (!isSunlit(segment) || durationSec === 0) continue;
    const angle = Math.abs(relAngleDeg);
    const key = Math.floor(sunElevationDeg / CELL_DEG) * CELLS_ROUND + Math.floor(angle / CELL_DEG);
    let cell = cells.get(key);
    if (!cell) cells.set(key, (cell = { left: 0, right: 0, angleSum: 0, elevationSum: 0 }));
    if (relAngleDeg < 0) cell.left += durationSec;
    else cell.right += durationSec;
    cell.angleSum += angle * durationSec;
    cell.elevationSum += sunElevationDeg * durationSec;
  }

  return Array.from(cells.values(), ({ left, right, angleSum, elevationSum }) => {
    // A mean can round past its limit, which would point the beam at the wrong wall.
    const angle = Math.min(180, angleSum / (left + right)) * RAD;
    const elevation = Math.min(90, elevationSum / (left + right)) * RAD;
    const level = Math.cos(elevation);
    return { x: level * Math.sin(angle), y: level * Math.cos(angle), z: Math.sin(elevation), seconds: { left, right } };
  });
}
