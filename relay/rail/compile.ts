import Flatbush from "flatbush";
import { metresBetween } from "../../src/lib";
import { boxOf } from "../boxes";
import { joinIntoLines, type Line } from "./lines";
import { pointsAlong, thinned } from "./linePoints";
import { networksOf } from "./networks";
import { inSpace, lineFinder, pieceCostSec, pointAt, type RailMap } from "./railMap";
import { platformsOf, type Station } from "./stations";
import type { Railways } from "./tracks";
import { headingDeg } from "./turns";

/** A polyline spends at least this many characters on a point. */
const LEAST_CHARS_PER_POINT = 2;

export function compileRail({ tracks, crossings }: Railways, stations: Station[]): RailMap {
  const networks = networksOf(tracks).map(({ system, tracks: own }) => ({
    system,
    lines: joinIntoLines(own, crossings),
  }));
  const lines = networks.flatMap((network) => network.lines);
  const sibling = linkSiblings(networks.map((network) => network.lines));
  const map: RailMap = {
    ...layOut(lines),
    systems: networks.flatMap(({ system, lines: own }) => own.map(() => system)),
    island: islandsOf(sibling),
    costSec: new Float32Array(sibling.length),
    entryDeg: new Float32Array(sibling.length),
    entryXyz: new Float32Array(3 * sibling.length),
    sibling,
    topKmh: tracks.reduce((top, { kmh, backKmh = kmh }) => Math.max(top, kmh, backKmh), 1),
    platforms: [],
  };
  if (lines.length === 0) return map;

  for (let passage = 0; passage < sibling.length; passage++) {
    const [first, last] = [map.firstPoint[passage >> 1], map.firstPoint[(passage >> 1) + 1] - 1];
    const [start, next] = passage & 1 ? [last, last - 1] : [first, first + 1];
    map.entryDeg[passage] = headingDeg(pointAt(map, start), pointAt(map, next));
    map.entryXyz.set(inSpace(pointAt(map, start)), 3 * passage);
    for (let piece = first; piece < last; piece++) map.costSec[passage] += pieceCostSec(map, piece, passage & 1);
  }
  const linesNear = lineFinder(map);
  map.platforms = stations.flatMap((station) => platformsOf(station, linesNear, map.systems));
  return map;
}

function layOut(
  lines: Line[],
): Pick<RailMap, "microDeg" | "pieceMetres" | "pieceKmh" | "pieceIsTunnel" | "firstPoint" | "boxes"> {
  const room = lines
    .flatMap(({ parts }) => parts)
    .reduce((sum, { track }) => sum + Math.ceil(track.shape.length / LEAST_CHARS_PER_POINT), 0);
  const microDeg = new Int32Array(2 * room);
  const pieceMetres = new Float32Array(room);
  const pieceKmh = new Int16Array(2 * room);
  const pieceIsTunnel = new Uint8Array(room);
  const firstPoint = new Uint32Array(lines.length + 1);
  const boxes = lines.length > 0 ? new Flatbush(lines.length) : undefined;

  let point = 0;
  lines.forEach(({ parts }, line) => {
    const all = thinned(pointsAlong(parts));
    all.forEach(({ position, speeds, tunnel }, i) => {
      microDeg[2 * point] = Math.round(position.lat * 1e6);
      microDeg[2 * point + 1] = Math.round(position.lng * 1e6);
      if (i === all.length - 1) return;
      pieceMetres[point] = metresBetween(position, all[i + 1].position);
      pieceKmh.set(speeds, 2 * point);
      pieceIsTunnel[point++] = Number(tunnel);
    });
    firstPoint[line + 1] = ++point;
    boxes?.add(...boxOf(all.map(({ position }) => position)));
  });
  boxes?.finish();

  return {
    microDeg: microDeg.slice(0, 2 * point),
    pieceMetres: pieceMetres.slice(0, point),
    pieceKmh: pieceKmh.slice(0, 2 * point),
    pieceIsTunnel: pieceIsTunnel.slice(0, point),
    firstPoint,
    boxes: new Uint8Array(boxes?.data ?? new ArrayBuffer(0)),
  };
}

function linkSiblings(networks: Line[][]): Int32Array {
  const sibling: number[] = [];
  for (const lines of networks) {
    const firstAt = new Map<number, number>();
    for (const junction of lines.flatMap(({ ends }) => ends)) {
      const passage = sibling.length;
      const first = firstAt.get(junction) ?? passage;
      firstAt.set(junction, first);
      sibling.push(sibling[first] ?? passage);
      sibling[first] = passage;
    }
  }
  return Int32Array.from(sibling);
}

function islandsOf(sibling: Int32Array): Int32Array {
  const island = new Int32Array(sibling.length / 2).fill(-1);
  for (let first = 0; first < island.length; first++) {
    const reached = [first];
    for (const line of reached) {
      if (island[line] >= 0) continue;
      island[line] = first;
      reached.push(sibling[2 * line] >> 1, sibling[2 * line + 1] >> 1);
    }
  }
  return island;
}
