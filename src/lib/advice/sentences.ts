import type { Side } from "../../types/trip";
import type { BusRow, SeatId } from "../seats/cabins";
import type { Period } from "./spells";

export const COMPASS = ["north", "northEast", "east", "southEast", "south", "southWest", "west", "northWest"] as const;

/** How sun gets to the marked seat, where another gets less. */
export type Cause = "low" | "behind" | "ahead" | "inward" | "slant";

/** Names a whole sentence in the translation files. A side in a key is the side that the sentence names. */
export type SentenceKey =
  | `take.${"window" | "aisle" | "rear" | "benchEnd" | "shadedEnd"}.${Side}`
  | `take.${"anyWindow" | "anyAisle" | "anyRear" | "rearMiddle" | "anyEnd" | "benchMiddle"}`
  | `windowSide.${Side}`
  | "planMarks"
  | "underground"
  | "anySeat"
  | `${"bus" | "train" | "car" | "auto"}.dark`
  | `${"bus" | "train" | "auto"}.either`
  | `bus.rows.${BusRow}`
  | `bus.${"doorSide" | "awayFromDoor"}`
  | `train.compass.${(typeof COMPASS)[number]}`
  | `train.${"faceBack" | "faceForward" | "mayReverse"}`
  | `car.${"behindDriver" | "behindPassenger" | "driver"}.${Side}`
  | `${"car" | "auto"}.fromBehind`;

export type Sentence =
  | { key: SentenceKey }
  | { key: "train.tunnels"; minutes: number }
  | { key: `leastSun.${Cause}`; seatId: SeatId | "frontPassenger" }
  | ({ key: `car.shade.${Side | "both"}` } & Period);
