import { once } from "node:events";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import { placesInOrder } from "../../src/lib";
import type { PathLeg } from "../../src/types/trip";
import { IS_SOURCE } from "../installation";
import type { RailSource } from "../routes/findRoute";
import { takingTurns } from "../routes/turns";
import type { PackedLeg, RailWorkerData } from "./worker";

/** Loads a rail map into a thread of its own. Resolves to `undefined` if it has no track. */
export async function startRailThread(file: string): Promise<RailSource | undefined> {
  const workerData: RailWorkerData = { file, stop: new Int32Array(new SharedArrayBuffer(4)) };
  const worker = IS_SOURCE
    ? new Worker(join(__dirname, "worker.ts"), { workerData, execArgv: ["--require", require.resolve("tsx/cjs")] })
    : new Worker(join(__dirname, "rail-worker.cjs"), { workerData });
  const [hasTrack] = await once(worker, "message");
  worker.unref();
  if (!hasTrack) return undefined;

  const inTurn = takingTurns(1);
  return (itinerary, signal) =>
    inTurn(signal, async () => {
      const stop = (): void => void Atomics.store(workerData.stop, 0, 1);
      Atomics.store(workerData.stop, 0, 0);
      signal.addEventListener("abort", stop);
      worker.postMessage(placesInOrder(itinerary));
      const [legs]: (PackedLeg[] | Error | undefined)[] = await once(worker, "message");
      signal.removeEventListener("abort", stop);
      if (legs instanceof Error) throw legs;
      return legs?.map(unpack) ?? null;
    });
}

function unpack({ lats, lngs, times, ...rest }: PackedLeg): PathLeg {
  return { ...rest, points: [...lats].map((lat, i) => ({ lat, lng: lngs[i] })), pieceDurationsSec: [...times] };
}
