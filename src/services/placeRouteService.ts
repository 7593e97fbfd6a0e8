import type { RefusalReason, RelayError } from "@/types/messages";
import type { Place, RoutePath, Vehicle } from "@/types/trip";

/** "offline" means that the relay could not be reached; "unavailable", that it or its source failed. */
export type Problem = "offline" | RelayError | RefusalReason;

export type Reply<T> = { data: T; problem?: undefined } | { data?: undefined; problem: Problem };

export type CallOptions = { language?: string; signal?: AbortSignal };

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
