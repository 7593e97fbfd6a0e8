import { existsSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import * as v from "valibot";
import { MAP_COMMAND } from "../installation";
import { SetupError } from "../refusal";

// A map folder holds a manifest and the build that it names, so a new map arrives in a single rename.
export const MANIFEST = "map.json";
export const BUILD_PREFIX = "build-";
export const FORMAT = 2;

export const MAP_FILES = {
  valhallaConfig: "valhalla.json",
  tileArchive: "tiles.tar",
  rail: "rail.bin",
  places: "places.db",
};
/** Format 1 has no places, loose tiles, and main-line track as JSON. */
export const FORMAT_1_FILES = { tiles: "tiles", tracks: "tracks.json" };

const manifestSchema = v.object({ format: v.picklist([1, FORMAT]), build: v.pipe(v.string(), v.regex(/^build-\w+$/)) });
export type Manifest = v.InferOutput<typeof manifestSchema>;

export function unreadable(file: string, cause: string): SetupError {
  return new SetupError(
    `${file} is not a map that this version can read (${cause}).\nBuild one in an empty MAP_DIR with "${MAP_COMMAND}".`,
  );
}

export function readJson(file: string): ReturnType<typeof JSON.parse> {
  try {
    return JSON.parse(readFileSync(file, "utf8"));
  } catch (error) {
    throw unreadable(file, (error as Error).message);
  }
}

export function currentBuild(mapDir: string): { format: Manifest["format"]; folder: string } | null {
  if (!existsSync(join(mapDir, MANIFEST))) return null;
  const manifest: unknown = readJson(join(mapDir, MANIFEST));
  if (!v.is(manifestSchema, manifest)) throw unreadable(join(mapDir, MANIFEST), "unknown format");
  return { format: manifest.format, folder: resolve(mapDir, manifest.build) };
}
