import type { Segment, Side } from "../../types/trip";
import type { TripOutcome } from "../trip/analyse";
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

export function tellStory(outcome: TripOutcome, trafficSide: Side | null): Story {
  const { vehicle, approximate, analysis } = outcome;
  const segments = outcome.legs.flatMap((leg) => leg.segments);
  const driverSide = trafficSide && otherSide(trafficSide);
  const rideMin = secondsOf(segments) / 60;
  const seats = rateSeats(vehicle, outcome.seats, rideMin, driverSide);
  const seating = { vehicle, side: analysis.overallSide, seats, rideMin };
  const marked = seatToMark(seating);
  const [left, right] = [seatOn("left", marked, seats), seatOn("right", marked, seats)];
  const across = marked === left || (marked !== right && right.sunMin > left.sunMin) ? right : left;
  return { ...seating, approximate, segments, driverSide, marked, across, moves: planMoves(outcome, marked, seats) };
}

/** As the plan shows them: a seat with fewer whole minutes, or in a lighter band. */
export function looksShadier(seat: RatedSeat, than: RatedSeat): boolean {
  return seat.sunMin < than.sunMin && (Math.round(seat.sunMin) < Math.round(than.sunMin) || seat.band !== than.band);
}
