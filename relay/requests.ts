import type { HonoRequest } from "hono";
import * as z from "zod";
import { findPlaceClash, straightPath } from "../src/lib";
import { MAX_STOPS, MAX_TEXT_LENGTH, MAX_TRIP_METRES } from "../src/types/limits";
import { positionSchema } from "../src/types/messages";
import { VEHICLES, type Itinerary, type Position } from "../src/types/trip";
import { Refusal } from "./refusal";

const language = z
  .string()
  .regex(/^[a-z]{2,3}([-_][a-z0-9]{2,8}){0,3}$/i, "must be a language code such as en or pt-BR")
  .transform((code) => code.toLowerCase().split(/[-_]/)[0])
  .default("en");

export const suggestRequest = z.object({ text: z.string().trim().min(1).max(MAX_TEXT_LENGTH), language });
export const reverseRequest = z.object({ ...positionSchema.shape, language });
export const routeRequest = z.object({
  origin: positionSchema,
  stops: z.array(positionSchema).max(MAX_STOPS).default([]),
  destination: positionSchema,
  vehicle: z.enum(VEHICLES),
});

export async function readBody<T>(request: HonoRequest, schema: z.ZodType<T>): Promise<T> {
  const body: unknown = await request.json().catch(() => {
    throw new Refusal("bad-request", "The body is not JSON.");
  });
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal("bad-request", `${path.join(".") || "body"}: ${message}`);
}

export function refuseTooFar(legs: { distanceM: number }[]): void {
  if (legs.reduce((sum, leg) => sum + leg.distanceM, 0) <= MAX_TRIP_METRES) return;
  throw new Refusal("bad-request", `The trip is longer than ${MAX_TRIP_METRES / 1000} km.`, { reason: "too-far" });
}

/** Refuses, before any source is asked, a trip that none could serve. */
export function refuseImpossible(itinerary: Itinerary<Position>): void {
  const clash = findPlaceClash(itinerary);
  if (clash) {
    const which = clash === "ends" ? "The origin and the destination" : "Two neighbouring places";
    throw new Refusal("bad-request", `${which} are the same place.`, { reason: "same-place" });
  }
  refuseTooFar(straightPath(itinerary).legs);
}
