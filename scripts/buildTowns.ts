// Indexes the world's towns into dist/towns.db, unless that is up to date.
import { renameSync } from "node:fs";
import { TOWNS_FILE } from "../relay/installation";
import { buildIfStale } from "./stamp";

const SOURCES = [
  "relay/package.json",
  "relay/places/fold.ts",
  "relay/places/geonames.ts",
  "relay/places/index",
  "relay/places/locate.ts",
];

export function buildTowns(): Promise<void> {
  return buildIfStale("dist/towns.db", SOURCES, async () => {
    console.error("Indexing the world's towns. This takes about half a minute, once.");
    const { readGeoNames } = await import("../relay/places/geonames");
    const { writePlaceIndex } = await import("../relay/places/index/write");
    const unfinished = `${TOWNS_FILE}.${process.pid}`;
    await writePlaceIndex(readGeoNames(), unfinished);
    renameSync(unfinished, TOWNS_FILE);
  });
}
