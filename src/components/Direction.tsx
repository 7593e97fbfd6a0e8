import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { useLanguage } from "@/i18n";

/**
 * Lays its children out in the language's direction, with no restart.
 * `physical` keeps left on the left, for seat plans, maps and swipes.
 */
export function Direction({ physical, style, ...rest }: ViewProps & { physical?: boolean }): ReactElement {
  const { language, direction: ofLanguage } = useLanguage();
  const direction = physical ? "ltr" : ofLanguage;
  if (Platform.OS === "web") return <View {...rest} {...{ dir: direction, lang: language }} style={style} />;
  return <View {...rest} style={[{ direction }, style]} />;
}
