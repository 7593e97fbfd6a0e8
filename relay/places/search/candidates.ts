import type { Position } from "../../../src/types/trip";
import type { Entry } from "../index/entry";
import { CELL_SIZES_DEG, cellMarksRound, countryMark, kindMark, wordCountMark } from "../index/marks";
import type { PlaceIndex } from "../index/read";
import type { Term } from "./terms";

// These bound the work of any query, whatever the size of the index.
const ROWS_EACH = 16;
const MAX_TERMS = 6;
const MAX_COMPLETIONS = 24;
/** The index has lists for prefixes up to this long. For a longer one, SQLite first merges every word's list. */
const INDEXED_PREFIX = 3;
const CHEAP_MERGE_USES = 2000;

const quoted = (word: string): string => `"${word}"`;
const anyOf = (parts: string[]): string => `(${parts.join(" OR ")})`;
const marked = (marks: string[]): string => `mark:${anyOf(marks)}`;

/** The entries worth scoring: whole names and partial ones, each close by, farther off and anywhere. */
export function candidatesIn(index: PlaceIndex, terms: Term[], near?: Position): Entry[] {
  // A lone letter narrows little and costs much. Scoring checks every term.
  const telling = terms.filter(({ word }) => word.length > 1);
  const asked = (telling.length > 0 ? telling : terms).slice(0, MAX_TERMS);
  const whole = asked.map(({ forms, slips }) => [...forms, ...slips].map(quoted));
  const begun = asked.map(({ word }, i) => anyOf([...whole[i], ...beginningWith(word, index)]));

  const wholeName = [...whole.map((forms) => `name:${anyOf(forms)}`), marked([wordCountMark(terms.length)])];
  const partOfName = [
    `name:${anyOf(begun)}`,
    ...(asked.length > 1 ? asked : []).map(({ kinds, countries }, i) => {
      const marks = [...kinds.map(kindMark), ...countries.map(countryMark)];
      return anyOf([`{name area}:${begun[i]}`, ...(marks.length > 0 ? [marked(marks)] : [])]);
    }),
  ];
  const reaches = [[], ...(near ? CELL_SIZES_DEG.map((size) => [marked(cellMarksRound(near, size))]) : [])];
  const queries = reaches.flatMap((reach) =>
    [wholeName, partOfName].map((parts) => [...parts, ...reach].join(" AND ")),
  );
  return index.matching(queries, ROWS_EACH);
}

function beginningWith(word: string, index: PlaceIndex): string[] {
  if (word.length === 1) return [];
  const prefix = [`${quoted(word)}*`];
  if (word.length <= INDEXED_PREFIX) return prefix;
  const commonest = index.completions(word, MAX_COMPLETIONS);
  const isCheap = commonest.reduce((sum, [, uses]) => sum + uses, 0) < CHEAP_MERGE_USES;
  return commonest.length === MAX_COMPLETIONS && isCheap ? prefix : commonest.map(([each]) => quoted(each));
}
