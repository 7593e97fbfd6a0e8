import type { ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { useLanguage } from "@/i18n";
import { MAX_SCALES, TEXT_STYLES } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";

/** A phone mirrors "left" with the layout; a browser mirrors only "start". */
const START = (Platform.OS === "web" ? "start" : "left") as TextStyle["textAlign"];
const RIGHT_TO_LEFT_MARK = "\u200f";

type Props = TextProps & {
  look?: keyof typeof TEXT_STYLES;
  tone?: keyof ReturnType<typeof useTones>;
  centred?: boolean;
};

/** All text in the app. It follows the language's direction, not that of a place name in it. */
export function Words({ look = "body", tone = "ink", centred, style, children, ...rest }: Props): ReactElement {
  const { direction, joined } = useLanguage();
  const own = [
    looks[look],
    useTones()[tone],
    styles[direction],
    centred && styles.centred,
    look === "signpost" && !joined && styles.tracked,
  ];
  return (
    <Text maxFontSizeMultiplier={MAX_SCALES[look]} {...rest} style={[own, style]}>
      {/* Android ignores writingDirection and goes by the first letter, which may be the A of "8:00 AM". */}
      {Platform.OS === "android" && direction === "rtl" ? [RIGHT_TO_LEFT_MARK, children] : children}
    </Text>
  );
}

const looks = StyleSheet.create(TEXT_STYLES);
const useTones = themedStyles(({ ink, faintInk, accent, onAccent }) => ({
  ink: { color: ink },
  faintInk: { color: faintInk },
  accent: { color: accent },
  onAccent: { color: onAccent },
}));
const IN_ITS_BOX = { textAlign: START, flexShrink: 1, maxWidth: "100%" } as const;
const styles = StyleSheet.create({
  ltr: { ...IN_ITS_BOX, writingDirection: "ltr" },
  rtl: { ...IN_ITS_BOX, writingDirection: "rtl" },
  centred: { textAlign: "center" },
  tracked: { letterSpacing: 0.9 },
});
