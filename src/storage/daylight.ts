import * as z from "zod/mini";
import { encodeRecord, readRecord, writeRecord } from "./records";

const event = z.nullable(z.iso.datetime());
const daysSchema = z.array(z.object({ key: z.string(), sunrise: event, sunset: event }));

/** `key` is the latitude and longitude to one decimal, and the local date. */
export type DaylightCache = z.infer<typeof daysSchema>[number];

export async function loadDaylight(): Promise<DaylightCache[]> {
  const reading = await readRecord("daylight", daysSchema);
  return reading.status === "ok" ? reading.data : [];
}

export async function saveDaylight(days: DaylightCache[]): Promise<void> {
  await writeRecord("daylight", encodeRecord(days));
}
