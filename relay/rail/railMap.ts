import Flatbush from "flatbush";
import { readFileSync, writeFileSync } from "node:fs";
import { deserialize, serialize } from "node:v8";
import { METRES_PER_DEG, RAD } from "../../src/lib";
import type { Position } from "../../src/types/trip";
import { boxRound, nearestOnLine } from "../boxes";
import type { System } from "./systems";

/** A point of a line at which a rider can get on or off. It lies on the piece that starts at point `piece`. */
export type Platform = { line: number; piece: number; position: Position; station?: string };

/**
 * A country's track in flat arrays. Line `l` is taken forwards as passage `2l`, and backwards as passage `2l + 1`.
 * A piece has the number of the point that it starts from, going forwards.
 */
export type RailMap = {
  /** By point: latitude, then longitude, in millionths of a degree. */
  microDeg: Int32Array;
  pieceMetres: Float32Array;
  /** By piece: forwards, then backwards. Negative where passenger trains keep off it. */
  pieceKmh: Int16Array;
  pieceIsTunnel: Uint8Array;
  /** By line, and one more for the end of the last. */
  firstPoint: Uint32Array;
  systems: System[];
  /** By line. A train can get from one line to another only if these are equal. */
  island: Int32Array;
  /** By passage: what it costs, its heading as it starts, and the next to start at that junction, in a ring. */
  costSec: Float32Array;
  entryDeg: Float32Array;
  sibling: Int32Array;
  /** By passage: where it starts, as `inSpace` gives it. */
  entryXyz: Float32Array;
  topKmh: number;
  /** The lines' boxes, as Flatbush keeps them. */
  boxes: Uint8Array;
  platforms: Platform[];
};

/** A shunned line is taken only where the way round is this many times as slow. */
const SHUNNED_COST = 2.5;

export function pieceCostSec(map: RailMap, piece: number, backwards: number, metres = map.pieceMetres[piece]): number {
  const kmh = map.pieceKmh[2 * piece + backwards];
  return (metres * 3.6) / (kmh > 0 ? kmh : -kmh / SHUNNED_COST);
}

export function pointAt({ microDeg }: Pick<RailMap, "microDeg">, point: number): Position {
  return { lat: microDeg[2 * point] / 1e6, lng: microDeg[2 * point + 1] / 1e6 };
}

/** In metres from the Earth's centre. */
export function inSpace({ lat, lng }: Position): [x: number, y: number, z: number] {
  const radiusM = METRES_PER_DEG / RAD;
  const levelM = radiusM * Math.cos(lat * RAD);
  return [levelM * Math.cos(lng * RAD), levelM * Math.sin(lng * RAD), radiusM * Math.sin(lat * RAD)];
}

export type LineFinder = (position: Position, metres: number) => (Platform & { gapM: number })[];

/** Finds the nearest point of each line within a distance. */
export function lineFinder(map: RailMap): LineFinder {
  const boxes = Flatbush.from(new Uint8Array(map.boxes).buffer);
  return (target, metres) =>
    boxes.search(...boxRound(target, metres)).flatMap((line) => {
      const first = map.firstPoint[line];
      const points = Array.from({ length: map.firstPoint[line + 1] - first }, (_, i) => pointAt(map, first + i));
      const { position, piece, gapM } = nearestOnLine(points, target);
      return gapM <= metres ? { line, piece: first + piece, position, gapM } : [];
    });
}

export function saveRailMap(map: RailMap, file: string): void {
  writeFileSync(file, serialize(map));
}

export function loadRailMap(file: string): RailMap {
  return deserialize(readFileSync(file));
}
