import { RAD, type RatedSeat } from "@/lib";
import type { Vehicle } from "@/types/trip";

// The plan is drawn in points at a fixed size, so that every seat is a full touch target.
export const PLAN_WIDTH = 280;
export const CENTRE = PLAN_WIDTH / 2;
export const SEAT_WIDTH = 44;
export const SUN_RADIUS = 17;

export const PLAN_HEIGHT: Record<Vehicle, number> = { bus: 330, train: 270, car: 290, auto: 236 };

/** A seat's touch target. On a bus or a train it stands for several rows. */
export type SeatBox = { x: number; y: number; height: number; rows: number };

const BUS_ROW_TOP = { front: 80, middle: 160, back: 240 };
const fourAcross = ({ side, outer }: RatedSeat): number => (side === "left" ? (outer ? 43 : 87) : outer ? 193 : 149);
const threeAcross = ({ side }: RatedSeat, pitch: number): number =>
  CENTRE - SEAT_WIDTH / 2 + (side ? (side === "left" ? -pitch : pitch) : 0);

export const SEAT_BOXES: Record<Vehicle, (seat: RatedSeat) => SeatBox> = {
  bus: (seat) => ({ x: fourAcross(seat), y: BUS_ROW_TOP[seat.row], height: 76, rows: 2 }),
  train: (seat) => ({ x: fourAcross(seat), y: 59, height: 152, rows: 4 }),
  car: (seat) =>
    seat.row === "front"
      ? { x: threeAcross(seat, 36), y: 112, height: 48, rows: 1 }
      : { x: threeAcross(seat, SEAT_WIDTH), y: 168, height: 48, rows: 1 },
  auto: (seat) => ({ x: threeAcross(seat, 48), y: 162, height: 52, rows: 1 }),
};

/** Where a line from the plan's middle towards the sun meets the margin round the vehicle. */
export function sunSpot(vehicle: Vehicle, angleDeg: number): { x: number; y: number } {
  const middle = PLAN_HEIGHT[vehicle] / 2;
  const right = Math.sin(angleDeg * RAD);
  const ahead = Math.cos(angleDeg * RAD);
  const reach = Math.min((CENTRE - SUN_RADIUS) / Math.abs(right), (middle + SUN_RADIUS + 2) / Math.abs(ahead));
  return { x: CENTRE + right * reach, y: middle - ahead * reach };
}
