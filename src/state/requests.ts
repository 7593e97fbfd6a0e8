import { reverseItinerary } from "@/lib";
import { anHourAfter, isoInZone } from "@/time/zones";
import type { Itinerary, TripRequest } from "@/types/trip";

/** A new id, so the request gets a route of its own. */
export function newRequest({ origin, stops, destination, vehicle }: Itinerary, departureMs: number): TripRequest {
  const id = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
  return { id, origin, stops, destination, vehicle, departureAt: isoInZone(departureMs, origin.timeZone) };
}

/** The same id, so the request keeps its route. */
export function leavingAt(request: TripRequest, departureMs: number): TripRequest {
  return { ...request, departureAt: isoInZone(departureMs, request.origin.timeZone) };
}

export function returnRequest(outward: TripRequest, arrivalMs: number): TripRequest {
  return newRequest(reverseItinerary(outward), anHourAfter(arrivalMs));
}
