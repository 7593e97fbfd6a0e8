import type { DepartureScan, RoutePath, ScanPoint } from "../../types/trip";
import { isoOf } from "../instants";
import { plotCourse } from "../route/course";
import { groupIntoSpans, type Span } from "./spans";
import { sweepSun } from "./sweep";
import { departureMsOf, scheduleOf, type TripTiming } from "./timing";
import { judgeSides } from "./verdict";

export const MAX_CANDIDATES = 25;

/** `windowHours` is the whole window: 6 means ±3 h. */
export type ScanWindow = { windowHours: number; stepMin: number };

/** The departure, plus and minus the whole steps that fit in the window. */
export function candidateCount({ windowHours, stepMin }: ScanWindow): number {
  return 2 * Math.floor((windowHours * 30) / stepMin) + 1;
}

/** Judges each candidate on one course, and hands it to `finish` with what more could be worked out from. */
export function scanWith<Point>(
  path: RoutePath,
  timing: TripTiming,
  window: ScanWindow,
  finish: (point: ScanPoint, spans: Span[], departureMs: number) => Point,
): Point[] {
  const departureMs = departureMsOf(timing);
  const count = candidateCount(window);
  if (!(window.stepMin > 0 && count >= 1 && count <= MAX_CANDIDATES)) {
    throw new RangeError(`the window and step must give 1 to ${MAX_CANDIDATES} departures`);
  }

  const spans = groupIntoSpans(plotCourse(path, scheduleOf(path, timing)).stretches);
  return Array.from({ length: count }, (_, i) => {
    const candidateMs = departureMs + (i - (count - 1) / 2) * window.stepMin * 60_000;
    const { left, right, nightOnly, sunless } = sweepSun(spans, candidateMs);
    const { side, score } = judgeSides({ left, right });
    return finish({ departureAt: isoOf(candidateMs), score, side, nightOnly, sunless }, spans, candidateMs);
  });
}

export function scanDepartures(path: RoutePath, timing: TripTiming, window: ScanWindow): DepartureScan {
  const points = scanWith(path, timing, window, (point) => point);
  const [departureMs, halfWindowMs] = [departureMsOf(timing), window.windowHours * 30 * 60_000];
  return {
    requestId: timing.id ?? "",
    windowStart: isoOf(departureMs - halfWindowMs),
    windowEnd: isoOf(departureMs + halfWindowMs),
    stepMin: window.stepMin,
    points,
  };
}
