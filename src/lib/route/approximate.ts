import type { Itinerary, Position, RoutePath, Vehicle } from "../../types/trip";
import { placesInOrder } from "./itinerary";
import { metresBetween } from "./sphere";

/** Average speeds for a route that no router has timed. */
export const TYPICAL_KMH: Record<Vehicle, number> = { bus: 40, train: 70, car: 60, auto: 25 };

export function secondsAtTypicalSpeed(distanceM: number, vehicle: Vehicle): number {
  return Math.round((distanceM * 3.6) / TYPICAL_KMH[vehicle]);
}

/** One great circle per leg: the answer when no road or track is known. */
export function straightPath(itinerary: Itinerary<Position>): RoutePath {
  const places = placesInOrder(itinerary).map(({ lat, lng }) => ({ lat, lng }));
  const legs = places.slice(1).map((to, i) => {
    const distanceM = Math.round(metresBetween(places[i], to));
    return { points: [places[i], to], distanceM, durationSec: secondsAtTypicalSpeed(distanceM, itinerary.vehicle) };
  });
  return { approximate: true, legs };
}

/** The outward path run backwards. It is approximate because one-way roads make the real way back differ. */
export function backwardsPath(outward: RoutePath): RoutePath {
  const legs = outward.legs.map((leg) => {
    const fromEnd = (index: number): number => Math.max(0, leg.points.length - 1 - index);
    return {
      ...leg,
      points: [...leg.points].reverse(),
      pieceDurationsSec: leg.pieceDurationsSec && [...leg.pieceDurationsSec].reverse(),
      tunnels: leg.tunnels?.map(([from, to]): [number, number] => [fromEnd(to), fromEnd(from)]).reverse(),
    };
  });
  return { approximate: true, legs: legs.reverse() };
}
