import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { usePhrases } from "@/state/wording";
import { FIELD_RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Clock } from "@/time/clock";
import type { ScanPoint } from "@/types/trip";

const BAR_HEIGHT = 10;

type Props = { point: ScanPoint; best: boolean; clock: Clock; onPress: () => void };

/** Bars lie on their side, so that each of 25 has room for its words and for a thumb. */
export function ScoreBar({ point, best, clock, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const say = usePhrases();
  const { direction } = useLanguage();
  const score = Math.round(point.score);
  const time = clock.time(Date.parse(point.departureAt));
  const side = say.side(point.side, point.nightOnly);
  const mark = best ? [t("bestTime.best")] : [];

  return (
    <Tap
      testID={best ? "best-bar" : "bar"}
      onPress={onPress}
      style={[styles.row, best && { backgroundColor: palette.accentWash, borderColor: palette.accent }]}
    >
      <View style={styles.words}>
        <Words look="strong" tone={best ? "accent" : "ink"}>
          {[time, ...mark].join(DOT)}
        </Words>
        <Words>{[side, t("units.number", { value: score })].join(DOT)}</Words>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={palette.line} fillOpacity={0.6} />
        <Rect
          x={direction === "rtl" ? `${100 - score}%` : 0}
          width={`${score}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={point.nightOnly ? palette.light.none_night : palette.accent}
          fillOpacity={best || point.nightOnly ? 1 : 0.5}
        />
      </Svg>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 8,
    paddingTop: 2,
    paddingBottom: 8,
    gap: 2,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderColor: "transparent",
  },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});
