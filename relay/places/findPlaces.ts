import type { Place } from "../../src/types/trip";
import { placeAt } from "./locate";
import { readPasted } from "./pasted/readPasted";
import type { PlaceQuery, PlaceSource } from "./source";

export async function findPlaces(source: PlaceSource, query: PlaceQuery, signal: AbortSignal): Promise<Place[]> {
  const pasted = readPasted(query.text);
  if (!pasted) return source.suggest(query, signal);
  // The position is the answer, so a geocoder that fails costs only its name.
  return [await source.reverse(pasted, query.language, signal).catch(() => placeAt(pasted, query.language))];
}
