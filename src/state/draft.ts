import { create } from "zustand";
import { defaultDepartureMs, deviceZone, instantOf, wallClockAt, type WallClock } from "@/time/zones";
import type { Place, TripRequest, Vehicle } from "@/types/trip";

/** The form on Home. It lives here so that it survives a failed search. */
export type Draft = {
  origin: Place | null;
  stops: Place[];
  destination: Place | null;
  vehicle: Vehicle;
  /** On the origin's clock, so it stays as typed when the origin changes. `null` means now. */
  typedTime: WallClock | null;
};

/** A number is a stop's index; one past the last adds a stop. */
export type PlaceSlot = "origin" | "destination" | number;

export const useDraft = create<Draft>(() => ({
  origin: null,
  stops: [],
  destination: null,
  vehicle: "bus",
  typedTime: null,
}));

export function resetDraft(): void {
  useDraft.setState(useDraft.getInitialState());
}

export function setPlace(slot: PlaceSlot, place: Place): void {
  if (typeof slot === "string") return useDraft.setState({ [slot]: place });
  useDraft.setState(({ stops }) => ({ stops: [...stops.slice(0, slot), place, ...stops.slice(slot + 1)] }));
}

export function removeStop(index: number): void {
  useDraft.setState(({ stops }) => ({ stops: stops.filter((_, i) => i !== index) }));
}

export function moveStop(from: number, to: number): void {
  const stops = [...useDraft.getState().stops];
  stops.splice(to, 0, ...stops.splice(from, 1));
  useDraft.setState({ stops });
}

export function fillDraft({ origin, stops, destination, vehicle, departureAt }: TripRequest): void {
  const departureMs = Date.parse(departureAt);
  const typedTime = departureMs < Date.now() ? null : wallClockAt(departureMs, origin.timeZone);
  useDraft.setState({ origin, stops, destination, vehicle, typedTime });
}

export function draftDeparture({ origin, typedTime }: Draft, nowMs: number): number {
  return typedTime ? instantOf(typedTime, origin?.timeZone ?? deviceZone()).utcMs : defaultDepartureMs(nowMs);
}
