import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Position } from "@/types/trip";

const FIX_TIMEOUT_MS = 15_000;
/** Without `maximumAge`, the web build accepts a position of any age. */
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

export type LocationProblem = "denied" | "off" | "slow";

/** Only the position: expo-location's own reverse geocoding would send it to Google or Apple. */
export async function findRider(): Promise<Position | LocationProblem> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // With location off, iOS reports the permission as denied, so this comes first.
    if (!(await hasServicesEnabledAsync())) return "off";
    if ((await requestForegroundPermissionsAsync()).status !== "granted") return "denied";
    return await Promise.race([
      getCurrentPositionAsync(FIX_OPTIONS).then(({ coords }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
      })),
      new Promise<"slow">((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS, "slow"))),
    ]);
  } catch {
    return "off";
  } finally {
    clearTimeout(timer);
  }
}
