import { useLanguage } from "@/i18n";
import { wordLegs } from "@/i18n/legWords";
import { DOT } from "@/i18n/phrases";
import type { Advice } from "@/lib";
import { verdictOf, type Trip } from "@/state/answer";
import { useAdviceWords, usePhrases, useTripClock } from "@/state/wording";

export type SharedTexts = {
  route: string;
  times: string;
  headline: string;
  details: string[];
  moves: { title: string; steps: string[] } | null;
  /** Empty for a trip with no stops. */
  legs: string[];
  footnotes: string[];
  whole: string;
};

/** What a share says, as text and on the card alike. */
export function useSharedTexts(trip: Trip, advice: Advice): SharedTexts {
  const { t } = useLanguage();
  const say = usePhrases();
  const words = useAdviceWords(trip, advice);
  const { request, departureMs, arrivalMs } = trip;
  const clock = useTripClock(request);
  const verdict = verdictOf(trip);

  const route = say.trip(request);
  const times = [
    t(`vehicle.${trip.vehicle}`),
    clock.date(departureMs),
    say.period(clock, departureMs, arrivalMs, request.tripSec === undefined),
  ].join(DOT);
  const headline = say.headline(verdict);
  const details = [
    words.worth.join(" ") || [],
    words.hintAlone,
    words.offer ?? [],
    say.score(verdict.score, verdict),
    words.notes.map(({ text }) => text),
    words.reasons,
  ].flat();
  const legs = (request.stops.length > 0 ? wordLegs(trip, t, say) : []).flatMap(
    ({ places, scope, answer, reversal, wait }) =>
      [[places, scope ? `${scope}: ${answer}` : answer].join(DOT), reversal ?? [], wait ?? []].flat(),
  );
  // The reader may be in any zone, so it is always named.
  const footnotes = [t("result.frame"), say.zone(request.origin, departureMs)];
  const caveat = trip.approximate ? [t("route.approximate"), t("route.approximateWhy")] : [];
  const { moves } = words;
  const paragraphs = [
    [headline, route, times, ...details],
    moves ? [moves.title, ...moves.steps] : [],
    legs,
    [...caveat, ...footnotes],
  ];
  const whole = paragraphs.flatMap((lines) => lines.join("\n") || []).join("\n\n");
  return { route, times, headline, details, moves, legs, footnotes, whole };
}
