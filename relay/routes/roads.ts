import type { Actor } from "@valhallajs/valhallajs";
import PQueue from "p-queue";
import * as v from "valibot";
import type { Itinerary, PathLeg, Position } from "../../src/types/trip";
import type { SourceConfig } from "../config";
import { connectUpstream } from "../upstream";
import { readValhallaReply, valhallaRequest } from "./valhalla";

/** Room for the largest route allowed, with its steps. */
const MAX_REPLY_BYTES = 16_000_000;
/** Node has four worker threads, and serving files needs some of them. */
const LOCAL_SEARCHES = 2;

// The two forms of "too long", "no road near" and "no way through". Any other error is the router's failure.
const localRefusal = v.object({ code: v.picklist([154, 170, 171, 442]) });
const remoteRefusal = v.object({ code: v.picklist(["DistanceExceeded", "NoRoute", "NoSegment"]) });

/** Resolves to `null` where there is no way, and rejects when the router fails. */
export type RoadSource = (itinerary: Itinerary<Position>, signal: AbortSignal) => Promise<PathLeg[] | null>;

export function remoteRoads(config: SourceConfig): RoadSource {
  const upstream = connectUpstream(config, MAX_REPLY_BYTES);
  const validateStatus = (status: number): boolean => status === 200 || status === 400;
  return async (itinerary, signal) => {
    const request = { method: "POST", url: "/route", data: valhallaRequest(itinerary), validateStatus };
    const { data } = await upstream(request, signal);
    return v.is(remoteRefusal, data) ? null : readValhallaReply(data, itinerary);
  };
}

export function localRoads(actor: Actor): RoadSource {
  const queue = new PQueue({ concurrency: LOCAL_SEARCHES });
  return async (itinerary, signal) => {
    // A search cannot be stopped. Given the signal, the queue would start another while it still ran.
    const search = queue.add(async () => {
      signal.throwIfAborted();
      return actor.route(valhallaRequest(itinerary));
    });
    try {
      return readValhallaReply(await Promise.race([search, rejectOnAbort(signal)]), itinerary);
    } catch (error) {
      if (v.is(localRefusal, error)) return null;
      throw error;
    }
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason), { once: true }));
}
