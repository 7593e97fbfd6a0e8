import type { Segment } from "../../types/trip";
import { endMsOf, secondsOf } from "../trip/verdict";

const MIN_SPELL_SEC = 5 * 60;
/** Bends break a spell of sun into bits, so only a gap this long starts another. */
const SPELL_GAP_MS = 45 * 60_000;

export type Period = { fromMs: number; toMs: number };

/** Of segments in order of time, the longest group with no gap of more than `gapMs`. */
export function longestGroup(segments: Segment[], gapMs: number): Segment[] {
  const groups: Segment[][] = [];
  segments.forEach((segment, i) => {
    if (i === 0 || segment.startMs - endMsOf(segments[i - 1]) > gapMs) groups.push([]);
    groups[groups.length - 1].push(segment);
  });
  return groups.sort((a, b) => secondsOf(b) - secondsOf(a))[0] ?? [];
}

/** The longest spell of sun, if it adds up to five minutes. */
export function longestSpell(segments: Segment[]): Segment[] | null {
  const longest = longestGroup(segments, SPELL_GAP_MS);
  // Rounded, because five minutes cut into segments can add up to a hair less.
  return Math.round(secondsOf(longest)) >= MIN_SPELL_SEC ? longest : null;
}

export function periodOf(segments: Segment[]): Period {
  return { fromMs: segments[0].startMs, toMs: endMsOf(segments[segments.length - 1]) };
}
