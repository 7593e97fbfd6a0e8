import type { HonoRequest } from "hono";
import * as v from "valibot";
import { findPlaceClash, roughly, straightPath } from "../src/lib";
import { isTooLong, MAX_LINK_LENGTH, MAX_STOPS, MAX_TEXT_LENGTH, MAX_TRIP_METRES } from "../src/types/limits";
import { positionSchema, type Schema } from "../src/types/messages";
import { VEHICLES, type Itinerary, type Position } from "../src/types/trip";
import { Refusal } from "./refusal";

const language = v.optional(
  v.pipe(
    v.string(),
    v.regex(/^[a-z]{2,3}([-_][a-z0-9]{2,8}){0,3}$/i, "must be a language code such as en or pt-BR"),
    v.transform((code) => code.toLowerCase().split(/[-_]/)[0]),
  ),
  "en",
);

export const suggestRequest = v.object({
  text: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("must not be empty"),
    v.check(
      (text) => !isTooLong(text),
      `must be ${MAX_TEXT_LENGTH} characters at most, or ${MAX_LINK_LENGTH} for a link`,
    ),
  ),
  near: v.optional(v.pipe(positionSchema, v.transform(roughly))),
  language,
});
export const reverseRequest = v.object({ ...positionSchema.entries, language });
export const routeRequest = v.object({
  origin: positionSchema,
  stops: v.optional(v.pipe(v.array(positionSchema), v.maxLength(MAX_STOPS, `must be ${MAX_STOPS} at most`)), []),
  destination: positionSchema,
  vehicle: v.picklist(VEHICLES),
});

export async function readBody<T>(request: HonoRequest, schema: Schema<T>): Promise<T> {
  const body: unknown = await request.json().catch(() => {
    throw new Refusal("bad-request", "The body is not JSON.");
  });
  const { success, output, issues } = v.safeParse(schema, body, { abortEarly: true });
  if (!success) throw new Refusal("bad-request", `${v.getDotPath(issues[0]) ?? "body"}: ${issues[0].message}`);
  return output;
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
