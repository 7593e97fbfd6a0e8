import { useMemo } from "react";
import { adviseRider, analyseTrip, placesInOrder, trafficSideFor, type Advice, type TripOutcome } from "@/lib";
import type { Leg, RoutePath, Side, TripRequest } from "@/types/trip";
import { usePreference } from "./preferences";

export type Trip = Omit<TripOutcome, "legs"> & {
  request: TripRequest;
  legs: Leg[];
  departureMs: number;
  arrivalMs: number;
};

/** The screens of one trip share its request, and so its analysis. */
const analysed = new WeakMap<TripRequest, { path: RoutePath; trip: Trip }>();

export function tripFor(request: TripRequest, path: RoutePath): Trip {
  const known = analysed.get(request);
  if (known?.path === path) return known.trip;

  const outcome = analyseTrip(path, request);
  const places = placesInOrder(request);
  const legs = outcome.legs.map((leg) => ({ ...leg, from: places[leg.index], to: places[leg.index + 1] }));
  const departureMs = Date.parse(request.departureAt);
  const trip = { ...outcome, request, legs, departureMs, arrivalMs: departureMs + outcome.analysis.durationSec * 1000 };
  analysed.set(request, { path, trip });
  return trip;
}

export function useTrafficSide({ origin }: TripRequest): Side | null {
  return trafficSideFor(usePreference("trafficSide"), origin.countryCode);
}

export function useAdvice(trip: Trip): Advice {
  const trafficSide = useTrafficSide(trip.request);
  return useMemo(() => adviseRider(trip, trafficSide), [trip, trafficSide]);
}
