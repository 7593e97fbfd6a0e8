import { secondsAtTypicalSpeed, straightPath } from "../../src/lib";
import { MAX_ROUTE_POINTS } from "../../src/types/limits";
import type { Itinerary, PathLeg, Position, RoutePath } from "../../src/types/trip";
import { Refusal } from "../refusal";
import { refuseTooFar } from "../requests";
import type { RoadSource } from "./roads";

export type RailSource = (itinerary: Itinerary<Position>) => PathLeg[] | null;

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
  if (!path) throw new Refusal("no-route", "No route between these places for this vehicle.");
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
): Promise<RoutePath | null> {
  const isTrain = itinerary.vehicle === "train";
  const track = isTrain && sources.rail?.(itinerary);
  if (track) return { approximate: false, legs: track };

  for (const source of sources.roads) {
    const legs = await source(itinerary, signal);
    if (legs) return { approximate: isTrain, legs: isTrain ? legs.map(asTrack) : legs };
  }
  return isTrain || sources.tryOut ? straightPath(itinerary) : null;
}

/** A road's shape stands in for unknown track, but its speeds and tunnels say nothing of the train's. */
function asTrack({ points, distanceM }: PathLeg): PathLeg {
  return { points, distanceM, durationSec: secondsAtTypicalSpeed(distanceM, "train") };
}
