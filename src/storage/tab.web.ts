import * as v from "valibot";
import type { Schema } from "@/types/messages";
import type { TabKey } from "./tab";

/** Also in memory, so that Back still works in a browser that refuses to store anything. */
const kept = new Map<TabKey, unknown>();

function ifAllowed<T>(work: (storage: Storage) => T): T | undefined {
  try {
    return work(sessionStorage);
  } catch {
    return undefined;
  }
}

export function recallInTab<T>(key: TabKey, schema: Schema<T>): T | undefined {
  if (!kept.has(key))
    kept.set(
      key,
      ifAllowed((storage) => v.parse(schema, JSON.parse(storage.getItem(key) ?? ""))),
    );
  return kept.get(key) as T | undefined;
}

export function keepInTab(key: TabKey, value: unknown): void {
  kept.set(key, value);
  ifAllowed((storage) => storage.setItem(key, JSON.stringify(value)));
}

export function forgetTab(): void {
  kept.clear();
  ifAllowed((storage) => storage.clear());
}

export function whenOtherTabStores(listener: () => void): void {
  addEventListener("storage", listener);
}
