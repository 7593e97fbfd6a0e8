import type { SeatSun, Side, SideChoice, Vehicle } from "../../types/trip";
import { CABINS, type Seat } from "../seats/cabins";

/** Closer than this, the cabin's estimated sizes cannot tell two seats apart. */
const TIE_MIN = 0.2;
/** A window is worth this much more sun than the shadiest seat on its side gets. */
const WINDOW_WORTH = { minutes: 1, shareOfRide: 0.05 };
const OFFER_MAX_SHARE = 2 / 3;
const OFFER_MIN_SAVING_MIN = 5;
/** Shares of the time on board, so that a band means the same on every trip. */
const BAND_FROM = { some: 0.1, most: 0.35 };

export type SunBand = "little" | "some" | "most";
export type RatedSeat = Seat & { sunMin: number; band: SunBand; isDriver: boolean };

/** What the choice of a seat goes by. */
export type Seating = { vehicle: Vehicle; side: SideChoice; seats: RatedSeat[]; rideMin: number };

export function bandOf(litShare: number): SunBand {
  return litShare >= BAND_FROM.most ? "most" : litShare >= BAND_FROM.some ? "some" : "little";
}

export function rateSeats(vehicle: Vehicle, sun: SeatSun[], rideMin: number, driverSide: Side | null): RatedSeat[] {
  return CABINS[vehicle].seats.map((seat, index) => ({
    ...seat,
    sunMin: sun[index].sunMin,
    band: bandOf(sun[index].sunMin / rideMin),
    isDriver: vehicle === "car" && seat.row === "front" && seat.side === driverSide,
  }));
}

/** On a tie, middle rows and outer seats are the more comfortable. */
export function shadiest(seats: RatedSeat[]): RatedSeat {
  const bySun = [...seats].sort((a, b) => a.sunMin - b.sunMin);
  const [least] = bySun;
  const tied = bySun.filter(({ sunMin, band }) => sunMin - least.sunMin < TIE_MIN && band === least.band);
  const comfort = ({ row, outer }: Seat): number => Number(row === "middle") + 2 * Number(outer);
  return tied.reduce((best, seat) => (comfort(seat) > comfort(best) ? seat : best));
}

export function seatToMark({ vehicle, side, seats, rideMin }: Seating): RatedSeat {
  const isBench = vehicle === "car" || vehicle === "auto";
  const choices = seats.filter(
    (seat) => (!isBench || seat.row === "back") && (side === "either" || seat.side === side),
  );
  const best = shadiest(choices);
  if (isBench || side === "either") return best;
  const window = shadiest(choices.filter(({ outer }) => outer));
  const extraMin = window.sunMin - Math.min(...choices.map(({ sunMin }) => sunMin));
  const isWorthIt = extraMin <= Math.max(WINDOW_WORTH.minutes, WINDOW_WORTH.shareOfRide * rideMin);
  return window.band === best.band && isWorthIt ? window : best;
}

/** The same seat on the given side. For a middle seat, its neighbour there. */
export function seatOn(side: Side, seat: RatedSeat, seats: RatedSeat[]): RatedSeat {
  const outer = seat.outer || seat.side === null;
  return seats.find((other) => other.side === side && other.row === seat.row && other.outer === outer) ?? seat;
}

/** For a window seat, itself. */
export function windowBeside(seat: RatedSeat, seats: RatedSeat[]): RatedSeat {
  return seat.side ? seatOn(seat.side, { ...seat, outer: true }, seats) : seat;
}

/** Never the driver's. With the driver's side unknown, either of a car's front seats could be. */
export function passengerSeats({ vehicle, seats }: Seating): RatedSeat[] {
  const frontIsOff = vehicle === "car" && !seats.some((seat) => seat.isDriver);
  return seats.filter((seat) => !seat.isDriver && !(frontIsOff && seat.row === "front"));
}

export function isMuchShadier(seat: RatedSeat, than: RatedSeat): boolean {
  return seat.sunMin <= than.sunMin * OFFER_MAX_SHARE && seat.sunMin <= than.sunMin - OFFER_MIN_SAVING_MIN;
}
