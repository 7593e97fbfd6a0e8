import type { Segment, Side } from "../../types/trip";
import { CABINS } from "../seats/cabins";
import { sunPerSeat } from "../seats/seatSun";
import { sunEventsBetween } from "../sun/events";
import { endMsOf, isSunlit, otherSide, secondsOf, sumBySide, sunlitSide } from "../trip/verdict";
import { longestGroup, longestSpell, periodOf, type Period } from "./spells";
import type { Story } from "./story";

const LOW_SUN_MAX_DEG = 15;
const GLARE_HALF_ANGLE_DEG = 30;
const HIGH_SUN_MIN_DEG = 70;
const EVENT_SEARCH_MS = 30 * 60_000;
const ASHORE_MS = 60_000;
/** Less shows as 0 on the plan. */
const NOTICED_MIN = 0.5;
/** A side is named only if it has this share of the low sun. */
const ONE_SIDED_SHARE = 0.8;

export type Note =
  | { kind: "reversal"; timesMs: number[]; staySeated: boolean }
  | ({ kind: "ferry" | "glare" } & Period)
  | ({ kind: "lowSun"; side: Side | null } & Period)
  | { kind: "highSun" }
  | { kind: "sunrise" | "sunset"; atMs: number };

type Facts = Pick<Story, "vehicle" | "side" | "segments" | "moves"> & { reversalsMs: number[] };

/** Every note that applies, the one that matters most first. */
export function findNotes({ vehicle, side, segments, moves, reversalsMs }: Facts): Note[] {
  const daylight = segments.filter((segment) => segment.exposure !== "none_night");
  const low = daylight.filter((segment) => isSunlit(segment) && segment.sunElevationDeg <= LOW_SUN_MAX_DEG);
  const isAhead = ({ relAngleDeg }: Segment): boolean => Math.abs(relAngleDeg) <= GLARE_HALF_ANGLE_DEG;
  const onASeat = (spell: Segment[] | null): Segment[] | null =>
    spell && sunPerSeat(CABINS[vehicle], spell).some(({ sunMin }) => sunMin >= NOTICED_MIN) ? spell : null;
  const notes: Note[] = [];

  if (reversalsMs.length > 0) notes.push({ kind: "reversal", timesMs: reversalsMs, staySeated: !moves });
  notes.push(...ferryNotes(segments));

  const glare = onASeat(longestSpell(low.filter(isAhead)));
  if (glare) notes.push({ kind: "glare", ...periodOf(glare) });

  const lowOnSide = onASeat(longestSpell(low.filter((segment) => sunlitSide(segment) && !(glare && isAhead(segment)))));
  if (lowOnSide) {
    // Only the side that the headline turns from: any other would read as a second answer.
    const sunny = side === "either" ? null : otherSide(side);
    const isOneSided = sunny && sumBySide(lowOnSide, "durationSec")[sunny] >= ONE_SIDED_SHARE * secondsOf(lowOnSide);
    notes.push({ kind: "lowSun", side: isOneSided ? sunny : null, ...periodOf(lowOnSide) });
  }

  const highSec = secondsOf(daylight.filter((segment) => segment.sunElevationDeg >= HIGH_SUN_MIN_DEG));
  if (highSec > 0 && highSec * 2 >= secondsOf(daylight)) notes.push({ kind: "highSun" });

  return [...notes, ...sunEventsOnTheWay(segments)];
}

/** For the longest crossing, as one period over several would take in the road between them. */
export function ferryNotes(segments: Segment[]): Note[] {
  const afloat = longestGroup(
    segments.filter(({ onFerry }) => onFerry),
    ASHORE_MS,
  );
  return afloat.length > 0 ? [{ kind: "ferry", ...periodOf(afloat) }] : [];
}

function sunEventsOnTheWay(segments: Segment[]): Note[] {
  const { fromMs, toMs } = periodOf(segments);
  return segments.flatMap((segment, i): Note[] => {
    const dark = segment.exposure === "none_night";
    if (i === 0 || dark === (segments[i - 1].exposure === "none_night")) return [];
    // Exposure follows the sun's centre, but people know sunrise and sunset by its upper edge.
    const { startMs, start } = segment;
    const events = sunEventsBetween(endMsOf(segments[i - 1]) - EVENT_SEARCH_MS, startMs + EVENT_SEARCH_MS, start);
    const atMs = (dark ? events.sunsetMs : events.sunriseMs) ?? startMs;
    return atMs > fromMs && atMs < toMs ? [{ kind: dark ? "sunset" : "sunrise", atMs }] : [];
  });
}
