import type { BySide, Side, TimedLeg } from "../../types/trip";
import { judgeSides, otherSide, sumBySide, sunlitSide } from "../trip/verdict";

/** Fifteen minutes cut into segments can add up to a hair less. */
const MIN_SUNNY_SEC = 15 * 60 - 0.001;

/** From `atMs` on, `side` is the shadier one. `legIndex` names the leg that starts there, at a stop. */
export type SideChange = { atMs: number; side: Side; legIndex?: number };

/** The first stop where the better side changes for someone who stays seated. */
export function changeAtStop(legs: TimedLeg[]): SideChange | null {
  let previous: Side | undefined;
  for (const leg of legs) {
    const { side } = judgeSides(sumBySide(leg.segments, "weight"));
    if (side === "either") continue;
    if (previous && side !== previous) return { atMs: Date.parse(leg.startAt), side, legIndex: leg.index };
    previous = side;
  }
  return null;
}

/** The moment within a leg at which changing sides saves the most sun, with a clear side before and after. */
export function changeOnTheWay(legs: TimedLeg[]): SideChange | null {
  let best: SideChange | null = null;
  let bestSaving = 0;
  for (const { segments } of legs) {
    const weights = sumBySide(segments, "weight");
    const seconds = sumBySide(segments, "durationSec");
    if (Math.min(seconds.left, seconds.right) < MIN_SUNNY_SEC) continue;
    const weightsBefore = { left: 0, right: 0 };
    const secondsBefore = { left: 0, right: 0 };

    for (const segment of segments) {
      const lit = sunlitSide(segment);
      if (!lit) continue;
      const side = otherSide(lit);
      // The best moment is one at which the sun arrives on the side that the rider then leaves.
      if (secondsBefore[side] >= MIN_SUNNY_SEC && seconds[lit] - secondsBefore[lit] >= MIN_SUNNY_SEC) {
        const weightsAfter: BySide = {
          left: weights.left - weightsBefore.left,
          right: weights.right - weightsBefore.right,
        };
        const saving = Math.min(weights.left, weights.right) - weightsBefore[lit] - weightsAfter[side];
        if (saving > bestSaving && judgeSides(weightsBefore).side === lit && judgeSides(weightsAfter).side === side) {
          best = { atMs: segment.startMs, side };
          bestSaving = saving;
        }
      }
      weightsBefore[lit] += segment.weight;
      secondsBefore[lit] += segment.durationSec;
    }
  }
  return best;
}
