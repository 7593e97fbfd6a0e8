import type { Side } from "../../types/trip";
import type { TripOutcome } from "../trip/analyse";
import { hintFor } from "./hint";
import type { Moves } from "./moves";
import { ferryNotes, findNotes, type Note } from "./notes";
import { reasonsFor } from "./reasons";
import { windowBeside, type RatedSeat } from "./seatChoice";
import type { Sentence } from "./sentences";
import { tellStory, type Story } from "./story";
import { mainSunAngles } from "./sunDirections";

const MAX_NOTES = 2;
const HARDLY_MATTERS_MIN = 2;

/** What the marked seat is set against: the other side, the seats beside a middle one, or nothing worth a figure. */
export type Worth = { kind: "otherSide" | "beside"; seat: RatedSeat } | { kind: "hardlyMatters" | "hardlyInAisle" };

export type Advice = {
  seats: RatedSeat[];
  /** `null` with no direct sun, when no seat is better than another. */
  marked: RatedSeat | null;
  /** Under "either", the seat across a bus's or a train's aisle, which is marked too. */
  twin: RatedSeat | null;
  worth: Worth | null;
  /** Names the marked seat. */
  hint: Sentence[];
  /** Up to two more lines. */
  reasons: Sentence[][];
  moves: Moves | null;
  notes: Note[];
  sunAnglesDeg: number[];
  driverSide: Side | null;
};

export function adviseRider(outcome: TripOutcome, trafficSide: Side | null): Advice {
  const story = tellStory(outcome, trafficSide);
  const { vehicle, side, seats, segments, marked, across, moves, driverSide } = story;

  if (outcome.analysis.sunless) {
    const isUnderground = segments.some(({ covered }) => covered);
    const hint: Sentence[] = [
      { key: outcome.analysis.nightOnly ? `${vehicle}.dark` : isUnderground ? "underground" : "anySeat" },
    ];
    const nothing = { marked: null, twin: null, worth: null, moves: null, reasons: [], sunAnglesDeg: [] };
    return { ...nothing, seats, hint, notes: ferryNotes(segments), driverSide };
  }

  const notes = findNotes({ ...story, reversalsMs: outcome.reversalsMs }).slice(0, MAX_NOTES);
  return {
    seats,
    marked,
    twin: side === "either" && (vehicle === "bus" || vehicle === "train") ? across : null,
    worth: worthOf(story),
    hint: hintFor(story),
    reasons: reasonsFor(story, notes),
    moves,
    notes,
    sunAnglesDeg: mainSunAngles(segments, side),
    driverSide,
  };
}

function worthOf({ side, marked, across, seats }: Story): Worth {
  // In whole minutes, as the plan shows them.
  const isClose = (a: RatedSeat, b: RatedSeat): boolean =>
    Math.abs(Math.round(a.sunMin) - Math.round(b.sunMin)) <= HARDLY_MATTERS_MIN;
  if (!isClose(marked, across)) return { kind: marked.side ? "otherSide" : "beside", seat: across };
  return {
    kind:
      side === "either" || isClose(windowBeside(marked, seats), windowBeside(across, seats))
        ? "hardlyMatters"
        : "hardlyInAisle",
  };
}
