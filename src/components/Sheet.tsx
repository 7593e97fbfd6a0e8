import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLanguage } from "@/i18n";
import { CARD_RADIUS, CONTENT_WIDTH, SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { AfterFirstPaint } from "./AfterFirstPaint";
import { Direction } from "./Direction";
import { IconTap } from "./Tap";
import { Toasts } from "./Toasts";
import { Words } from "./Words";

const SLIDE_MS = 200;

type Props = {
  title: string;
  open: boolean;
  onClose: () => void;
  onShown?: () => void;
  /** Fills the screen, which keeps a search box above the keyboard. */
  tall?: boolean;
  children: ReactNode;
};

/** The only use of react-native-modal, which calls an API that a later React Native removes. */
export function Sheet({ title, open, onClose, onShown, tall, children }: Props): ReactElement {
  const { t } = useLanguage();
  const { card } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      isVisible={open}
      aria-label={title}
      onBackdropPress={onClose}
      onModalShow={onShown}
      onBackButtonPress={onClose}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropOpacity={0.5}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver={Platform.OS !== "web"}
      statusBarTranslucent
      style={[styles.modal, { paddingTop: top + 12 }]}
    >
      {/* A phone does not resize a modal for its keyboard, which would cover the lower rows. */}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.clear}>
        <Direction style={[styles.sheet, tall && styles.tall, { backgroundColor: card, paddingBottom: bottom + 12 }]}>
          <View style={styles.header}>
            <Words look="lead" role="heading">
              {title}
            </Words>
            <IconTap icon="close" label={t("app.close")} onPress={onClose} />
          </View>
          {children}
        </Direction>
      </KeyboardAvoidingView>
      {/* The app's own toasts would be behind the modal, and at the bottom these would cover its buttons. */}
      <AfterFirstPaint>
        <Toasts position="top" />
      </AfterFirstPaint>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  clear: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    flexShrink: 1,
    gap: SPACE.snug,
    paddingTop: SPACE.snug,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  tall: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", marginEnd: -SPACE.cosy },
});
