import { endMsOf, joinIntoRuns, lightOf, type Light, type Run } from "@/lib";
import type { Leg, Segment } from "@/types/trip";

/** On a winding road the sun changes side every few seconds. Runs this brief share a row. */
const BRIEF_MS = 90_000;
const MAX_MIXED_MS = 10 * 60_000;

export type Stint = { light: Light | "mixed"; startMs: number; endMs: number; runs: Run[] };

export type TimelineRow = { key: string } & (
  | { kind: "leg"; leg: Leg }
  | { kind: "stint"; stint: Stint; open: boolean }
  | { kind: "segment"; light: Light; startMs: number; endMs: number }
);

export function stintsOf(leg: Leg): Stint[] {
  const isBrief = (run: Run): boolean => run.endMs - run.startMs < BRIEF_MS && run.light !== "none_night";
  const stints: Stint[] = [];
  for (const run of joinIntoRuns([leg])) {
    const last: Stint | undefined = stints[stints.length - 1];
    if (last && isBrief(run) && isBrief(last.runs[0]) && run.endMs - last.startMs <= MAX_MIXED_MS) {
      last.runs.push(run);
      last.light = "mixed";
      last.endMs = run.endMs;
    } else {
      stints.push({ light: run.light, startMs: run.startMs, endMs: run.endMs, runs: [run] });
    }
  }
  return stints;
}

/** The light that takes up most of a stint, and for how long. */
export function mainLightOf({ runs }: Stint): { light: Light; ms: number } {
  const totals = new Map<Light, number>();
  for (const { light, startMs, endMs } of runs) totals.set(light, (totals.get(light) ?? 0) + endMs - startMs);
  const [[light, ms]] = [...totals].sort((a, b) => b[1] - a[1]);
  return { light, ms };
}

/** One flat list, so that even an opened row of a thousand segments is drawn only where it shows. */
export function timelineRows(legs: { leg: Leg; stints: Stint[] }[], openKeys: string[]): TimelineRow[] {
  const segmentRow = (segment: Segment, key: string): TimelineRow => ({
    kind: "segment",
    key,
    light: lightOf(segment),
    startMs: segment.startMs,
    endMs: endMsOf(segment),
  });
  return legs.flatMap(({ leg, stints }): TimelineRow[] => [
    { kind: "leg", key: `${leg.index}`, leg },
    ...stints.flatMap((stint, index): TimelineRow[] => {
      const key = `${leg.index}.${index}`;
      const open = openKeys.includes(key);
      const segments = open ? stint.runs.flatMap((run) => run.segments) : [];
      return [{ kind: "stint", key, stint, open }, ...segments.map((segment, i) => segmentRow(segment, `${key}.${i}`))];
    }),
  ]);
}
