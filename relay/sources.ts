import type { Sources } from "./api";
import type { RelayConfig, SourceConfig } from "./config";
import { MAP_COMMAND } from "./installation";
import { openMap } from "./map/folder";
import { localPlaces } from "./places/localPlaces";
import { photonPlaces } from "./places/photon";
import { openTowns } from "./places/towns";
import { SetupError } from "./refusal";
import { remoteRoads } from "./routes/roads";

/** Opens what the operator has set, and says in plain lines what each kind of answer comes from. */
export async function openSources(config: RelayConfig): Promise<{ sources: Sources; summary: string[] }> {
  const { mapDir, router, geocoder } = config;
  const map = await openMap(mapDir);
  if (!map && config.mapRequired) {
    throw new SetupError(`MAP_DIR: there is no map in ${mapDir}. Build one with "${MAP_COMMAND}".`);
  }

  const sources: Sources = {
    places: geocoder ? photonPlaces(geocoder) : localPlaces({ towns: openTowns(), map: map?.places }),
    roads: [map?.roads, router && remoteRoads(router)].filter((source) => source !== undefined),
    rail: map?.rail,
    tryOut: !map && !router,
  };

  const roads = [map?.roads && `the map in ${mapDir}`, router && `Valhalla at ${describe(router)}`].filter(Boolean);
  const ownPlaces = `${map?.places ? `the map in ${mapDir}, and ` : ""}the built-in list of towns (GeoNames)`;
  const summary = [`Places: ${geocoder ? `Photon at ${describe(geocoder)}` : ownPlaces}`];
  if (map && !map.places) {
    summary.push(
      `        An earlier version built this map. A rebuild ("${MAP_COMMAND}") adds its places, stations and metros.`,
    );
  }
  if (sources.tryOut) {
    summary.push(
      "Routes: try-out. Legs are straight lines, marked approximate, and the side may differ on the real way.",
      `        For real routes run "${MAP_COMMAND}", or set ROUTER_URL.`,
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
