import * as v from "valibot";
import { isKnownZone } from "@/time/zones";
import { MAX_STOPS, MAX_WAIT_SECONDS } from "@/types/limits";
import { numberWithin, placeSchema, type Schema } from "@/types/messages";
import { VEHICLES, type Place, type TripRequest } from "@/types/trip";

export const instantSchema: Schema<string> = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const usablePlaceSchema: Schema<Place> = v.pipe(
  placeSchema,
  v.check(({ timeZone }) => isKnownZone(timeZone)),
);

export const waitsSchema: Schema<number[]> = v.array(numberWithin(0, MAX_WAIT_SECONDS));

export const requestSchema: Schema<TripRequest> = v.object({
  id: v.string(),
  origin: usablePlaceSchema,
  stops: v.pipe(v.array(usablePlaceSchema), v.maxLength(MAX_STOPS)),
  destination: usablePlaceSchema,
  departureAt: instantSchema,
  vehicle: v.picklist(VEHICLES),
  tripSec: v.optional(v.number()),
  waitsSec: v.optional(waitsSchema),
});
