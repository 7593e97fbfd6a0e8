import type { Segment, Vehicle } from "../../types/trip";
import { CABINS, type SeatId } from "../seats/cabins";
import { litShareOf } from "../seats/seatSun";
import { bandOf, type SunBand } from "./seatChoice";

/** How much sun is on a seat during one segment. */
export function bandAt(vehicle: Vehicle, seatId: SeatId): (segment: Segment) => SunBand {
  const litShare = litShareOf(CABINS[vehicle], seatId);
  return (segment) => bandOf(litShare(segment));
}

/** Of segments in order of time, the one under way at an instant. During a wait, the one before it. */
export function segmentAt(segments: Segment[], utcMs: number): Segment {
  let [low, high] = [0, segments.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (segments[middle].startMs <= utcMs) low = middle;
    else high = middle - 1;
  }
  return segments[low];
}
