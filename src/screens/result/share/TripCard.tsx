import { useMemo, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { Direction } from "@/components/Direction";
import { LightLegend, LightStrip } from "@/components/LightStrip";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { joinIntoRuns } from "@/lib";
import type { Trip } from "@/state/answer";
import { useTripClock } from "@/state/wording";
import { SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { MovesBlock } from "../MovesBlock";
import type { SharedTexts } from "./useSharedTexts";

/** The card that the rider sees is the one that is captured. */
export function TripCard({ trip, texts, ref }: { trip: Trip; texts: SharedTexts; ref: Ref<View> }): ReactElement {
  const { t } = useLanguage();
  const { ground } = usePalette();
  const clock = useTripClock(trip.request);
  const runs = useMemo(() => joinIntoRuns(trip.legs), [trip]);
  return (
    // Android can capture only a view that is not optimised away.
    <View ref={ref} collapsable={false} testID="share-card" style={[styles.card, { backgroundColor: ground }]}>
      <View>
        <Words look="lead">{texts.route}</Words>
        <Words look="small" tone="faintInk">
          {texts.times}
        </Words>
      </View>
      <View>
        <Words look="headline">{texts.headline}</Words>
        <Words>{texts.details.join("\n")}</Words>
      </View>
      <AfterFirstPaint>
        {texts.moves && <MovesBlock {...texts.moves} />}
        {texts.legs.length > 0 && <Words look="small">{texts.legs.join("\n")}</Words>}
        {trip.approximate && <ApproximateNotice />}
        <Direction physical>
          <LightStrip runs={runs} style={styles.strip} />
          <View style={styles.ends}>
            <Words look="small">{clock.time(trip.departureMs)}</Words>
            <Words look="small">{clock.time(trip.arrivalMs)}</Words>
          </View>
        </Direction>
        <LightLegend shown={runs.map(({ light }) => light)} />
        <Words look="small" tone="faintInk">
          {[...texts.footnotes, t("app.credit")].join(" ")}
        </Words>
        <Words look="strong" tone="accent">
          {t("app.name")}
        </Words>
      </AfterFirstPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SCREEN_MARGIN, gap: SPACE.cosy },
  strip: { height: 20, marginBottom: SPACE.tight },
  ends: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.cosy },
});
