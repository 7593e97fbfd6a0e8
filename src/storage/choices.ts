import * as v from "valibot";
import type { Schema } from "@/types/messages";
import type { Settings } from "@/types/trip";
import { encodeRecord, readRecord, writeRecord } from "./records";

const orUnset = <T>(schema: Schema<T>): Schema<T | undefined> => v.fallback(v.optional(schema), undefined);

/** Only what the rider chose is stored, so the rest follows the device. A bad value costs only itself. */
const choicesSchema = v.partial(
  v.object({
    language: orUnset(v.string()),
    trafficSide: orUnset(v.picklist(["auto", "left", "right"])),
    timeFormat: orUnset(v.picklist(["h12", "h24"])),
  }),
);

export async function loadChoices(): Promise<Partial<Settings>> {
  const reading = await readRecord("settings", choicesSchema);
  return reading.status === "ok" ? reading.data : {};
}

/** Changes only what is given, as another tab may have chosen the rest. */
export async function saveChoices(change: Partial<Settings>): Promise<void> {
  const choices = { ...(await loadChoices()), ...change };
  if (!(await writeRecord("settings", encodeRecord(choices)))) throw new Error("A newer version owns the settings.");
}
