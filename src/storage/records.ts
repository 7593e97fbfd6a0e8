import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import type { Schema } from "@/types/messages";

const PREFIX = "sun-shade/";

export type RecordKey = "settings" | "daylight" | `recent/${string}` | `path/${string}`;
export type Migration = (data: unknown, key: RecordKey) => unknown;

/** `MIGRATIONS[0]` takes a record from format 1 to format 2, and so on. */
const MIGRATIONS: Migration[] = [];
const FORMAT = MIGRATIONS.length + 1;

const envelopeSchema = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

/** "unreadable" is the device's failure, which may pass; "damaged" is the record's own. */
export type Reading<T> = { status: "ok"; data: T } | { status: "missing" | "damaged" | "newer" | "unreadable" };

export function decodeRecord<T>(key: RecordKey, text: string, schema: Schema<T>, migrations = MIGRATIONS): Reading<T> {
  try {
    const { format, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (format > migrations.length + 1) return { status: "newer" };
    const current = migrations.slice(format - 1).reduce((old, migrate) => migrate(old, key), data);
    return { status: "ok", data: v.parse(schema, current) };
  } catch {
    return { status: "damaged" };
  }
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ format: FORMAT, data });
}

/** One key a call, because on Android one oversized row fails a whole batch. */
export async function readRecord<T>(key: RecordKey, schema: Schema<T>): Promise<Reading<T> & { size: number }> {
  try {
    const text = await AsyncStorage.getItem(PREFIX + key);
    return text === null ? { status: "missing", size: 0 } : { ...decodeRecord(key, text, schema), size: text.length };
  } catch {
    return { status: "unreadable", size: 0 };
  }
}

/** Leaves a newer version's record as it is, and resolves to `false` then. */
export async function writeRecord(key: RecordKey, text: string): Promise<boolean> {
  if ((await readRecord(key, v.unknown())).status === "newer") return false;
  await AsyncStorage.setItem(PREFIX + key, text);
  return true;
}

export async function removeRecords(keys: RecordKey[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key));
}

/** Resolves to a function that puts the records back as they are now. One that cannot be read is not put back. */
export async function copyRecords(keys: RecordKey[]): Promise<() => Promise<void>> {
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(PREFIX + key).catch(() => null)));
  return async () => {
    for (const [i, text] of texts.entries()) if (text !== null) await AsyncStorage.setItem(PREFIX + keys[i], text);
  };
}

export async function listRecords(kind: "recent" | "path"): Promise<RecordKey[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(`${PREFIX}${kind}/`)).map((key) => key.slice(PREFIX.length) as RecordKey);
}
