import * as v from "valibot";
import { metresBetween } from "../../src/lib";
import { positionSchema } from "../../src/types/messages";
import type { Place } from "../../src/types/trip";
import type { SourceConfig } from "../config";
import { connectUpstream } from "../upstream";
import { MAX_SUGGESTIONS, type PlaceSource } from "./findPlaces";
import { countryAt, countryName, isTerritoryOf, joinArea, placeAt, timeZoneAt } from "./locate";

const MAX_REPLY_BYTES = 1_000_000;
const REVERSE_RADIUS_KM = 10;
/** A town comes back as a point and as boundaries, whose centres can be this far apart. */
const DUPLICATE_METRES = 10_000;

const text = v.optional(v.string());
const featureSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([positionSchema.entries.lng, positionSchema.entries.lat]) }),
  properties: v.object({
    name: text,
    housenumber: text,
    street: text,
    postcode: text,
    city: text,
    county: text,
    state: text,
    country: text,
    countrycode: text,
  }),
});
const replySchema = v.object({ features: v.array(featureSchema) });

export function photonPlaces(config: SourceConfig): PlaceSource {
  const upstream = connectUpstream(config, MAX_REPLY_BYTES);

  async function ask(url: string, params: object, language: string, signal: AbortSignal): Promise<Place[]> {
    // A `lang` parameter that the server lacks is an error; the header falls back to local names.
    const { data } = await upstream({ url, params, headers: { "Accept-Language": language } }, signal);
    const features = v.parse(replySchema, data).features.slice(0, 2 * MAX_SUGGESTIONS);
    return features.flatMap((feature) => toPlace(feature, language) ?? []);
  }

  return {
    async suggest(q, language, signal) {
      const places = await ask("/api", { q, limit: 2 * MAX_SUGGESTIONS }, language, signal);
      const isFirst = (place: Place, index: number): boolean =>
        places.findIndex((other) => looksTheSame(place, other)) === index;
      return places.filter(isFirst).slice(0, MAX_SUGGESTIONS);
    },
    async reverse(position, language, signal) {
      const params = { lat: position.lat, lon: position.lng, radius: REVERSE_RADIUS_KM, limit: 1 };
      const [near] = await ask("/reverse", params, language, signal);
      return placeAt(position, language, near);
    },
  };
}

function looksTheSame(a: Place, b: Place): boolean {
  return a.name === b.name && a.area === b.area && metresBetween(a, b) < DUPLICATE_METRES;
}

function toPlace({ geometry, properties }: v.InferOutput<typeof featureSchema>, language: string): Place | null {
  const { housenumber, street, postcode, city, county, state, country, countrycode } = properties;
  const address = street && [street, housenumber].filter(Boolean).join(" ");
  const name = properties.name ?? address ?? city ?? postcode;
  if (!name) return null;

  const [lng, lat] = geometry.coordinates;
  // Photon files a territory under its state, whose traffic may keep to the other side.
  const stated = countrycode?.toUpperCase() ?? null;
  const drawn = countryAt({ lat, lng });
  const countryCode = !stated || isTerritoryOf(drawn, stated) ? drawn : stated;
  const within = [address, city, state ?? county].filter((part) => part !== name);
  return {
    // A town and its main square can share a position, and a list needs a key for each.
    id: `photon:${lat},${lng},${name}`,
    name,
    area: joinArea([...within, country ?? countryName(drawn, language)]),
    lat,
    lng,
    countryCode,
    timeZone: timeZoneAt({ lat, lng }),
  };
}
