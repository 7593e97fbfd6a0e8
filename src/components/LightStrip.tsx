import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useLanguage } from "@/i18n";
import { LIGHTS, type Light, type Run } from "@/lib";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { TimeBands } from "./TimeBands";
import { Words } from "./Words";

type StripProps = { runs: Pick<Run, "light" | "startMs" | "endMs">[]; upright?: boolean; style: StyleProp<ViewStyle> };

export function LightStrip({ runs, ...rest }: StripProps): ReactElement {
  const { light } = usePalette();
  return <TimeBands bands={runs.map((run) => ({ ...run, colour: light[run.light] }))} {...rest} />;
}

export function LightLabel({ light, look = "small" }: { light: Light; look?: "small" | "strong" }): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: palette.light[light] }]} />
      <Words look={look}>{t(`light.${light}`)}</Words>
    </View>
  );
}

/** Explains only the lights that are shown. */
export function LightLegend({ shown }: { shown: Light[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {LIGHTS.filter((light) => shown.includes(light)).map((light) => (
        <LightLabel key={light} light={light} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.roomy, rowGap: SPACE.tight },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACE.snug, maxWidth: "100%" },
  swatch: { width: 16, height: 8, borderRadius: 4 },
});
