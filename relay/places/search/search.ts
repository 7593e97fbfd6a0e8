import { metresBetween } from "../../../src/lib";
import type { Position } from "../../../src/types/trip";
import { leastBy } from "../../boxes";
import type { Entry } from "../index/entry";
import type { PlaceIndex } from "../index/read";
import { MAX_SUGGESTIONS, type PlaceQuery } from "../source";
import { candidatesIn } from "./candidates";
import { fitOf, type Fit } from "./fit";
import { READINGS } from "./readings";
import { termsOf, type Term } from "./terms";

// On the scale of an entry's rank.
const NEXT_DOOR = 4;
const ON_THE_MAP = 1.5;
/** Nearness fades to nothing over this distance, most steeply at first. */
const NEARNESS_KM = 500;

export type Indexes = { towns: PlaceIndex; map?: PlaceIndex };
export type Match = Fit & { entry: Entry; isOnMap: boolean };

export function searchPlaces({ towns, map }: Indexes, { text, language, near }: PlaceQuery): Match[] {
  const typed = termsOf(text, language);
  if (typed.length === 0) return [];

  const matchesIn = (index: PlaceIndex, terms: Term[]): Match[] =>
    candidatesIn(index, terms, near).flatMap((entry) => {
      const fit = fitOf(entry, terms, text);
      const standing = entry.rank + nearness(entry, near) + (index === map ? ON_THE_MAP : 0);
      return fit ? { ...fit, entry, isOnMap: index === map, score: fit.score + standing } : [];
    });

  for (const read of READINGS) {
    const matches = (map ? [map, towns] : [towns]).flatMap((index) =>
      read(typed, index).flatMap((terms) => matchesIn(index, terms)),
    );
    if (matches.length > 0) return bestOf(matches);
  }
  return [];
}

function nearness(place: Position, near?: Position): number {
  return near
    ? NEXT_DOOR * Math.max(0, 1 - Math.log1p(metresBetween(place, near) / 1000) / Math.log1p(NEARNESS_KM))
    : 0;
}

function bestOf(matches: Match[]): Match[] {
  // A town that is in both indexes has the same id in each.
  const ranked = matches
    .sort((a, b) => b.score - a.score)
    .filter(({ entry }, i) => matches.findIndex((other) => other.entry.id === entry.id) === i);
  const best = ranked.slice(0, MAX_SUGGESTIONS);
  // However many streets nearby are named after it, a city's exact name still finds it.
  const towns = ranked.filter(({ isWhole, entry }) => isWhole && entry.kind === "town");
  const city = leastBy(towns, ({ entry }) => -entry.rank);
  return city && !best.includes(city) ? [...best.slice(0, -1), city] : best;
}
