import type { Itinerary, Position } from "../../types/trip";
import { metresBetween } from "./sphere";

const SAME_PLACE_METRES = 50;

type Spot = Position & { id?: string };

export function placesInOrder<P extends Position>({ origin, stops, destination }: Itinerary<P>): P[] {
  return [origin, ...stops, destination];
}

export function isSamePlace(a: Spot, b: Spot): boolean {
  return (a.id !== undefined && a.id === b.id) || metresBetween(a, b) <= SAME_PLACE_METRES;
}

/** Which places of a trip coincide and must not, if any do. */
export function findPlaceClash(itinerary: Itinerary<Spot>): "ends" | "neighbours" | null {
  if (isSamePlace(itinerary.origin, itinerary.destination)) return "ends";
  const places = placesInOrder(itinerary);
  return places.slice(1).some((place, i) => isSamePlace(places[i], place)) ? "neighbours" : null;
}

export function isSameItinerary(a: Itinerary<Spot>, b: Itinerary<Spot>): boolean {
  const others = placesInOrder(b);
  return (
    a.vehicle === b.vehicle &&
    a.stops.length === b.stops.length &&
    placesInOrder(a).every((place, i) => isSamePlace(place, others[i]))
  );
}

export function reverseItinerary<P extends Position>(outward: Itinerary<P>): Itinerary<P> {
  return {
    origin: outward.destination,
    stops: [...outward.stops].reverse(),
    destination: outward.origin,
    vehicle: outward.vehicle,
  };
}

/** To about a kilometre: enough to say where to search first, and too little to find a house. */
export function roughly({ lat, lng }: Position): Position {
  return { lat: +lat.toFixed(2), lng: +lng.toFixed(2) };
}
