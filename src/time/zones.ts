import { addMinutes } from "date-fns/addMinutes";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { PAST_AFTER_MS } from "@/lib";

const DAY_MS = 86_400_000;
const DEFAULT_STEP_MS = 5 * 60_000;

/** A date and time as a clock on the wall shows it, in no zone: "2027-03-20T08:00". */
export type WallClock = string;

/** Older Android throws on recent names. These older ones keep the same time today. */
const OLDER_NAMES: Record<string, string> = {
  "Europe/Kyiv": "Europe/Kiev",
  "America/Nuuk": "America/Godthab",
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "Asia/Qostanay": "Asia/Aqtobe",
  "Asia/Yangon": "Asia/Rangoon",
  "Pacific/Kanton": "Pacific/Enderbury",
};

export function engineZone(zone: string): string {
  return OLDER_NAMES[zone] ?? zone;
}

let device = { zone: "UTC", offset: NaN };

/** Asking Intl is slow, so it is asked again only when the device's offset has changed. */
export function deviceZone(): string {
  const offset = new Date().getTimezoneOffset();
  if (offset !== device.offset) device = { zone: new Intl.DateTimeFormat().resolvedOptions().timeZone, offset };
  return device.zone;
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format is slow, above all on Hermes, so each is made once. */
export function dateFormat(locale: string, zone: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, zone, options]);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: engineZone(zone) });
  formats.set(key, format);
  return format;
}

export function isKnownZone(zone: string): boolean {
  try {
    return Boolean(wallClockAt(0, zone));
  } catch {
    return false;
  }
}

// Intl, because date-fns-tz is an hour off when the result falls in the device's own daylight-saving gap.
export function wallClockAt(utcMs: number, zone: string): WallClock {
  const two = "2-digit";
  const options = { year: "numeric", month: two, day: two, hour: two, minute: two, hourCycle: "h23" } as const;
  const [month, day, year, hour, minute] = dateFormat("en-US", zone, options).format(utcMs).match(/\d+/g) ?? [];
  return `${year.padStart(4, "0")}-${month}-${day}T${hour}:${minute}`;
}

/** A repeated time is its first occurrence. A skipped time moves forward, and says so. */
export function instantOf(wallClock: WallClock, zone: string): { utcMs: number; skipped: boolean } {
  const asIfUtc = Date.parse(`${wallClock}:00Z`);
  // date-fns-tz is wrong close to a change of the clocks, so ask it well before and well after.
  const [byOldOffset, byNewOffset] = [-2, 2].map(
    (days) => asIfUtc - getTimezoneOffset(engineZone(zone), asIfUtc + days * DAY_MS),
  );
  const utcMs = [byOldOffset, byNewOffset].find((candidate) => wallClockAt(candidate, zone) === wallClock);
  return { utcMs: utcMs ?? byOldOffset, skipped: utcMs === undefined };
}

/** Such as "+05:30". */
export function offsetAt(utcMs: number, zone: string): string {
  const minutes = (Date.parse(`${wallClockAt(utcMs, zone)}:00Z`) - startOfMinuteMs(utcMs)) / 60_000;
  return `${minutes < 0 ? "-" : "+"}${new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16)}`;
}

export function isOnDeviceTime(utcMs: number, zone: string): boolean {
  return wallClockAt(utcMs, zone) === wallClockAt(utcMs, deviceZone());
}

/** ISO 8601 to the minute, with the zone's offset. */
export function isoInZone(utcMs: number, zone: string): string {
  return `${wallClockAt(utcMs, zone)}:00${offsetAt(utcMs, zone)}`;
}

type LocalDay = { date: string; fromMs: number; toMs: number };

/** Every line of a screen asks about the same few days, and each takes several calls to Intl. */
const knownDays = new Map<string, LocalDay>();

/** The local date that holds an instant, and its bounds. */
export function localDay(utcMs: number, zone: string): LocalDay {
  const date = wallClockAt(utcMs, zone).slice(0, 10);
  const next = new Date(Date.parse(date) + DAY_MS).toISOString().slice(0, 10);
  const startOf = (each: string): number => instantOf(`${each}T00:00`, zone).utcMs;
  const day = knownDays.get(zone + date) ?? { date, fromMs: startOf(date), toMs: startOf(next) };
  knownDays.set(zone + date, day);
  return day;
}

function startOfMinuteMs(utcMs: number): number {
  return Math.floor(utcMs / 60_000) * 60_000;
}

export function nearestMinuteMs(utcMs: number): number {
  return Math.round(utcMs / 60_000) * 60_000;
}

export function defaultDepartureMs(nowMs: number): number {
  return Math.ceil(nowMs / DEFAULT_STEP_MS) * DEFAULT_STEP_MS;
}

export function hasPassed(utcMs: number, nowMs: number): boolean {
  return utcMs + PAST_AFTER_MS <= nowMs;
}

export function anHourAfter(utcMs: number): number {
  return addMinutes(nearestMinuteMs(utcMs), 60).getTime();
}
