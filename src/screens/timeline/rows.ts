import { endMsOf, joinIntoRuns, lightOf, type Light, type Run } from "@/lib";
import type { Leg, Segment } from "@/types/trip";

/** On a winding road the sun changes side every few seconds. Runs this brief share a row. */
const BRIEF_MS = 90_000;
/** Anything shorter would read "09:11 to 09:11", so it joins a neighbour. */
const SLIVER_MS = 60_000;
const MAX_MIXED_MS = 10 * 60_000;

export type Stint = { light: Light | "mixed"; startMs: number; endMs: number; runs: Run[] };

export type TimelineRow = { key: string } & (
  | { kind: "leg"; leg: Leg }
  | { kind: "wait"; place: Leg["to"]; startMs: number; endMs: number }
  | { kind: "reversal"; atMs: number }
  | { kind: "stint"; stint: Stint; open: boolean }
  | { kind: "segment"; light: Light; startMs: number; endMs: number }
);

export function stintsOf(leg: Leg): Stint[] {
  const isBrief = (run: Run): boolean => run.endMs - run.startMs < BRIEF_MS && run.light !== "none_night";
  const lengthOf = ({ startMs, endMs }: Stint): number => endMs - startMs;
  const single = joinIntoRuns([leg]).map((run): Stint => ({
    light: run.light,
    startMs: run.startMs,
    endMs: run.endMs,
    runs: [run],
  }));
  const winding = joinWhere(single, (last, next) =>
    isBrief(last.runs[0]) && isBrief(next.runs[0]) && next.endMs - last.startMs <= MAX_MIXED_MS ? "mixed" : null,
  );
  return joinWhere(winding, (last, next) => {
    if (Math.min(lengthOf(last), lengthOf(next)) < SLIVER_MS)
      return (lengthOf(next) > lengthOf(last) ? next : last).light;
    // With a sliver gone, its two neighbours may be alike.
    return last.light === next.light && last.light !== "mixed" ? last.light : null;
  });
}

/** Joins each stint to the one before if `lightOfBoth` gives them a light. A reversal always parts two rows. */
function joinWhere(stints: Stint[], lightOfBoth: (last: Stint, next: Stint) => Stint["light"] | null): Stint[] {
  const joined: Stint[] = [];
  for (const next of stints) {
    const last: Stint | undefined = joined[joined.length - 1];
    const light =
      last && last.runs[0].segments[0].reversed === next.runs[0].segments[0].reversed && lightOfBoth(last, next);
    if (light) Object.assign(last, { light, endMs: next.endMs, runs: [...last.runs, ...next.runs] });
    else joined.push({ ...next });
  }
  return joined;
}

/** The light that takes up most of a stint, and for how long. */
export function mainLightOf({ runs }: Stint): { light: Light; ms: number } {
  const totals = new Map<Light, number>();
  for (const { light, startMs, endMs } of runs) totals.set(light, (totals.get(light) ?? 0) + endMs - startMs);
  const [[light, ms]] = [...totals].sort((a, b) => b[1] - a[1]);
  return { light, ms };
}

/** One flat list, so that even an opened row of a thousand segments is drawn only where it shows. */
export function timelineRows(
  legs: { leg: Leg; stints: Stint[] }[],
  reversalsMs: number[],
  openKeys: string[],
): TimelineRow[] {
  const segmentRow = (segment: Segment, key: string): TimelineRow => ({
    kind: "segment",
    key,
    light: lightOf(segment),
    startMs: segment.startMs,
    endMs: endMsOf(segment),
  });
  const stintRows = (stint: Stint, key: string): TimelineRow[] => {
    const open = openKeys.includes(key);
    const segments = open ? stint.runs.flatMap((run) => run.segments) : [];
    return [
      ...reversalsMs.flatMap((atMs): TimelineRow[] =>
        atMs === stint.startMs ? [{ kind: "reversal", key: `${key} turn`, atMs }] : [],
      ),
      { kind: "stint", key, stint, open },
      ...segments.map((segment, i) => segmentRow(segment, `${key}.${i}`)),
    ];
  };
  return legs.flatMap(({ leg, stints }, index) => {
    const rows = stints.flatMap((stint, i) => stintRows(stint, `${index}.${i}`));
    if (legs.length > 1) rows.unshift({ kind: "leg", key: `${index}`, leg });
    const [startMs, endMs] = [leg.endAt, legs[index + 1]?.leg.startAt].map((instant) => Date.parse(instant));
    if (endMs > startMs) rows.push({ kind: "wait", key: `${index} wait`, place: leg.to, startMs, endMs });
    return rows;
  });
}
