import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { MapProps } from "./drawing";
import { GoogleRouteMap } from "./GoogleRouteMap";
import { PlainRouteMap } from "./PlainRouteMap";

/** Google's map crashes on mounting if the build has no key for it. */
export function MapCanvas(props: MapProps): ReactElement {
  const hasKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return hasKey ? <GoogleRouteMap {...props} /> : <PlainRouteMap {...props} />;
}
