import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { BUTTON_WIDTH, FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { LineIcon, type IconName } from "./LineIcon";
import { Tap } from "./Tap";
import { Words } from "./Words";

type Props = {
  label: string;
  onPress: () => void;
  /** Only a screen's main action is solid. */
  kind?: "solid" | "tonal" | "link";
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({ label, onPress, kind = "tonal", icon, disabled, style }: Props): ReactElement {
  const palette = usePalette();
  const tone = kind === "solid" ? "onAccent" : "accent";
  const backgroundColor = { solid: palette.accent, tonal: palette.accentWash, link: undefined }[kind];
  return (
    <Tap onPress={onPress} disabled={disabled} style={[styles.button, styles[kind], { backgroundColor }, style]}>
      {icon && <LineIcon name={icon} size={20} color={palette[tone]} />}
      <Words look={kind === "solid" ? "lead" : "strong"} tone={tone} centred={kind !== "link"}>
        {label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.snug, borderRadius: FIELD_RADIUS, maxWidth: "100%" },
  solid: { minHeight: 52, padding: SPACE.cosy, width: "100%", maxWidth: BUTTON_WIDTH, alignSelf: "center" },
  tonal: { minHeight: 48, paddingVertical: SPACE.snug, paddingHorizontal: SPACE.roomy },
  link: { paddingVertical: SPACE.snug, alignSelf: "flex-start", justifyContent: "flex-start" },
});
