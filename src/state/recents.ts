import { create } from "zustand";
import { isSameItinerary, isSamePlace, placesInOrder } from "@/lib";
import { forgetSharedImage } from "@/services/sharing";
import { loadPath, loadRecents, removeAllTrips, removeRecents, savePath, saveRecent } from "@/storage/trips";
import type { Itinerary, Place, RecentSearch, RoutePath, TripRequest } from "@/types/trip";
import { forgetDaylight } from "./daylight";
import { queryClient } from "./queryClient";
import { persist, writesSettled } from "./writes";

const MAX_RECENTS = 20;
const MAX_RECENT_PLACES = 8;

export const useRecents = create<{ recents: RecentSearch[] }>(() => ({ recents: [] }));

export async function restoreRecents(): Promise<void> {
  useRecents.setState({ recents: await loadRecents() });
}

function recentFor(itinerary: Itinerary): RecentSearch | undefined {
  return useRecents.getState().recents.find(({ request }) => isSameItinerary(request, itinerary));
}

/** Puts a search first in the list. `path` is left out when the cached one served. */
export function rememberTrip(request: TripRequest, path?: RoutePath): void {
  const repeated = recentFor(request);
  const recent: RecentSearch = {
    id: repeated?.id ?? request.id,
    request,
    usedAt: new Date().toISOString(),
    useCount: (repeated?.useCount ?? 0) + 1,
  };
  const all = [recent, ...useRecents.getState().recents.filter((other) => other !== repeated)];
  const recents = all.slice(0, MAX_RECENTS);
  useRecents.setState({ recents });
  void persist(async () => {
    await saveRecent(recent);
    await removeRecents(all.slice(MAX_RECENTS).map(({ id }) => id));
    if (path) await savePath(recents, path);
  });
}

export async function cachedPathFor(itinerary: Itinerary): Promise<RoutePath | null> {
  await writesSettled();
  const recent = recentFor(itinerary);
  return recent ? loadPath(recent) : null;
}

/** After a failure the list is read again, so that nothing looks gone while the device still holds it. */
async function persistRemoval(remove: () => Promise<void>): Promise<boolean> {
  const removed = await persist(remove);
  if (!removed) await writesSettled().then(restoreRecents);
  return removed;
}

export function forgetTrip(id: string): void {
  useRecents.setState(({ recents }) => ({ recents: recents.filter((recent) => recent.id !== id) }));
  void persistRemoval(() => removeRecents([id]));
}

export function forgetAllTrips(): Promise<boolean> {
  useRecents.setState({ recents: [] });
  forgetDaylight();
  queryClient.clear();
  return persistRemoval(async () => {
    await removeAllTrips();
    forgetSharedImage();
  });
}

export function recentPlaces(recents: RecentSearch[]): Place[] {
  const places: Place[] = [];
  for (const place of recents.flatMap(({ request }) => placesInOrder(request))) {
    if (places.length < MAX_RECENT_PLACES && !places.some((other) => isSamePlace(place, other))) places.push(place);
  }
  return places;
}
