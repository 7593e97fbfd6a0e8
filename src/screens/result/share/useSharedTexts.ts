import { useTranslation } from "react-i18next";
import { DOT } from "@/i18n/phrases";
import type { Advice } from "@/lib";
import type { Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";

export type SharedTexts = {
  route: string;
  times: string;
  headline: string;
  details: string[];
  footnotes: string[];
  whole: string;
};

/** What a share says, as text and on the card alike. */
export function useSharedTexts(trip: Trip, advice: Advice): SharedTexts {
  const { t } = useTranslation();
  const say = usePhrases();
  const { request, analysis, departureMs, arrivalMs } = trip;
  const clock = useTripClock(request);

  const route = say.between(request.origin, request.destination);
  const stops = request.stops.length > 0 ? [t("trip.stops", { count: request.stops.length })] : [];
  const times = [
    t(`vehicle.${trip.vehicle}`),
    ...stops,
    clock.date(departureMs),
    say.period(clock, departureMs, arrivalMs),
  ].join(DOT);
  const headline = say.headline(analysis);
  const details = [
    say.line(advice.hint),
    say.score(analysis.overallScore, analysis.nightOnly),
    ...advice.notes.map((note) => say.note(note, clock, trip)),
  ];
  // The reader may be in any zone, so it is always named.
  const footnotes = [t("result.frame"), say.zone(request.origin, departureMs)];
  const caveat = trip.approximate ? [t("route.approximate"), t("route.approximateWhy")] : [];
  const whole = [headline, route, times, ...details, ...caveat, ...footnotes].join("\n");
  return { route, times, headline, details, footnotes, whole };
}
