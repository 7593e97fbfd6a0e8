import type { ReactElement, ReactNode, Ref } from "react";
import { Platform, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";

const GRADIENT = Platform.OS === "web" ? "backgroundImage" : "experimental_backgroundImage";

const useGround = themedStyles(({ ground, sky }) => ({
  ground: { flex: 1, backgroundColor: ground, [GRADIENT]: `linear-gradient(to bottom, ${sky} 0px, ${ground} 260px)` },
}));

/** The tinted ground, with the sky's wash running down from the header. */
export function Ground({ children }: { children?: ReactNode }): ReactElement {
  return <View style={useGround().ground}>{children}</View>;
}

/** The centred column that a screen's content sits in, clear of the home bar. */
export function useColumn(): StyleProp<ViewStyle> {
  return [styles.column, { paddingBottom: SCREEN_MARGIN + useSafeAreaInsets().bottom }];
}

type Props = { children: ReactNode; footer?: ReactNode; ref?: Ref<ScrollView> };

export function Page({ children, footer, ref }: Props): ReactElement {
  return (
    <Ground>
      <ScrollView ref={ref} contentContainerStyle={[useColumn(), styles.spaced]} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer}
    </Ground>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: CONTENT_WIDTH + 2 * SCREEN_MARGIN,
    alignSelf: "center",
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.snug,
  },
  spaced: { gap: SPACE.wide },
});
