import { find, setCache } from "geo-tz/all";
import { LRUCache } from "lru-cache";
import type { Place, Position } from "../../src/types/trip";
import { countryAt, countryName } from "./countries";
import type { Surroundings } from "./index/entry";

// Left alone, this cache of zone borders grows by hundreds of megabytes.
setCache({ store: new LRUCache({ max: 12 }) });

/** Where two zones overlap, the one that timetables use. */
const TIMETABLE_ZONES: Record<string, string> = { "Asia/Urumqi": "Asia/Shanghai" };

/** How near a thing must be to name a position. */
export const NAMING_METRES = { stop: 100, street: 150, neighbourhood: 1000 };

export function timeZoneAt({ lat, lng }: Position): string {
  const [zone] = find(lat, lng);
  return TIMETABLE_ZONES[zone] ?? zone;
}

export function joinArea(parts: (string | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(", ");
}

export function coordinatesOf({ lat, lng }: Position, decimals = 5): string {
  return `${+lat.toFixed(decimals)}, ${+lng.toFixed(decimals)}`;
}

/** The part of a place that says where it is. `around` may be that of a neighbour across a border. */
export function whereabouts(
  position: Position,
  around: Surroundings,
  language: string,
  timeZone = timeZoneAt(position),
): Pick<Place, "lat" | "lng" | "area" | "countryCode" | "timeZone"> {
  // The countries' borders are drawn coarsely and the zones' finely, so a neighbour in the same zone knows better.
  const countryCode =
    (around.timeZone === timeZone ? around.countryCode : null) ?? countryAt(position) ?? around.countryCode ?? null;
  const within =
    countryCode === (around.countryCode ?? countryCode) ? [around.district, around.town, around.region] : [];
  const area = joinArea([...within, countryName(countryCode, language)]);
  return { lat: position.lat, lng: position.lng, area, countryCode, timeZone };
}

/** An exact position as a place: under `name`, else as near its town, else under its coordinates. */
export function placeAt(position: Position, language: string, around: Surroundings = {}, name?: string): Place {
  const nearTown = name ? undefined : around.town;
  return {
    id: `at:${position.lat},${position.lng}`,
    kind: "position",
    name: name ?? (nearTown ? `Near ${nearTown}` : coordinatesOf(position)),
    nearTown,
    ...whereabouts(position, nearTown ? { ...around, town: undefined } : around, language),
  };
}
