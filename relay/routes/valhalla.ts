import * as v from "valibot";
import { metresBetween, placesInOrder } from "../../src/lib";
import { numberWithin, pathLegSchema } from "../../src/types/messages";
import { fromPolyline } from "../../src/types/polyline";
import type { Itinerary, PathLeg, Position, Vehicle } from "../../src/types/trip";
import { MAX_SNAP_METRES, rangesOf, roundToMillis } from "./legs";
import { roadTimes, TOP_KMH, type RoadPiece } from "./roadTimes";

// Valhalla's "auto" is the car. Its scooter is the costing that keeps off motorways.
const CAR = { costing: "auto" };
// Left to itself, it also keeps off main roads, and off any road that is faster than its top speed.
const AUTO_OPTIONS = { top_speed: TOP_KMH.auto, speed_penalty_factor: 0, use_primary: 1, use_hills: 1 };
const COSTING: Record<Vehicle, object> = {
  car: CAR,
  auto: { costing: "motor_scooter", costing_options: { motor_scooter: AUTO_OPTIONS } },
  bus: { costing: "bus" },
  train: CAR,
};

/** Nobody gets on in the tunnel that runs under their place, or on the ferry that passes it. */
const BOARDING = { search_cutoff: MAX_SNAP_METRES, search_filter: { exclude_tunnel: true, exclude_ferry: true } };

/** One request serves the local map and a remote server. */
export function valhallaRequest(itinerary: Itinerary<Position>): object {
  return {
    locations: placesInOrder(itinerary).map(({ lat, lng }) => ({ lat, lon: lng, ...BOARDING })),
    ...COSTING[itinerary.vehicle],
    format: "osrm",
    shape_format: "polyline6",
    filters: { action: "include", attributes: ["shape_attributes.time", "shape_attributes.length"] },
  };
}

const seconds = numberWithin(0, Number.MAX_VALUE);
const intersectionSchema = v.object({
  geometry_index: v.pipe(v.number(), v.integer(), v.minValue(0)),
  turn_duration: v.optional(seconds, 0),
  classes: v.optional(v.array(v.string()), []),
});
const legSchema = v.object({
  duration: seconds,
  distance: v.number(),
  annotation: v.object({ duration: v.array(seconds) }),
  steps: v.array(v.object({ intersections: v.array(intersectionSchema) })),
});
const replySchema = v.object({ routes: v.array(v.object({ geometry: v.string(), legs: v.array(legSchema) })) });

/** The legs of a reply in OSRM's format, or `null` if it holds no way. Throws on anything else. */
export function readValhallaReply(reply: unknown, itinerary: Itinerary<Position>): PathLeg[] | null {
  const [route] = v.parse(replySchema, reply).routes;
  // Two places that snap to one point give a leg of no length.
  if (!route || route.legs.some((leg) => leg.distance === 0)) return null;

  const points = fromPolyline(route.geometry);
  let first = 0;
  const legs = route.legs.map((leg) => {
    const last = first + leg.annotation.duration.length;
    if (last >= points.length) throw new RangeError("The route's shape is shorter than its legs.");
    const legPoints = points.slice(first, last + 1);
    first = last;
    return v.parse(pathLegSchema, toLeg(leg, legPoints, itinerary.vehicle));
  });
  if (first !== points.length - 1 || legs.length !== itinerary.stops.length + 1) {
    throw new RangeError("The route's shape does not match its legs.");
  }
  return legs;
}

function toLeg(leg: v.InferOutput<typeof legSchema>, points: Position[], vehicle: Vehicle): PathLeg {
  const pieces = piecesOf(leg, points);
  return {
    points,
    distanceM: Math.round(leg.distance),
    tunnels: rangesOf(pieces.map(({ isTunnel }) => isTunnel)),
    ferries: rangesOf(pieces.map(({ isFerry }) => isFerry)),
    ...roundToMillis(roadTimes(pieces, vehicle)),
  };
}

function piecesOf({ duration, annotation, steps }: v.InferOutput<typeof legSchema>, points: Position[]): RoadPiece[] {
  const times = [...annotation.duration];
  const classesOf = times.map((): string[] => []);
  const intersections = steps.flatMap((step) => step.intersections);
  intersections.forEach(({ geometry_index: index, turn_duration: turnSec, classes }, i) => {
    // The pieces' own times leave out the turns, which are up to a seventh of a trip in town.
    if (index < times.length) times[index] += turnSec;
    classesOf.fill(classes, index, intersections[i + 1]?.geometry_index);
  });

  const scale = duration / (times.reduce((sum, time) => sum + time, 0) || 1);
  return classesOf.map((classes, i) => ({
    seconds: times[i] * scale,
    metres: metresBetween(points[i], points[i + 1]),
    isMotorway: classes.includes("motorway"),
    isTunnel: classes.includes("tunnel"),
    isFerry: classes.includes("ferry"),
  }));
}
