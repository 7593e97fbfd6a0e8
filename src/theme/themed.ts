import { StyleSheet } from "react-native";
import { DAY, NIGHT, usePalette, type Palette } from "./palette";

/** Styles with colours in them, made once for each palette. A browser applies these much faster than inline ones. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (palette: Palette) => Styles,
): () => Styles {
  const [day, night] = [DAY, NIGHT].map((palette) => StyleSheet.create(stylesFor(palette)));
  return function useStyles() {
    return usePalette().isDark ? night : day;
  };
}
