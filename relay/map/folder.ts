import { existsSync, openSync } from "node:fs";
import { join } from "node:path";
import { openPlaceIndex, type PlaceIndex } from "../places/index/read";
import { startRailThread } from "../rail/thread";
import type { RailSource } from "../routes/findRoute";
import { localRoads, type RoadSource } from "../routes/roads";
import { currentBuild, FORMAT_1_FILES, MAP_FILES, readJson, unreadable } from "./layout";
import { loadValhalla } from "./valhallaPackage";

/** A map may lack any of these. */
export type LocalMap = { roads?: RoadSource; rail?: RailSource; places?: PlaceIndex };

/** `null` if the folder has no map. */
export async function openMap(mapDir: string): Promise<LocalMap | null> {
  const build = currentBuild(mapDir);
  if (!build) return null;
  const isFormat1 = build.format === 1;
  const fileOf = (name: string): string => join(build.folder, name);
  const opened = async <Part>(name: string, open: (file: string) => Part | Promise<Part>): Promise<Part> => {
    try {
      return await open(fileOf(name));
    } catch (error) {
      throw unreadable(fileOf(name), (error as Error).message);
    }
  };

  async function openRoads(): Promise<RoadSource> {
    const { Actor } = await loadValhalla();
    const config = readJson(fileOf(MAP_FILES.valhallaConfig));
    // Set here, so that the folder can be moved. Each of Valhalla's threads opens the archive only when it is first
    // used, so they get it by a descriptor, which outlives a rebuild.
    config.mjolnir.tile_dir = fileOf(FORMAT_1_FILES.tiles);
    if (!isFormat1)
      config.mjolnir.tile_extract = await opened(MAP_FILES.tileArchive, (file) => `/dev/fd/${openSync(file, "r")}`);
    return localRoads(new Actor(config));
  }

  const [rail, roads, places] = await Promise.all([
    opened(isFormat1 ? FORMAT_1_FILES.tracks : MAP_FILES.rail, startRailThread),
    existsSync(fileOf(MAP_FILES.valhallaConfig)) ? openRoads() : undefined,
    isFormat1 ? undefined : opened(MAP_FILES.places, openPlaceIndex),
  ]);
  return { rail, roads, places };
}
