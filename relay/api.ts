import { Hono, type Context, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { MAX_BODY_BYTES } from "../src/types/limits";
import type { RelayFailure } from "../src/types/messages";
import { findPlaces } from "./places/findPlaces";
import type { PlaceSource } from "./places/source";
import { Refusal } from "./refusal";
import { readBody, refuseImpossible, reverseRequest, routeRequest, suggestRequest } from "./requests";
import { findRoute, type RouteSources } from "./routes/findRoute";

export type Sources = RouteSources & { places: PlaceSource };
export type ApiLimits = { deadlineMs: number; routesInFlight: number; searchesInFlight: number };

/** The deadline leaves the app, which waits 10 s, time to hear the reason. */
const DEFAULT_LIMITS: ApiLimits = { deadlineMs: 8000, routesInFlight: 256, searchesInFlight: 1024 };
/** Each compressor holds 256 kB until it is collected, and on a long route the usual effort costs more than the search. */
const COMPRESS_FROM_CHARS = { usually: 8 * 1024, quickly: 256 * 1024 };

type Env = { Variables: { signal: AbortSignal } };

export function createApi(sources: Sources, limits: Partial<ApiLimits> = {}): Hono<Env> {
  const { deadlineMs, routesInFlight, searchesInFlight } = { ...DEFAULT_LIMITS, ...limits };
  // Apart, so that slow routes cannot take the places of searches.
  const [routeLane, searchLane] = [lane(routesInFlight, deadlineMs), lane(searchesInFlight, deadlineMs)];
  const smallBody = bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: () => {
      throw new Refusal("bad-request", `The body is larger than ${MAX_BODY_BYTES / 1024} kB.`, { status: 413 });
    },
  });
  const api = new Hono<Env>();

  api.get("/health", (c) => send(c, { ok: true }));

  api.post("/suggest", searchLane, smallBody, async (c) => {
    return send(c, { places: await findPlaces(sources.places, await readBody(c.req, suggestRequest), c.var.signal) });
  });

  api.post("/reverse", searchLane, smallBody, async (c) => {
    const { language, ...position } = await readBody(c.req, reverseRequest);
    return send(c, { place: await sources.places.reverse(position, language, c.var.signal) });
  });

  api.post("/route", routeLane, smallBody, async (c) => {
    const itinerary = await readBody(c.req, routeRequest);
    refuseImpossible(itinerary);
    return send(c, await findRoute(sources, itinerary, c.var.signal));
  });

  api.all("*", () => {
    throw new Refusal("bad-request", "Use GET health, or POST suggest, reverse or route.", { status: 404 });
  });

  api.onError((error, c) => {
    const { kind, message, reason, place, status } = refusalFor(error, c);
    return send(c, { error: kind, message, reason, place } satisfies RelayFailure, status);
  });
  return api;
}

/** Lets so many requests in at once, each with a signal that fires at the deadline or when its client leaves. */
function lane(maxInFlight: number, deadlineMs: number): MiddlewareHandler<Env> {
  let inFlight = 0;
  return async (c, next) => {
    if (inFlight >= maxInFlight) throw new Refusal("unavailable", "The relay is busy.");
    const work = new AbortController();
    const deadline = setTimeout(() => work.abort(new Refusal("timeout", "The source took too long.")), deadlineMs);
    c.req.raw.signal.addEventListener("abort", () => work.abort(new Refusal("timeout", "The client left.")));
    c.set("signal", work.signal);
    inFlight++;
    try {
      await next();
    } finally {
      inFlight--;
      clearTimeout(deadline);
    }
  };
}

async function send(c: Context<Env>, reply: object, status: Refusal["status"] | 200 = 200): Promise<Response> {
  const json = JSON.stringify(reply);
  const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
  if (
    json.length < COMPRESS_FROM_CHARS.usually ||
    !/\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(c.req.header("Accept-Encoding") ?? "")
  ) {
    return c.body(json, status, headers);
  }
  const packed = await promisify(gzip)(json, json.length < COMPRESS_FROM_CHARS.quickly ? {} : { level: 1 });
  return c.body(packed, status, { ...headers, "Content-Encoding": "gzip" });
}

function refusalFor(error: Error, c: Context<Env>): Refusal {
  if (error instanceof Refusal) return error;
  if (c.var.signal.aborted) return c.var.signal.reason;
  // Only the kind of error: a library's message may quote the query.
  console.error(`A source failed: ${error.name}`, (error as { status?: number }).status ?? "");
  return new Refusal("unavailable", "The source failed or sent a reply that cannot be used.");
}
