import { useQuery } from "@tanstack/react-query";
import { backwardsPath } from "@/lib";
import type { Reply } from "@/services/placeRouteService";
import { relay } from "@/services/relay";
import type { RoutePath, TripRequest } from "@/types/trip";
import { queryClient } from "./queryClient";
import { cachedPathFor, rememberTrip } from "./recents";

/** `cached` means that a stored path stood in for the network. */
export type FoundRoute = { path: RoutePath; cached: boolean };

const keyOf = (requestId: string): string[] => ["route", requestId];

async function cachedRoute(request: TripRequest): Promise<Reply<FoundRoute> | null> {
  const path = await cachedPathFor(request);
  if (!path) return null;
  rememberTrip(request);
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
  const reply = await relay.route(request.origin, request.stops, request.destination, request.vehicle, { signal });
  if (reply.data) {
    rememberTrip(request, reply.data);
    return { data: { path: reply.data, cached: false } };
  }
  if (signal.aborted || (reply.problem !== "offline" && reply.problem !== "unavailable")) return reply;
  return (await cachedRoute(request)) ?? outwardRouteBackwards(outwardId) ?? reply;
}

/** The route is fetched once for a request's id, whatever its time and however many screens ask. */
export function useFoundRoute(
  request: TripRequest,
  outwardId?: string,
): { reply?: Reply<FoundRoute>; retry: () => void } {
  const { data, isFetching, refetch } = useQuery({
    queryKey: keyOf(request.id),
    queryFn: ({ signal }) => fetchRoute(request, outwardId, signal),
    // Comparing a long path with its predecessor would cost more than it saves.
    structuralSharing: false,
  });
  return { reply: isFetching ? undefined : data, retry: () => void refetch() };
}

/** Gives the request its cached route, if it has one, so that Result opens without the relay. */
export async function prepareFromCache(request: TripRequest): Promise<boolean> {
  const reply = await cachedRoute(request);
  if (reply) queryClient.setQueryData(keyOf(request.id), reply);
  return reply !== null;
}
