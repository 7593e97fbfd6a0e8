import type { Settings } from "@/types/trip";
import { dateFormat, localDay, nearestMinuteMs } from "./zones";

const DATE = { weekday: "short", day: "numeric", month: "short" } as const;

export type Clock = {
  /** With the date too, when that is not the day of departure. */
  time(utcMs: number): string;
  timeOnly(utcMs: number): string;
  withSeconds(utcMs: number): string;
  /** With seconds, and with the date as in `time`. */
  exact(utcMs: number): string;
  date(utcMs: number): string;
  dateAndTime(utcMs: number): string;
  isOtherDay(utcMs: number): boolean;
};

/** Writes a trip's times, all in one zone, to the nearest minute unless seconds show. */
export function clockFor(locale: string, timeFormat: Settings["timeFormat"], zone: string, departureMs: number): Clock {
  const time: Intl.DateTimeFormatOptions =
    timeFormat === "h12"
      ? { hour: "numeric", minute: "2-digit", hourCycle: "h12" }
      : { hour: "2-digit", minute: "2-digit", hourCycle: "h23" };
  const writer =
    (options: Intl.DateTimeFormatOptions) =>
    (utcMs: number): string =>
      dateFormat(locale, zone, options).format(options.second ? utcMs : nearestMinuteMs(utcMs));

  const { fromMs, toMs } = localDay(departureMs, zone);
  const isOtherDay = (utcMs: number): boolean => utcMs < fromMs || utcMs >= toMs;
  const timeOnly = writer(time);
  const dateAndTime = writer({ ...DATE, ...time });
  const withSeconds = writer({ ...time, second: "2-digit" });
  return {
    time: (utcMs) => (isOtherDay(nearestMinuteMs(utcMs)) ? dateAndTime(utcMs) : timeOnly(utcMs)),
    timeOnly,
    withSeconds,
    exact: (utcMs) => (isOtherDay(utcMs) ? writer({ ...DATE, ...time, second: "2-digit" }) : withSeconds)(utcMs),
    date: writer(DATE),
    dateAndTime,
    isOtherDay,
  };
}
