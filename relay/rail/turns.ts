import { RAD, signedDeg } from "../../src/lib";
import type { Position } from "../../src/types/trip";

/** Points turn a train by a few degrees; a wider angle is no way through. */
export const MAX_SWITCH_DEG = 50;
export const MIN_REVERSAL_DEG = 150;

export function headingDeg(from: Position, to: Position): number {
  return Math.atan2((to.lng - from.lng) * Math.cos(from.lat * RAD), to.lat - from.lat) / RAD;
}

export function turnDeg(fromDeg: number, toDeg: number): number {
  return Math.abs(signedDeg(toDeg - fromDeg));
}
