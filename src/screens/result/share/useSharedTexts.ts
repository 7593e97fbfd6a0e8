import { useLanguage } from "@/i18n";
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
  /** Under their heading, or nothing for a trip with no stops. */
  legs: string[];
  footnotes: string[];
  whole: string;
};

/** What a share says, as text and on the card alike. */
export function useSharedTexts(trip: Trip, advice: Advice): SharedTexts {
  const { t } = useLanguage();
  const say = usePhrases();
  const words = useAdviceWords(trip, advice);
  const { request, analysis, departureMs, arrivalMs } = trip;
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
  const legs = (request.stops.length > 0 ? analysis.perLeg : []).flatMap(
    ({ legIndex, recommendedSide, sunless, reversed }) => {
      const { from, to } = trip.legs[legIndex];
      const waitSec = request.waitsSec?.[legIndex] ?? 0;
      const answer = sunless
        ? t("result.legDark")
        : [t("result.legAlone"), t(`headline.${recommendedSide}`)].join(": ");
      return [
        [say.between(from, to), answer].join(DOT),
        ...(reversed && recommendedSide !== "either" ? [t("result.reversedLeg")] : []),
        ...(waitSec > 0 ? [t("wait.length", { duration: say.duration(waitSec), place: say.name(to) })] : []),
      ];
    },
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
