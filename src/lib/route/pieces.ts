import type { PathLeg, Position } from "../../types/trip";
import { RAD, signedDeg } from "../angles";
import { greatCircle, METRES_PER_DEG, metresBetween } from "./sphere";

/** Up to this many degrees, a piece measured on a flat map is right to about one part in a million. */
const FLAT_DEG = 0.1;
const SUBDIVISION_METRES = 2000;
/** How far a first-order step from a known cosine may reach and keep that accuracy. */
const COSINE_REACH_RAD = 0.001;
/** Dividing by less could give Infinity, and a leg that is never cut to its end. */
const LEAST_TOTAL = 1e-9;

export const IN_TUNNEL = 1;
export const ON_FERRY = 2;

/** A leg measured piece by piece, where piece `i` runs from point `i` to point `i + 1`. */
export type Pieces = {
  leg: PathLeg;
  eastM: Float64Array;
  northM: Float64Array;
  lengthM: Float64Array;
  /** Each piece's share of the leg's duration is `pace[i] * secondsPerPace`. */
  pace: ArrayLike<number>;
  secondsPerPace: number;
  /** 0 in the open. */
  shelter: Uint8Array;
};

export function measurePieces(pathLeg: PathLeg): Pieces {
  const leg = withShortPieces(pathLeg);
  const { points } = leg;
  const count = Math.max(0, points.length - 1);
  const eastM = new Float64Array(count);
  const northM = new Float64Array(count);
  const lengthM = new Float64Array(count);

  let knownLatRad = Infinity;
  let knownCos = 0;
  let knownSin = 0;
  for (let i = 0; i < count; i++) {
    const from = points[i];
    const to = points[i + 1];
    const latRad = (from.lat + to.lat) * (RAD / 2);
    if (latRad - knownLatRad > COSINE_REACH_RAD || knownLatRad - latRad > COSINE_REACH_RAD) {
      knownLatRad = latRad;
      knownCos = Math.cos(latRad);
      knownSin = Math.sin(latRad);
    }
    const east = signedDeg(to.lng - from.lng) * METRES_PER_DEG * (knownCos - knownSin * (latRad - knownLatRad));
    const north = (to.lat - from.lat) * METRES_PER_DEG;
    eastM[i] = east;
    northM[i] = north;
    lengthM[i] = Math.sqrt(east * east + north * north);
  }

  const shelter = new Uint8Array(count);
  for (const [from, to] of leg.tunnels ?? []) shelter.fill(IN_TUNNEL, from, to);
  for (const [from, to] of leg.ferries ?? []) shelter.fill(ON_FERRY, from, to);

  return { leg, eastM, northM, lengthM, shelter, ...shareDuration(leg, lengthM) };
}

/** By the router's piece times where it gave them, else by length, else evenly. */
function shareDuration(leg: PathLeg, lengthM: Float64Array): Pick<Pieces, "pace" | "secondsPerPace"> {
  const times = leg.pieceDurationsSec?.length === lengthM.length ? leg.pieceDurationsSec : [];
  for (const pace of [times, lengthM]) {
    let total = 0;
    for (let i = 0; i < pace.length; i++) total += pace[i];
    if (total > LEAST_TOTAL) return { pace, secondsPerPace: leg.durationSec / total };
  }
  return { pace: new Float64Array(lengthM.length).fill(1), secondsPerPace: leg.durationSec / lengthM.length };
}

function isLong(from: Position, to: Position): boolean {
  const latGap = to.lat - from.lat;
  const lngGap = to.lng - from.lng;
  return latGap > FLAT_DEG || latGap < -FLAT_DEG || lngGap > FLAT_DEG || lngGap < -FLAT_DEG;
}

/** Lays long pieces along their great circles, whose heading turns on the way. */
function withShortPieces(leg: PathLeg): PathLeg {
  const source = leg.points;
  let firstLong = 1;
  while (firstLong < source.length && !isLong(source[firstLong - 1], source[firstLong])) firstLong++;
  if (firstLong >= source.length) return leg;

  const times = leg.pieceDurationsSec?.length === source.length - 1 ? leg.pieceDurationsSec : undefined;
  const points = [source[0]];
  const pieceDurationsSec: number[] = [];
  const newIndex = [0];
  for (let i = 1; i < source.length; i++) {
    const from = source[i - 1];
    const to = source[i];
    const parts = isLong(from, to) ? Math.ceil(metresBetween(from, to) / SUBDIVISION_METRES) || 1 : 1;
    if (parts > 1) for (const point of greatCircle(from, to, parts).slice(1, -1)) points.push(point);
    newIndex.push(points.push(to) - 1);
    if (times) for (let part = 0; part < parts; part++) pieceDurationsSec.push(times[i - 1] / parts);
  }
  const moved = (index: number): number => newIndex[Math.floor(index)] ?? points.length - 1;
  const [tunnels, ferries] = [leg.tunnels, leg.ferries].map((ranges) =>
    ranges?.map(([from, to]): [number, number] => [moved(from), moved(to)]),
  );
  return { ...leg, points, pieceDurationsSec, tunnels, ferries };
}
