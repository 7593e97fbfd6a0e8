import { VEHICLES, type TripRequest } from "../../types/trip";

/** The part of a request that the core needs beside the path. */
export type TripTiming = Pick<TripRequest, "departureAt" | "vehicle"> & { id?: string };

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

export function isoOf(utcMs: number): string {
  return new Date(Math.round(utcMs)).toISOString();
}
