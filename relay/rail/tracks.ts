import { encode } from "@googlemaps/polyline-codec";

/** Trains average this share of the line's speed limit. */
const SHARE_OF_LIMIT = 0.75;
const DEFAULT_LIMIT_KMH = { line: 90, narrowGauge: 45, siding: 40 };
const KMH_PER_MPH = 1.609;
const NODE = /n(-?\d+)x([-\d.]+)y([-\d.]+)/g;
/** A node beyond the edge of the extract has no location. */
const NODE_OUTSIDE = /n-?\d+xy/;

/** Track between two junctions, as the rail map stores it. `shape` is a polyline of six decimals. */
export type StoredTrack = { from: number; to: number; shape: string; kmh: number; tunnel: boolean };

type Way = { kmh: number; tunnel: boolean; nodes: { id: number; lat: number; lng: number }[] };

/** Cuts railway lines at their junctions. The lines are osmium's OPL, with locations on the ways. */
export async function tracksFromOpl(lines: AsyncIterable<string> | Iterable<string>): Promise<StoredTrack[]> {
  const ways: Way[] = [];
  const uses = new Map<number, number>();
  for await (const line of lines) {
    for (const way of readWays(line)) {
      ways.push(way);
      for (const { id } of way.nodes) uses.set(id, (uses.get(id) ?? 0) + 1);
    }
  }

  return ways.flatMap(({ nodes, kmh, tunnel }) => {
    const tracks: StoredTrack[] = [];
    for (let first = 0, last = 1; last < nodes.length; last++) {
      if (last < nodes.length - 1 && uses.get(nodes[last].id) === 1) continue;
      const shape = encode(nodes.slice(first, last + 1), 6);
      tracks.push({ from: nodes[first].id, to: nodes[last].id, shape, kmh, tunnel });
      first = last;
    }
    return tracks;
  });
}

/** One way for each part of the line that lies inside the extract. */
function readWays(line: string): Way[] {
  const [, tagList, nodeList] = /^w.* T(\S*) N(\S+)$/.exec(line) ?? [];
  if (!nodeList) return [];
  const tags: Record<string, string | undefined> = Object.fromEntries(tagList.split(",").map((tag) => tag.split("=")));
  const { railway, service, usage, maxspeed = "", tunnel = "no", covered } = tags;
  if (railway !== "rail" && railway !== "narrow_gauge") return [];
  if (/^(yard|spur)$/.test(service ?? "") || /^(industrial|military|test)$/.test(usage ?? "")) return [];

  const posted = parseFloat(maxspeed) * (maxspeed.endsWith("mph") ? KMH_PER_MPH : 1);
  const limit =
    posted > 0 ? posted : DEFAULT_LIMIT_KMH[service ? "siding" : railway === "rail" ? "line" : "narrowGauge"];
  const traits = { kmh: Math.ceil(limit * SHARE_OF_LIMIT), tunnel: tunnel !== "no" || covered === "yes" };
  return nodeList.split(NODE_OUTSIDE).map((part) => ({
    ...traits,
    nodes: Array.from(part.matchAll(NODE), ([, id, lng, lat]) => ({ id: +id, lat: +lat, lng: +lng })),
  }));
}
