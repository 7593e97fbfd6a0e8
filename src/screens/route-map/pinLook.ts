import type { Palette } from "@/theme/palette";
import type { MapPin } from "./drawing";

/** A ring for the start, a small ring for a stop and a disc for the end. */
export function pinLook(
  kind: MapPin["kind"],
  { ink, card }: Palette,
): { radius: number; fill: string; stroke: string } {
  return { radius: kind === "stop" ? 5 : 8, fill: kind === "end" ? ink : card, stroke: ink };
}
