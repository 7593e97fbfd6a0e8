import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { Rect, Svg } from "@/components/vector";
import { useLanguage } from "@/i18n";
import { FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

const BAR_HEIGHT = 8;
/** No score is under 50, so a bar that began at 0 would spend half its length on nothing. */
const EMPTY_SCORE = 45;

export type BarProps = {
  time: string;
  /** Such as "Best", or the date. */
  tags: string;
  verdict: string;
  seatSun: string;
  score: number;
  isDark: boolean;
  isBest: boolean;
  isOwn: boolean;
  isGone: boolean;
  onPress: () => void;
};

/** Bars lie on their side, so that each has room for its words and for a thumb. */
export function ScoreBar({
  time,
  tags,
  verdict,
  seatSun,
  score,
  isDark,
  isBest,
  isOwn,
  isGone,
  onPress,
}: BarProps): ReactElement {
  const palette = usePalette();
  const { direction } = useLanguage();
  const percent = (100 * (score - EMPTY_SCORE)) / (100 - EMPTY_SCORE);
  const frame = isBest
    ? { backgroundColor: palette.accentWash, borderColor: palette.accent }
    : isOwn && { borderColor: palette.faintInk };

  return (
    <Tap testID={isBest ? "best-bar" : "bar"} onPress={onPress} style={[styles.row, frame]}>
      <Words look="strong" tone={isGone ? "faintInk" : "ink"} style={styles.time}>
        {time}
        {tags && <Words look="small" tone={isBest ? "accent" : "faintInk"}>{`\n${tags}`}</Words>}
      </Words>
      <View style={styles.middle}>
        <Words look="small">{verdict}</Words>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect
            x={direction === "rtl" ? `${100 - percent}%` : 0}
            width={`${percent}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={isDark ? palette.light.none_night : palette.accent}
            fillOpacity={isBest || isDark ? 1 : isGone ? 0.2 : 0.5}
          />
        </Svg>
      </View>
      <Words look="small" centred style={styles.seat}>
        {seatSun}
      </Words>
    </Tap>
  );
}

export const COLUMNS = StyleSheet.create({
  time: { width: "29%" },
  middle: { flex: 1 },
  seat: { width: "24%" },
});

const styles = {
  ...COLUMNS,
  ...StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.tight,
      paddingStart: SPACE.snug,
      borderRadius: FIELD_RADIUS,
      borderWidth: 1,
      borderColor: "transparent",
    },
  }),
};
