import type { Exposure, Segment, TimedLeg } from "../../types/trip";
import { endMsOf } from "./verdict";

/** What the map and the timeline call a segment. */
export type Light = Exposure | "tunnel" | "ferry";

export const LIGHTS: Light[] = ["left", "right", "ahead_behind", "tunnel", "ferry", "none_night"];

/** Neighbouring segments of one leg in the same light. A reversal ends it. */
export type Run = { legIndex: number; light: Light; startMs: number; endMs: number; segments: Segment[] };

export function lightOf({ exposure, covered, onFerry }: Segment): Light {
  if (onFerry) return "ferry";
  return covered && exposure !== "none_night" ? "tunnel" : exposure;
}

export function joinIntoRuns(legs: TimedLeg[]): Run[] {
  const runs: Run[] = [];
  for (const leg of legs) {
    let run: Run | undefined;
    for (const segment of leg.segments) {
      const light = lightOf(segment);
      if (run?.light !== light || run.segments[0].reversed !== segment.reversed) {
        run = { legIndex: leg.index, light, startMs: segment.startMs, endMs: 0, segments: [] };
        runs.push(run);
      }
      run.segments.push(segment);
      run.endMs = endMsOf(segment);
    }
  }
  return runs;
}
