import Constants, { ExecutionEnvironment } from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { GoogleRouteMap } from "./GoogleRouteMap";
import type { MapProps } from "./mapParts";
import { PlainRouteMap } from "./PlainRouteMap";

/** Google's map crashes on mounting if the build has no key for it, and Expo Go is a build without ours. */
export function MapCanvas(props: MapProps): ReactElement {
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const hasKey = !isExpoGo && Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return hasKey ? <GoogleRouteMap {...props} /> : <PlainRouteMap {...props} />;
}
