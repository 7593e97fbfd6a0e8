/** A leg stays on one of these. Light rail and trams are one, as the same cars often run on both. */
export type System = "main" | "metro" | "tram" | "monorail";

/** By the value of the `railway` tag, with the speed limit that is usual where none is mapped. */
export const RAILWAYS: Record<string, { system: System; usualKmh: number } | undefined> = {
  rail: { system: "main", usualKmh: 90 },
  narrow_gauge: { system: "main", usualKmh: 45 },
  preserved: { system: "main", usualKmh: 40 },
  subway: { system: "metro", usualKmh: 70 },
  light_rail: { system: "tram", usualKmh: 60 },
  tram: { system: "tram", usualKmh: 45 },
  monorail: { system: "monorail", usualKmh: 60 },
};

/** Timetables allow for curves, signals and recovery, so a train runs at about this share of the limit. */
export const SHARE_OF_LIMIT = 0.75;

/** Braking, standing and getting back to speed. A heavy train loses more on each. */
export const SECONDS_PER_CALL: Record<System, number> = { main: 100, metro: 55, tram: 40, monorail: 55 };
