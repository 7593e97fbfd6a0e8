import type { PlaceKind } from "../../../src/types/trip";
import { countriesNamedBy } from "../countries";
import { wordsOf } from "../fold";
import { kindsNamedBy, otherFormsOf } from "./lexicon";

/** One typed word, and all that it may mean. */
export type Term = {
  word: string;
  /** Whole words that count as this one, itself included. */
  forms: string[];
  /** Words one letter away. */
  slips: string[];
  kinds: PlaceKind[];
  countries: string[];
};

export function termsOf(text: string, language: string): Term[] {
  // Initials are also read as one word, as the "D.C." of Washington is in the index.
  const joined = text.replace(/(?<=\b\p{L})\.(?=\p{L}\b)/gu, "");
  return wordsOf(joined).map((word) => termOf(word, countriesNamedBy(word, language)));
}

export function termOf(word: string, countries: string[] = []): Term {
  return { word, forms: [word, ...otherFormsOf(word)], slips: [], kinds: kindsNamedBy(word), countries };
}
