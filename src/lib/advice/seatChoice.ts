import type { Side, SideChoice, Vehicle } from "../../types/trip";
import { CABINS, type Seat } from "../seats/cabins";
import type { TripOutcome } from "../trip/analyse";

/** Seats this close show the same minutes. */
const TIE_MIN = 0.5;
const OFFER_MAX_SHARE = 2 / 3;
const OFFER_MIN_SAVING_MIN = 5;
/** Bands are shares of the sunniest seat, but a short or shady trip does not get a "most". */
const BAND_SCALE = { leastMin: 5, leastShareOfDaylight: 0.2 };
const BAND_FROM = { some: 0.25, most: 0.65 };

export type SunBand = "little" | "some" | "most";
export type RatedSeat = Seat & { sunMin: number; band: SunBand; isDriver: boolean };

/** The seats that the hint may name. */
const MAY_MARK: Record<Vehicle, (seat: Seat, side: SideChoice) => boolean> = {
  bus: windowOrAisle,
  train: windowOrAisle,
  car: (seat, side) => seat.row === "back" && (side === "either" || seat.side === side),
  auto: (seat, side) => seat.side === (side === "either" ? null : side),
};

function windowOrAisle(seat: Seat, side: SideChoice): boolean {
  return side === "either" ? !seat.outer : seat.outer && seat.side === side;
}

export function rateSeats({ vehicle, seats }: TripOutcome, daylightMin: number, driverSide: Side | null): RatedSeat[] {
  const floor = Math.max(BAND_SCALE.leastMin, daylightMin * BAND_SCALE.leastShareOfDaylight);
  const scale = Math.max(floor, ...seats.map((seat) => seat.sunMin));
  return CABINS[vehicle].seats.map((seat, index) => {
    const { sunMin } = seats[index];
    const band = sunMin >= scale * BAND_FROM.most ? "most" : sunMin >= scale * BAND_FROM.some ? "some" : "little";
    return { ...seat, sunMin, band, isDriver: vehicle === "car" && seat.row === "front" && seat.side === driverSide };
  });
}

/** On a tie, a bus's middle rows and a car's outer seats are the more comfortable. */
function shadiest(seats: RatedSeat[]): RatedSeat {
  const least = Math.min(...seats.map((seat) => seat.sunMin));
  const comfort = (seat: Seat): number => Number(seat.row === "middle") + Number(seat.side !== null);
  return seats
    .filter((seat) => seat.sunMin - least < TIE_MIN)
    .sort((a, b) => comfort(b) - comfort(a) || a.sunMin - b.sunMin)[0];
}

export function seatToMark(vehicle: Vehicle, side: SideChoice, seats: RatedSeat[]): RatedSeat {
  return shadiest(seats.filter((seat) => MAY_MARK[vehicle](seat, side)));
}

/** A seat with much less sun than the marked one, on the same side if there is one. */
export function shadierSeat(vehicle: Vehicle, marked: RatedSeat, seats: RatedSeat[]): RatedSeat | null {
  // With the driver's side unknown, either of a car's front seats could be the driver's.
  const frontIsOff = vehicle === "car" && !seats.some((seat) => seat.isDriver);
  const better = seats.filter(
    (seat) =>
      !seat.isDriver &&
      !(frontIsOff && seat.row === "front") &&
      seat.sunMin <= marked.sunMin * OFFER_MAX_SHARE &&
      seat.sunMin <= marked.sunMin - OFFER_MIN_SAVING_MIN,
  );
  const sameSide = better.filter((seat) => seat.side === marked.side || seat.side === null);
  return better.length === 0 ? null : shadiest(sameSide.length > 0 ? sameSide : better);
}
