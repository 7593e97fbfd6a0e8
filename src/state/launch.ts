import { restoreDaylight } from "./daylight";
import { restorePreferences } from "./preferences";
import { restoreRecents } from "./recents";

/** Loads every store. It never fails: whatever cannot be read starts empty. */
export async function restoreStores(): Promise<void> {
  await Promise.all([restorePreferences(), restoreRecents(), restoreDaylight()]);
}
