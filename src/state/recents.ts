import { create } from "zustand";
import { i18n } from "@/i18n";
import { isSameItinerary, isSamePlace, placesInOrder } from "@/lib";
import { forgetSharedImage } from "@/services/sharing";
import { copyRecords, removeRecords, type RecordKey } from "@/storage/records";
import { forgetTab } from "@/storage/tab";
import { keysOfAllTrips, keysOfRecents, loadPath, loadRecents, savePath, saveRecent } from "@/storage/trips";
import type { Itinerary, Place, RecentSearch, RoutePath, TripRequest } from "@/types/trip";
import { afterPaint } from "./afterPaint";
import { forgetDaylight } from "./daylight";
import { notify } from "./notify";
import { queryClient } from "./queryClient";
import { persist, writesSettled } from "./writes";

const MAX_RECENTS = 20;
const MAX_RECENT_PLACES = 8;

export const useRecents = create<{ recents: RecentSearch[] }>(() => ({ recents: [] }));

export async function restoreRecents(): Promise<void> {
  useRecents.setState({ recents: await loadRecents() });
}

export function recentFor(itinerary: Itinerary): RecentSearch | undefined {
  return useRecents.getState().recents.find(({ request }) => isSameItinerary(request, itinerary));
}

/** Puts a search first in the list. `path` is left out when the cached one served. */
export function rememberTrip(request: TripRequest, path?: RoutePath): void {
  const repeated = recentFor(request);
  const recent: RecentSearch = {
    id: repeated?.id ?? request.id,
    request,
    usedAt: new Date().toISOString(),
    // A reload asks again for the same request, and is no new use.
    useCount: (repeated?.useCount ?? 0) + Number(repeated?.request.id !== request.id),
  };
  const all = [recent, ...useRecents.getState().recents.filter((other) => other !== repeated)];
  const recents = all.slice(0, MAX_RECENTS);
  useRecents.setState({ recents });
  void persist(async () => {
    await saveRecent(recent);
    await removeRecords(keysOfRecents(all.slice(MAX_RECENTS).map(({ id }) => id)));
    if (path) await afterPaint().then(() => savePath(recents, path));
  });
}

/** Gives a recent new times, without counting a use. */
export function reviseRecent(request: TripRequest): void {
  const old = recentFor(request);
  if (!old) return;
  const revised = { ...old, request };
  useRecents.setState(({ recents }) => ({ recents: recents.map((recent) => (recent === old ? revised : recent)) }));
  void persist(() => saveRecent(revised));
}

export function replacePath(itinerary: Itinerary, path: RoutePath): void {
  const recent = recentFor(itinerary);
  const others = useRecents.getState().recents.filter((other) => other !== recent);
  if (recent) void persist(() => savePath([recent, ...others], path));
}

export async function cachedPathFor(itinerary: Itinerary): Promise<RoutePath | null> {
  await writesSettled();
  const recent = recentFor(itinerary);
  return recent ? loadPath(recent) : null;
}

/** Removes records at once, and holds a copy in memory for as long as its notice offers to undo that. */
async function removeWithUndo(notice: string, keysOf: () => Promise<RecordKey[]>): Promise<boolean> {
  const removed = await persist(async () => {
    const keys = await keysOf();
    const putBack = await copyRecords(keys);
    await removeRecords(keys);
    notify(notice, { label: i18n.t("app.undo"), onPress: () => void persist(putBack).then(restoreRecents) });
  });
  // The list is read again, so that nothing looks gone while the device still holds it.
  if (!removed) await writesSettled().then(restoreRecents);
  return removed;
}

export function forgetTrip(id: string): void {
  useRecents.setState(({ recents }) => ({ recents: recents.filter((recent) => recent.id !== id) }));
  void removeWithUndo(i18n.t("recents.deleted"), async () => keysOfRecents([id]));
}

export function forgetAllTrips(): Promise<boolean> {
  useRecents.setState({ recents: [] });
  forgetDaylight();
  forgetTab();
  queryClient.clear();
  return removeWithUndo(i18n.t("settings.cleared"), () => {
    forgetSharedImage();
    return keysOfAllTrips();
  });
}

export function recentPlaces(recents: RecentSearch[]): Place[] {
  const places: Place[] = [];
  for (const place of recents.flatMap(({ request }) => placesInOrder(request))) {
    if (places.length < MAX_RECENT_PLACES && !places.some((other) => isSamePlace(place, other))) places.push(place);
  }
  return places;
}
