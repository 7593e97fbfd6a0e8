const HOUR_MS = 3_600_000;

let known = { hourMs: NaN, start: "" };

const digits = (value: number, count: number): string => `${Math.floor(value)}`.padStart(count, "0");

/** As `toISOString`, which would be half of a long trip's analysis, and so is asked only once for each hour. */
export function isoOf(utcMs: number): string {
  const wholeMs = Math.round(utcMs);
  const hourMs = Math.floor(wholeMs / HOUR_MS) * HOUR_MS;
  if (hourMs !== known.hourMs) known = { hourMs, start: new Date(hourMs).toISOString().replace("00:00.000Z", "") };
  const ms = wholeMs - hourMs;
  return `${known.start}${digits(ms / 60_000, 2)}:${digits((ms / 1000) % 60, 2)}.${digits(ms % 1000, 3)}Z`;
}
