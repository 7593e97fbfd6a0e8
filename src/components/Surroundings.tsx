import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { SpeechContext, speechFor } from "@/i18n";
import { DAY, NIGHT, PaletteContext } from "@/theme/palette";

/** Listens for the colour scheme and the language once, as a listener in every piece of text makes a screen slow. */
export function Surroundings({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation();
  const speech = useMemo(() => speechFor(t, i18n.language), [t, i18n.language]);
  return (
    <PaletteContext value={useColorScheme() === "dark" ? NIGHT : DAY}>
      <SpeechContext value={speech}>{children}</SpeechContext>
    </PaletteContext>
  );
}
