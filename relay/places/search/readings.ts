import type { PlaceIndex } from "../index/read";
import { termOf, type Term } from "./terms";

/** In a shorter word, one letter's difference makes another name. */
const SLIP_LETTERS = { from: 4, to: 24 };
const LATIN = [..."abcdefghijklmnopqrstuvwxyz"];
/** Unicode gives most alphabets a block of this size. */
const BLOCK_SIZE = 128;
const MAX_RESPACINGS = 3;
/** A house number or a part of a postcode, but not the "5th" of a street's name. */
const ADDRESS_NUMBER = /^(?!\d+(st|nd|rd|th)$).*\d/;

/** What the typed words may stand for in one index. */
type Reading = (typed: Term[], index: PlaceIndex) => Term[][];

/** The most faithful first. Each is tried only if those before it find nothing. */
export const READINGS: Reading[] = [asTyped, withoutAddressNumbers, mistyped];

function asTyped(typed: Term[]): Term[][] {
  return [typed];
}

function withoutAddressNumbers(typed: Term[]): Term[][] {
  const rest = typed.filter(({ word }) => !ADDRESS_NUMBER.test(word));
  return rest.length > 0 && rest.length < typed.length ? [rest] : [];
}

function mistyped(typed: Term[], index: PlaceIndex): Term[][] {
  // A word that means nothing is the likely slip, so the "park" beside it is not also read as "bark".
  const unknown = typed.filter((term) => isUnknown(term, index));
  const suspects = unknown.length > 0 ? unknown : typed;
  return [typed.map((term) => (suspects.includes(term) ? withSlips(term, index) : term)), ...respaced(typed, index)];
}

function isUnknown({ word, forms, kinds, countries }: Term, index: PlaceIndex): boolean {
  return forms.length === 1 && kinds.length + countries.length === 0 && index.completions(word, 1).uses === 0;
}

/** With one space less or one more: "New Castle" for Newcastle, and "Newyork". */
function respaced(typed: Term[], index: PlaceIndex): Term[][] {
  const changes = typed.flatMap(({ word }, at) => {
    const cuts = Array.from({ length: word.length > SLIP_LETTERS.to ? 0 : word.length - 3 }, (_, i) => i + 2);
    const splits = cuts.map((cut) => ({ at, replaces: 1, words: [word.slice(0, cut), word.slice(cut)] }));
    return typed[at + 1] ? [{ at, replaces: 2, words: [word + typed[at + 1].word] }, ...splits] : splits;
  });
  const known = new Set(index.known(changes.flatMap(({ words }) => words)));
  return changes
    .filter(({ words }) => words.every((word) => known.has(word)))
    .slice(0, MAX_RESPACINGS)
    .map(({ at, replaces, words }) => typed.toSpliced(at, replaces, ...words.map((word) => termOf(word))));
}

function withSlips(term: Term, index: PlaceIndex): Term {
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
