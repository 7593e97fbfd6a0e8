import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH_SIZE } from "@/theme/metrics";
import { LineIcon, type IconName } from "./LineIcon";

type TapProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, rest.disabled ? styles.disabled : pressed && styles.pressed]}
    />
  );
}

type IconTapProps = Omit<TapProps, "children" | "style"> & { icon: IconName; label: string; color?: string };

export function IconTap({ icon, label, color, ...rest }: IconTapProps): ReactElement {
  return (
    <Tap aria-label={label} style={styles.icon} {...rest}>
      <LineIcon name={icon} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: "center" },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
  icon: { alignItems: "center" },
});
