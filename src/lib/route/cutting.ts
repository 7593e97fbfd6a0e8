import { RAD, signedDeg } from "../angles";
import { IN_TUNNEL, ON_FERRY, type Pieces } from "./pieces";

const MAX_SECONDS = 60;
/** Time over the limit by less than this is rounding, and cutting it off would leave an empty stretch. */
const CUT_PAST_SECONDS = MAX_SECONDS + 1e-7;
/** A hair under the spec's 1 km, so that rounding cannot carry a stretch past it. */
const MAX_METRES = 1000 - 0.01;
const COS_MAX_SWING = Math.cos(10 * RAD);

/** A nearly straight part of a leg. It becomes a segment once it has a departure time. */
export type Stretch = {
  /** From the start of the trip. */
  startSec: number;
  durationSec: number;
  distanceM: number;
  /** The unit vector along which the vehicle's front points. */
  east: number;
  north: number;
  covered: boolean;
  onFerry: boolean;
  reversed: boolean;
  /** The end lies on this piece, at this position. The start is the end of the stretch before. */
  endPiece: number;
  endLat: number;
  endLng: number;
  midLat: number;
  midLng: number;
};

/** Cuts at the time and length limits, where the heading has swung, at tunnel mouths and at quays. */
export function cutIntoStretches(pieces: Pieces, legStartSec: number, before?: Stretch): Stretch[] {
  const { leg, eastM, northM, lengthM, pace, secondsPerPace, shelter } = pieces;
  const { points } = leg;
  const count = lengthM.length;
  const stretches: Stretch[] = [];
  if (count === 0) return stretches;

  let piece = 0;
  let pieceLeft = 1;
  let startSec = legStartSec;
  let { lat, lng } = points[0];
  // A vehicle that stands still keeps its heading; north serves only a trip that has not moved yet.
  let east = before?.east ?? 0;
  let north = before?.north ?? 1;

  while (piece < count) {
    const under = shelter[piece];
    let seconds = 0;
    let metres = 0;
    let sumEast = 0;
    let sumNorth = 0;
    let firstEast = 0;
    let firstNorth = 0;

    for (; piece < count && shelter[piece] === under; piece++, pieceLeft = 1) {
      const length = lengthM[piece];
      const pieceEast = eastM[piece];
      const pieceNorth = northM[piece];
      if (metres > 0) {
        if (pieceEast * firstEast + pieceNorth * firstNorth < COS_MAX_SWING * length) break;
      } else if (length > 0) {
        firstEast = pieceEast / length;
        firstNorth = pieceNorth / length;
      }

      const duration = pace[piece] * secondsPerPace;
      let share = pieceLeft;
      if (seconds + duration * share > CUT_PAST_SECONDS) share = Math.max(0, MAX_SECONDS - seconds) / duration;
      if (metres + length * share > MAX_METRES) share = (MAX_METRES - metres) / length;
      seconds += duration * share;
      metres += length * share;
      sumEast += pieceEast * share;
      sumNorth += pieceNorth * share;
      if (share < pieceLeft) {
        pieceLeft -= share;
        break;
      }
    }

    const chord = Math.sqrt(sumEast * sumEast + sumNorth * sumNorth);
    if (chord > 0) {
      east = sumEast / chord;
      north = sumNorth / chord;
    }
    const onPoint = pieceLeft === 1;
    const from = points[piece];
    const to = onPoint ? from : points[piece + 1];
    const endLat = from.lat + (to.lat - from.lat) * (1 - pieceLeft);
    const endLng = signedDeg(from.lng + signedDeg(to.lng - from.lng) * (1 - pieceLeft));
    stretches.push({
      startSec,
      durationSec: seconds < MAX_SECONDS ? seconds : MAX_SECONDS,
      distanceM: metres,
      east,
      north,
      covered: under === IN_TUNNEL,
      onFerry: under === ON_FERRY,
      reversed: false,
      endPiece: onPoint ? piece - 1 : piece,
      endLat,
      endLng,
      midLat: (lat + endLat) / 2,
      midLng: lng + signedDeg(endLng - lng) / 2,
    });
    startSec += seconds;
    lat = endLat;
    lng = endLng;
  }

  faceFirstMove(stretches);
  return stretches;
}

/** A wait at the start of a leg faces the way that the vehicle then leaves. */
function faceFirstMove(stretches: Stretch[]): void {
  const first = stretches.findIndex((stretch) => stretch.distanceM > 0);
  for (let i = 0; i < first; i++) {
    stretches[i].east = stretches[first].east;
    stretches[i].north = stretches[first].north;
  }
}
