import { RAD, type RatedSeat } from "@/lib";
import type { Vehicle } from "@/types/trip";

// The plan is drawn in points, at a fixed size.
export const PLAN_WIDTH = 280;
const CENTRE = PLAN_WIDTH / 2;
/** Above and below the vehicle, for a sun that is ahead or behind. */
export const PLAN_MARGIN = 14;
const SUN_RADIUS = 15;

export const BODY_LENGTH: Record<Vehicle, number> = { bus: 316, train: 300, car: 290, auto: 236 };

/** On a bus or a train, one seat of the cabin stands for several rows, and the middle one bears its figure. */
export type SeatBox = { x: number; y: number; width: number; rowHeight: number; rows: number };

const BUS_ROW_TOP = { front: 54, middle: 140, back: 226 };

function fourAcross({ side, outer }: RatedSeat, y: number, rows: number): SeatBox {
  const x = side === "left" ? (outer ? 72 : 103) : outer ? 177 : 146;
  return { x, y, width: 31, rowHeight: 28, rows };
}

function threeAcross({ side }: RatedSeat, pitch: number, y: number): SeatBox {
  const x = CENTRE - 22 + (side ? (side === "left" ? -pitch : pitch) : 0);
  return { x, y, width: 44, rowHeight: 50, rows: 1 };
}

export const SEAT_BOXES: Record<Vehicle, (seat: RatedSeat) => SeatBox> = {
  bus: (seat) => fourAcross(seat, BUS_ROW_TOP[seat.row], 3),
  train: (seat) => fourAcross(seat, 92, 5),
  car: (seat) => (seat.row === "front" ? threeAcross(seat, 36, 113) : threeAcross(seat, 44, 169)),
  auto: (seat) => threeAcross(seat, 48, 160),
};

/** Where a line from the plan's middle towards the sun meets the margin round the vehicle. */
export function sunSpot(vehicle: Vehicle, angleDeg: number): { x: number; y: number } {
  const middle = BODY_LENGTH[vehicle] / 2;
  const right = Math.sin(angleDeg * RAD);
  const ahead = Math.cos(angleDeg * RAD);
  const reach = Math.min(
    (CENTRE - SUN_RADIUS - 6) / Math.abs(right),
    (middle + PLAN_MARGIN - SUN_RADIUS) / Math.abs(ahead),
  );
  return { x: CENTRE + right * reach, y: middle - ahead * reach };
}
