import { MAX_WAIT_SECONDS, TRIP_KMH } from "../../types/limits";
import { VEHICLES, type PathLeg, type RoutePath, type TripRequest } from "../../types/trip";
import type { Schedule } from "../route/course";
import { metresBetween } from "../route/sphere";

/** The part of a request that the core needs beside the path. */
export type TripTiming = Pick<TripRequest, "departureAt" | "vehicle" | "tripSec" | "waitsSec"> & { id?: string };

/** Why a trip cannot take the time that the rider gave it. */
export type TimeFault = "too-early" | "too-fast" | "too-slow";

const FAULTS: Record<TimeFault, string> = {
  "too-early": "tripSec must be longer than the waits",
  "too-fast": `tripSec would need over ${TRIP_KMH.most} km/h`,
  "too-slow": `tripSec would need under ${TRIP_KMH.least} km/h`,
};

/** Without an offset, a time would be read in the device's zone and give the wrong side. */
const ENDS_WITH_OFFSET = /T.*(Z|[+-]\d\d:?\d\d)$/i;

export function departureMsOf({ departureAt, vehicle }: TripTiming): number {
  if (!VEHICLES.includes(vehicle)) throw new RangeError(`vehicle must be one of ${VEHICLES.join(", ")}`);
  const departureMs = Date.parse(departureAt);
  if (Number.isNaN(departureMs) || !ENDS_WITH_OFFSET.test(departureAt)) {
    throw new RangeError("departureAt must be an ISO 8601 time with a zone offset");
  }
  return departureMs;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function metresOf({ distanceM, points }: PathLeg): number {
  return distanceM || sum(points.slice(1).map((point, i) => metresBetween(points[i], point)));
}

export function findTimeFault(
  path: RoutePath,
  { tripSec, waitsSec = [] }: Pick<TripTiming, "tripSec" | "waitsSec">,
): TimeFault | null {
  if (tripSec === undefined) return null;
  const movingSec = tripSec - sum(waitsSec);
  if (!(movingSec > 0)) return "too-early";
  const kmh = (3.6 * sum(path.legs.map(metresOf))) / movingSec;
  return kmh > TRIP_KMH.most ? "too-fast" : kmh < TRIP_KMH.least ? "too-slow" : null;
}

/** Each leg's time and each stop's wait. A given arrival scales the legs in proportion. */
export function scheduleOf(path: RoutePath, timing: TripTiming): Schedule {
  const { vehicle, tripSec, waitsSec = [] } = timing;
  if (
    waitsSec.length > Math.max(0, path.legs.length - 1) ||
    !waitsSec.every((wait) => wait >= 0 && wait <= MAX_WAIT_SECONDS)
  ) {
    throw new RangeError(`waitsSec must hold one wait for each stop, of 0 to ${MAX_WAIT_SECONDS} s`);
  }
  const fault = findTimeFault(path, timing);
  if (fault) throw new RangeError(FAULTS[fault]);

  const own = path.legs.map((leg) => leg.durationSec);
  if (tripSec === undefined) return { vehicle, legsSec: own, waitsSec };
  const movingSec = tripSec - sum(waitsSec);
  const shares = sum(own) > 0 ? own : path.legs.map(metresOf);
  // Rounding where each leg ends, and not its length, keeps whole seconds and still meets the arrival.
  const endOf = (legs: number): number =>
    legs === shares.length ? movingSec : Math.floor((movingSec * sum(shares.slice(0, legs))) / sum(shares));
  return { vehicle, legsSec: shares.map((_, i) => endOf(i + 1) - endOf(i)), waitsSec };
}
