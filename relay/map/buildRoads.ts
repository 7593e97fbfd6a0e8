import { existsSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { MAX_TRIP_METRES } from "../../src/types/limits";
import { SetupError } from "../refusal";
import { collect } from "./features";
import { MAP_FILES } from "./layout";
import { loadValhalla } from "./valhallaPackage";
import { requireProgram, type Workshop } from "./workshop";

const ROADS = "w/highway=motorway,trunk,primary,secondary,tertiary,unclassified,residential";

/** Builds Valhalla's map. Resolves to `false` if the extract has no roads. */
export async function buildRoads(extract: string, shop: Workshop): Promise<boolean> {
  if (!(await hasRoads(extract, shop))) return false;
  await loadValhalla();
  requireProgram("python3", "python3");
  const home = dirname(require.resolve("@valhallajs/valhallajs"));
  // The programs are run directly, because the package's launcher reports success when one is killed.
  const programs = await shop.run(process.execPath, [join(home, "bin/valhalla-cli.js"), "print_bin_path"]);

  const config = JSON.parse((await collect(shop.linesFrom("python3", [join(home, "valhalla_build_config")]))).join(""));
  // These default to paths outside the map, where another map's files could lie.
  for (const key of ["tile_dir", "tile_extract", "traffic_extract", "admin", "timezone", "landmarks", "transit_dir"]) {
    delete config.mjolnir[key];
  }
  config.service_limits.motor_scooter.max_distance = MAX_TRIP_METRES;
  // Valhalla's log would name places.
  writeFileSync(join(shop.folder, MAP_FILES.valhallaConfig), JSON.stringify({ ...config, logging: { type: "" } }));

  const paths = { tile_dir: shop.scratchFile("tiles"), admin: shop.scratchFile("admins.sqlite") };
  const configured = (mjolnir: object): string[] => {
    const file = shop.scratchFile("valhalla.json");
    writeFileSync(file, JSON.stringify({ ...config, mjolnir: { ...config.mjolnir, ...mjolnir } }));
    return ["-c", file];
  };
  // Borders give each country its own side of the road and rules of access. An extract may hold none whole.
  await shop.run(join(programs, "valhalla_build_admins"), [...configured(paths), extract]);
  await shop.run(join(programs, "valhalla_build_tiles"), [...configured(paths), extract]);
  if (!existsSync(paths.tile_dir)) throw new SetupError("Valhalla built no roads from this file.");
  const archive = { ...paths, tile_extract: join(shop.folder, MAP_FILES.tileArchive) };
  await shop.run("python3", [join(home, "valhalla_build_extract"), ...configured(archive)]);
  return true;
}

async function hasRoads(extract: string, shop: Workshop): Promise<boolean> {
  const roads = shop.linesFrom("osmium", ["tags-filter", extract, ROADS, "--omit-referenced", "-f", "opl"]);
  const { done } = await roads.next();
  await roads.return(undefined);
  return !done;
}
