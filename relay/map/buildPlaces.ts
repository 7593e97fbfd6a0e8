import { join } from "node:path";
import type { NewEntry } from "../places/index/entry";
import { sortedOnDisk } from "../places/index/scratch";
import { writePlaceIndex } from "../places/index/write";
import { addressBook, isArea } from "../places/osm/addresses";
import { PLACE_FILTERS } from "../places/osm/classify";
import { mergeParts } from "../places/osm/merge";
import { intoBusStations, partOf, type Part } from "../places/osm/parts";
import { openTowns } from "../places/towns";
import { collect, featuresIn } from "./features";
import { MAP_FILES } from "./layout";
import type { Workshop } from "./workshop";

/** Indexes the extract's named places, and resolves to their number. */
export async function buildPlaces(extract: string, shop: Workshop): Promise<number> {
  const intoStation = intoBusStations(await collect(featuresIn(extract, ["amenity=bus_station"], shop)));

  function entriesFor(filters: string[], isWanted: (part: Part) => boolean = () => true): AsyncIterable<NewEntry> {
    async function* parts(): AsyncGenerator<Part> {
      for await (const feature of featuresIn(extract, filters, shop, { namedOnly: true })) {
        const part = partOf(feature);
        if (part && isWanted(part)) yield intoStation(part);
      }
    }
    return mergeParts(sortedOnDisk(parts(), ({ key }) => key, shop.scratchFile("by-name")));
  }

  const withAddress = addressBook(await collect(entriesFor(["place"], isArea)), openTowns());
  async function* addressed(): AsyncGenerator<NewEntry> {
    for await (const entry of entriesFor(PLACE_FILTERS)) yield withAddress(entry);
  }
  return writePlaceIndex(addressed(), join(shop.folder, MAP_FILES.places));
}
