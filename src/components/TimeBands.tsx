import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Path, Svg } from "./vector";

const LENGTH = 1000;
const FILLING = { position: "absolute" } as const;

export type TimeBand = { colour: string; startMs: number; endMs: number };

/** Bands of colour, in proportion to their time. One path a colour keeps a long trip cheap to draw. */
export function TimeBands({
  bands,
  upright,
  style,
}: {
  bands: TimeBand[];
  upright?: boolean;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const originMs = bands[0]?.startMs ?? 0;
  const scale = LENGTH / Math.max(1, (bands[bands.length - 1]?.endMs ?? 0) - originMs);
  const paths = new Map<string, string>();
  for (const { colour, startMs, endMs } of bands) {
    const [from, to] = [startMs, endMs].map((ms) => ((ms - originMs) * scale).toFixed(1));
    const outline = upright ? `M0 ${from}H${LENGTH}V${to}H0z` : `M${from} 0V${LENGTH}H${to}V0z`;
    paths.set(colour, (paths.get(colour) ?? "") + outline);
  }
  return (
    <View aria-hidden style={[styles.strip, style]}>
      <Svg style={FILLING} width="100%" height="100%" viewBox={`0 0 ${LENGTH} ${LENGTH}`} preserveAspectRatio="none">
        {[...paths].map(([colour, d]) => (
          <Path key={colour} d={d} fill={colour} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { borderRadius: 4, overflow: "hidden" } });
