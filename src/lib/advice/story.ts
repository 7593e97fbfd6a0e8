import type { Segment, Side } from "../../types/trip";
import type { TripOutcome } from "../trip/analyse";
import { sum } from "../trip/timing";
import { otherSide, secondsOf } from "../trip/verdict";
import { planMoves, type Moves } from "./moves";
import { rateSeats, seatOn, seatToMark, type RatedSeat, type Seating } from "./seatChoice";

/** The one result that every sentence about the seat is read from. */
export type Story = Seating & {
  approximate: boolean;
  segments: Segment[];
  driverSide: Side | null;
  /** The seat for staying put. */
  marked: RatedSeat;
  /** The same seat on the other side, or the sunnier neighbour of a middle one. */
  across: RatedSeat;
  moves: Moves | null;
};

function seatingOf(outcome: TripOutcome, driverSide: Side | null): Seating {
  const { vehicle, analysis, legs } = outcome;
  const rideMin = sum(legs.map((leg) => secondsOf(leg.segments))) / 60;
  return {
    vehicle,
    side: analysis.overallSide,
    seats: rateSeats(vehicle, outcome.seats, rideMin, driverSide),
    rideMin,
  };
}

/** The seat that the advice marks, without the work of wording it. `null` with no direct sun. */
export function markedSeatOf(outcome: TripOutcome): RatedSeat | null {
  return outcome.analysis.sunless ? null : seatToMark(seatingOf(outcome, null));
}

export function tellStory(outcome: TripOutcome, trafficSide: Side | null): Story {
  const { approximate } = outcome;
  const segments = outcome.legs.flatMap((leg) => leg.segments);
  const driverSide = trafficSide && otherSide(trafficSide);
  const seating = seatingOf(outcome, driverSide);
  const { seats } = seating;
  const marked = seatToMark(seating);
  const [left, right] = [seatOn("left", marked, seats), seatOn("right", marked, seats)];
  const across = marked === left || (marked !== right && right.sunMin > left.sunMin) ? right : left;
  return { ...seating, approximate, segments, driverSide, marked, across, moves: planMoves(outcome, marked, seats) };
}

/** As the plan shows them: a seat with fewer whole minutes, or in a lighter band. */
export function looksShadier(seat: RatedSeat, than: RatedSeat): boolean {
  return seat.sunMin < than.sunMin && (Math.round(seat.sunMin) < Math.round(than.sunMin) || seat.band !== than.band);
}
