import { METRES_PER_DEG, RAD, segmentAt } from "@/lib";
import type { Trip } from "@/state/answer";
import { toPosition, toSpot, type Drawing, type Spot, type Trace } from "./drawing";

const FIT_MARGIN = 44;
/** About a metre, so that a very short trip is not blown up past all sense. */
const FINEST_DEG_PER_POINT = 1e-5;

/** `mark` is written on the pin, and the key under the map gives its name. A reversal has a sign in its place. */
export type MapPin = { kind: "start" | "stop" | "end" | "reversal"; mark: string; spot: Spot; atMs: number };

/** What part of the sheet shows: its middle, and its scale. */
export type MapView = { centre: Spot; degPerPoint: number };

/** What the Google map, the plain drawing and the Leaflet map all take. */
export type MapProps = {
  size: { width: number; height: number };
  /** Shows the whole route. */
  fit: MapView;
  drawing: Drawing;
  pins: (MapPin & { title: string })[];
  highlight: Spot[] | null;
  onTap: (spot: Spot) => void;
  onZoom: (degPerPoint: number) => void;
};

export function fitTrace({ min, max }: Trace, { width, height }: MapProps["size"]): MapView {
  const needed = [(max.x - min.x) / (width - 2 * FIT_MARGIN), (max.y - min.y) / (height - 2 * FIT_MARGIN)];
  return {
    centre: { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
    degPerPoint: Math.max(FINEST_DEG_PER_POINT, ...needed),
  };
}

export function metresPerPoint({ centre, degPerPoint }: MapView): number {
  return degPerPoint * METRES_PER_DEG * Math.cos(toPosition(centre).lat * RAD);
}

export function pinsOf({ legs, segments, reversalsMs, departureMs }: Trip): MapPin[] {
  const [start] = legs[0].points;
  const ends = legs.map(({ points, index, endAt }): MapPin => {
    const isEnd = index === legs.length - 1;
    return {
      kind: isEnd ? "end" : "stop",
      mark: isEnd ? "B" : `${index + 1}`,
      spot: toSpot(points[points.length - 1], start.lng),
      atMs: Date.parse(endAt),
    };
  });
  const reversals = reversalsMs.map((atMs): MapPin => ({
    kind: "reversal",
    mark: "⇄",
    spot: toSpot(segmentAt(segments, atMs).start, start.lng),
    atMs,
  }));
  return [{ kind: "start", mark: "A", spot: toSpot(start, start.lng), atMs: departureMs }, ...ends, ...reversals];
}
