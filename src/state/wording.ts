import { useMemo } from "react";
import { dateLocaleOf, useLanguage } from "@/i18n";
import { wordAdvice, type AdviceWords } from "@/i18n/adviceWords";
import { phrasesFor, type Phrases } from "@/i18n/phrases";
import type { Advice } from "@/lib";
import { clockFor, type Clock } from "@/time/clock";
import type { TripRequest } from "@/types/trip";
import type { Trip } from "./answer";
import { usePreference } from "./preferences";

export function usePhrases(): Phrases {
  const { t, direction } = useLanguage();
  return useMemo(() => phrasesFor(t, direction), [t, direction]);
}

export function useClock(zone: string, departureMs: number): Clock {
  const { language } = useLanguage();
  const timeFormat = usePreference("timeFormat");
  return useMemo(
    () => clockFor(dateLocaleOf(language), timeFormat, zone, departureMs),
    [language, timeFormat, zone, departureMs],
  );
}

/** A trip's times are all on its origin's clock. */
export function useTripClock({ origin, departureAt }: TripRequest): Clock {
  return useClock(origin.timeZone, Date.parse(departureAt));
}

export function useAdviceWords(trip: Trip, advice: Advice): AdviceWords {
  const { t } = useLanguage();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  return useMemo(() => wordAdvice(advice, trip, { t, say, clock }), [advice, trip, t, say, clock]);
}
