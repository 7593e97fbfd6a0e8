import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { usePalette, type Palette } from "@/theme/palette";
import type { MapPin } from "./mapParts";

export const PIN_SIZE = 20;

/** A reversal often falls on a stop, so its pin stands beside the spot. */
export function pinOffset({ kind }: Pick<MapPin, "kind">): number {
  return kind === "reversal" ? PIN_SIZE : 0;
}

/** In units that a style of React Native's and of a browser's both take. */
export function pinLook(
  { kind }: Pick<MapPin, "kind">,
  { ink, card }: Palette,
): Record<"color" | "backgroundColor" | "borderColor", string> {
  const isSolid = kind === "start" || kind === "end";
  return { color: isSolid ? card : ink, backgroundColor: isSolid ? ink : card, borderColor: ink };
}

export function PinBadge({ pin }: { pin: Pick<MapPin, "kind" | "mark"> }): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.badge, pinLook(pin, usePalette())]}>
      {pin.mark}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    overflow: "hidden",
    fontSize: 12,
    lineHeight: PIN_SIZE - 4,
    fontWeight: "700",
    textAlign: "center",
  },
});
