import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { TripRequest } from "./trip";

/** Every screen of one trip gets its request, whose id names the route that they share. */
type OfTrip = { request: TripRequest };

export type ScreenParams = {
  Home: undefined;
  /** A return trip names the outward one, whose path stands in when there is no connection. */
  Result: OfTrip & { outward?: { id: string; arrivalMs: number } };
  RouteMap: OfTrip;
  Timeline: OfTrip;
  BestTime: OfTrip;
  Compare: OfTrip;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>;
