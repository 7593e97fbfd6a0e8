import type { Sources } from "./api";
import type { RelayConfig, SourceConfig } from "./config";
import { openMap } from "./map/folder";
import { photonPlaces } from "./places/photon";
import { townPlaces } from "./places/towns";
import { SetupError } from "./refusal";
import { remoteRoads } from "./routes/roads";

/** Opens what the operator has set, and says in plain lines what each kind of answer comes from. */
export async function openSources(config: RelayConfig): Promise<{ sources: Sources; summary: string[] }> {
  const { mapDir, router, geocoder } = config;
  const map = await openMap(mapDir);
  if (!map && config.mapRequired) {
    throw new SetupError(`MAP_DIR: there is no map in ${mapDir}. Build one with "npm run map -- FILE.osm.pbf".`);
  }

  const sources: Sources = {
    places: geocoder ? photonPlaces(geocoder) : townPlaces(),
    roads: [map?.roads, router && remoteRoads(router)].filter((source) => source !== undefined),
    rail: map?.rail,
    tryOut: !map && !router,
  };

  const roads = [map?.roads && `the map in ${mapDir}`, router && `Valhalla at ${describe(router)}`].filter(Boolean);
  const summary = [`Places: ${geocoder ? `Photon at ${describe(geocoder)}` : "the built-in list of towns (GeoNames)"}`];
  if (sources.tryOut) {
    summary.push(
      "Routes: try-out. Legs are straight lines, marked approximate, and the side may differ on the real way.",
      '        For real routes run "npm run map -- FILE.osm.pbf", or set ROUTER_URL.',
    );
  } else {
    summary.push(
      `Roads:  ${roads.join(", then ") || "none, because the map has no roads"}`,
      `Trains: ${map?.rail ? `track in ${mapDir}, else ` : ""}the road's shape or straight lines, marked approximate`,
    );
  }
  return { sources, summary };
}

function describe({ url, perSecond }: SourceConfig): string {
  // The origin leaves out any password or key in the address.
  return new URL(url).origin + (Number.isFinite(perSecond) ? ` (${perSecond} a second at most)` : "");
}
