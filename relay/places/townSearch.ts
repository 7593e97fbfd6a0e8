import type { Town } from "./townList";

// A score is the population's order of magnitude, plus these.
const WHOLE_NAME_BONUS = 1.5;
/** Small, because a town's best-known name is not always its main one: India's Kochi is stored as Cochin. */
const MAIN_NAME_BONUS = 0.2;
/** Large towns have hundreds of other names, so a few letters match one of them by chance. */
const PART_OF_OTHER_NAME_BONUS = -2;
/** Names in capitals are airport codes, which nobody wants to see in place of the name. */
const AIRPORT_CODE = /^[A-Z]{3}$/;
const KEY_LENGTH = 2;

export type TownMatch = { town: Town; name: string };
/** `prefix` is folded. `typed` is not, and settles which of two spellings is shown. */
type TownSearch = (
  query: { prefix: string; typed: string },
  limit: number,
  accept: (town: Town) => boolean,
) => TownMatch[];

/** Files each town, in the order given, under the first letters of each of its names. */
export function indexTowns(largestFirst: Town[]): TownSearch {
  const shelves = new Map<string, Town[]>();
  for (const town of largestFirst) {
    const { folded } = town;
    for (let at = 1; at < folded.length; at = folded.indexOf(",", at) + 1) {
      const key = folded.slice(at, at + KEY_LENGTH);
      const shelf = shelves.get(key);
      if (!shelf) shelves.set(key, [town]);
      else if (shelf[shelf.length - 1] !== town) shelf.push(town);
    }
  }

  return ({ prefix, typed }, limit, accept) => {
    const best: (TownMatch & { score: number })[] = [];
    const needle = `,${prefix}`;
    for (const town of shelves.get(`${prefix},`.slice(0, KEY_LENGTH)) ?? []) {
      if (!town.folded.includes(needle)) continue;
      const size = Math.log10(town.population + 1);
      if (best.length === limit && size + WHOLE_NAME_BONUS + MAIN_NAME_BONUS <= best[limit - 1].score) break;
      const match = accept(town) && bestName(town, prefix, typed);
      if (!match) continue;
      best.push({ town, name: match.name, score: size + match.bonus });
      best.sort((a, b) => b.score - a.score).splice(limit);
    }
    return best;
  };
}

function bestName(town: Town, prefix: string, typed: string): { name: string; bonus: number } | undefined {
  const foldedNames = town.folded.split(",").slice(1);
  const matches = town.names.split(",").flatMap((name, index) => {
    const folded = foldedNames[index].trim();
    if (!folded.startsWith(prefix) || AIRPORT_CODE.test(name)) return [];
    const isMain = index === 0;
    const fit = folded === prefix ? WHOLE_NAME_BONUS : isMain ? 0 : PART_OF_OTHER_NAME_BONUS;
    return { name, bonus: fit + (isMain ? MAIN_NAME_BONUS : 0), asTyped: Number(typed.includes(name)) };
  });
  return matches.sort((a, b) => b.bonus - a.bonus || b.asTyped - a.asTyped)[0];
}
