import { rmSync } from "node:fs";
import type { Position } from "../../src/types/trip";
import type { Workshop } from "./workshop";

export type Tags = Record<string, string | undefined>;

/** A point, a line or an area of OpenStreetMap's, with all of its points in one list. */
export type Feature = { id: string; tags: Tags; points: Position[]; isArea: boolean };

const EXPORT = ["-f", "geojsonseq", "-x", "print_record_separator=false", "--add-unique-id", "type_id"];

/** The objects of a sorted extract that fit any of osmium's tag filters. Those that they are made of may come too. */
export async function* featuresIn(
  extract: string,
  filters: string[],
  shop: Workshop,
  { namedOnly = false } = {},
): AsyncGenerator<Feature> {
  const files = [extract];
  // Most of an extract is buildings with no name, whose outlines would cost the most to put together.
  for (const each of namedOnly ? [["name", "name:*"], filters] : [filters]) {
    files.unshift(shop.scratchFile("filtered.osm.pbf"));
    await shop.run("osmium", ["tags-filter", files[1], ...each, "--remove-tags", "-o", files[0]]);
  }
  for await (const line of shop.linesFrom("osmium", ["export", files[0], ...EXPORT])) {
    const { id, properties, geometry } = JSON.parse(line);
    const numbers: number[] = geometry.coordinates.flat(3);
    const points = Array.from({ length: numbers.length / 2 }, (_, i) => ({
      lat: numbers[2 * i + 1],
      lng: numbers[2 * i],
    }));
    yield { id, tags: properties, points, isArea: geometry.type === "MultiPolygon" };
  }
  for (const file of files.slice(0, -1)) rmSync(file);
}

export async function collect<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  const all: Item[] = [];
  for await (const item of items) all.push(item);
  return all;
}
