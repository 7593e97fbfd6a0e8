import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import type { NoticeAction } from "@/state/notify";
import { BUTTON_WIDTH, FIELD_RADIUS, SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { Direction } from "./Direction";
import { Tap } from "./Tap";
import { useAnnouncement } from "./useAnnouncement";
import { Words } from "./Words";

function Bubble({ text, action }: { text?: string; action?: NoticeAction }): ReactElement {
  const { ink, ground } = usePalette();
  useAnnouncement(text);
  function act(): void {
    Toast.hide();
    action?.onPress();
  }
  return (
    <Direction role="alert" aria-live="polite" style={[styles.bubble, { backgroundColor: ink }]}>
      <Words style={[styles.text, { color: ground }]}>{text}</Words>
      {action && (
        <Tap onPress={act}>
          <Words look="strong" style={[styles.action, { color: ground }]}>
            {action.label}
          </Words>
        </Tap>
      )}
    </Direction>
  );
}

// The library keeps the last toast mounted, and starts with an empty "success" one.
const CONFIG: ToastConfig = {
  notice: ({ text1, props, isVisible }) => isVisible && <Bubble text={text1} action={props.action} />,
  success: () => null,
};

export function Toasts({ position = "bottom" }: { position?: "top" | "bottom" }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast config={CONFIG} position={position} topOffset={top + SCREEN_MARGIN} bottomOffset={bottom + SCREEN_MARGIN} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.roomy,
    width: "90%",
    maxWidth: BUTTON_WIDTH,
    paddingHorizontal: SPACE.roomy,
    borderRadius: FIELD_RADIUS,
  },
  text: { flex: 1, paddingVertical: SPACE.roomy },
  action: { textDecorationLine: "underline" },
});
