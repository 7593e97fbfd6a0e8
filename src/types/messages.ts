import * as z from "zod/mini";
import { MAX_LEG_SECONDS, MAX_ROUTE_POINTS, MAX_STOPS } from "./limits";
import type { Place, RoutePath } from "./trip";

export const RELAY_ERRORS = ["bad-request", "no-route", "timeout", "unavailable"] as const;
export type RelayError = (typeof RELAY_ERRORS)[number];

/** The limits that a rider can run into, so that the app can name them in any language. */
export const REFUSAL_REASONS = ["too-far", "same-place", "off-globe"] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** `message` names the cause in English, for people who call the relay themselves. */
export const failureSchema = z.object({
  error: z.enum(RELAY_ERRORS),
  message: z.optional(z.string()),
  reason: z.optional(z.enum(REFUSAL_REASONS)),
});
export type RelayFailure = z.infer<typeof failureSchema>;

const between = (min: number, max: number): z.ZodMiniNumber<number> => z.number().check(z.gte(min), z.lte(max));

export const positionSchema = z.object({ lat: between(-90, 90), lng: between(-180, 180) });

export const placeSchema: z.ZodMiniType<Place> = z.extend(positionSchema, {
  id: z.string(),
  name: z.string(),
  area: z.optional(z.string()),
  countryCode: z.nullable(z.string()),
  timeZone: z.string(),
});

export const pathLegSchema = z.object({
  points: z.array(positionSchema).check(z.minLength(2), z.maxLength(MAX_ROUTE_POINTS)),
  durationSec: between(0, MAX_LEG_SECONDS),
  distanceM: z.number().check(z.gte(0)),
  pieceDurationsSec: z.optional(z.array(between(0, MAX_LEG_SECONDS))),
  tunnels: z.optional(z.array(z.tuple([between(0, MAX_ROUTE_POINTS), between(0, MAX_ROUTE_POINTS)]))),
});

export const routePathSchema: z.ZodMiniType<RoutePath> = z.object({
  approximate: z.boolean(),
  legs: z.array(pathLegSchema).check(z.maxLength(MAX_STOPS + 1)),
});

export const suggestReplySchema = z.object({ places: z.array(placeSchema) });
export const reverseReplySchema = z.object({ place: placeSchema });
