import * as v from "valibot";
import { metresBetween } from "../../src/lib";
import { positionSchema } from "../../src/types/messages";
import type { Place, PlaceKind, Position } from "../../src/types/trip";
import type { SourceConfig } from "../config";
import { connectUpstream } from "../upstream";
import { countryAt, isTerritoryOf } from "./countries";
import { toldApart, withoutDuplicates } from "./distinct";
import { isSettlement, type Surroundings } from "./index/entry";
import { NAMING_METRES, placeAt, timeZoneAt, whereabouts } from "./locate";
import { classify } from "./osm/classify";
import { MAX_SUGGESTIONS, type PlaceSource } from "./source";

const MAX_REPLY_BYTES = 1_000_000;
const ROWS = 2 * MAX_SUGGESTIONS;
const REVERSE_RADIUS_KM = 10;
/** Photon's own sorting of things, which places a boundary. */
const KINDS_BY_TYPE: Record<string, PlaceKind> = {
  city: "town",
  county: "town",
  state: "town",
  district: "neighbourhood",
  locality: "neighbourhood",
  street: "street",
};

const text = v.optional(v.string());
const TEXTS = [
  "name",
  "osm_key",
  "osm_value",
  "type",
  "housenumber",
  "street",
  "postcode",
  "district",
  "city",
  "county",
  "state",
  "countrycode",
] as const;
const featureSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([positionSchema.entries.lng, positionSchema.entries.lat]) }),
  properties: v.object(v.entriesFromList(TEXTS, text)),
});
const replySchema = v.object({ features: v.array(featureSchema) });

type Found = Position & { kind: PlaceKind; name?: string; street?: string; address?: string; around: Surroundings };

export function photonPlaces(config: SourceConfig): PlaceSource {
  const upstream = connectUpstream(config, MAX_REPLY_BYTES);

  async function ask(url: string, params: object, language: string, signal: AbortSignal): Promise<Found[]> {
    // A `lang` parameter that the server lacks is an error; the header falls back to local names.
    const { data } = await upstream({ url, params, headers: { "Accept-Language": language } }, signal);
    return v.parse(replySchema, data).features.slice(0, ROWS).map(readFeature);
  }

  return {
    async suggest({ text: q, language, near }, signal) {
      const found = await ask("/api", { q, limit: ROWS, lat: near?.lat, lon: near?.lng }, language, signal);
      const places = found.flatMap((each) => toPlace(each, language) ?? []);
      return toldApart(withoutDuplicates(places).slice(0, MAX_SUGGESTIONS));
    },
    async reverse(position, language, signal) {
      const params = { lat: position.lat, lon: position.lng, radius: REVERSE_RADIUS_KM, limit: ROWS };
      const found = await ask("/reverse", params, language, signal);
      const within = (metres: number): Found[] => found.filter((each) => metresBetween(each, position) <= metres);
      const [name] = [
        ...within(NAMING_METRES.stop).map((each) =>
          each.kind === "station" || each.kind === "stop" ? each.name : undefined,
        ),
        ...within(NAMING_METRES.street).map((each) => (each.kind === "street" ? each.name : each.street)),
        ...within(NAMING_METRES.neighbourhood).map((each) =>
          each.kind === "neighbourhood" ? each.name : each.around.district,
        ),
      ].filter(Boolean);
      const [nearest] = found;
      const town = nearest && (isSettlement(nearest.kind) ? nearest.name : (nearest.around.town ?? nearest.name));
      return placeAt(position, language, { ...nearest?.around, district: undefined, town }, name);
    },
  };
}

function readFeature({ geometry, properties }: v.InferOutput<typeof featureSchema>): Found {
  const {
    osm_key: key = "",
    osm_value: value = "",
    type = "",
    housenumber,
    street,
    postcode,
    district,
    city,
    county,
    state,
  } = properties;
  const [lng, lat] = geometry.coordinates;
  const address = street && [street, housenumber].filter(Boolean).join(" ");
  // Photon files a territory under its state, whose traffic may keep to the other side.
  const stated = properties.countrycode?.toUpperCase();
  const drawn = countryAt({ lat, lng }) ?? undefined;
  const countryCode = !stated || isTerritoryOf(drawn ?? null, stated) ? drawn : stated;
  const unsorted = key === "" || key === "boundary" || key === "place" ? "town" : "landmark";
  return {
    lat,
    lng,
    // A city's own boundary is filed as a district of it.
    kind:
      key === "boundary" && properties.name === city
        ? "town"
        : (classify({ [key]: value })?.kind ??
          KINDS_BY_TYPE[type] ??
          (properties.name && !street ? unsorted : "landmark")),
    name: properties.name ?? address ?? city ?? postcode,
    street,
    address,
    around: { district, town: city, region: state ?? county, countryCode, timeZone: timeZoneAt({ lat, lng }) },
  };
}

function toPlace(found: Found, language: string): Place | null {
  const { lat, lng, kind, name, address, around } = found;
  if (!name) return null;
  const other = (part?: string): string | undefined =>
    part === name && kind !== "station" && kind !== "stop" ? undefined : part;
  // The stands of one stop may be filed under different streets.
  const district = [kind === "landmark" && other(address), other(around.district)].filter(Boolean).join(", ");
  const within = { ...around, district, town: other(around.town), region: other(around.region) };
  // A town and its main square can share a position, and a list needs a key for each.
  return { id: `photon:${lat},${lng},${name}`, kind, name, ...whereabouts(found, within, language) };
}
