import { join } from "node:path";
import { compileRail } from "../rail/compile";
import { saveRailMap } from "../rail/railMap";
import { STATION_FILTER, stationOf } from "../rail/stations";
import { RAIL_FILTER, readRailways } from "../rail/tracks";
import { collect, featuresIn } from "./features";
import { MAP_FILES } from "./layout";
import type { Workshop } from "./workshop";

/** Builds the rail map, and resolves to its kilometres of track. */
export async function buildRail(extract: string, shop: Workshop): Promise<number> {
  const railOnly = shop.scratchFile("rail.osm.pbf");
  await shop.run("osmium", ["tags-filter", extract, RAIL_FILTER, STATION_FILTER, "-o", railOnly]);
  const opl = shop.linesFrom("osmium", [
    "add-locations-to-ways",
    railOnly,
    "--ignore-missing-nodes",
    "-f",
    "opl,add_metadata=false",
  ]);
  const railways = await readRailways(opl);
  const stations = (await collect(featuresIn(railOnly, [STATION_FILTER], shop))).flatMap(
    (feature) => stationOf(feature) ?? [],
  );
  const map = compileRail(railways, stations);
  saveRailMap(map, join(shop.folder, MAP_FILES.rail));
  return Math.ceil(map.pieceMetres.reduce((sum, metres) => sum + metres, 0) / 1000);
}
