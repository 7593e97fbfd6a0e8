import { useMemo } from "react";
import {
  adviseRider,
  analyseTrip,
  findTimeFault,
  placesInOrder,
  trafficSideFor,
  type Advice,
  type TimeFault,
  type TripOutcome,
} from "@/lib";
import type { Leg, RoutePath, Segment, Side, SideChoice, TripRequest } from "@/types/trip";
import { usePreference } from "./preferences";

export type Trip = Omit<TripOutcome, "legs"> & {
  /** Without its arrival, if that was refused. */
  request: TripRequest;
  timeFault: TimeFault | null;
  path: RoutePath;
  legs: Leg[];
  segments: Segment[];
  departureMs: number;
  arrivalMs: number;
};

/** An arrival that this path cannot meet gives way to the path's own times. */
export function feasible(request: TripRequest, path: RoutePath): TripRequest {
  return findTimeFault(path, request) ? { ...request, tripSec: undefined } : request;
}

/** The screens of one trip share its request, and so its analysis. */
const analysed = new WeakMap<TripRequest, Trip>();

export function tripFor(asked: TripRequest, path: RoutePath): Trip {
  const known = analysed.get(asked);
  if (known?.path === path) return known;

  const request = feasible(asked, path);
  const outcome = analyseTrip(path, request);
  const places = placesInOrder(request);
  const departureMs = Date.parse(request.departureAt);
  const trip = {
    ...outcome,
    request,
    timeFault: findTimeFault(path, asked),
    path,
    legs: outcome.legs.map((leg) => ({ ...leg, from: places[leg.index], to: places[leg.index + 1] })),
    segments: outcome.legs.flatMap((leg) => leg.segments),
    departureMs,
    arrivalMs: departureMs + outcome.analysis.durationSec * 1000,
  };
  analysed.set(asked, trip);
  return trip;
}

export function verdictOf({ analysis, approximate }: Trip): {
  side: SideChoice;
  score: number;
  sunless: boolean;
  approximate: boolean;
} {
  return { side: analysis.overallSide, score: analysis.overallScore, sunless: analysis.sunless, approximate };
}

function useTrafficSide({ origin }: TripRequest): Side | null {
  return trafficSideFor(usePreference("trafficSide"), origin.countryCode);
}

export function useAdvice(trip: Trip): Advice {
  const trafficSide = useTrafficSide(trip.request);
  return useMemo(() => adviseRider(trip, trafficSide), [trip, trafficSide]);
}
