import { existsSync, rmdirSync, rmSync, statfsSync } from "node:fs";
import { resolve } from "node:path";
import { SetupError } from "../refusal";
import { buildPlaces } from "./buildPlaces";
import { buildRail } from "./buildRail";
import { buildRoads } from "./buildRoads";
import { currentBuild } from "./layout";
import { publishBuild, startBuild } from "./publish";
import { openWorkshop, requireProgram, type Workshop } from "./workshop";

/** Valhalla does not check every write, so the build stops while there is still a little room. */
const FULL_DISK_BYTES = 1_000_000;
const DISK_CHECK_MS = 20;
const DISK_FULL = /ENOSPC|EDQUOT|EFBIG|No space left|disk is full|File too large/i;
/** Later than any object's time stamp. */
const END_OF_TIME = "2100-01-01T00:00:00Z";

export type MapContents = { roads: boolean; trackKm: number; places: number };

/** Builds beside the folder's map, which is replaced only by a whole new one. `report` hears of each step. */
export async function buildMap(
  files: string[],
  mapDir: string,
  stop: AbortSignal,
  report: (line: string) => void,
): Promise<MapContents> {
  const extracts = files.map((file) => resolve(file));
  const missing = extracts.find((extract) => !existsSync(extract));
  if (missing) throw new SetupError(`There is no file ${missing}.`);
  requireProgram("osmium", "osmium-tool");
  if (currentBuild(mapDir)) report(`This will replace the map in ${mapDir}.`);

  const isNewFolder = !existsSync(mapDir);
  const fullDisk = new AbortController();
  const signal = AbortSignal.any([stop, fullDisk.signal]);
  let build: string | undefined;
  const diskWatch = setInterval(() => {
    const { bavail, bsize } = statfsSync(mapDir);
    if (bavail * bsize < FULL_DISK_BYTES) fullDisk.abort(new Error("ENOSPC"));
  }, DISK_CHECK_MS);

  try {
    build = startBuild(mapDir);
    const shop = openWorkshop(build, signal);
    const contents = await buildParts(extracts, shop, report);
    signal.throwIfAborted();
    rmSync(shop.scratchFolder, { recursive: true });
    publishBuild(mapDir, build);
    return contents;
  } catch (error) {
    if (build && build !== currentBuild(mapDir)?.folder) rmSync(build, { recursive: true, force: true });
    if (isNewFolder && build) rmdirSync(mapDir);
    const { message } = (signal.aborted ? signal.reason : error) as Error;
    const cause = DISK_FULL.test(message) ? `The disk that holds ${mapDir} is full.` : message;
    throw new SetupError(`The map was not built, and any old one is unchanged.\n${cause}`);
  } finally {
    clearInterval(diskWatch);
  }
}

async function buildParts(extracts: string[], shop: Workshop, report: (line: string) => void): Promise<MapContents> {
  const startMs = Date.now();
  const announce = (step: number, what: string): void =>
    report(`[${step}/4, ${Math.round((Date.now() - startMs) / 1000)} s] ${what}`);
  announce(1, "Reading the extracts");
  const extract = await oneSortedExtract(extracts, shop);
  announce(2, "Building the roads");
  const roads = await buildRoads(extract, shop);
  announce(3, "Linking the track");
  const trackKm = await buildRail(extract, shop);
  announce(4, "Indexing the places");
  const places = await buildPlaces(extract, shop);
  if (!roads && trackKm === 0 && places === 0)
    throw new SetupError("There are no roads and no track in it, and no named places.");
  return { roads, trackKm, places };
}

/** Valhalla reads only a sorted PBF, and from an unsorted one osmium drops ways without a word. */
async function oneSortedExtract(extracts: string[], shop: Workshop): Promise<string> {
  async function osmium(...args: string[]): Promise<string> {
    const output = shop.scratchFile("extract.osm.pbf");
    await shop.run("osmium", [...args, "-o", output]);
    return output;
  }

  const sorted: string[] = [];
  for (const extract of extracts) {
    const pbf = extract.endsWith(".pbf") ? extract : await osmium("cat", extract);
    // Sorting needs the whole file in memory, so it is done only where it must be.
    const isSorted =
      (await shop.run("osmium", ["fileinfo", "--extended", "--get", "data.objects_ordered", pbf])) === "yes";
    sorted.push(isSorted ? pbf : await osmium("sort", pbf));
  }
  // Neighbouring extracts of different days hold two versions of some objects, and the filter keeps the later.
  return sorted.length === 1
    ? sorted[0]
    : osmium("time-filter", await osmium("merge", "--with-history", ...sorted), END_OF_TIME);
}
