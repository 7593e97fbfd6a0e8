import { create, isAxiosError } from "axios";
import * as v from "valibot";
import { isKnownZone } from "@/time/zones";
import { failureSchema, reverseReplySchema, routePathSchema, suggestReplySchema, type Schema } from "@/types/messages";
import type { Place, Position } from "@/types/trip";
import type { Failure, PlaceRouteService, Reply } from "./placeRouteService";

const CALL_TIMEOUT_MS = 10_000;
/** A timer may fire a little early. */
const TIMED_OUT_SHARE = 0.95;
const HEALTH_TIMEOUT_MS = 3000;

export type RelayClient = PlaceRouteService & { isUp(): Promise<boolean> };

/** Names stay on the device; a route needs only positions. */
const positionOf = ({ lat, lng }: Position): Position => ({ lat, lng });

/** No time can be shown in a zone that is newer than the device's list. */
const isUsable = ({ timeZone }: Place): boolean => isKnownZone(timeZone);

export function relayClientAt(address: string, timeout: number = CALL_TIMEOUT_MS): RelayClient {
  const http = create({ baseURL: `${address}/api`, timeout });

  async function call<T>(path: string, body: object, schema: Schema<T>, signal?: AbortSignal): Promise<Reply<T>> {
    const startMs = Date.now();
    try {
      return { data: v.parse(schema, (await http.post(path, body, { signal })).data) };
    } catch (error) {
      // By the clock, because on Android a timeout reaches axios as a network error.
      return failureOf(error, Date.now() - startMs > timeout * TIMED_OUT_SHARE);
    }
  }

  return {
    async suggest(text, { language, near, signal } = {}) {
      const reply = await call("/suggest", { text, language, near }, suggestReplySchema, signal);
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

function failureOf(error: unknown, isOutOfTime: boolean): Failure {
  if (!isAxiosError(error)) return { problem: "unavailable" };
  if (!error.response) return { problem: isOutOfTime ? "timeout" : "offline" };
  const { success, output } = v.safeParse(failureSchema, error.response.data);
  return success ? { problem: output.reason ?? output.error, place: output.place } : { problem: "unavailable" };
}
