import { isSameItinerary } from "@/lib";
import type { TripRequest } from "@/types/trip";
import { draftItinerary, fillDraft, useDraft, wallClockOf } from "./draft";
import { reviseRecent } from "./recents";

/** Takes times that the rider changed on Result back to the form and the recent that hold the same trip. */
export function carryTimesBack(request: TripRequest): void {
  const inForm = draftItinerary(useDraft.getState());
  if (inForm && isSameItinerary(inForm, request)) fillDraft(request, wallClockOf(request));
  reviseRecent(request);
}
