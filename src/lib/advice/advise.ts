import type { Segment, Side, Vehicle } from "../../types/trip";
import type { TripOutcome } from "../trip/analyse";
import { otherSide, secondsOf } from "../trip/verdict";
import { findNotes, type Note } from "./notes";
import { rateSeats, seatToMark, shadierSeat, type RatedSeat } from "./seatChoice";
import { takeSeat, whereTheDriverIs, type Sentence, type Situation } from "./sentences";
import { mainSunAngles } from "./sunDirections";

const MAX_NOTES = 2;
const NOTED_SITUATIONS = ["changeSides", "glare", "highSun"] as const;

export type Advice = {
  situation: Situation;
  seats: RatedSeat[];
  /** `null` in the dark, when no seat is better than another. */
  marked: RatedSeat | null;
  /** Names the marked seat. */
  hint: Sentence[];
  /** Up to two more lines. */
  reasons: Sentence[][];
  notes: Note[];
  sunAnglesDeg: number[];
  driverSide: Side | null;
};

type Facts = {
  outcome: TripOutcome;
  segments: Segment[];
  notes: Note[];
  marked: RatedSeat;
  driverSide: Side | null;
};

/** What each vehicle adds to the hint, and to the line that gives the reason. */
const VEHICLE_DETAILS: Record<Vehicle, (facts: Facts) => { hint: Sentence[]; reason: Sentence[] }> = {
  bus: ({ marked, driverSide }) => ({
    hint: [{ key: `bus.rows.${marked.row}` }],
    reason: driverSide ? [{ key: marked.side === driverSide ? "bus.awayFromDoor" : "bus.doorSide" }] : [],
  }),
  train: ({ marked, outcome, segments }) => {
    const minutes = Math.round(secondsOf(segments.filter((segment) => segment.covered)) / 60);
    return {
      hint: marked.side ? [{ key: `train.backwards.${otherSide(marked.side)}` }] : [],
      reason: outcome.approximate
        ? [{ key: "train.mayReverse" }]
        : minutes > 0
          ? [{ key: "train.tunnels", minutes }]
          : [],
    };
  },
  car: ({ marked, driverSide }) => ({ hint: whereTheDriverIs(marked.side, driverSide), reason: [] }),
  auto: ({ notes }) => ({
    hint: [],
    reason: notes.some(({ kind }) => kind === "lowSun") ? [{ key: "auto.lowSun" }] : [],
  }),
};

export function adviseRider(outcome: TripOutcome, trafficSide: Side | null): Advice {
  const { vehicle, analysis } = outcome;
  const segments = outcome.legs.flatMap((leg) => leg.segments);
  const driverSide = trafficSide && otherSide(trafficSide);
  const daylightMin = secondsOf(segments.filter((segment) => segment.exposure !== "none_night")) / 60;
  const seats = rateSeats(outcome, daylightMin, driverSide);

  if (analysis.nightOnly) {
    const hint: Sentence[] = [{ key: `${vehicle}.dark` }];
    return { situation: "dark", seats, marked: null, hint, reasons: [], notes: [], sunAnglesDeg: [], driverSide };
  }

  const notes = findNotes(outcome);
  const situation =
    NOTED_SITUATIONS.find((kind) => notes.some((note) => note.kind === kind)) ??
    (analysis.overallSide === "either" ? "either" : "clear");
  const marked = seatToMark(vehicle, analysis.overallSide, seats);
  const details = VEHICLE_DETAILS[vehicle]({ outcome, segments, notes, marked, driverSide });
  const shadier = shadierSeat(vehicle, marked, seats);

  return {
    situation,
    seats,
    marked,
    hint: [takeSeat(vehicle, marked), ...details.hint],
    reasons: [[explain(outcome, situation), ...details.reason], ...(shadier ? [offer(shadier, marked)] : [])],
    notes: notes.slice(0, MAX_NOTES),
    sunAnglesDeg: mainSunAngles(segments, analysis.overallSide),
    driverSide,
  };
}

function explain({ vehicle, analysis }: TripOutcome, situation: Situation): Sentence {
  if (situation !== "clear" && situation !== "either") return { key: `${vehicle}.${situation}` };
  const { overallSide, weightedSec } = analysis;
  if (overallSide !== "either") return { key: `${vehicle}.clear.${otherSide(overallSide)}` };
  return { key: `${vehicle}.${weightedSec.left + weightedSec.right > 0 ? "either" : "noSideSun"}` };
}

function offer(seat: RatedSeat, marked: RatedSeat): Sentence[] {
  const cause = marked.outer && !seat.outer ? "inward" : seat.row !== marked.row ? "otherRow" : "slant";
  return [{ key: "shadierStill", seatId: seat.id }, { key: `because.${cause}` }];
}
