import type { RefusalReason, RelayError } from "@/types/messages";
import type { Place, Position, RoutePath, Vehicle } from "@/types/trip";

/** "offline" means that the relay could not be reached; "unavailable", that it or its source failed. */
export type Problem = "offline" | RelayError | RefusalReason;

/** `place` says which of the trip's places is off the map. */
export type Failure = { data?: undefined; problem: Problem; place?: number };
export type Reply<T> = { data: T; problem?: undefined } | Failure;

export type CallOptions = { language?: string; near?: Position; signal?: AbortSignal };

export interface PlaceRouteService {
  suggest(text: string, options?: CallOptions): Promise<Reply<Place[]>>;
  reverse(lat: number, lng: number, options?: CallOptions): Promise<Reply<Place>>;
  route(
    origin: Place,
    stops: Place[],
    destination: Place,
    vehicle: Vehicle,
    options?: CallOptions,
  ): Promise<Reply<RoutePath>>;
}
