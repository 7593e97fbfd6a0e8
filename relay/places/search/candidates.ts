import type { Position } from "../../../src/types/trip";
import type { Entry } from "../index/entry";
import { CELL_SIZES_DEG, cellMarksRound, countryMark, kindMark, nameMark } from "../index/marks";
import type { PlaceIndex } from "../index/read";
import type { Term } from "./terms";

// These bound the work of any query, whatever the size of the index.
const ROWS_EACH = 16;
const MAX_TERMS = 6;
const MAX_WHOLE_NAMES = 48;
const MAX_COMPLETIONS = 12;
/** The index has lists for prefixes up to this long. For a longer one, SQLite first merges every word's list. */
const INDEXED_PREFIX = 3;
const CHEAP_MERGE_USES = 5000;

const quoted = (word: string): string => `"${word}"`;
const anyOf = (parts: string[]): string => `(${[...new Set(parts)].join(" OR ")})`;
const marked = (marks: string[]): string => `mark:${anyOf(marks.map(quoted))}`;

/** The entries worth scoring: whole names and partial ones, each anywhere, farther off and close by. */
export function candidatesIn(index: PlaceIndex, terms: Term[], near?: Position): Entry[] {
  const reaches = near ? CELL_SIZES_DEG.map((size) => marked(cellMarksRound(near, size))) : [];
  const numbers = [wholeName(terms), partOfName(terms, index)].flatMap((query) => {
    let found = index.matching(query, ROWS_EACH);
    const all = [...found];
    // A list that is not full holds every match, so a narrower reach has none to add.
    for (const reach of reaches)
      if (found.length === ROWS_EACH) all.push(...(found = index.matching(`${query} AND ${reach}`, ROWS_EACH)));
    return all;
  });
  return index.entries([...new Set(numbers)]);
}

function wholeName(terms: Term[]): string {
  const names = terms.reduce<string[][]>(
    (starts, { forms, slips }) =>
      [...forms, ...slips].flatMap((word) => starts.map((start) => [...start, word])).slice(0, MAX_WHOLE_NAMES),
    [[]],
  );
  return marked(names.map(nameMark));
}

function partOfName(terms: Term[], index: PlaceIndex): string {
  // A lone letter narrows little and costs much. Scoring checks every term.
  const telling = terms.filter(({ word }) => word.length > 1);
  const asked = (telling.length > 0 ? telling : terms).slice(0, MAX_TERMS);
  const begun = asked.map(({ word, forms, slips }) => {
    const others = [...forms, ...slips].filter((other) => other !== word);
    return anyOf([...beginningWith(word, index), ...others.map(quoted)]);
  });
  if (asked.length === 1) return `name:${begun[0]}`;
  const anywhere = asked.map(({ kinds, countries }, i) => {
    const marks = [...kinds.map(kindMark), ...countries.map(countryMark)];
    return marks.length > 0 ? anyOf([begun[i], marked(marks)]) : begun[i];
  });
  // Or the places of a town with a name of two words would crowd out those that are named after it.
  return [...anywhere, ...(asked.length === 2 ? [`name:${anyOf(begun)}`] : [])].join(" AND ");
}

/** The word itself is among them. */
function beginningWith(word: string, index: PlaceIndex): string[] {
  if (word.length === 1) return [quoted(word)];
  const prefix = [`${quoted(word)}*`];
  if (word.length <= INDEXED_PREFIX) return prefix;
  const { uses, commonest } = index.completions(word, MAX_COMPLETIONS);
  return commonest.length > 1 && uses < CHEAP_MERGE_USES ? prefix : [word, ...commonest].map(quoted);
}
