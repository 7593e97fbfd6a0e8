import type { TFunction } from "i18next";
import type { RatedSeat } from "@/lib";
import type { Clock } from "@/time/clock";
import { offsetAt } from "@/time/zones";
import type { Itinerary, Place, SideChoice } from "@/types/trip";

export const DOT = " · ";

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A verdict on a trip, a leg or a departure. */
type Verdict = { side: SideChoice; sunless: boolean };

/** Turns places, times and figures into the rider's language. */
export type Phrases = {
  /** Keeps a text from outside in one piece, whichever way the sentence round it runs. */
  isolate(text: string): string;
  name(place: Place): string;
  between(from: Place, to: Place): string;
  /** Its ends, and its stops. */
  trip(itinerary: Itinerary): string;
  duration(seconds: number): string;
  distance(metres: number): string;
  period(clock: Clock, fromMs: number, toMs: number, isEstimate?: boolean): string;
  offset(place: Place, utcMs: number): string;
  zone(place: Place, utcMs: number): string;
  headline(verdict: Verdict): string;
  side(verdict: Verdict): string;
  score(score: number, trip: { sunless: boolean; approximate: boolean }): string;
  bareScore(score: number, trip: { sunless: boolean; approximate: boolean }): string;
  /** A straight line knows too little of the real way for minutes to mean much, so it gets the band's words. */
  seatSun(seat: RatedSeat, approximate: boolean, length?: "whole" | "bare"): string;
};

export function phrasesFor(t: TFunction, direction: "ltr" | "rtl"): Phrases {
  // Or a right-to-left sentence would reorder "42.54, 1.73", and on Android an Arabic name would turn an English one.
  const isolate = (text: string): string =>
    direction === "rtl" || RIGHT_TO_LEFT_LETTER.test(text) ? `\u2068${text}\u2069` : text;
  const name = ({ name: own, nearTown }: Place): string =>
    nearTown ? t("place.near", { town: isolate(nearTown) }) : isolate(own);
  const between = (from: Place, to: Place): string => t("trip.between", { from: name(from), to: name(to) });
  const offset = ({ timeZone }: Place, utcMs: number): string => isolate(`UTC${offsetAt(utcMs, timeZone)}`);

  function duration(seconds: number): string {
    const minutes = Math.round(seconds / 60);
    if (seconds > 0 && seconds < 59.5) return t("units.seconds", { seconds: Math.max(1, Math.round(seconds)) });
    if (minutes < 60) return t("units.minutes", { minutes });
    const hours = Math.floor(minutes / 60);
    return minutes % 60 ? t("units.hoursMinutes", { hours, minutes: minutes % 60 }) : t("units.hours", { hours });
  }

  return {
    isolate,
    name,
    between,
    trip: ({ origin, stops, destination }) =>
      [
        between(origin, destination),
        ...(stops.length > 0 ? [t("trip.via", { places: stops.map(name).join(", ") })] : []),
      ].join(" "),
    duration,
    distance: (metres) =>
      metres < 950
        ? t("units.metres", { metres: Math.round(metres / 10) * 10 })
        : t("units.km", { km: +(metres / 1000).toFixed(metres < 10_000 ? 1 : 0) }),
    period: (clock, fromMs, toMs, isEstimate) =>
      t(isEstimate ? "units.periodAbout" : "units.period", { from: clock.time(fromMs), to: clock.time(toMs) }),
    offset,
    zone: (place, utcMs) => t("departure.zone", { place: name(place), offset: offset(place, utcMs) }),
    headline: ({ side, sunless }) => t(`headline.${sunless ? "dark" : side}`),
    side: ({ side, sunless }) => t(`side.${sunless ? "dark" : side}`),
    score: (score, { sunless, approximate }) =>
      t(sunless ? "result.score" : approximate ? "result.avoidsUpTo" : "result.avoids", { score: Math.round(score) }),
    bareScore: (score, { sunless, approximate }) =>
      approximate && !sunless
        ? t("result.upTo", { score: Math.round(score) })
        : t("units.number", { value: Math.round(score) }),
    seatSun({ band, sunMin }, approximate, length = "whole") {
      if (approximate) return t(`plan.band.${band}`);
      // In minutes however many, as the plan shows them.
      const minutes = t("units.minutes", { minutes: Math.round(sunMin) });
      if (length === "bare") return minutes;
      return sunMin < 0.5 ? t(sunMin > 0 ? "plan.almostNone" : "plan.none") : t("plan.about", { duration: minutes });
    },
  };
}
