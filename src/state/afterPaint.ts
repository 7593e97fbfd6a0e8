import { AppState } from "react-native";

/** A hidden tab paints nothing. */
const GIVE_UP_MS = 500;

/** For work that the rider should not have to wait for. Leaving the app ends the wait, or the work would be lost. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => {
    const leaving = AppState.addEventListener("change", finish);
    function finish(): void {
      leaving.remove();
      resolve();
    }
    requestAnimationFrame(() => setTimeout(finish));
    setTimeout(finish, GIVE_UP_MS);
  });
}
