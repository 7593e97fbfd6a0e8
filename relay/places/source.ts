import type { Place, Position } from "../../src/types/trip";

export const MAX_SUGGESTIONS = 8;

/** `near` says where to look first. */
export type PlaceQuery = { text: string; language: string; near?: Position };

export type PlaceSource = {
  suggest(query: PlaceQuery, signal: AbortSignal): Promise<Place[]>;
  /** The place keeps the exact position, whatever it is named after. */
  reverse(position: Position, language: string, signal: AbortSignal): Promise<Place>;
};
