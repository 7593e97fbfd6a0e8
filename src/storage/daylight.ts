import * as v from "valibot";
import { encodeRecord, readRecord, writeRecord } from "./records";

const event = v.nullable(v.pipe(v.string(), v.isoTimestamp()));
const daysSchema = v.array(v.object({ key: v.string(), sunrise: event, sunset: event }));

/** `key` is the latitude and longitude to one decimal, and the local date. */
export type DaylightCache = v.InferOutput<typeof daysSchema>[number];

export async function loadDaylight(): Promise<DaylightCache[]> {
  const reading = await readRecord("daylight", daysSchema);
  return reading.status === "ok" ? reading.data : [];
}

export async function saveDaylight(days: DaylightCache[]): Promise<void> {
  await writeRecord("daylight", encodeRecord(days));
}
