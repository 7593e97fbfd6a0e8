import { whenOtherTabStores } from "@/storage/tab";
import { restoreDaylight } from "./daylight";
import { restorePreferences } from "./preferences";
import { restoreRecents } from "./recents";
import { writesSettled } from "./writes";

/** Loads every store. It never fails: whatever cannot be read starts empty. */
export async function restoreStores(): Promise<void> {
  await Promise.all([restorePreferences(), restoreRecents(), restoreDaylight()]);
}

// Each tab works from what is stored, or it would write its older picture over another's.
whenOtherTabStores(() => void writesSettled().then(restoreStores));
