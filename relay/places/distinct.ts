import { metresBetween } from "../../src/lib";
import type { Place, PlaceKind } from "../../src/types/trip";
import { coordinatesOf, joinArea } from "./locate";

function readsTheSame(a: Place, b: Place): boolean {
  return a.name === b.name && a.kind === b.kind && a.area === b.area;
}

/** A town comes as a point and as boundaries, a street in pieces and a stop as its stands, this far apart. */
const DUPLICATE_METRES: Partial<Record<PlaceKind, number>> = {
  town: 10_000,
  village: 5000,
  neighbourhood: 3000,
  street: 3000,
};
const OTHER_DUPLICATE_METRES = 500;

export function withoutDuplicates(places: Place[]): Place[] {
  const isDuplicate = (a: Place, b: Place): boolean =>
    readsTheSame(a, b) && metresBetween(a, b) < (DUPLICATE_METRES[a.kind ?? "landmark"] ?? OTHER_DUPLICATE_METRES);
  return places.filter((place, index) => places.findIndex((other) => isDuplicate(place, other)) === index);
}

/**
 * Rows that would read the same get what is beside them put before their area, and failing that their coordinates.
 * The best known of a name's towns needs neither.
 */
export function toldApart(places: Place[], besideOf: (place: Place) => string | undefined = () => undefined): Place[] {
  const withDetail = (rows: Place[], detailOf: (place: Place) => string | undefined): Place[] =>
    rows.map((row, index) => {
      const rivals = row.kind === "town" ? rows.slice(0, index) : rows.filter((other) => other !== row);
      return rivals.some((other) => readsTheSame(row, other))
        ? { ...row, area: joinArea([detailOf(row), row.area]) }
        : row;
    });
  return withDetail(withDetail(places, besideOf), (place) => coordinatesOf(place, 3));
}
