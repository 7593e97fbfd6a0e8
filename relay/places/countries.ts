import { borders, feature, isIn, iso1A2Code } from "@rapideditor/country-coder";
import { LRUCache } from "lru-cache";
import type { Position } from "../../src/types/trip";
import { wordsOf } from "./fold";

const MAX_LANGUAGES = 24;
/** Lands with no ISO code of their own, under the code whose rules of the road they keep. */
const UNCODED: Record<string, string> = { "Northern Cyprus": "CY", "Cyprus Buffer Zone": "CY" };

const displayNames = new LRUCache<string, Intl.DisplayNames>({
  max: MAX_LANGUAGES,
  memoMethod: (language) => new Intl.DisplayNames([language, "en"], { type: "region" }),
});

/** By language: each country's code, and the words of every way to write it, each after a space. */
const spellings = new LRUCache<string, [code: string, words: string][]>({
  max: MAX_LANGUAGES,
  memoMethod: (language) =>
    borders.features.flatMap(({ properties: { iso1A2: code, iso1A3, aliases = [] } }) => {
      if (!code) return [];
      const names = [countryName(code, language), countryName(code, "en"), code, iso1A3, ...aliases];
      return [[code, ` ${wordsOf(names.join(" ")).join(" ")}`]];
    }),
});

export function countryName(code: string | null | undefined, language: string): string | undefined {
  return code ? displayNames.memo(language).of(code) : undefined;
}

/** The countries with a word that begins so. Two letters begin too many, and must be the code or "UK". */
export function countriesNamedBy(word: string, language: string): string[] {
  if (word.length <= 2)
    return word === "uk"
      ? ["GB"]
      : spellings.memo(language).flatMap(([code]) => (code.toLowerCase() === word ? code : []));
  return spellings.memo(language).flatMap(([code, words]) => (words.includes(` ${word}`) ? code : []));
}

/** The territory, because Hong Kong and the US Virgin Islands drive on the other side from their states. */
export function countryAt({ lat, lng }: Position): string | null {
  const options = { level: "territory" } as const;
  return iso1A2Code([lng, lat], options) ?? UNCODED[feature([lng, lat], options)?.properties.nameEn ?? ""] ?? null;
}

export function isTerritoryOf(territory: string | null, state: string): boolean {
  return territory !== null && isIn(territory, state) === true;
}
