import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH_SIZE } from "@/theme/metrics";
import { LineIcon, type IconName } from "./LineIcon";

const TARGET: ViewStyle = { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: "center" };

type TapProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [TARGET, style, { opacity: rest.disabled ? 0.45 : pressed ? 0.6 : 1 }]}
    />
  );
}

type IconTapProps = Omit<TapProps, "children" | "style"> & { icon: IconName; label: string; color?: string };

export function IconTap({ icon, label, color, ...rest }: IconTapProps): ReactElement {
  return (
    <Tap aria-label={label} style={{ alignItems: "center" }} {...rest}>
      <LineIcon name={icon} color={color} />
    </Tap>
  );
}
