import { spellingsOf, wordsOf } from "../fold";
import { areaWordsText, type Entry } from "../index/entry";
import { isKindWord } from "./lexicon";
import type { Term } from "./terms";

// On the scale of an entry's rank, where 1 is worth ten times the population.
const WHOLE_NAME = 4;
/** Times the share of the name's letters that were typed. */
const PART_OF_NAME = 2;
/** Small, because a town's best-known name is not always its main one: India's Kochi is stored as Cochin. */
const OTHER_NAME = -0.2;
/** A city has hundreds of other names, so a few letters match one of them by chance. */
const PART_OF_OTHER_NAME = -1.5;
const LOOSE_WORD = -0.3;
const OUT_OF_ORDER = -0.1;
const SLIP = -1;

export type Fit = { name: string; score: number; isWhole: boolean };

/** How well the typed words fit the best of a place's names, or `undefined` if one of them means nothing here. */
export function fitOf(entry: Entry, terms: Term[], typed: string): Fit | undefined {
  const { names, codes = [] } = entry;
  const spellings = spellingsOf([...names, ...codes]);
  const areaWords = wordsOf(areaWordsText(entry));
  const isAbout = (term: Term): boolean =>
    term.kinds.includes(entry.kind) ||
    term.countries.includes(entry.countryCode ?? "") ||
    areaWords.some((word) => isWholly(term, word) || word.startsWith(term.word)) ||
    (codes.length > 0 && spellings.some(({ words }) => words.includes(term.word)));
  const townWords = wordsOf(entry.town ?? "");
  const isSpare = (word: string): boolean => isKindWord(word, entry.kind) || townWords.includes(word);

  let best: Fit | undefined;
  for (const { name, words } of spellings) {
    const fit = fitWords(words, terms, isAbout, isSpare);
    const isCode = codes.includes(name);
    if (!fit || (isCode && !fit.isWhole)) continue;
    const forOther = name === names[0] || isCode ? 0 : fit.isWhole ? OTHER_NAME : PART_OF_OTHER_NAME;
    // Of two spellings that fit alike, the one that was typed is shown.
    const score = fit.score + forOther + (typed.includes(name) ? 1e-6 : 0);
    if (!best || score > best.score) best = { name: isCode ? names[0] : name, score, isWhole: fit.isWhole };
  }
  return best;
}

function isWholly({ forms, slips }: Term, word: string): boolean {
  return forms.includes(word) || slips.includes(word);
}

/** `isAbout` takes a term that is not in the name, and `isSpare` a word of the name that need not be typed. */
function fitWords(
  words: string[],
  terms: Term[],
  isAbout: (term: Term) => boolean,
  isSpare: (word: string) => boolean,
): Omit<Fit, "name"> | undefined {
  // Whole words first, so that a beginning cannot take the word that another term needs.
  const takenBy = new Map<number, Term>();
  const take = (term: Term, fits: (word: string) => boolean): boolean => {
    const at = words.findIndex((word, i) => !takenBy.has(i) && fits(word));
    if (at >= 0) takenBy.set(at, term);
    return at >= 0;
  };
  const outside = terms
    .filter((term) => !take(term, (word) => isWholly(term, word)))
    .filter((term) => !take(term, (word) => word.startsWith(term.word)));
  if (takenBy.size === 0 || !outside.every(isAbout)) return undefined;

  let score = outside.length * LOOSE_WORD;
  let [letters, typedLetters, lastTerm] = [0, 0, -1];
  // "Newport" alone must not be the whole of "Newport Bus Station".
  const hasOwnWord = words.some((word, i) => takenBy.has(i) && !isSpare(word));
  words.forEach((word, i) => {
    const term = takenBy.get(i);
    if (!term && hasOwnWord && isSpare(word)) return void (score += LOOSE_WORD);
    letters += word.length;
    if (!term) return;
    typedLetters += isWholly(term, word) ? word.length : term.word.length;
    if (!term.forms.includes(word) && term.slips.includes(word)) score += SLIP;
    if (terms.indexOf(term) < lastTerm) score += OUT_OF_ORDER;
    lastTerm = terms.indexOf(term);
  });
  const isWhole = typedLetters === letters;
  return { isWhole, score: score + (isWhole ? WHOLE_NAME : (PART_OF_NAME * typedLetters) / letters) };
}
