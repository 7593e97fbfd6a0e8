import { nanoid } from "nanoid/non-secure";
import { reverseItinerary, sum } from "@/lib";
import { anHourAfter, isoInZone } from "@/time/zones";
import type { Itinerary, TripRequest } from "@/types/trip";

/** When a trip is to be made. */
export type Plan = Pick<TripRequest, "tripSec" | "waitsSec"> & { departureMs: number };

/** A new id, so the request gets a route of its own. */
export function newRequest(
  { origin, stops, destination, vehicle }: Itinerary,
  { departureMs, ...rest }: Plan,
): TripRequest {
  return {
    id: nanoid(),
    origin,
    stops,
    destination,
    vehicle,
    departureAt: isoInZone(departureMs, origin.timeZone),
    ...rest,
  };
}

/** The same id, so the request keeps its route. */
export function leavingAt(request: TripRequest, departureMs: number): TripRequest {
  return { ...request, departureAt: isoInZone(departureMs, request.origin.timeZone) };
}

/** As long on the move as the way out, with no waits. */
export function returnRequest(outward: TripRequest, arrivalMs: number): TripRequest {
  const tripSec = outward.tripSec && outward.tripSec - sum(outward.waitsSec ?? []);
  return newRequest(reverseItinerary(outward), { departureMs: anHourAfter(arrivalMs), tripSec });
}
