import { create, isAxiosError } from "axios";
import * as v from "valibot";
import { isKnownZone } from "@/time/zones";
import { failureSchema, reverseReplySchema, routePathSchema, suggestReplySchema, type Schema } from "@/types/messages";
import type { Place, Position } from "@/types/trip";
import type { PlaceRouteService, Problem, Reply } from "./placeRouteService";

const CALL_TIMEOUT_MS = 10_000;
/** Short, because a cached answer is waiting behind it. */
const HEALTH_TIMEOUT_MS = 3000;

export type RelayClient = PlaceRouteService & { isUp(): Promise<boolean> };

/** Names stay on the device; a route needs only positions. */
const positionOf = ({ lat, lng }: Position): Position => ({ lat, lng });

/** No time can be shown in a zone that is newer than the device's list. */
const isUsable = ({ timeZone }: Place): boolean => isKnownZone(timeZone);

export function relayClientAt(address: string, timeout: number = CALL_TIMEOUT_MS): RelayClient {
  const http = create({ baseURL: `${address}/api`, timeout, transitional: { clarifyTimeoutError: true } });

  async function call<T>(path: string, body: object, schema: Schema<T>, signal?: AbortSignal): Promise<Reply<T>> {
    try {
      return { data: v.parse(schema, (await http.post(path, body, { signal })).data) };
    } catch (error) {
      return { problem: problemOf(error) };
    }
  }

  return {
    async suggest(text, { language, signal } = {}) {
      const reply = await call("/suggest", { text, language }, suggestReplySchema, signal);
      return reply.data ? { data: reply.data.places.filter(isUsable) } : reply;
    },
    async reverse(lat, lng, { language, signal } = {}) {
      const reply = await call("/reverse", { lat, lng, language }, reverseReplySchema, signal);
      if (!reply.data) return reply;
      return isUsable(reply.data.place) ? { data: reply.data.place } : { problem: "unavailable" };
    },
    async route(origin, stops, destination, vehicle, { signal } = {}) {
      const body = {
        origin: positionOf(origin),
        stops: stops.map(positionOf),
        destination: positionOf(destination),
        vehicle,
      };
      const reply = await call("/route", body, routePathSchema, signal);
      return reply.data && reply.data.legs.length !== stops.length + 1 ? { problem: "no-route" } : reply;
    },
    isUp: () =>
      http.get("/health", { timeout: HEALTH_TIMEOUT_MS }).then(
        // A Wi-Fi sign-in page also answers 200.
        ({ data }) => data?.ok === true,
        () => false,
      ),
  };
}

function problemOf(error: unknown): Problem {
  if (!isAxiosError(error)) return "unavailable";
  if (!error.response) return error.code === "ETIMEDOUT" ? "timeout" : "offline";
  const failure = v.safeParse(failureSchema, error.response.data);
  return failure.success ? (failure.output.reason ?? failure.output.error) : "unavailable";
}
