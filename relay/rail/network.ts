import { decode } from "@googlemaps/polyline-codec";
import Flatbush from "flatbush";
import { metresBetween, RAD } from "../../src/lib";
import type { Position } from "../../src/types/trip";
import type { StoredTrack } from "./tracks";

/** A track taken one way. The headings are those at its two ends. */
export type Passage = {
  track: StoredTrack;
  backwards: boolean;
  metres: number;
  entryDeg: number;
  exitDeg: number;
  /** The passages that start where this one ends, the way back included. */
  next: Passage[];
};

export type RailNetwork = {
  /** Both passages of every track whose bounds come within this many degrees of latitude. */
  passagesNear(position: Position, degrees: number): Passage[];
};

export function pointsOf({ track, backwards }: Pick<Passage, "track" | "backwards">): Position[] {
  const all = decode(track.shape, 6).map(([lat, lng]) => ({ lat, lng }));
  // A repeated point has no heading, and would read as a sharp turn.
  const distinct = all.filter(({ lat, lng }, i) => lat !== all[i - 1]?.lat || lng !== all[i - 1]?.lng);
  const points = distinct.length > 1 ? distinct : all;
  return backwards ? points.reverse() : points;
}

export function headingDeg(from: Position, to: Position): number {
  return Math.atan2((to.lng - from.lng) * Math.cos(from.lat * RAD), to.lat - from.lat) / RAD;
}

export function lengthOf(points: Position[]): number {
  return points.slice(1).reduce((sum, point, i) => sum + metresBetween(points[i], point), 0);
}

export function linkTracks(tracks: StoredTrack[]): RailNetwork {
  const bounds = new Flatbush(tracks.length);
  const leaving = new Map<number, Passage[]>();
  const leavingFrom = (node: number): Passage[] => leaving.get(node) ?? leaving.set(node, []).get(node)!;

  const pairs = tracks.map((track) => {
    const points = pointsOf({ track, backwards: false });
    const lats = points.map((point) => point.lat);
    const lngs = points.map((point) => point.lng);
    bounds.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));

    const metres = lengthOf(points);
    const entryDeg = headingDeg(points[0], points[1]);
    const exitDeg = headingDeg(points[points.length - 2], points[points.length - 1]);
    const forth = { track, metres, backwards: false, entryDeg, exitDeg, next: leavingFrom(track.to) };
    const back = {
      track,
      metres,
      backwards: true,
      entryDeg: exitDeg + 180,
      exitDeg: entryDeg + 180,
      next: leavingFrom(track.from),
    };
    leavingFrom(track.from).push(forth);
    leavingFrom(track.to).push(back);
    return [forth, back];
  });
  bounds.finish();

  return {
    passagesNear({ lat, lng }, degrees) {
      const lngDegrees = degrees / Math.cos(lat * RAD);
      return bounds.search(lng - lngDegrees, lat - degrees, lng + lngDegrees, lat + degrees).flatMap((i) => pairs[i]);
    },
  };
}
