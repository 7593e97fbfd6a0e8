import { metresBetween } from "../../src/lib";
import { NEGLIGIBLE_GAP_METRES } from "../../src/types/limits";
import type { PathLeg, Position } from "../../src/types/trip";

/** A place farther than this from any road or track has no route; Valhalla alone would reach 35 km. */
export const MAX_SNAP_METRES = 5000;

/** A leg whose two ends, together, miss its places by more than this is some other trip. */
export function allowedMissM(from: Position, to: Position): number {
  return Math.max(NEGLIGIBLE_GAP_METRES, metresBetween(from, to) / 4);
}

/** From one flag per piece to ranges of point indices. */
export function rangesOf(flags: boolean[]): [number, number][] {
  const ranges: [number, number][] = [];
  flags.forEach((isSet, piece) => {
    if (!isSet) return;
    if (flags[piece - 1]) ranges[ranges.length - 1][1]++;
    else ranges.push([piece, piece + 1]);
  });
  return ranges;
}

/** A duration in whole seconds, and piece times in milliseconds that add up to it. */
export function roundToMillis(times: number[]): Required<Pick<PathLeg, "durationSec" | "pieceDurationsSec">> {
  const total = times.reduce((sum, time) => sum + time, 0);
  // Rounding up keeps a capped vehicle under its cap.
  const durationSec = Math.max(1, Math.ceil(total - 1e-6));
  let elapsed = 0;
  let roundedMs = 0;
  const pieceDurationsSec = times.map((time) => {
    elapsed += total > 0 ? time / total : 1 / times.length;
    const beforeMs = roundedMs;
    roundedMs = Math.round(elapsed * durationSec * 1000);
    return (roundedMs - beforeMs) / 1000;
  });
  return { durationSec, pieceDurationsSec };
}
