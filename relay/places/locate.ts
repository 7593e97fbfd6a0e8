import { isIn, iso1A2Code } from "@rapideditor/country-coder";
import { find, setCache } from "geo-tz/all";
import { LRUCache } from "lru-cache";
import type { Place, Position } from "../../src/types/trip";

// Left alone, this cache of zone borders grows by hundreds of megabytes.
setCache({ store: new LRUCache({ max: 100 }) });

const countryNames = new LRUCache<string, Intl.DisplayNames>({
  max: 50,
  memoMethod: (language) => new Intl.DisplayNames([language, "en"], { type: "region" }),
});

export function countryName(code: string | null, language: string): string | undefined {
  return code ? countryNames.memo(language).of(code) : undefined;
}

export function timeZoneAt({ lat, lng }: Position): string {
  return find(lat, lng)[0];
}

/** The territory, because Hong Kong and the US Virgin Islands drive on the other side from their states. */
export function countryAt({ lat, lng }: Position): string | null {
  return iso1A2Code([lng, lat], { level: "territory" });
}

export function isTerritoryOf(territory: string | null, state: string): boolean {
  return territory !== null && isIn(territory, state) === true;
}

export function joinArea(parts: (string | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(", ");
}

/** An exact position as a place, under the name of something near it or else its coordinates. */
export function placeAt(position: Position, language: string, near?: Place): Place {
  const { lat, lng } = position;
  const timeZone = timeZoneAt(position);
  // The countries' borders are drawn coarsely and the zones' finely, so a neighbour in the same zone knows better.
  const countryCode = near?.timeZone === timeZone ? near.countryCode : countryAt(position);
  return {
    id: `at:${lat},${lng}`,
    name: near?.name ?? `${+lat.toFixed(5)}, ${+lng.toFixed(5)}`,
    area: near?.area ?? countryName(countryCode, language),
    lat,
    lng,
    countryCode,
    timeZone,
  };
}
