// The thread that searches the track, so that a long search never holds up the relay.
import { readFileSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";
import type { PathLeg, Position } from "../../src/types/trip";
import { compileRail } from "./compile";
import { loadRailMap } from "./railMap";
import { railRouter } from "./router";

/** The main thread sets `stop[0]` to end the search in hand. */
export type RailWorkerData = { file: string; stop: Int32Array };
/** Numbers cross between threads much faster than objects do. */
export type PackedLeg = Omit<PathLeg, "points" | "pieceDurationsSec"> & Record<"lats" | "lngs" | "times", Float64Array>;

const { file, stop } = workerData as RailWorkerData;
const isFormat1 = file.endsWith(".json");
const map = isFormat1
  ? compileRail({ tracks: JSON.parse(readFileSync(file, "utf8")), crossings: new Set() }, [])
  : loadRailMap(file);
const hasTrack = map.systems.length > 0;

function pack({ points, pieceDurationsSec = [], ...rest }: PathLeg): PackedLeg {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  return {
    ...rest,
    lats: new Float64Array(lats),
    lngs: new Float64Array(lngs),
    times: new Float64Array(pieceDurationsSec),
  };
}

if (hasTrack) {
  const route = railRouter(map);
  parentPort?.on("message", (places: Position[]) => {
    try {
      parentPort?.postMessage(route(places, () => Atomics.load(stop, 0) === 1)?.map(pack));
    } catch (error) {
      // Thrown here, it would end the thread, and every later search with it.
      parentPort?.postMessage(error);
    }
  });
}
parentPort?.postMessage(hasTrack);
