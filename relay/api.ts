import { Hono, type Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { MAX_BODY_BYTES } from "../src/types/limits";
import type { RelayFailure } from "../src/types/messages";
import { findPlaces, type PlaceSource } from "./places/findPlaces";
import { Refusal } from "./refusal";
import { readBody, refuseImpossible, reverseRequest, routeRequest, suggestRequest } from "./requests";
import { findRoute, type RouteSources } from "./routes/findRoute";

export type Sources = RouteSources & { places: PlaceSource };
export type ApiLimits = { deadlineMs: number; maxInFlight: number };

/** The deadline leaves the app, which waits 10 s, time to hear the reason. */
const DEFAULT_LIMITS: ApiLimits = { deadlineMs: 8000, maxInFlight: 128 };

type Env = { Variables: { signal: AbortSignal } };

export function createApi(sources: Sources, limits: Partial<ApiLimits> = {}): Hono<Env> {
  const { deadlineMs, maxInFlight } = { ...DEFAULT_LIMITS, ...limits };
  const api = new Hono<Env>();
  let inFlight = 0;

  api.get("/health", (c) => send(c, { ok: true }));

  api.use(async (c, next) => {
    c.header("Cache-Control", "no-store");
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
  });

  api.use(
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: () => {
        throw new Refusal("bad-request", `The body is larger than ${MAX_BODY_BYTES / 1024} kB.`, { status: 413 });
      },
    }),
  );

  api.post("/suggest", async (c) => {
    const { text, language } = await readBody(c.req, suggestRequest);
    return send(c, { places: await findPlaces(sources.places, text, language, c.var.signal) });
  });

  api.post("/reverse", async (c) => {
    const { language, ...position } = await readBody(c.req, reverseRequest);
    return send(c, { place: await sources.places.reverse(position, language, c.var.signal) });
  });

  api.post("/route", async (c) => {
    const itinerary = await readBody(c.req, routeRequest);
    refuseImpossible(itinerary);
    return send(c, await findRoute(sources, itinerary, c.var.signal));
  });

  api.all("*", () => {
    throw new Refusal("bad-request", "Use GET health, or POST suggest, reverse or route.", { status: 404 });
  });

  api.onError((error, c) => {
    const { kind, message, reason, status } = refusalFor(error, c);
    return send(c, { error: kind, message, reason } satisfies RelayFailure, status);
  });
  return api;
}

/** With its length, so that a short reply is not compressed: each compressor holds 256 kB until it is collected. */
function send(c: Context<Env>, reply: object, status: Refusal["status"] | 200 = 200): Response {
  const body = JSON.stringify(reply);
  return c.body(body, status, { "Content-Type": "application/json", "Content-Length": `${Buffer.byteLength(body)}` });
}

function refusalFor(error: Error, c: Context<Env>): Refusal {
  if (error instanceof Refusal) return error;
  if (c.var.signal.aborted) return c.var.signal.reason;
  // Only the kind of error: a library's message may quote the query.
  console.error(`A source failed: ${error.name}`, (error as { status?: number }).status ?? "");
  return new Refusal("unavailable", "The source failed or sent a reply that cannot be used.");
}
