import type { Actor } from "@valhallajs/valhallajs";
import * as v from "valibot";
import { placesInOrder } from "../../src/lib";
import type { Itinerary, PathLeg, Position } from "../../src/types/trip";
import type { SourceConfig } from "../config";
import { connectUpstream } from "../upstream";
import { takingTurns } from "./turns";
import { readValhallaReply, valhallaRequest } from "./valhalla";

/** Room for the largest route allowed, with its steps. */
const MAX_REPLY_BYTES = 16_000_000;
/** Node has four worker threads, and serving files and compressing need some of them. */
const LOCAL_SEARCHES = 2;

/** Why a source has no route. `place` counts from the origin. */
export type NoWay = { reason?: "off-map" | "too-far"; place?: number };

// Valhalla's refusals, as a server names them and as the library numbers them. Any other error is its failure.
const REFUSALS: Record<string, NoWay | undefined> = {
  DistanceExceeded: { reason: "too-far" },
  154: { reason: "too-far" },
  NoSegment: { reason: "off-map" },
  171: { reason: "off-map" },
  NoRoute: {},
  170: {},
  442: {},
};
const codedSchema = v.object({ code: v.union([v.string(), v.number()]) });
const locatedSchema = v.array(v.object({ edges: v.nullish(v.array(v.unknown())) }));

const refusalIn = (reply: unknown): NoWay | undefined => (v.is(codedSchema, reply) ? REFUSALS[reply.code] : undefined);

/** Rejects when the router fails. */
export type RoadSource = (itinerary: Itinerary<Position>, signal: AbortSignal) => Promise<PathLeg[] | NoWay>;

export function remoteRoads(config: SourceConfig): RoadSource {
  const upstream = connectUpstream(config, MAX_REPLY_BYTES);
  const validateStatus = (status: number): boolean => status === 200 || status === 400;
  return async (itinerary, signal) => {
    const request = { method: "POST", url: "/route", data: valhallaRequest(itinerary), validateStatus };
    const { data } = await upstream(request, signal);
    return refusalIn(data) ?? readValhallaReply(data, itinerary) ?? {};
  };
}

export function localRoads(actor: Actor): RoadSource {
  const inTurn = takingTurns(LOCAL_SEARCHES);

  /** A refusal does not say which place has no road near it, and a place far off the map may get any of them. */
  async function explain(refusal: NoWay, itinerary: Itinerary<Position>): Promise<NoWay> {
    const located = v.parse(locatedSchema, await actor.locate({ ...valhallaRequest(itinerary), format: "json" }));
    const place = placesInOrder(itinerary).findIndex((_, i) => !located[i].edges?.length);
    return place < 0 ? refusal : { reason: "off-map", place };
  }

  return (itinerary, signal) =>
    inTurn(signal, async () => {
      try {
        return readValhallaReply(await actor.route(valhallaRequest(itinerary)), itinerary) ?? {};
      } catch (error) {
        const refusal = refusalIn(error);
        if (!refusal) throw error;
        return explain(refusal, itinerary);
      }
    });
}
