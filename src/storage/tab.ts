import type { Schema } from "@/types/messages";

// What outlasts a reload of one browser tab. A phone app is never reloaded, and has no other tabs.

export type TabKey = "form" | "screens" | "comparisons";

export function recallInTab<T>(_key: TabKey, _schema: Schema<T>): T | undefined {
  return undefined;
}

export function keepInTab(_key: TabKey, _value: unknown): void {}

export function forgetTab(): void {}

export function whenOtherTabStores(_listener: () => void): void {}
