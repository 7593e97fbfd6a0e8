import Flatbush from "flatbush";
import { metresBetween } from "../../../src/lib";
import type { PlaceKind } from "../../../src/types/trip";
import { boxOf, leastBy, sixDecimals, widened } from "../../boxes";
import type { NewEntry } from "../index/entry";
import { centreOf, type Part } from "./parts";

/** Parts of one name and kind are one place if they are this close. */
const JOIN_METRES: Partial<Record<PlaceKind, number>> = { station: 500, stop: 250, street: 400, landmark: 200 };
const AREA_JOIN_METRES = 2000;

/** One entry for each place, from parts that come in the order of their keys. */
export async function* mergeParts(parts: AsyncIterable<Part>): AsyncGenerator<NewEntry> {
  let namesakes: Part[] = [];
  for await (const part of parts) {
    if (namesakes[0]?.key !== part.key) {
      yield* clustersOf(namesakes).map(toEntry);
      namesakes = [];
    }
    namesakes.push(part);
  }
  yield* clustersOf(namesakes).map(toEntry);
}

function clustersOf(parts: Part[]): Part[][] {
  if (parts.length < 2) return parts.map((part) => [part]);
  const boxes = new Flatbush(parts.length);
  for (const { points } of parts) boxes.add(...boxOf(points));
  boxes.finish();

  const free = new Set(parts);
  const clusters: Part[][] = [];
  for (const first of free) {
    const cluster = [first];
    free.delete(first);
    for (const { points, kind } of cluster) {
      const near = boxes.search(...widened(boxOf(points), JOIN_METRES[kind] ?? AREA_JOIN_METRES));
      for (const i of near) if (free.delete(parts[i])) cluster.push(parts[i]);
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** It stands on a point of its leading parts, such as the station and not its platforms, nearest to their middle. */
function toEntry(parts: Part[]): NewEntry {
  const [lead] = parts.sort((a, b) => b.rank - a.rank);
  const points = parts.flatMap((part) => (part.rank === lead.rank ? part.points : []));
  const middle = centreOf(points);
  const position = sixDecimals(leastBy(points, (point) => metresBetween(point, middle)) ?? middle);
  // A point is written as a line of no length, or it would be read as the place's own position.
  const shapes = parts.map((part) => (part.points.length > 1 ? part.points : [...part.points, ...part.points]));
  return {
    id: `osm:${lead.id}`,
    kind: lead.kind,
    rank: lead.rank,
    ...position,
    names: [...new Set(parts.flatMap(({ names }) => names))],
    codes: [...new Set(parts.flatMap(({ codes }) => codes))],
    shapes: lead.kind === "landmark" ? [] : shapes,
  };
}
