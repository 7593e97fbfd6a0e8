import type { PlaceKind } from "../../../src/types/trip";
import { countriesNamedBy } from "../countries";
import { wordsOf } from "../fold";
import type { PlaceIndex } from "../index/read";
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

/** In a shorter word, one letter's difference makes another name. */
const SLIP_LETTERS = { from: 4, to: 24 };
const LATIN = [..."abcdefghijklmnopqrstuvwxyz"];
/** Unicode gives most alphabets a block of this size. */
const BLOCK_SIZE = 128;

export function termsOf(text: string, language: string): Term[] {
  // Initials are also read as one word, as the "D.C." of Washington is in the index.
  const joined = text.replace(/(?<=\b\p{L})\.(?=\p{L}\b)/gu, "");
  return wordsOf(joined).map((word) => ({
    word,
    forms: [word, ...otherFormsOf(word)],
    slips: [],
    kinds: kindsNamedBy(word),
    countries: countriesNamedBy(word, language),
  }));
}

export function withSlips(term: Term, index: PlaceIndex): Term {
  const { word } = term;
  if (word.length < SLIP_LETTERS.from || word.length > SLIP_LETTERS.to) return term;
  const block = word.charCodeAt(0) - (word.charCodeAt(0) % BLOCK_SIZE);
  const letters = block === 0 ? LATIN : Array.from({ length: BLOCK_SIZE }, (_, i) => String.fromCharCode(block + i));
  const edits = [...word, ""].flatMap((_, i) => {
    const [head, tail] = [word.slice(0, i), word.slice(i)];
    const changed = letters.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]);
    return [...changed, head + tail.slice(1), head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2)];
  });
  return { ...term, slips: index.known([...new Set(edits)]) };
}
