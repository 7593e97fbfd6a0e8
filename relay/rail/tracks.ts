import { toPolyline } from "../../src/types/polyline";
import type { Tags } from "../map/features";
import { RAILWAYS, SHARE_OF_LIMIT, type System } from "./systems";

export const RAIL_FILTER = `w/railway=${Object.keys(RAILWAYS).join()}`;

const SIDING_KMH = 40;
const KMH_PER_MPH = 1.609;
/** Gauges within this are the same to a train, as 1,520 and 1,524 mm are. */
const GAUGE_STEP_MM = 20;
const NAMED_GAUGES_MM: Record<string, number> = { standard: 1435 };
const NODE = /n(-?\d+)x([-\d.]+)y([-\d.]+)/g;
/** A node beyond the edge of the extract has no location. */
const NODE_OUTSIDE = /n-?\d+xy/;

/** Track between two nodes at which it meets other track. Format 1 stored the first five fields. */
export type Track = {
  from: number;
  to: number;
  shape: string;
  kmh: number;
  tunnel: boolean;
  backKmh?: number;
  system?: System;
  /** In steps of `GAUGE_STEP_MM`. None means that they are not mapped. */
  gauges?: number[];
  isNarrow?: boolean;
  /** Whether passenger trains keep off it, forwards and backwards. */
  shunned?: [boolean, boolean];
};

/** `crossings` are the nodes where two lines cross and no train can change from one to the other. */
export type Railways = { tracks: Track[]; crossings: Set<number> };

type Traits = Omit<Track, "from" | "to" | "shape">;

/** Cuts railway lines where they meet. The lines are osmium's OPL, with locations on the ways. */
export async function readRailways(lines: AsyncIterable<string> | Iterable<string>): Promise<Railways> {
  // A country's nodes stay as text until they are cut, as objects would take five times the memory.
  const ways: { traits: Traits; nodeList: string }[] = [];
  const crossings = new Set<number>();
  const ids: number[] = [];
  for await (const line of lines) {
    if (line[0] === "n" && /[T,]railway=railway_crossing\b/.test(line)) crossings.add(parseInt(line.slice(1)));
    const [, tagList, nodes] = /^w.* T(\S*) N(\S+)$/.exec(line) ?? [];
    const traits = nodes && traitsOf(Object.fromEntries(tagList.split(",").map((tag) => tag.split("="))));
    if (!traits) continue;
    for (const nodeList of nodes.split(NODE_OUTSIDE)) ways.push({ traits, nodeList });
    for (const [, id] of nodes.matchAll(NODE)) ids.push(+id);
  }
  const shared = new Set(
    Float64Array.from(ids)
      .sort()
      .filter((id, i, sorted) => id === sorted[i - 1]),
  );

  const tracks: Track[] = [];
  for (const { traits, nodeList } of ways) {
    const nodes = Array.from(nodeList.matchAll(NODE), ([, id, lng, lat]) => ({ id: +id, lat: +lat, lng: +lng }));
    for (let first = 0, last = 1; last < nodes.length; last++) {
      if (last < nodes.length - 1 && !shared.has(nodes[last].id)) continue;
      tracks.push({
        from: nodes[first].id,
        to: nodes[last].id,
        shape: toPolyline(nodes.slice(first, last + 1)),
        ...traits,
      });
      first = last;
    }
  }
  return { tracks, crossings };
}

function traitsOf(tags: Tags): Traits | undefined {
  const { railway = "", service, usage = "", tunnel = "no", covered, gauge = "", oneway } = tags;
  const type = RAILWAYS[railway];
  const isClosed = ["disused", "abandoned", "construction"].some((key) => (tags[key] ?? "no") !== "no");
  if (!type || isClosed || /^(yard|spur)$/.test(service ?? "") || /^(military|test)$/.test(usage)) return undefined;

  const kmhFor = (way: "forward" | "backward", other: typeof way): number => {
    const limits = [tags[`maxspeed:${way}`], tags.maxspeed, tags[`maxspeed:${other}`]].map(limitKmh);
    const usual = service ? Math.min(SIDING_KMH, type.usualKmh) : type.usualKmh;
    return Math.ceil((limits.find((limit) => limit > 0) ?? usual) * SHARE_OF_LIMIT);
  };
  const isHeritage = usage === "tourism" || railway === "preserved" || tags["railway:preserved"] === "yes";
  const isShunned = isHeritage || /^(industrial|freight)$/.test(usage) || tags["railway:traffic_mode"] === "freight";
  const gaugesMm = gauge.split(";").map((each) => NAMED_GAUGES_MM[each] ?? parseInt(each.replace("%20%", "")));
  return {
    kmh: kmhFor("forward", "backward"),
    backKmh: kmhFor("backward", "forward"),
    tunnel: tunnel !== "no" || covered === "yes",
    system: type.system,
    gauges: gaugesMm.flatMap((mm) => Math.round(mm / GAUGE_STEP_MM) || []),
    isNarrow: railway === "narrow_gauge",
    shunned: [isShunned || oneway === "-1", isShunned || oneway === "yes"],
  };
}

function limitKmh(text = ""): number {
  return parseFloat(text) * (text.endsWith("mph") ? KMH_PER_MPH : 1);
}
