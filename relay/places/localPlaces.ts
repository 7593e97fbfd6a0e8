import type { Place, PlaceKind, Position } from "../../src/types/trip";
import { toldApart, withoutDuplicates } from "./distinct";
import type { Entry } from "./index/entry";
import { NAMING_METRES, placeAt, whereabouts } from "./locate";
import { searchPlaces, type Indexes } from "./search/search";
import type { PlaceSource } from "./source";
import { surroundingsAmong, townsRound } from "./surroundings";

/** In the order in which they are tried. A town is not among them, as it would be taken for its centre. */
const NAMERS: [PlaceKind[], number][] = [
  [["station", "stop"], NAMING_METRES.stop],
  [["street"], NAMING_METRES.street],
  [["neighbourhood", "village"], NAMING_METRES.neighbourhood],
];

/** The local map's places, if there is a map, together with the world's towns. */
export function localPlaces(indexes: Indexes): PlaceSource {
  const { map, towns } = indexes;

  function namerOf(position: Position, butNot?: string): Entry | undefined {
    for (const [kinds, metres] of NAMERS) {
      const found = map
        ?.within(position, metres)
        .find(({ entry }) => kinds.includes(entry.kind) && entry.names[0] !== butNot);
      if (found) return found.entry;
    }
  }

  function besideOf(place: Place): string | undefined {
    const others = (): Entry[] => townsRound(towns, place).filter(({ id }) => id !== place.id);
    return namerOf(place, place.name)?.names[0] ?? surroundingsAmong(others(), place).town;
  }

  return {
    async suggest(query) {
      const places = searchPlaces(indexes, query).map(({ entry, name, isOnMap }) => ({
        id: entry.id,
        kind: entry.kind,
        name,
        // A map's place holds only its town's zone.
        ...whereabouts(entry, entry, query.language, isOnMap ? undefined : entry.timeZone),
      }));
      return toldApart(withoutDuplicates(places), besideOf);
    },
    async reverse(position, language) {
      const namer = namerOf(position);
      return placeAt(
        position,
        language,
        namer ?? surroundingsAmong(townsRound(towns, position), position),
        namer?.names[0],
      );
    },
  };
}
