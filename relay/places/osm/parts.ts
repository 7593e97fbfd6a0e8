import Flatbush from "flatbush";
import type { PlaceKind, Position } from "../../../src/types/trip";
import { boxOf, widened } from "../../boxes";
import type { Feature, Tags } from "../../map/features";
import { wordsOf } from "../fold";
import { classify } from "./classify";

/** A stand, a platform or a piece of a street. Near parts with one key are one place. */
export type Part = {
  key: string;
  id: string;
  kind: PlaceKind;
  rank: number;
  names: string[];
  codes: string[];
  points: Position[];
};

const NAME_KEY = /^(name|(alt|official|short|loc|old|int|reg|nat|uic)_name)(:[a-z]{2,3}([-_]\w+)?)?$/;
const CODE_KEYS = ["ref:crs", "railway:ref", "ref:amtrak", "iata", "ref"];
/** A bare number is a platform's. */
const CODE = /^[A-Z]{2}[A-Z\d]{0,4}$/;
const STAND_WORDS =
  "stand|stop|stance|bay|platform|gate|steig|bussteig|gleis|quai|voie|and[eé]n|binario|spoor|perron|plataforma|box|läge";
const STAND = String.raw`(?:${STAND_WORDS})\.? (?:[a-z]{0,2}\d+[a-z]?|[a-z])|[nsew]{1,2}[- ]bound|(?:north|south|east|west)[- ]?bound`;
/** What tells one stand of a stop from the next: "(Stand 7)", ", NW-bound", "(opposite)". */
const STAND_SUFFIX = new RegExp(
  String.raw`(?: ?\((?:${STAND}|opp(?:osite)?|o/s|outside|adj(?:acent)?|before|after|in|out|[a-z]?\d{1,2}|[a-z])\)|[, -]+(?:${STAND}))$`,
  "i",
);
/** Stands lie along a bus station's edge as often as inside it. */
const BUS_STATION_MARGIN_METRES = 25;

export function partOf({ id, tags, points, isArea }: Feature): Part | undefined {
  const sort = classify(tags);
  const [name, ...others] = namesIn(tags);
  // A closed way comes both as a line and as an area.
  if (!sort || !name || (isArea && sort.kind === "street")) return undefined;
  const isBoarded = sort.kind === "stop" || sort.kind === "station";
  const shared = (isBoarded && name.replace(STAND_SUFFIX, "")) || name;
  const codes = CODE_KEYS.flatMap((key) => (sort.kind === "station" || key === "iata" ? (tags[key] ?? []) : []));
  return {
    key: `${sort.kind} ${wordsOf(shared).join(" ")}`,
    id,
    ...sort,
    names: [shared, name, ...others],
    codes: codes.filter((code) => CODE.test(code)),
    points: sort.kind === "street" ? points : [centreOf(points)],
  };
}

export function namesIn(tags: Tags): string[] {
  const keys = ["name", ...Object.keys(tags).filter((key) => key !== "name" && NAME_KEY.test(key))];
  return keys.flatMap((key) => tags[key]?.split(";") ?? []).flatMap((name) => name.replace(/\s+/g, " ").trim() || []);
}

export function centreOf(points: Position[]): Position {
  const [west, south, east, north] = boxOf(points);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Gives a stop inside a bus station that station's key, since stands are often named differently from it. */
export function intoBusStations(stations: Feature[]): (part: Part) => Part {
  const named = stations.flatMap((station) => {
    const key = partOf(station)?.key;
    return key?.startsWith("stop ") ? { key, box: widened(boxOf(station.points), BUS_STATION_MARGIN_METRES) } : [];
  });
  if (named.length === 0) return (part) => part;
  const boxes = new Flatbush(named.length);
  for (const { box } of named) boxes.add(...box);
  boxes.finish();
  return (part) => {
    const keys = part.kind === "stop" ? boxes.search(...boxOf(part.points)).map((i) => named[i].key) : [];
    return keys.length === 0 || keys.includes(part.key) ? part : { ...part, key: keys[0] };
  };
}
