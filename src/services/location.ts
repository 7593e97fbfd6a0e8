import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Position } from "@/types/trip";

const FIX_TIMEOUT_MS = 15_000;
/** From farther off, the trip could start down another road. A phone may report kilometres. */
const USABLE_ACCURACY_METRES = 500;
/** On Android, anything less than High leaves the GPS off. Without `maximumAge`, the web build accepts a position of any age. */
const FIX_OPTIONS = { accuracy: Accuracy.High, maximumAge: 60_000 };

export type LocationProblem = "denied" | "off" | "slow" | "rough";

/** Only the position: expo-location's own reverse geocoding would send it to Google or Apple. */
export async function findRider(): Promise<Position | LocationProblem> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // With location off, iOS reports the permission as denied, so this comes first.
    if (!(await hasServicesEnabledAsync())) return "off";
    if ((await requestForegroundPermissionsAsync()).status !== "granted") return "denied";
    return await Promise.race([
      getCurrentPositionAsync(FIX_OPTIONS).then(({ coords }) =>
        (coords.accuracy ?? 0) > USABLE_ACCURACY_METRES
          ? ("rough" as const)
          : { lat: coords.latitude, lng: coords.longitude },
      ),
      new Promise<"slow">((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS, "slow"))),
    ]);
  } catch {
    return "off";
  } finally {
    clearTimeout(timer);
  }
}
