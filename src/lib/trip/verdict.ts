import type { BySide, Segment, Side, SideChoice } from "../../types/trip";

const EITHER_UNDER_PERCENT = 10;

export function otherSide(side: Side): Side {
  return side === "left" ? "right" : "left";
}

/** The spec's side and score, from unrounded weights. "Either" is scored by the less sunny side. */
export function judgeSides({ left, right }: BySide): { side: SideChoice; score: number } {
  const total = left + right;
  if (total === 0) return { side: "either", score: 100 };
  const score = 100 * (1 - Math.min(left, right) / total);
  if (Math.abs(left - right) * 100 < total * EITHER_UNDER_PERCENT) return { side: "either", score };
  return { side: left < right ? "left" : "right", score };
}

export function isSunlit(segment: Segment): boolean {
  return segment.sunlitSec > 0;
}

/** The side that the sun reaches during a segment, if it reaches one. */
export function sunlitSide({ exposure, sunlitSec }: Segment): Side | null {
  return sunlitSec > 0 && (exposure === "left" || exposure === "right") ? exposure : null;
}

export function sumBySide(segments: Segment[], measure: "weight" | "durationSec"): BySide {
  const sums = { left: 0, right: 0 };
  for (const segment of segments) {
    const side = sunlitSide(segment);
    if (side) sums[side] += segment[measure];
  }
  return sums;
}

export function secondsOf(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSec, 0);
}

export function endMsOf(segment: Segment): number {
  return Math.round(segment.startMs + segment.durationSec * 1000);
}
