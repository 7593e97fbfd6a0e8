import type { ReactElement } from "react";
import { Platform, Text, type TextProps, type TextStyle } from "react-native";
import { useLanguage } from "@/i18n";
import { HEADLINE_MAX_SCALE, TEXT_STYLES } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

/** A phone mirrors "left" with the layout; a browser mirrors only "start". */
const START = (Platform.OS === "web" ? "start" : "left") as TextStyle["textAlign"];

type Props = TextProps & {
  look?: keyof typeof TEXT_STYLES;
  tone?: "ink" | "faintInk" | "accent" | "onAccent" | "alert";
  centred?: boolean;
};

/** All text in the app. It follows the language's direction, not that of a place name in it. */
export function Words({ look = "body", tone = "ink", centred, style, ...rest }: Props): ReactElement {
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
    <Text
      maxFontSizeMultiplier={look === "headline" ? HEADLINE_MAX_SCALE : undefined}
      {...rest}
      style={[TEXT_STYLES[look], own, style]}
    />
  );
}
