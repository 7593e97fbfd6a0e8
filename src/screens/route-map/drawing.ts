import { joinIntoRuns, shapeOf, signedDeg, type Light } from "@/lib";
import type { Leg, Position } from "@/types/trip";

export type MapLine = { light: Light; points: Position[] };
export type MapPin = { kind: "start" | "stop" | "end"; title: string; position: Position };

/** What the Google map, the plain drawing and the Leaflet map all take. */
export type MapProps = {
  lines: MapLine[];
  pins: MapPin[];
  /** The chosen segment. */
  highlight: Position[] | null;
  onTap: (position: Position) => void;
};

/** Neighbours of one colour are one line, because thousands of lines are slow. */
export function linesOf(legs: Leg[]): MapLine[] {
  return joinIntoRuns(legs).map(({ light, segments, legIndex }) => ({
    light,
    points: shapeOf(segments, legs[legIndex].points),
  }));
}

export function pinsOf(legs: Leg[]): MapPin[] {
  const ends = legs.map(({ to, points, index }): MapPin => ({
    kind: index === legs.length - 1 ? "end" : "stop",
    title: to.name,
    position: points[points.length - 1],
  }));
  return [{ kind: "start", title: legs[0].from.name, position: legs[0].points[0] }, ...ends];
}

/** A longitude within half a turn of the start, so that a route over the date line stays in one piece. */
export function unwrapLng(lng: number, pins: MapPin[]): number {
  const start = pins[0].position.lng;
  return start + signedDeg(lng - start);
}

export function boundsOf({
  lines,
  pins,
}: Pick<MapProps, "lines" | "pins">): Record<"south" | "north" | "west" | "east", number> {
  const { lat, lng } = pins[0].position;
  const bounds = { south: lat, north: lat, west: lng, east: lng };
  for (const { points } of lines) {
    for (const point of points) {
      bounds.south = Math.min(bounds.south, point.lat);
      bounds.north = Math.max(bounds.north, point.lat);
      bounds.west = Math.min(bounds.west, unwrapLng(point.lng, pins));
      bounds.east = Math.max(bounds.east, unwrapLng(point.lng, pins));
    }
  }
  return bounds;
}
