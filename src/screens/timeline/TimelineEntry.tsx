import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LightStrip } from "@/components/LightStrip";
import { LineIcon } from "@/components/LineIcon";
import { Remark } from "@/components/Remark";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { usePhrases } from "@/state/wording";
import { CARD_PADDING, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Clock } from "@/time/clock";
import { nearestMinuteMs } from "@/time/zones";
import { mainLightOf, type TimelineRow } from "./rows";

type Props = { row: TimelineRow; clock: Clock; onToggle: (key: string) => void };

export function TimelineEntry({ row, clock, onToggle }: Props): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  const say = usePhrases();
  const onCard = [styles.row, { backgroundColor: palette.card }];

  if (row.kind === "leg") {
    return (
      <View testID="leg-header" style={[styles.leg, { backgroundColor: palette.card }]}>
        <Words look="signpost" tone="faintInk">
          {t("trip.leg", { number: row.leg.index + 1 })}
        </Words>
        <Words look="strong" role="heading">
          {say.between(row.leg.from, row.leg.to)}
        </Words>
      </View>
    );
  }

  if (row.kind === "wait" || row.kind === "reversal") {
    const isWait = row.kind === "wait";
    return (
      <View testID={`${row.kind}-row`} style={[styles.leg, { backgroundColor: palette.card }]}>
        <Remark icon={isWait ? "pause" : "returnTrip"}>
          <Words look="strong">
            {isWait
              ? t("wait.label", { place: say.name(row.place) })
              : t("timeline.reversal", { time: clock.time(row.atMs) })}
          </Words>
          {isWait && (
            <Words look="small" tone="faintInk">
              {[say.period(clock, row.startMs, row.endMs), say.duration((row.endMs - row.startMs) / 1000)].join(DOT)}
            </Words>
          )}
        </Remark>
      </View>
    );
  }

  if (row.kind === "segment") {
    return (
      <View testID="segment-row" style={onCard}>
        <LightStrip upright runs={[row]} style={styles.thinBar} />
        <Words look="small" style={styles.segment}>
          {[
            clock.withSeconds(row.startMs),
            t(`light.${row.light}`),
            say.duration((row.endMs - row.startMs) / 1000),
          ].join(DOT)}
        </Words>
      </View>
    );
  }

  const { light, runs, startMs, endMs } = row.stint;
  // So that the length agrees with the two rounded times beside it.
  const shownMs = nearestMinuteMs(endMs) - nearestMinuteMs(startMs) || endMs - startMs;
  const main = light === "mixed" && mainLightOf(row.stint);
  const until = clock.date(startMs) === clock.date(endMs) ? clock.timeOnly(endMs) : clock.time(endMs);
  return (
    <Tap testID="stint-row" aria-expanded={row.open} onPress={() => onToggle(row.key)} style={onCard}>
      <LightStrip upright runs={runs} style={styles.bar} />
      <View style={styles.texts}>
        <Words look="strong">{t(`light.${light}`)}</Words>
        <Words look="small" tone="faintInk">
          {[t("units.period", { from: clock.time(startMs), to: until }), say.duration(shownMs / 1000)].join(DOT)}
        </Words>
        {main && <Words look="small">{[t(`light.${main.light}`), say.duration(main.ms / 1000)].join(DOT)}</Words>}
      </View>
      <LineIcon name={row.open ? "chevronUp" : "chevronDown"} size={18} color={palette.faintInk} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.cosy, paddingHorizontal: CARD_PADDING },
  leg: { paddingHorizontal: CARD_PADDING, paddingTop: SPACE.roomy, paddingBottom: SPACE.snug },
  bar: { width: 20, alignSelf: "stretch", marginVertical: SPACE.hair },
  thinBar: { width: 8, alignSelf: "stretch", marginHorizontal: SPACE.snug - SPACE.hair, marginVertical: SPACE.hair },
  texts: { flex: 1, paddingVertical: SPACE.snug },
  segment: { paddingVertical: SPACE.tight },
});
