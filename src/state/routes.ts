import { useQuery, type FetchQueryOptions } from "@tanstack/react-query";
import { backwardsPath } from "@/lib";
import type { Problem, Reply } from "@/services/placeRouteService";
import { relay } from "@/services/relay";
import type { RoutePath, TripRequest } from "@/types/trip";
import { queryClient } from "./queryClient";
import { cachedPathFor, recentFor, rememberTrip, replacePath } from "./recents";

/** With the time to draw it, a cached answer then shows within a second. */
const PATIENCE_MS = 700;
const BLINK_MS = 50;

/** The network's failures, as against the relay's refusals. */
export const MAY_PASS: Problem[] = ["offline", "timeout", "unavailable"];

/** `cached` means that a stored path stands in for the network. */
export type FoundRoute = { path: RoutePath; cached: boolean };

const keyOf = (requestId: string): string[] => ["route", requestId];

/** What a call gives, or `undefined` if the network keeps the rider waiting. */
export function unlessSlow<T>(call: Promise<T>, limitMs = PATIENCE_MS): Promise<T | undefined> {
  return Promise.race([call, new Promise<undefined>((resolve) => setTimeout(resolve, limitMs, undefined))]);
}

function askRelay(
  { origin, stops, destination, vehicle }: TripRequest,
  signal?: AbortSignal,
): Promise<Reply<RoutePath>> {
  return relay.route(origin, stops, destination, vehicle, { signal });
}

/** The stored path, if there is one. A fresh one takes its place when it comes. */
async function cachedRoute(
  request: TripRequest,
  fresh: () => Promise<Reply<RoutePath>>,
): Promise<Reply<FoundRoute> | null> {
  const path = await cachedPathFor(request);
  if (!path) return null;
  rememberTrip(request);
  void fresh().then(({ data }) => {
    if (!data) return;
    replacePath(request, data);
    // In a later turn, or it could come before the stored path that it is to replace.
    setTimeout(() => queryClient.setQueryData(keyOf(request.id), { data: { path: data, cached: false } }));
  });
  return { data: { path, cached: true } };
}

function outwardRouteBackwards(outwardId: string | undefined): Reply<FoundRoute> | null {
  const outward = outwardId ? queryClient.getQueryData<Reply<FoundRoute>>(keyOf(outwardId))?.data : undefined;
  return outward ? { data: { path: backwardsPath(outward.path), cached: true } } : null;
}

async function fetchRoute(
  request: TripRequest,
  outwardId: string | undefined,
  signal: AbortSignal,
): Promise<Reply<FoundRoute>> {
  const fresh = askRelay(request, signal);
  const early = await (recentFor(request) ? unlessSlow(fresh) : fresh);
  const needsStandIn = (reply?: Reply<RoutePath>): boolean =>
    !signal.aborted && (!reply || MAY_PASS.includes(reply.problem!));
  const cached = needsStandIn(early) && (await cachedRoute(request, () => fresh));
  if (cached) return cached;

  const reply = await fresh;
  if (!reply.data) return (needsStandIn(reply) && outwardRouteBackwards(outwardId)) || reply;
  rememberTrip(request, reply.data);
  return { data: { path: reply.data, cached: false } };
}

function routeQuery(request: TripRequest, outwardId?: string): FetchQueryOptions<Reply<FoundRoute>> {
  return { queryKey: keyOf(request.id), queryFn: ({ signal }) => fetchRoute(request, outwardId, signal) };
}

/** Asks for the route, and resolves when it is here or after a blink, so that a quick one opens with its answer. */
export function startRoute(request: TripRequest): Promise<unknown> {
  return unlessSlow(queryClient.prefetchQuery(routeQuery(request)), BLINK_MS);
}

/** The route is fetched once for a request's id, whatever its time and however many screens ask. */
export function useFoundRoute(
  request: TripRequest,
  outwardId?: string,
): { reply?: Reply<FoundRoute>; retry: () => void } {
  const { data, isFetching, refetch } = useQuery(routeQuery(request, outwardId));
  return { reply: isFetching ? undefined : data, retry: () => void refetch() };
}

/** Gives the request its cached route, if it has one, so that Result opens without waiting for the relay. */
export async function prepareFromCache(request: TripRequest): Promise<boolean> {
  const reply = await cachedRoute(request, () => askRelay(request));
  if (reply) queryClient.setQueryData(keyOf(request.id), reply);
  return reply !== null;
}
