import { metresBetween } from "../../src/lib";
import type { Position } from "../../src/types/trip";
import { leastBy } from "../boxes";
import { isSettlement, type Entry, type Surroundings } from "./index/entry";
import type { PlaceIndex } from "./index/read";

/** The wider search is made only where the first finds nothing, as in a crowded land it would find thousands. */
const TOWN_SEARCH_METRES = [20_000, 50_000];

/** A town's area grows a little more slowly than its people: 500 fill about 500 m round, and a million 10 km. */
function radiusM({ rank }: Entry): number {
  return 500 * (10 ** rank / 500) ** 0.4;
}

export function townsRound(towns: PlaceIndex, position: Position): Entry[] {
  for (const metres of TOWN_SEARCH_METRES) {
    const found = towns.within(position, metres).map(({ entry }) => entry);
    if (found.some(({ kind }) => isSettlement(kind))) return found;
  }
  return [];
}

/** The town that a position is in or nearest to, for its size, so that a city keeps its outskirts from a hamlet. */
export function surroundingsAmong(entries: Entry[], position: Position): Surroundings {
  const town = leastBy(entries, (entry) =>
    isSettlement(entry.kind) ? metresBetween(entry, position) / radiusM(entry) : Infinity,
  );
  if (!town) return {};
  const { region, regionCode, countryCode, timeZone } = town;
  return { town: town.names[0], region, regionCode, countryCode, timeZone };
}
