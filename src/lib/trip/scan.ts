import type { DepartureScan, RoutePath, ScanPoint } from "../../types/trip";
import { plotCourse } from "../route/course";
import { groupIntoSpans } from "./spans";
import { sweepSun } from "./sweep";
import { departureMsOf, isoOf, type TripTiming } from "./timing";
import { judgeSides } from "./verdict";

export const MAX_CANDIDATES = 25;

/** `windowHours` is the whole window: 6 means ±3 h. */
export type ScanWindow = { windowHours: number; stepMin: number };

/** The departure, plus and minus the whole steps that fit in the window. */
export function candidateCount({ windowHours, stepMin }: ScanWindow): number {
  return 2 * Math.floor((windowHours * 30) / stepMin) + 1;
}

export function scanDepartures(path: RoutePath, timing: TripTiming, window: ScanWindow): DepartureScan {
  const departureMs = departureMsOf(timing);
  const count = candidateCount(window);
  if (!(window.stepMin > 0 && count >= 1 && count <= MAX_CANDIDATES)) {
    throw new RangeError(`the window and step must give 1 to ${MAX_CANDIDATES} departures`);
  }

  const spans = groupIntoSpans(plotCourse(path, timing.vehicle).stretches);
  const points: ScanPoint[] = [];
  for (let i = 0; i < count; i++) {
    const candidateMs = departureMs + (i - (count - 1) / 2) * window.stepMin * 60_000;
    const totals = sweepSun(spans, candidateMs);
    const { side, score } = judgeSides(totals);
    const sideSunSec = totals.left + totals.right;
    points.push({ departureAt: isoOf(candidateMs), score, side, sideSunSec, nightOnly: totals.nightOnly });
  }

  const halfWindowMs = window.windowHours * 30 * 60_000;
  return {
    requestId: timing.id ?? "",
    windowStart: isoOf(departureMs - halfWindowMs),
    windowEnd: isoOf(departureMs + halfWindowMs),
    stepMin: window.stepMin,
    points,
  };
}
