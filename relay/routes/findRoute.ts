import { metresBetween, placesInOrder, secondsAlong, straightPath } from "../../src/lib";
import { MAX_ROUTE_POINTS } from "../../src/types/limits";
import type { Itinerary, PathLeg, Position, RoutePath } from "../../src/types/trip";
import { Refusal } from "../refusal";
import { refuseTooFar } from "../requests";
import { allowedMissM } from "./legs";
import type { NoWay, RoadSource } from "./roads";

export type RailSource = (itinerary: Itinerary<Position>, signal: AbortSignal) => Promise<PathLeg[] | null>;

export type RouteSources = {
  /** In the order in which they are asked. */
  roads: RoadSource[];
  rail?: RailSource;
  /** No routing source is set, so every leg is straight. */
  tryOut: boolean;
};

export async function findRoute(
  sources: RouteSources,
  itinerary: Itinerary<Position>,
  signal: AbortSignal,
): Promise<RoutePath> {
  const path = await bestPath(sources, itinerary, signal);
  refuseTooFar(path.legs);
  if (path.legs.reduce((sum, leg) => sum + leg.points.length, 0) > MAX_ROUTE_POINTS) {
    throw new Refusal("bad-request", `The route has more than ${MAX_ROUTE_POINTS} points.`, { reason: "too-far" });
  }
  return path;
}

async function bestPath(
  sources: RouteSources,
  itinerary: Itinerary<Position>,
  signal: AbortSignal,
): Promise<RoutePath> {
  const isTrain = itinerary.vehicle === "train";
  const track = isTrain && (await sources.rail?.(itinerary, signal));
  if (track && missedPlace(track, itinerary) === undefined) return { approximate: false, legs: track };

  let noWay: NoWay = {};
  for (const source of sources.roads) {
    const found = await source(itinerary, signal);
    if (!Array.isArray(found)) {
      noWay = { place: noWay.place, ...found };
      continue;
    }
    const place = missedPlace(found, itinerary);
    if (place === undefined) return { approximate: isTrain, legs: isTrain ? found.map(asTrack) : found };
    noWay = { reason: "off-map", place };
  }
  if (isTrain || sources.tryOut) return straightPath(itinerary);
  throw refusalFor(noWay);
}

/** The place that the legs stay farthest from, on the first leg whose ends miss by too much to be this trip's. */
function missedPlace(legs: PathLeg[], itinerary: Itinerary<Position>): number | undefined {
  const places = placesInOrder(itinerary);
  for (const [i, { points }] of legs.entries()) {
    const [startM, endM] = [
      metresBetween(places[i], points[0]),
      metresBetween(places[i + 1], points[points.length - 1]),
    ];
    if (startM + endM > allowedMissM(places[i], places[i + 1])) return startM > endM ? i : i + 1;
  }
}

function refusalFor({ reason, place }: NoWay): Refusal {
  if (reason === "too-far") return new Refusal("bad-request", "The trip is too long for the router.", { reason });
  if (reason === "off-map")
    return new Refusal("no-route", "This relay's map does not cover one of the places.", { reason, place });
  return new Refusal("no-route", "No route between these places for this vehicle.");
}

/** A road's shape stands in for unknown track, but its speeds and tunnels say nothing of the train's. */
function asTrack({ points, distanceM, ferries }: PathLeg): PathLeg {
  return { points, distanceM, ferries, durationSec: Math.round(secondsAlong(distanceM, "train")) };
}
