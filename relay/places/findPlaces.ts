import type { Place, Position } from "../../src/types/trip";
import { readCoordinates } from "./coordinates";
import { placeAt } from "./locate";

export const MAX_SUGGESTIONS = 8;

export type PlaceSource = {
  suggest(text: string, language: string, signal: AbortSignal): Promise<Place[]>;
  /** The place keeps the exact position, whatever it is named after. */
  reverse(position: Position, language: string, signal: AbortSignal): Promise<Place>;
};

export async function findPlaces(
  source: PlaceSource,
  text: string,
  language: string,
  signal: AbortSignal,
): Promise<Place[]> {
  const pasted = readCoordinates(text);
  return pasted ? [placeAt(pasted, language)] : source.suggest(text, language, signal);
}
