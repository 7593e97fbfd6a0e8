import type { LegVerdict, Side, SideChoice, Vehicle } from "../../types/trip";
import type { BusRow, Seat, SeatId } from "../seats/cabins";
import { otherSide } from "../trip/verdict";

export type Situation = "clear" | "either" | "highSun" | "glare" | "changeSides" | "dark";

/** Names a whole sentence in the translation files. A side in a key is the side that the sentence names. */
export type SentenceKey =
  | `take.${"window" | "aisle" | "rear" | "benchEnd"}.${Side}`
  | `take.${"rearMiddle" | "benchMiddle" | "anyAisle" | "anyRear" | "any"}`
  | `${Vehicle}.clear.${Side}`
  | `${Vehicle}.${Exclude<Situation, "clear"> | "noSideSun"}`
  | `bus.rows.${BusRow}`
  | `bus.${"doorSide" | "awayFromDoor"}`
  | `train.backwards.${Side}`
  | "train.mayReverse"
  | `car.${"behindDriver" | "behindPassenger" | "driver"}.${Side}`
  | "auto.lowSun"
  | `because.${"inward" | "otherRow" | "slant"}`;

export type Sentence =
  { key: SentenceKey } | { key: "train.tunnels"; minutes: number } | { key: "shadierStill"; seatId: SeatId };

type SeatPlace = Pick<Seat, "side" | "outer">;

/** The sentence that names a seat. */
export function takeSeat(vehicle: Vehicle, { side, outer }: SeatPlace): Sentence {
  if (vehicle === "auto") return { key: side ? `take.benchEnd.${side}` : "take.benchMiddle" };
  if (vehicle === "car") return { key: side ? `take.rear.${side}` : "take.rearMiddle" };
  return { key: side ? `take.${outer ? "window" : "aisle"}.${side}` : "take.anyAisle" };
}

/** Who sits in front of a car's rear seat, and on which side the driver is. */
export function whereTheDriverIs(seatSide: Side | null, driverSide: Side | null): Sentence[] {
  if (!driverSide) return [];
  if (!seatSide) return [{ key: `car.driver.${driverSide}` }];
  return [{ key: `car.${seatSide === driverSide ? "behindDriver" : "behindPassenger"}.${driverSide}` }];
}

/** A leg's own hint, which needs no seat plan. */
export function legHint(vehicle: Vehicle, verdict: LegVerdict, trafficSide: Side | null): Sentence[] {
  if (verdict.nightOnly) return [{ key: "take.any" }];
  const choice: SideChoice = verdict.recommendedSide;
  const side = choice === "either" ? null : choice;
  const hint = [
    vehicle === "car" && !side ? { key: "take.anyRear" as const } : takeSeat(vehicle, { side, outer: true }),
  ];
  if (vehicle === "car") hint.push(...whereTheDriverIs(side, trafficSide && otherSide(trafficSide)));
  return hint;
}
