import * as v from "valibot";
import { create } from "zustand";
import { findTimeFault, straightPath, sum, type TimeFault } from "@/lib";
import { usablePlaceSchema, waitsSchema } from "@/storage/schemas";
import { keepInTab, recallInTab } from "@/storage/tab";
import { defaultDepartureMs, deviceZone, instantOf, wallClockAt, type WallClock } from "@/time/zones";
import type { Schema } from "@/types/messages";
import { VEHICLES, type Itinerary, type Place, type TripRequest, type Vehicle } from "@/types/trip";
import type { Plan } from "./requests";

/** The form on Home. It lives here so that it survives a failed search. */
export type Draft = {
  origin: Place | null;
  stops: Place[];
  /** By stop. One that is missing is no wait. */
  waitsSec: number[];
  destination: Place | null;
  vehicle: Vehicle;
  /** On the origin's clock, so it stays as typed when the origin changes. `null` means now. */
  typedTime: WallClock | null;
  /** On the destination's clock. `null` leaves it to the route. */
  typedArrival: WallClock | null;
};

/** A number is a stop's index; one past the last adds a stop. */
export type PlaceSlot = "origin" | "destination" | number;

const EMPTY: Draft = {
  origin: null,
  stops: [],
  waitsSec: [],
  destination: null,
  vehicle: "bus",
  typedTime: null,
  typedArrival: null,
};

const wallClock = v.nullable(v.pipe(v.string(), v.isoDateTime()));
const draftSchema: Schema<Draft> = v.object({
  origin: v.nullable(usablePlaceSchema),
  stops: v.array(usablePlaceSchema),
  waitsSec: waitsSchema,
  destination: v.nullable(usablePlaceSchema),
  vehicle: v.picklist(VEHICLES),
  typedTime: wallClock,
  typedArrival: wallClock,
});

export const useDraft = create<Draft>(() => recallInTab("form", draftSchema) ?? EMPTY);
useDraft.subscribe((draft) => keepInTab("form", draft));

export function resetDraft(): void {
  useDraft.setState(EMPTY);
}

export function setPlace(slot: PlaceSlot, place: Place): void {
  if (typeof slot === "string") return useDraft.setState({ [slot]: place });
  useDraft.setState(({ stops }) => ({ stops: [...stops.slice(0, slot), place, ...stops.slice(slot + 1)] }));
}

export function setWait(index: number, waitSec: number): void {
  useDraft.setState(({ stops, waitsSec }) => ({
    waitsSec: stops.map((_, i) => (i === index ? waitSec : (waitsSec[i] ?? 0))),
  }));
}

/** Each wait goes with its stop. */
function rearrangeStops(rearrange: (indices: number[]) => unknown): void {
  const { stops, waitsSec } = useDraft.getState();
  const order = stops.map((_, i) => i);
  rearrange(order);
  useDraft.setState({ stops: order.map((i) => stops[i]), waitsSec: order.map((i) => waitsSec[i] ?? 0) });
}

export function removeStop(index: number): void {
  rearrangeStops((order) => order.splice(index, 1));
}

export function moveStop(from: number, to: number): void {
  rearrangeStops((order) => order.splice(to, 0, ...order.splice(from, 1)));
}

export function swapEnds(): void {
  useDraft.setState(({ origin, destination }) => ({ origin: destination, destination: origin }));
  rearrangeStops((order) => order.reverse());
}

/** Puts a trip into the form, to leave at `typedTime`. Its arrival keeps its distance from the departure. */
export function fillDraft(request: TripRequest, typedTime: WallClock | null): void {
  const { origin, stops, waitsSec = [], destination, vehicle, tripSec } = request;
  const draft = { origin, stops, waitsSec, destination, vehicle, typedTime, typedArrival: null };
  useDraft.setState({ ...draft, typedArrival: arrivalAfter(draft, tripSec) });
}

export function wallClockOf({ departureAt, origin }: TripRequest): WallClock {
  return wallClockAt(Date.parse(departureAt), origin.timeZone);
}

/** An arrival moves with the departure, unless it was impossible, which the new departure may be about to mend. */
export function setDeparture(typedTime: WallClock | null): void {
  const before = useDraft.getState();
  const { tripSec } = draftPlan(before, Date.now());
  const moves = tripSec !== undefined && tripSec > 0 && !draftFault(before, Date.now());
  useDraft.setState({ typedTime, ...(moves && { typedArrival: arrivalAfter({ ...before, typedTime }, tripSec) }) });
}

const zoneOf = (place: Place | null): string => place?.timeZone ?? deviceZone();

function arrivalAfter(draft: Draft, tripSec: number | undefined): WallClock | null {
  if (tripSec === undefined) return null;
  return wallClockAt(draftPlan(draft, Date.now()).departureMs + tripSec * 1000, zoneOf(draft.destination));
}

export function draftItinerary({ origin, stops, destination, vehicle }: Draft): Itinerary | null {
  return origin && destination && { origin, stops, destination, vehicle };
}

export function draftPlan(
  { origin, stops, waitsSec, destination, typedTime, typedArrival }: Draft,
  nowMs: number,
): Plan {
  const departureMs = typedTime ? instantOf(typedTime, zoneOf(origin)).utcMs : defaultDepartureMs(nowMs);
  return {
    departureMs,
    tripSec: typedArrival ? (instantOf(typedArrival, zoneOf(destination)).utcMs - departureMs) / 1000 : undefined,
    waitsSec: sum(waitsSec) > 0 ? stops.map((_, i) => waitsSec[i] ?? 0) : undefined,
  };
}

/** By the straight way, as the real one is not known yet. */
export function draftFault(draft: Draft, nowMs: number): TimeFault | null {
  const itinerary = draftItinerary(draft);
  return itinerary && findTimeFault(straightPath(itinerary), draftPlan(draft, nowMs));
}

export function draftArrivalMs(draft: Draft, nowMs: number): number {
  const itinerary = draftItinerary(draft);
  const { departureMs, tripSec } = draftPlan(draft, nowMs);
  const legsSec = itinerary ? straightPath(itinerary).legs.map(({ durationSec }) => durationSec) : [];
  return departureMs + (tripSec ?? sum([...legsSec, ...draft.waitsSec])) * 1000;
}
