import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { BUTTON_WIDTH, FIELD_RADIUS, SCREEN_MARGIN } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { Direction } from "./Direction";
import { Words } from "./Words";

function Bubble({ text }: { text?: string }): ReactElement {
  const { ink, ground } = usePalette();
  return (
    <Direction role="alert" aria-live="polite" style={[styles.bubble, { backgroundColor: ink }]}>
      <Words style={{ color: ground }}>{text}</Words>
    </Direction>
  );
}

// The library keeps the last toast mounted, and starts with an empty "success" one.
const CONFIG: ToastConfig = {
  notice: ({ text1, isVisible }) => isVisible && <Bubble text={text1} />,
  success: () => null,
};

export function Toasts(): ReactElement {
  return <Toast config={CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + SCREEN_MARGIN} />;
}

const styles = StyleSheet.create({
  bubble: { width: "90%", maxWidth: BUTTON_WIDTH, padding: 16, borderRadius: FIELD_RADIUS },
});
