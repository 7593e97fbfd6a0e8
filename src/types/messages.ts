import * as v from "valibot";
import { MAX_LEG_SECONDS, MAX_ROUTE_POINTS, MAX_STOPS } from "./limits";
import { PLACE_KINDS, type Position } from "./trip";

export const RELAY_ERRORS = ["bad-request", "no-route", "timeout", "unavailable"] as const;
export type RelayError = (typeof RELAY_ERRORS)[number];

/** The limits that a rider can run into, so that the app can name them in any language. */
export const REFUSAL_REASONS = [
  "too-far",
  "same-place",
  "off-globe",
  "unclear-position",
  "unclear-link",
  "off-map",
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export type Schema<Output> = v.GenericSchema<unknown, Output>;

/** `message` names the cause in English, for people who call the relay themselves. */
export const failureSchema = v.object({
  error: v.picklist(RELAY_ERRORS),
  message: v.optional(v.string()),
  reason: v.optional(v.picklist(REFUSAL_REASONS)),
  /** With "off-map": which of the trip's places, counting from the origin as 0. */
  place: v.optional(v.number()),
});
export type RelayFailure = v.InferOutput<typeof failureSchema>;

export const numberWithin = (min: number, max: number): Schema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const positionSchema = v.object({ lat: numberWithin(-90, 90), lng: numberWithin(-180, 180) });

export const placeSchema = v.object({
  ...positionSchema.entries,
  id: v.string(),
  name: v.string(),
  kind: v.optional(v.picklist(PLACE_KINDS)),
  nearTown: v.optional(v.string()),
  area: v.optional(v.string()),
  countryCode: v.nullable(v.string()),
  timeZone: v.string(),
});

// A route's long lists get one check each, as a schema would copy each of up to 100,000 points.
const isWithin = (value: unknown, min: number, max: number): boolean =>
  typeof value === "number" && value >= min && value <= max;
const pointsSchema = v.custom<Position[]>(
  (list) =>
    Array.isArray(list) &&
    list.length >= 2 &&
    list.every((each) => isWithin(each?.lat, -90, 90) && isWithin(each.lng, -180, 180)),
);
const timesSchema = v.custom<number[]>(
  (list) => Array.isArray(list) && list.every((each) => isWithin(each, 0, MAX_LEG_SECONDS)),
);
const pointIndex = numberWithin(0, MAX_ROUTE_POINTS);
const pointRanges = v.optional(v.array(v.tuple([pointIndex, pointIndex])));

export const pathLegSchema = v.object({
  points: pointsSchema,
  durationSec: numberWithin(0, MAX_LEG_SECONDS),
  distanceM: numberWithin(0, Number.MAX_VALUE),
  pieceDurationsSec: v.optional(timesSchema),
  tunnels: pointRanges,
  ferries: pointRanges,
  fromStation: v.optional(v.string()),
  toStation: v.optional(v.string()),
  newTrain: v.optional(v.boolean()),
});

export const routePathSchema = v.object({
  approximate: v.boolean(),
  legs: v.pipe(v.array(pathLegSchema), v.maxLength(MAX_STOPS + 1)),
});

export const suggestReplySchema = v.object({ places: v.array(placeSchema) });
export const reverseReplySchema = v.object({ place: placeSchema });
