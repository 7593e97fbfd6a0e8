import type { Position } from "../../src/types/trip";
import { leastBy } from "../boxes";
import type { Feature } from "../map/features";
import { centreOf, namesIn } from "../places/osm/parts";
import type { LineFinder, Platform } from "./railMap";
import { RAILWAYS, type System } from "./systems";

const STOPPING_POINTS = ["stop", "tram_stop"];
const KINDS = ["station", "halt", ...STOPPING_POINTS];
export const STATION_FILTER = `railway=${KINDS.join()}`;

/** A stopping point is on its track, with the other direction's beside it. A station is a point amid its tracks. */
const SPREAD_METRES = { stoppingPoint: 25, station: 120 };
const MAX_GAP_METRES = 300;

/** `systems` are those that its tags name. */
export type Station = { name: string; position: Position; isStoppingPoint: boolean; systems: System[] };

export function stationOf({ tags, points }: Pick<Feature, "tags" | "points">): Station | undefined {
  const { railway = "", station = "", disused, abandoned } = tags;
  if (
    !KINDS.includes(railway) ||
    [disused, abandoned].includes("yes") ||
    /disused|abandoned|funicular|miniature/.test(station)
  )
    return undefined;
  const modes = Object.keys(RAILWAYS).filter((mode) => station === mode || tags[mode] === "yes");
  if (tags.train === "yes") modes.push("rail");
  if (railway === "tram_stop") modes.push("tram");
  return {
    name: namesIn(tags)[0] ?? "",
    position: centreOf(points),
    isStoppingPoint: STOPPING_POINTS.includes(railway),
    systems: modes.flatMap((mode) => RAILWAYS[mode]?.system ?? []),
  };
}

/** Only on the station's own system, as a metro may pass under it without stopping. */
export function platformsOf(station: Station, linesNear: LineFinder, systems: System[]): Platform[] {
  const near = linesNear(station.position, MAX_GAP_METRES);
  const { name, isStoppingPoint } = station;
  const stated = station.systems.length > 0 ? station.systems : ["main"];
  const ofStated = near.filter(({ line }) => stated.includes(systems[line]));
  const nearest = leastBy(near, ({ gapM }) => gapM);
  const isOnTrack = isStoppingPoint && nearest && nearest.gapM < 1;
  const own =
    ofStated.length > 0 && !isOnTrack ? ofStated : near.filter(({ line }) => systems[line] === systems[nearest!.line]);
  const reachM =
    Math.min(...own.map(({ gapM }) => gapM)) + SPREAD_METRES[isStoppingPoint ? "stoppingPoint" : "station"];
  return own
    .filter(({ gapM }) => gapM <= reachM)
    .map(({ line, piece, position }) => ({ line, piece, position, station: name }));
}
