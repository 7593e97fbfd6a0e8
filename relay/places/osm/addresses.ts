import Flatbush from "flatbush";
import { LRUCache } from "lru-cache";
import { metresBetween } from "../../../src/lib";
import type { Position } from "../../../src/types/trip";
import { boxRound, leastBy } from "../../boxes";
import { spellingsOf } from "../fold";
import { isSettlement, type Entry, type NewEntry } from "../index/entry";
import type { PlaceIndex } from "../index/read";
import { NAMING_METRES } from "../locate";
import { surroundingsAmong, townsRound } from "../surroundings";

/** Places in a cell of this size look among the same towns. */
const CELL_DEG = 0.1;
const VILLAGE_REACH_METRES = 3000;
/** Two sources put one town's centre up to this far apart. */
const TWIN_METRES = { town: 10_000, other: 2500 };

export function isArea({ kind }: Pick<Entry, "kind">): boolean {
  return isSettlement(kind) || kind === "neighbourhood";
}

function isTwin(area: Entry, listed: Entry): boolean {
  if (metresBetween(area, listed) >= TWIN_METRES[area.kind === "town" ? "town" : "other"]) return false;
  const folded = (names: string[]): string[] => spellingsOf(names).map(({ words }) => words.join());
  // Among a city's other names are those of the villages that it grew from, which are now its neighbourhoods.
  const theirs = folded(listed.kind === "town" && area.kind !== "town" ? listed.names.slice(0, 1) : listed.names);
  return folded(area.names).some((name) => theirs.includes(name));
}

/** Gives each of a map's places its district, town, region and country, from the map's `areas` and the world's towns. */
export function addressBook(areas: NewEntry[], towns: PlaceIndex): (entry: NewEntry) => NewEntry {
  const cells = new LRUCache<string, Entry[], Position>({
    max: 20_000,
    memoMethod: (_, __, { context }) => townsRound(towns, context),
  });
  function townsNear({ lat, lng }: Position): Entry[] {
    const context = { lat: Math.round(lat / CELL_DEG) * CELL_DEG, lng: Math.round(lng / CELL_DEG) * CELL_DEG };
    return cells.memo(`${context.lat} ${context.lng}`, { context });
  }

  /** A town that GeoNames also has takes its id, so that it is one row, and its other names and its size. */
  function withTwin(area: NewEntry): NewEntry {
    const twins = townsNear(area).filter((town) => isTwin(area, town));
    const twin = leastBy(twins, (town) => metresBetween(town, area));
    const inside = {
      ...surroundingsAmong(twin && isSettlement(twin.kind) ? [twin] : townsNear(area), area),
      town: undefined,
    };
    if (!twin) return { ...area, ...inside };
    return {
      ...area,
      ...inside,
      id: twin.id,
      // A city's centre is often mapped as a suburb of the same name, and the city must stay a town.
      kind: twin.kind === "town" ? twin.kind : area.kind,
      rank: Math.max(area.rank, twin.rank),
      names: [...new Set([...area.names, ...twin.names])],
    };
  }

  const own = areas.map(withTwin);
  const byFirstId = new Map(areas.map(({ id }, i) => [id, own[i]]));
  const byId = new Map(own.map((area) => [area.id, area]));
  const points = new Flatbush(Math.max(1, own.length));
  for (const { lat, lng } of own.length > 0 ? own : [{ lat: 1000, lng: 1000 }]) points.add(lng, lat);
  points.finish();

  return (place) => {
    const entry = byFirstId.get(place.id) ?? place;
    if (isSettlement(entry.kind)) return entry;
    const close = points.search(...boxRound(entry, VILLAGE_REACH_METRES)).map((i) => own[i]);
    const near = [...close, ...townsNear(entry).map((town) => byId.get(town.id) ?? town)];
    const districts = isArea(entry) ? [] : near.filter(({ kind }) => kind === "neighbourhood");
    const district = leastBy(districts, (each) => metresBetween(each, entry));
    const isInside = district && metresBetween(district, entry) <= NAMING_METRES.neighbourhood;
    return { ...entry, ...surroundingsAmong(near, entry), district: isInside ? district.names[0] : undefined };
  };
}
