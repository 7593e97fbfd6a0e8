import type { PlaceKind } from "../../../src/types/trip";
import type { Tags } from "../../map/features";
import { rankOfPopulation } from "../index/entry";

type Rule = [key: string, values: string, kind: PlaceKind, rank: number];

/** The first that fits decides. "*" is any value. Ranks are on the scale of `Entry.rank`, where 4 is 10,000 people. */
const RULES: Rule[] = [
  ["railway", "station halt", "station", 4.2],
  ["railway", "stop", "station", 4.1],
  ["railway", "tram_stop", "station", 3.6],
  ["amenity", "bus_station ferry_terminal", "stop", 4],
  ["public_transport", "station", "stop", 3.8],
  ["highway", "bus_stop", "stop", 3.3],
  ["public_transport", "platform stop_position", "stop", 3.2],
  ["place", "city", "town", 5],
  ["place", "town", "town", 4],
  ["place", "village", "village", 3.4],
  ["place", "hamlet", "village", 2.8],
  ["place", "borough suburb quarter", "neighbourhood", 3.5],
  ["place", "neighbourhood", "neighbourhood", 3.1],
  ["aeroway", "aerodrome terminal", "landmark", 3.8],
  ["amenity", "hospital university college marketplace townhall", "landmark", 3.4],
  ["leisure", "stadium park", "landmark", 3],
  ["tourism", "attraction museum zoo theme_park", "landmark", 3],
  ["shop", "mall", "landmark", 3],
  ["amenity", "school place_of_worship theatre cinema library", "landmark", 2.6],
  ["highway", "motorway trunk primary secondary tertiary", "street", 2.8],
  ["highway", "unclassified residential living_street pedestrian busway road service", "street", 2.5],
  ["place", "square locality isolated_dwelling farm island", "landmark", 2.4],
  ["natural", "beach peak", "landmark", 2.4],
  ...["amenity", "tourism", "leisure", "historic", "shop", "office", "healthcare", "building"].map((key): Rule => [
    key,
    "*",
    "landmark",
    2,
  ]),
  ["landuse", "residential retail commercial industrial", "landmark", 2],
];

const MATCHERS = RULES.map(([key, values, kind, rank]) => ({ key, values: values.split(" "), kind, rank }));
const RAIL_MODES = ["train", "subway", "tram", "light_rail", "monorail"];

/** For osmium's `tags-filter`. */
export const PLACE_FILTERS = MATCHERS.map(({ key, values }) => `${key}=${values.join()}`);

export function classify(tags: Tags): { kind: PlaceKind; rank: number } | undefined {
  const rule = MATCHERS.find(({ key, values }) => tags[key] && (values[0] === "*" || values.includes(tags[key])));
  if (!rule) return undefined;
  // A train's platform is part of its station, and no bus stop.
  const isForRail = tags.railway === "platform" || RAIL_MODES.some((mode) => tags[mode] === "yes");
  if (rule.key === "public_transport" && isForRail && tags.bus !== "yes") return { kind: "station", rank: rule.rank };
  const people = rule.kind === "town" ? Number(tags.population) : NaN;
  return { kind: rule.kind, rank: people > 0 ? Math.max(rankOfPopulation(people), 3.5) : rule.rank };
}
