import type { Vehicle } from "@/types/trip";
import { boxPair, roundedBox } from "./outlines";

type Spot = { x: number; y: number; size: number };

/** A vehicle from above, front at the top, without its seats. Each field is an SVG path, listed from the lowest up. */
export type Body = {
  /** The track under a train. */
  ground?: string;
  rubber: string;
  floor: string;
  /** If they are not the floor's whole edge. */
  walls?: string;
  openSides?: string;
  glass: string;
  trim: string;
  /** With the driver on the left. */
  wheel?: Spot;
  door?: Spot;
};

const each = (positions: number[], draw: (position: number) => string): string => positions.map(draw).join("");

export const BODIES: Record<Vehicle, Body> = {
  bus: {
    rubber: boxPair(63, 46, 10, 32, 4) + boxPair(63, 226, 10, 40, 4) + boxPair(55, 9, 14, 6, 3),
    floor: "M68 20Q68 3 86 2Q140-1 194 2Q212 3 212 20V307Q212 316 203 316H77Q68 316 68 307z",
    glass: `M74 19Q74 8 88 7Q140 4 192 7Q206 8 206 19Q140 13 74 19z${each([58, 101, 144, 187, 230, 273], (y) => boxPair(66, y, 4, 34))}`,
    trim: "M140 58V306",
    wheel: { x: 95, y: 35, size: 22 },
    door: { x: 196, y: 36, size: 22 },
  },
  train: {
    ground: `M108-14V314M172-14V314${each([-9, 1, 11], (y) => `M96 ${y}H184`)}`,
    rubber: `${roundedBox(112, 256, 56, 18, 2)}${boxPair(65, 68, 6, 18)}${boxPair(65, 237, 6, 18)}`,
    floor:
      "M68 70Q68 40 96 20Q116 6 140 6Q164 6 184 20Q212 40 212 70V252Q212 260 204 260H76Q68 260 68 252zM68 316V278Q68 270 76 270H204Q212 270 212 278V316",
    glass: `M90 48Q110 22 140 22Q170 22 190 48Q140 36 90 48z${each([95, 123, 151, 179, 207, 292], (y) => boxPair(66, y, 4, 22))}`,
    trim: "M76 62H204M140 96V228M76 288H126M154 288H204",
  },
  car: {
    rubber: `${boxPair(59, 38, 14, 42, 5)}${boxPair(58, 208, 14, 42, 5)}${boxPair(49, 100, 18, 8, 4)}`,
    floor: "M140 2Q72 2 68 44Q62 140 66 250Q68 288 140 288Q212 288 214 250Q218 140 212 44Q208 2 140 2z",
    glass:
      "M74 72Q140 48 206 72L196 94Q140 80 84 94zM86 234Q140 240 194 234L202 254Q140 268 78 254z" +
      `M78 30Q84 16 98 13L96 22zM202 30Q196 16 182 13L184 22z${boxPair(66, 108, 5, 52)}${boxPair(66, 168, 5, 48)}`,
    trim: "M104 16L96 54M176 16L184 54M80 272Q88 279 102 281M200 272Q192 279 178 281",
    wheel: { x: 104, y: 101, size: 22 },
  },
  auto: {
    rubber: `${roundedBox(133, 1, 14, 40, 6)}${boxPair(49, 172, 15, 46, 6)}${boxPair(76, 42, 18, 7, 3)}`,
    floor: "M140 22Q100 22 92 56L62 132V220Q62 234 76 234H204Q218 234 218 220V132L188 56Q180 22 140 22z",
    walls:
      "M88 66L92 56Q100 22 140 22Q180 22 188 56L192 66M62 190V220Q62 234 76 234H204Q218 234 218 220V190" +
      "M112 76L124 68H156L168 76M140 68V56",
    openSides: "M85 74L62 132V184M195 74L218 132V184",
    glass: `M100 52Q108 32 140 32Q172 32 180 52Q140 42 100 52z${roundedBox(116, 226, 48, 5, 2)}`,
    trim: `M76 128H204${roundedBox(114, 90, 52, 28, 9)}`,
  },
};
