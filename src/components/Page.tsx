import { useId, type ReactElement, type ReactNode, type Ref } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { CONTENT_WIDTH, SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

const WASH_HEIGHT = 260;

/** The tinted ground, with the sky's wash running down from the header. */
export function Ground({ children }: { children: ReactNode }): ReactElement {
  const { ground, sky } = usePalette();
  const id = `sky${useId().replace(/\W/g, "")}`;
  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={WASH_HEIGHT}>
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={sky} />
              <Stop offset="1" stopColor={ground} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={WASH_HEIGHT} fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** The centred column that a screen's content sits in, clear of the home bar. */
export function useColumn(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    width: "100%",
    maxWidth: CONTENT_WIDTH + 2 * SCREEN_MARGIN,
    alignSelf: "center",
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.snug,
    paddingBottom: SCREEN_MARGIN + bottom,
  };
}

export function Page({
  children,
  footer,
  ref,
}: {
  children: ReactNode;
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <Ground>
      <ScrollView
        ref={ref}
        contentContainerStyle={[useColumn(), { gap: SPACE.wide }]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer}
    </Ground>
  );
}
