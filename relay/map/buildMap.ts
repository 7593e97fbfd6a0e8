import { chmodSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { MAX_TRIP_METRES } from "../../src/types/limits";
import { lengthOf, pointsOf } from "../rail/network";
import { tracksFromOpl } from "../rail/tracks";
import { SetupError } from "../refusal";
import { BUILD_PREFIX, MAP_FILES, publishBuild } from "./folder";
import { linesFrom, loadValhalla, requireProgram, runProgram, valhallaCommand } from "./tools";

const ROADS = "w/highway=motorway,trunk,primary,secondary,tertiary,unclassified,residential";
const RAILS = "w/railway=rail,narrow_gauge";

export async function buildMap(file: string, mapDir: string): Promise<{ roads: boolean; trackKm: number }> {
  const extract = resolve(file);
  if (!existsSync(extract)) throw new SetupError(`There is no file ${extract}.`);
  requireProgram("osmium", "osmium-tool");

  mkdirSync(mapDir, { recursive: true });
  const build = mkdtempSync(resolve(mapDir, BUILD_PREFIX));
  try {
    const trackKm = await buildRail(extract, build);
    const roads = await hasRoads(extract);
    if (!roads && trackKm === 0) throw new SetupError(`${extract} has no roads and no track.`);
    if (roads) await buildRoads(extract, build);
    // A temporary folder is private, and the relay may run as another user.
    chmodSync(build, 0o755);
    publishBuild(mapDir, build);
    return { roads, trackKm };
  } catch (error) {
    rmSync(build, { recursive: true, force: true });
    throw error;
  }
}

async function buildRail(extract: string, build: string): Promise<number> {
  const railOnly = join(build, "rail.osm.pbf");
  await runProgram("osmium", ["tags-filter", extract, RAILS, "-o", railOnly]);
  const opl = linesFrom("osmium", ["add-locations-to-ways", railOnly, "--ignore-missing-nodes", "-f", "opl"]);
  const tracks = await tracksFromOpl(opl);
  rmSync(railOnly);
  writeFileSync(join(build, MAP_FILES.tracks), JSON.stringify(tracks));
  return Math.ceil(tracks.reduce((sum, track) => sum + lengthOf(pointsOf({ track, backwards: false })), 0) / 1000);
}

async function hasRoads(extract: string): Promise<boolean> {
  const roads = linesFrom("osmium", ["tags-filter", extract, ROADS, "--omit-referenced", "-f", "opl"]);
  const { done } = await roads.next();
  await roads.return(undefined);
  return !done;
}

async function buildRoads(extract: string, build: string): Promise<void> {
  await loadValhalla();
  requireProgram("python3", "python3");
  const config = JSON.parse(await runProgram(process.execPath, [valhallaCommand(), "build_config"]));
  config.mjolnir.tile_dir = join(build, MAP_FILES.tiles);
  // These default to paths outside the map, where another map's files could lie.
  for (const key of ["tile_extract", "traffic_extract", "admin", "timezone", "landmarks", "transit_dir"]) {
    delete config.mjolnir[key];
  }
  config.service_limits.motor_scooter.max_distance = MAX_TRIP_METRES;
  // Valhalla's log would name places.
  config.logging = { type: "" };

  const configFile = join(build, MAP_FILES.valhallaConfig);
  writeFileSync(configFile, JSON.stringify(config));
  await runProgram(process.execPath, [valhallaCommand(), "build_tiles", "-c", configFile, extract]);
  // Valhalla's launcher reports success even when the build was killed.
  if (!existsSync(join(build, MAP_FILES.tiles, "2"))) throw new SetupError("Valhalla built no roads from this file.");
}
