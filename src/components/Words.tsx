import type { ReactElement } from "react";
import { Platform, Text, type TextProps, type TextStyle } from "react-native";
import { useLanguage } from "@/i18n";
import { MAX_SCALES, TEXT_STYLES } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

/** A phone mirrors "left" with the layout; a browser mirrors only "start". */
const START = (Platform.OS === "web" ? "start" : "left") as TextStyle["textAlign"];

const RIGHT_TO_LEFT_MARK = "\u200f";

type Props = TextProps & {
  look?: keyof typeof TEXT_STYLES;
  tone?: "ink" | "faintInk" | "accent" | "onAccent" | "alert";
  centred?: boolean;
};

/** All text in the app. It follows the language's direction, not that of a place name in it. */
export function Words({ look = "body", tone = "ink", centred, style, children, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const { direction, joined } = useLanguage();
  const own: TextStyle = {
    color: palette[tone],
    writingDirection: direction,
    textAlign: centred ? "center" : START,
    letterSpacing: look === "signpost" && !joined ? 0.9 : undefined,
    flexShrink: 1,
    maxWidth: "100%",
  };
  return (
    <Text maxFontSizeMultiplier={MAX_SCALES[look]} {...rest} style={[TEXT_STYLES[look], own, style]}>
      {/* Android ignores writingDirection and goes by the first letter, which may be the A of "8:00 AM". */}
      {Platform.OS === "android" && direction === "rtl" && RIGHT_TO_LEFT_MARK}
      {children}
    </Text>
  );
}
