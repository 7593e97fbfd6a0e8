import type { Side, Vehicle } from "../../types/trip";

// Estimates of typical vehicles, in metres: x to the right, y forward, z up from the floor.

export type Span = [number, number];
type Point = [x: number, y: number, z: number];

const BUS_ROWS = ["front", "middle", "back"] as const;
export type BusRow = (typeof BUS_ROWS)[number];
type TrainSeatId = `${Side}-${"window" | "aisle"}`;
export type SeatId =
  `${BusRow}-${TrainSeatId}` | TrainSeatId | `front-${Side}` | `rear-${Side | "middle"}` | Side | "middle";

export type Seat = {
  id: SeatId;
  x: number;
  y: number;
  side: Side | null;
  /** Beside a window or an open side. */
  outer: boolean;
  row: BusRow;
};

/** A box with openings. The side ones are in both walls. */
export type Cabin = {
  halfWidth: number;
  front: number;
  back: number;
  roof: number;
  sideOpenings: { y: Span; z: Span }[];
  frontOpening: { x: Span; z: Span } | null;
  backOpening: { x: Span; z: Span } | null;
  /** Where a sloping windscreen or rear window lets sun in from above. */
  roofOpenings: { x: Span; y: Span }[];
  /** They span the cabin's width. */
  seatBacks: { height: number; y: number[] };
  seats: Seat[];
  /** Offsets from a seat. */
  rider: Point[];
};

/** Ten points of a seated rider: two each on the head, shoulders, chest, arms and lap. */
function riderPoints(head: number, lap: number): Point[] {
  return [
    [0, 0, head],
    [0, 0.04, head - 0.1],
    [-0.2, -0.03, head - 0.2],
    [0.2, -0.03, head - 0.2],
    [0, 0.04, head - 0.27],
    [0, 0.04, head - 0.4],
    [-0.22, 0.1, head - 0.36],
    [0.22, 0.1, head - 0.36],
    [-0.1, 0.25, lap],
    [0.1, 0.25, lap],
  ];
}

function seat(id: SeatId, x: number, y: number, row: BusRow, outer: boolean): Seat {
  return { id, x, y, row, outer, side: x === 0 ? null : x < 0 ? "left" : "right" };
}

function fourAcross(prefix: `${BusRow}-` | "", row: BusRow, y: number, window: number, aisle: number): Seat[] {
  return [
    seat(`${prefix}left-window`, -window, y, row, true),
    seat(`${prefix}left-aisle`, -aisle, y, row, false),
    seat(`${prefix}right-aisle`, aisle, y, row, false),
    seat(`${prefix}right-window`, window, y, row, true),
  ];
}

const BUS_ROW_Y: Record<BusRow, number> = { front: 3.55, middle: 0, back: -4.75 };

export const CABINS: Record<Vehicle, Cabin> = {
  bus: {
    halfWidth: 1.22,
    front: 5.5,
    back: -5.5,
    roof: 2.1,
    sideOpenings: [{ y: [-5.2, 5.3], z: [0.75, 1.65] }],
    frontOpening: { x: [-1.15, 1.15], z: [0.6, 1.9] },
    backOpening: { x: [-0.9, 0.9], z: [1.1, 1.7] },
    roofOpenings: [],
    seatBacks: { height: 1.1, y: [3.3, 0.5, -0.25, -4.25, -5] },
    seats: BUS_ROWS.flatMap((row) => fourAcross(`${row}-`, row, BUS_ROW_Y[row], 0.96, 0.5)),
    rider: riderPoints(1.2, 0.58),
  },
  train: {
    halfWidth: 1.4,
    front: 10,
    back: -10,
    roof: 2.2,
    sideOpenings: [{ y: [-8.5, 8.5], z: [0.75, 1.45] }],
    frontOpening: null,
    backOpening: null,
    roofOpenings: [],
    seatBacks: { height: 1.15, y: [0.65, -0.25] },
    seats: fourAcross("", "middle", 0, 1.1, 0.57),
    rider: riderPoints(1.2, 0.58),
  },
  car: {
    halfWidth: 0.7,
    front: 1.45,
    back: -1.1,
    roof: 1.15,
    sideOpenings: [
      { y: [0.25, 1.15], z: [0.68, 1.05] },
      { y: [-0.55, 0.1], z: [0.68, 1.05] },
    ],
    frontOpening: { x: [-0.62, 0.62], z: [0.72, 1.15] },
    backOpening: { x: [-0.5, 0.5], z: [0.82, 1.15] },
    roofOpenings: [
      { x: [-0.62, 0.62], y: [0.85, 1.45] },
      { x: [-0.5, 0.5], y: [-1.1, -0.8] },
    ],
    seatBacks: { height: 0.9, y: [0.2, -0.62] },
    seats: [
      seat("front-left", -0.37, 0.4, "front", true),
      seat("front-right", 0.37, 0.4, "front", true),
      seat("rear-left", -0.42, -0.45, "back", true),
      seat("rear-middle", 0, -0.45, "back", false),
      seat("rear-right", 0.42, -0.45, "back", true),
    ],
    rider: riderPoints(0.95, 0.42),
  },
  auto: {
    halfWidth: 0.63,
    front: 1.6,
    back: -0.3,
    roof: 1.35,
    sideOpenings: [{ y: [0, 1.4], z: [0.1, 1.2] }],
    frontOpening: { x: [-0.5, 0.5], z: [0.75, 1.25] },
    backOpening: { x: [-0.3, 0.3], z: [0.9, 1.1] },
    roofOpenings: [],
    seatBacks: { height: 0.75, y: [0.7, -0.25] },
    seats: [
      seat("left", -0.4, 0, "back", true),
      seat("middle", 0, 0, "back", false),
      seat("right", 0.4, 0, "back", true),
    ],
    rider: riderPoints(1.08, 0.52),
  },
};
