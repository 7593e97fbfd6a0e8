import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { ActionButton } from "@/components/ActionButton";
import { Direction } from "@/components/Direction";
import { LineIcon } from "@/components/LineIcon";
import { Panel } from "@/components/Panel";
import { IconTap, Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { forgetAllTrips, forgetTrip, useRecents } from "@/state/recents";
import { useClock, usePhrases } from "@/state/wording";
import { CARD_PADDING } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { deviceZone } from "@/time/zones";
import type { RecentSearch } from "@/types/trip";
import { useSwipeGuard } from "./useSwipeGuard";

type Props = { onReuse: (recent: RecentSearch) => void };

export function RecentTrips({ onReuse }: Props): ReactElement {
  const { t } = useTranslation();
  // A search adds its row just as Result opens, and Result must not wait for it.
  const recents = useDeferredValue(useRecents((state) => state.recents));
  if (recents.length === 0) {
    return (
      <Panel label={t("recents.title")}>
        <Words tone="faintInk">{t("recents.empty")}</Words>
      </Panel>
    );
  }
  const clearAll = <ActionButton kind="link" label={t("recents.clearAll")} onPress={() => void forgetAllTrips()} />;
  return (
    <Panel label={t("recents.title")} action={clearAll} style={styles.card}>
      {recents.map((recent, index) => (
        <RecentRow key={recent.id} recent={recent} divided={index > 0} onReuse={onReuse} />
      ))}
    </Panel>
  );
}

const RecentRow = memo(function RecentRow({
  recent,
  divided,
  onReuse,
}: Props & { recent: RecentSearch; divided: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const say = usePhrases();
  const { direction } = useLanguage();
  const usedMs = Date.parse(recent.usedAt);
  const clock = useClock(deviceZone(), usedMs);
  const { noteSwipe, pressProps } = useSwipeGuard(() => onReuse(recent));

  const { origin, destination, stops, vehicle } = recent.request;
  const trip = say.between(origin, destination);
  const facts = [
    t(`vehicle.${vehicle}`),
    stops.length > 0 && t("trip.stops", { count: stops.length }),
    t("recents.used", { count: recent.useCount }),
    clock.date(usedMs),
  ];
  const forget = (): void => forgetTrip(recent.id);
  const bin = (): ReactElement => (
    <View style={[styles.bin, { backgroundColor: palette.alertWash }]}>
      <LineIcon name="bin" color={palette.alert} />
    </View>
  );

  // The swipeable opens only inside a left-to-right view.
  return (
    <Direction physical style={{ borderTopWidth: divided ? 1 : 0, borderColor: palette.line }}>
      <ReanimatedSwipeable
        testID="recent"
        {...{ [direction === "rtl" ? "renderLeftActions" : "renderRightActions"]: bin }}
        onSwipeableOpenStartDrag={noteSwipe}
        onSwipeableOpen={forget}
      >
        <Direction style={[styles.row, { backgroundColor: palette.card }]}>
          <Tap {...pressProps} style={styles.trip}>
            <LineIcon name={vehicle} />
            <View style={styles.texts}>
              <Words look="strong">{trip}</Words>
              <Words look="small" tone="faintInk">
                {facts.filter(Boolean).join(DOT)}
              </Words>
            </View>
          </Tap>
          <IconTap icon="bin" color={palette.faintInk} label={t("recents.delete", { trip })} onPress={forget} />
        </Direction>
      </ReanimatedSwipeable>
    </Direction>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", paddingStart: CARD_PADDING, paddingEnd: 4 },
  trip: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
  bin: { width: 160, alignItems: "center", justifyContent: "center" },
});
