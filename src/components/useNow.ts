import { useEffect, useState } from "react";
import { AppState } from "react-native";

const TICK_MS = 15_000;

/** The time, kept fresh while the screen is up and when the app comes back to the front. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const refresh = (): void => setNowMs(Date.now());
    const timer = setInterval(refresh, TICK_MS);
    const subscription = AppState.addEventListener("change", refresh);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return nowMs;
}
