import type { Segment, Side } from "../../types/trip";
import { sunEventsBetween } from "../sun/events";
import type { TripOutcome } from "../trip/analyse";
import { endMsOf, isSunlit, secondsOf, sumBySide, sunlitSide } from "../trip/verdict";
import { changeAtStop, changeOnTheWay, type SideChange } from "./sideChanges";

const LOW_SUN_MAX_DEG = 15;
const GLARE_HALF_ANGLE_DEG = 30;
const HIGH_SUN_MIN_DEG = 70;
const MIN_SPELL_SEC = 5 * 60;
/** Bends break a spell of low sun into bits; only a gap this long, as from dawn to dusk, starts another. */
const SPELL_GAP_MS = 2 * 3_600_000;
const EVENT_SEARCH_MS = 30 * 60_000;

type Period = { fromMs: number; toMs: number };

export type Note =
  | { kind: "reversal"; timesMs: number[] }
  | ({ kind: "changeSides" } & SideChange)
  | ({ kind: "glare" } & Period)
  | ({ kind: "lowSun"; side: Side } & Period)
  | { kind: "highSun" }
  | { kind: "sunrise" | "sunset"; atMs: number };

/** Every note that applies, the one that matters most first. */
export function findNotes({ legs, reversalsMs }: TripOutcome): Note[] {
  const segments = legs.flatMap((leg) => leg.segments);
  const daylight = segments.filter((segment) => segment.exposure !== "none_night");
  const low = daylight.filter((segment) => isSunlit(segment) && segment.sunElevationDeg <= LOW_SUN_MAX_DEG);
  const notes: Note[] = [];

  if (reversalsMs.length > 0 && daylight.length > 0) notes.push({ kind: "reversal", timesMs: reversalsMs });

  const change = changeAtStop(legs) ?? changeOnTheWay(legs);
  if (change) notes.push({ kind: "changeSides", ...change });

  const glare = longestSpell(low.filter((segment) => Math.abs(segment.relAngleDeg) <= GLARE_HALF_ANGLE_DEG));
  if (glare) notes.push({ kind: "glare", ...periodOf(glare) });

  const lowOnSide = longestSpell(low.filter(sunlitSide));
  if (lowOnSide) {
    const { left, right } = sumBySide(lowOnSide, "durationSec");
    const side = left > right ? "left" : "right";
    notes.push({ kind: "lowSun", side, ...periodOf(lowOnSide.filter((segment) => segment.exposure === side)) });
  }

  const highSec = secondsOf(daylight.filter((segment) => segment.sunElevationDeg >= HIGH_SUN_MIN_DEG));
  if (highSec > 0 && highSec * 2 >= secondsOf(daylight)) notes.push({ kind: "highSun" });

  return [...notes, ...sunEventsOnTheWay(segments)];
}

function longestSpell(segments: Segment[]): Segment[] | null {
  const spells: Segment[][] = [];
  segments.forEach((segment, i) => {
    if (i === 0 || segment.startMs - endMsOf(segments[i - 1]) > SPELL_GAP_MS) spells.push([]);
    spells[spells.length - 1].push(segment);
  });
  const [longest = []] = spells.sort((a, b) => secondsOf(b) - secondsOf(a));
  // Rounded, because five minutes cut into segments can add up to a hair less.
  return Math.round(secondsOf(longest)) >= MIN_SPELL_SEC ? longest : null;
}

function periodOf(segments: Segment[]): Period {
  return { fromMs: segments[0].startMs, toMs: endMsOf(segments[segments.length - 1]) };
}

function sunEventsOnTheWay(segments: Segment[]): Note[] {
  return segments.flatMap((segment, i): Note[] => {
    const dark = segment.exposure === "none_night";
    if (i === 0 || dark === (segments[i - 1].exposure === "none_night")) return [];
    // Exposure follows the sun's centre, but people know sunrise and sunset by its upper edge.
    const { startMs, start } = segment;
    const events = sunEventsBetween(startMs - EVENT_SEARCH_MS, startMs + EVENT_SEARCH_MS, start);
    return [{ kind: dark ? "sunset" : "sunrise", atMs: (dark ? events.sunsetMs : events.sunriseMs) ?? startMs }];
  });
}
