import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Light, Run } from "@/lib";
import { usePalette } from "@/theme/palette";
import { Words } from "./Words";

export const LIGHTS: Light[] = ["left", "right", "ahead_behind", "tunnel", "none_night"];
const LENGTH = 1000;

type StripProps = { runs: Pick<Run, "light" | "startMs" | "endMs">[]; upright?: boolean; style: StyleProp<ViewStyle> };

/** Runs as bands of colour, in proportion to their time. One path a colour keeps a long trip cheap to draw. */
export function LightStrip({ runs, upright, style }: StripProps): ReactElement {
  const palette = usePalette();
  const startMs = runs[0]?.startMs ?? 0;
  const scale = LENGTH / Math.max(1, (runs[runs.length - 1]?.endMs ?? 0) - startMs);
  const paths = new Map<Light, string>();
  for (const run of runs) {
    const from = ((run.startMs - startMs) * scale).toFixed(1);
    const to = ((run.endMs - startMs) * scale).toFixed(1);
    const band = upright ? `M0 ${from}H${LENGTH}V${to}H0z` : `M${from} 0V${LENGTH}H${to}V0z`;
    paths.set(run.light, (paths.get(run.light) ?? "") + band);
  }
  return (
    <View aria-hidden style={[styles.strip, style]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${LENGTH} ${LENGTH}`}
        preserveAspectRatio="none"
      >
        {[...paths].map(([light, d]) => (
          <Path key={light} d={d} fill={palette.light[light]} />
        ))}
      </Svg>
    </View>
  );
}

export function LightLabel({ light, look = "small" }: { light: Light; look?: "small" | "strong" }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: palette.light[light] }]} />
      <Words look={look}>{t(`light.${light}`)}</Words>
    </View>
  );
}

export function LightLegend({ lights }: { lights: Light[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {lights.map((light) => (
        <LightLabel key={light} light={light} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: 4, overflow: "hidden" },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 4 },
  entry: { flexDirection: "row", alignItems: "center", gap: 8, maxWidth: "100%" },
  swatch: { width: 16, height: 8, borderRadius: 4 },
});
