import type { SeatSun, Segment } from "../../types/trip";
import { RAD } from "../angles";
import type { Cabin } from "./cabins";
import { rayTracer } from "./rays";

/** The cabin's sky is traced in columns this wide, and in each at every whole degree of elevation. */
const COLUMN_DEG = 3;
const COLUMNS = 360 / COLUMN_DEG;
const ROWS = 91;

type Sun = Pick<Segment, "relAngleDeg" | "sunElevationDeg" | "sunlitSec">;

/** For each of the cabin's seats, how many of the rider's points the sun lights. */
type LitPoints = (sun: Sun) => ArrayLike<number>;

const tables = new WeakMap<Cabin, LitPoints>();

/** Each direction is traced once, when the sun first stands there. */
function litPointsIn(cabin: Cabin): LitPoints {
  const known = tables.get(cabin);
  if (known) return known;
  const seatCount = cabin.seats.length;
  const unlit = new Int8Array(seatCount);
  const columns = new Array<Int8Array | undefined>(COLUMNS);
  const cells = new Array<Int8Array | undefined>(COLUMNS * ROWS);
  const lookUp: LitPoints = ({ relAngleDeg, sunElevationDeg, sunlitSec }) => {
    if (sunlitSec === 0) return unlit;
    const column = ((relAngleDeg / COLUMN_DEG + COLUMNS + 0.5) | 0) % COLUMNS;
    const row = (sunElevationDeg + 0.5) | 0;
    return (cells[column * ROWS + row] ??= (columns[column] ??= traceColumn(cabin, column * COLUMN_DEG)).subarray(
      row * seatCount,
      (row + 1) * seatCount,
    ));
  };
  tables.set(cabin, lookUp);
  return lookUp;
}

/** By row, then by seat. */
function traceColumn(cabin: Cabin, angleDeg: number): Int8Array {
  const { atan, ceil } = Math;
  const { seats, rider } = cabin;
  const seatCount = seats.length;
  // At first this holds only where each count rises and falls, so it has a row to spare.
  const counts = new Int8Array((ROWS + 1) * seatCount);
  let seat = 0;
  const trace = rayTracer(cabin, angleDeg, (leastSlope, greatestSlope) => {
    if (greatestSlope <= leastSlope) return;
    counts[ceil(atan(leastSlope) / RAD) * seatCount + seat]++;
    counts[ceil(atan(greatestSlope) / RAD) * seatCount + seat]--;
  });
  for (; seat < seatCount; seat++) {
    const { x, y } = seats[seat];
    for (let i = 0; i < rider.length; i++) trace(x + rider[i][0], y + rider[i][1], rider[i][2]);
  }
  for (let i = seatCount, end = counts.length; i < end; i++) counts[i] += counts[i - seatCount];
  return counts;
}

/** How much of the rider in a seat is lit, from 0 to 1. */
export function litShareOf(cabin: Cabin, seatId: string): (sun: Sun) => number {
  const litPoints = litPointsIn(cabin);
  const seat = cabin.seats.findIndex(({ id }) => id === seatId);
  return (sun) => litPoints(sun)[seat] / cabin.rider.length;
}

/** Each seat's minutes of sun, every minute counted by the share of the rider that is lit. */
export function sunPerSeat(cabin: Cabin, suns: Sun[]): SeatSun[] {
  const litPoints = litPointsIn(cabin);
  const seatCount = cabin.seats.length;
  const pointSeconds = new Float64Array(seatCount);
  for (let i = 0; i < suns.length; i++) {
    const { sunlitSec } = suns[i];
    if (sunlitSec === 0) continue;
    const lit = litPoints(suns[i]);
    for (let seat = 0; seat < seatCount; seat++) pointSeconds[seat] += lit[seat] * sunlitSec;
  }
  return cabin.seats.map(({ id }, seat) => ({ id, sunMin: pointSeconds[seat] / cabin.rider.length / 60 }));
}
