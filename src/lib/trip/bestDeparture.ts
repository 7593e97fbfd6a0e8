import type { ScanPoint } from "../../types/trip";

export type BestDeparture = {
  point: ScanPoint;
  /** What set it apart from the runner-up. */
  wonBy: "score" | "sideSun" | "nearness";
  /** The best with daylight, when the winner is dark. */
  inDaylight?: ScanPoint;
};

/** The highest rounded score, then the least side sun, then the nearest to the middle of the window. */
export function pickBestDeparture(points: ScanPoint[]): BestDeparture {
  const middle = (points.length - 1) / 2;
  const ranked = points
    .map((point, index) => ({ point, score: Math.round(point.score), steps: Math.abs(index - middle) }))
    .sort((a, b) => b.score - a.score || a.point.sideSunSec - b.point.sideSunSec || a.steps - b.steps);
  const [best, runnerUp] = ranked;

  let wonBy: BestDeparture["wonBy"] = "score";
  if (runnerUp?.score === best.score) {
    wonBy = runnerUp.point.sideSunSec > best.point.sideSunSec ? "sideSun" : "nearness";
  }
  const inDaylight = best.point.nightOnly ? ranked.find(({ point }) => !point.nightOnly)?.point : undefined;
  return { point: best.point, wonBy, inDaylight };
}
