import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import * as v from "valibot";
import { railRouter } from "../rail/router";
import { SetupError } from "../refusal";
import type { RailSource } from "../routes/findRoute";
import { localRoads, type RoadSource } from "../routes/roads";
import { loadValhalla } from "./tools";

// A map folder holds a manifest and the one build that it names, so a new map arrives in a single rename.
const MANIFEST = "map.json";
export const BUILD_PREFIX = "build-";
export const MAP_FILES = { valhallaConfig: "valhalla.json", tiles: "tiles", tracks: "tracks.json" };

const manifestSchema = v.object({ format: v.literal(1), build: v.pipe(v.string(), v.regex(/^build-\w+$/)) });

function readJson(file: string): ReturnType<typeof JSON.parse> {
  try {
    return JSON.parse(readFileSync(file, "utf8"));
  } catch (error) {
    throw unreadable(file, (error as Error).message);
  }
}

function unreadable(file: string, cause: string): SetupError {
  return new SetupError(
    `${file} is not a map that this version can read (${cause}).\n` +
      'Build one in an empty MAP_DIR with "npm run map -- FILE.osm.pbf".',
  );
}

function currentBuild(mapDir: string): string | null {
  if (!existsSync(join(mapDir, MANIFEST))) return null;
  const manifest: unknown = readJson(join(mapDir, MANIFEST));
  if (!v.is(manifestSchema, manifest)) throw unreadable(join(mapDir, MANIFEST), "unknown format");
  return resolve(mapDir, manifest.build);
}

/** Makes a finished build the folder's map, and removes only the build before it. */
export function publishBuild(mapDir: string, build: string): void {
  const previous = currentBuild(mapDir);
  const manifest: v.InferOutput<typeof manifestSchema> = { format: 1, build: basename(build) };
  writeFileSync(join(build, MANIFEST), JSON.stringify(manifest));
  renameSync(join(build, MANIFEST), join(mapDir, MANIFEST));
  if (previous) rmSync(previous, { recursive: true, force: true });
}

/** `null` if the folder has no map. A map may lack roads or rail. */
export async function openMap(mapDir: string): Promise<{ roads?: RoadSource; rail?: RailSource } | null> {
  const build = currentBuild(mapDir);
  if (!build) return null;

  const tracks = readJson(join(build, MAP_FILES.tracks));
  const rail = tracks.length > 0 ? railRouter(tracks) : undefined;
  if (!existsSync(join(build, MAP_FILES.valhallaConfig))) return { rail };

  const { Actor } = await loadValhalla();
  const config = readJson(join(build, MAP_FILES.valhallaConfig));
  // Set here, so that the folder can be moved.
  config.mjolnir.tile_dir = join(build, MAP_FILES.tiles);
  return { rail, roads: localRoads(new Actor(config)) };
}
