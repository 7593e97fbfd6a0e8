import * as v from "valibot";
import type { Schema } from "@/types/messages";
import type { RecentSearch, RoutePath } from "@/types/trip";
import { packPath, storedPathSchema } from "./pathCodec";
import { encodeRecord, listRecords, readRecord, removeRecords, writeRecord, type RecordKey } from "./records";
import { instantSchema, requestSchema } from "./schemas";

/** Leaves room under 4 MB for the other records. Android allows 6 MB in all, and about 2 MB a row. */
const PATHS_BUDGET_BYTES = 3_800_000;
const MAX_PATH_BYTES = 1_800_000;

const recentSchema: Schema<RecentSearch> = v.object({
  id: v.string(),
  request: requestSchema,
  usedAt: instantSchema,
  useCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const pathKeyOf = (recentKey: RecordKey): RecordKey => recentKey.replace("recent/", "path/") as RecordKey;

/** Newest first. A damaged record is dropped with its path, and a newer version's is passed over. */
export async function loadRecents(): Promise<RecentSearch[]> {
  const keys = await listRecords("recent").catch((): RecordKey[] => []);
  const readings = await Promise.all(keys.map((key) => readRecord(key, recentSchema)));
  const damaged = keys.filter((_, i) => readings[i].status === "damaged");
  // Tidying must not cost the launch; the next launch tries again.
  await removeRecords([...damaged, ...damaged.map(pathKeyOf)]).catch(() => undefined);
  return readings
    .flatMap((reading) => (reading.status === "ok" ? reading.data : []))
    .sort((a, b) => Date.parse(b.usedAt) - Date.parse(a.usedAt));
}

export async function saveRecent(recent: RecentSearch): Promise<void> {
  await writeRecord(`recent/${recent.id}`, encodeRecord(recent));
}

export async function loadPath({ id, request }: RecentSearch): Promise<RoutePath | null> {
  const reading = await readRecord(`path/${id}`, storedPathSchema);
  return reading.status === "ok" && reading.data.legs.length === request.stops.length + 1 ? reading.data : null;
}

/** Saves the path of the first of `newestFirst`, and makes room by dropping the paths of the last. */
export async function savePath(newestFirst: RecentSearch[], path: RoutePath): Promise<void> {
  const [key, ...otherKeys] = newestFirst.map(({ id }): RecordKey => `path/${id}`);
  const text = encodeRecord(packPath(path));
  if (text.length > MAX_PATH_BYTES) throw new RangeError("The path is too large to store.");

  const owned = new Set((await listRecords("recent")).map(pathKeyOf));
  const unlisted = (await listRecords("path")).filter((other) => other !== key && !otherKeys.includes(other));
  const dropped: RecordKey[] = [];
  let bytes = text.length;
  for (const other of [...unlisted, ...otherKeys]) {
    const { status, size } = await readRecord(other, v.unknown());
    const untouchable = status === "newer" || (owned.has(other) && unlisted.includes(other));
    if (untouchable || (owned.has(other) && bytes + size <= PATHS_BUDGET_BYTES)) bytes += size;
    else dropped.push(other);
  }
  await removeRecords(dropped);
  await writeRecord(key, text);
}

export function keysOfRecents(ids: string[]): RecordKey[] {
  return ids.flatMap((id): RecordKey[] => [`recent/${id}`, `path/${id}`]);
}

/** Every record that holds a place, whichever version wrote it. */
export async function keysOfAllTrips(): Promise<RecordKey[]> {
  return [...(await listRecords("recent")), ...(await listRecords("path")), "daylight"];
}
