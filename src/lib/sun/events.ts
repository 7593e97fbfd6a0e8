import type { Position } from "../../types/trip";
import { RAD } from "../angles";
import { sunVector } from "./position";

/** NOAA's sunrise: the centre 0.833° under the horizon, which puts the refracted upper edge on it. */
const SIN_HORIZON = Math.sin(-0.833 * RAD);
const STEP_MS = 10 * 60_000;
const PRECISION_MS = 1000;

export type SunEvents = { sunriseMs: number | null; sunsetMs: number | null };

/**
 * The first sunrise and the last sunset in a span of time, `null` for one that doesn't happen.
 * Searching a span, such as a local date, cannot return an event of the wrong day.
 */
export function sunEventsBetween(fromMs: number, toMs: number, { lat, lng }: Position): SunEvents {
  const isUp = (utcMs: number): boolean => sunVector(utcMs, lat, lng).up > SIN_HORIZON;
  const events: SunEvents = { sunriseMs: null, sunsetMs: null };

  let wasUp = isUp(fromMs);
  for (let stepStart = fromMs; stepStart < toMs; stepStart += STEP_MS) {
    let before = stepStart;
    let after = Math.min(stepStart + STEP_MS, toMs);
    if (isUp(after) === wasUp) continue;
    while (after - before > PRECISION_MS) {
      const middle = Math.round((before + after) / 2);
      if (isUp(middle) === wasUp) before = middle;
      else after = middle;
    }
    if (wasUp) events.sunsetMs = before;
    else events.sunriseMs ??= before;
    wasUp = !wasUp;
  }
  return events;
}
