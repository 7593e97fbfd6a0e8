import * as z from "zod/mini";
import type { Settings } from "../types/trip";
import { encodeRecord, readRecord, writeRecord } from "./records";

const orUnset = <T extends z.ZodMiniType>(schema: T): z.ZodMiniCatch<z.ZodMiniOptional<T>> =>
  z.catch(z.optional(schema), undefined);

/** Only what the rider chose is stored, so the rest follows the device. A bad value costs only itself. */
const choicesSchema = z.object({
  language: orUnset(z.string()),
  trafficSide: orUnset(z.enum(["auto", "left", "right"])),
  timeFormat: orUnset(z.enum(["h12", "h24"])),
});

export async function loadChoices(): Promise<Partial<Settings>> {
  const reading = await readRecord("settings", choicesSchema);
  return reading.status === "ok" ? reading.data : {};
}

export async function saveChoices(choices: Partial<Settings>): Promise<void> {
  if (!(await writeRecord("settings", encodeRecord(choices)))) throw new Error("A newer version owns the settings.");
}
