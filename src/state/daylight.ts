import { useEffect, useMemo } from "react";
import { isoOf, sunEventsBetween } from "@/lib";
import { loadDaylight, saveDaylight, type DaylightCache } from "@/storage/daylight";
import { localDay } from "@/time/zones";
import type { Place } from "@/types/trip";
import { persist } from "./writes";

const MAX_DAYS = 60;

let days: DaylightCache[] = [];

export async function restoreDaylight(): Promise<void> {
  days = await loadDaylight();
}

export function forgetDaylight(): void {
  days = [];
}

function daylightAt(place: Place, utcMs: number): DaylightCache {
  const { date, fromMs, toMs } = localDay(utcMs, place.timeZone);
  const key = `${place.lat.toFixed(1)},${place.lng.toFixed(1)},${date}`;
  const known = days.find((day) => day.key === key);
  if (known) return known;
  const { sunriseMs, sunsetMs } = sunEventsBetween(fromMs, toMs, place);
  return {
    key,
    sunrise: sunriseMs === null ? null : isoOf(sunriseMs),
    sunset: sunsetMs === null ? null : isoOf(sunsetMs),
  };
}

/** Sunrise and sunset on the place's own date at an instant. */
export function useDaylight(place: Place, utcMs: number): DaylightCache {
  const day = useMemo(() => daylightAt(place, utcMs), [place, utcMs]);
  useEffect(() => {
    if (days.some(({ key }) => key === day.key)) return;
    days = [day, ...days].slice(0, MAX_DAYS);
    void persist(() => saveDaylight(days));
  }, [day]);
  return day;
}
