import type { TFunction } from "i18next";
import { otherSide, type Note, type Sentence } from "@/lib";
import type { Clock } from "@/time/clock";
import { offsetAt } from "@/time/zones";
import type { Analysis, Leg, Place, SideChoice, Vehicle } from "@/types/trip";

export const DOT = " · ";

/** Turns the core's data into the rider's language. */
export type Phrases = {
  name(place: Place): string;
  between(from: Place, to: Place): string;
  duration(seconds: number): string;
  distance(metres: number): string;
  period(clock: Clock, fromMs: number, toMs: number): string;
  zone(origin: Place, utcMs: number): string;
  headline(analysis: Analysis): string;
  side(side: SideChoice, nightOnly: boolean): string;
  score(score: number, nightOnly: boolean): string;
  sunTime(analysis: Analysis): string | null;
  line(sentences: Sentence[]): string;
  note(note: Note, clock: Clock, trip: { vehicle: Vehicle; legs: Leg[]; analysis: Analysis }): string;
};

export function phrasesFor(t: TFunction, direction: "ltr" | "rtl"): Phrases {
  // Isolated, or a right-to-left sentence would reorder the two halves of "42.54, 1.73".
  const isolate = (text: string): string => (direction === "rtl" ? `\u2068${text}\u2069` : text);
  const name = (place: Place): string => isolate(place.name);

  function sentence(each: Sentence): string {
    if (each.key === "train.tunnels") return t("advice.train.tunnels", { count: each.minutes });
    if (each.key === "shadierStill") return t("advice.shadierStill", { seat: t(`seat.${each.seatId}`) });
    return t(`advice.${each.key}`);
  }

  return {
    name,
    between: (from, to) => t("trip.between", { from: name(from), to: name(to) }),
    duration(seconds) {
      const minutes = Math.round(seconds / 60);
      if (seconds > 0 && seconds < 59.5) return t("units.seconds", { seconds: Math.max(1, Math.round(seconds)) });
      if (minutes < 60) return t("units.minutes", { minutes });
      const hours = Math.floor(minutes / 60);
      return minutes % 60 ? t("units.hoursMinutes", { hours, minutes: minutes % 60 }) : t("units.hours", { hours });
    },
    distance: (metres) => t("units.km", { km: +(metres / 1000).toFixed(metres < 10_000 ? 1 : 0) }),
    period: (clock, fromMs, toMs) => t("units.period", { from: clock.time(fromMs), to: clock.time(toMs) }),
    zone: (origin, utcMs) =>
      t("departure.zone", { place: name(origin), offset: isolate(`UTC${offsetAt(utcMs, origin.timeZone)}`) }),
    headline: ({ overallSide, nightOnly }) => t(`headline.${nightOnly ? "dark" : overallSide}`),
    side: (side, nightOnly) => t(`side.${nightOnly ? "dark" : side}`),
    score: (score, nightOnly) => t(nightOnly ? "result.score" : "result.avoids", { score: Math.round(score) }),
    sunTime({ overallSide, clockSec, durationSec }) {
      const sunny = overallSide === "either" ? overallSide : otherSide(overallSide);
      const seconds = sunny === "either" ? clockSec.left + clockSec.right : clockSec[sunny];
      const toMinutes = (value: number): number => Math.max(1, Math.round(Math.round(value) / 60));
      return seconds > 0
        ? t(`result.sunTime.${sunny}`, { minutes: toMinutes(seconds), total: toMinutes(durationSec) })
        : null;
    },
    line: (sentences) => sentences.map(sentence).join(" "),
    note(note, clock, { vehicle, legs, analysis }) {
      switch (note.kind) {
        case "reversal":
          return t("note.reversal", { time: note.timesMs.map(clock.time).join(", ") });
        case "changeSides": {
          const time = clock.time(note.atMs);
          const change =
            note.legIndex === undefined
              ? t(`note.changeSides.${note.side}`, { time })
              : t(`note.changeAtStop.${note.side}`, { time, place: name(legs[note.legIndex].from) });
          // A rider who follows the headline is on that side already, and must not be sent off it.
          return note.side === analysis.overallSide ? `${t("note.startOpposite")} ${change}` : change;
        }
        case "glare":
        case "lowSun": {
          const glare = vehicle === "car" ? "note.driverGlare" : "note.glare";
          const key = note.kind === "glare" ? glare : (`note.lowSun.${note.side}` as const);
          return t(key, { from: clock.time(note.fromMs), to: clock.time(note.toMs) });
        }
        case "highSun":
          return t("note.highSun");
        default:
          return t(`note.${note.kind}`, { time: clock.time(note.atMs) });
      }
    },
  };
}
