import { useIsFocused } from "@react-navigation/native";
import { memo, useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Direction } from "@/components/Direction";
import { LineIcon } from "@/components/LineIcon";
import { Panel } from "@/components/Panel";
import { IconTap, Tap } from "@/components/Tap";
import { useSingleTap } from "@/components/useSingleTap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { forgetAllTrips, forgetTrip, useRecents } from "@/state/recents";
import { useSideAt } from "@/state/sideNow";
import { useClock, usePhrases } from "@/state/wording";
import { CARD_PADDING, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { defaultDepartureMs, deviceZone } from "@/time/zones";
import type { RecentSearch } from "@/types/trip";
import { gestures } from "./laterGestures";
import { useSwipeGuard } from "./useSwipeGuard";

type Props = { nowMs: number; onReuse: (recent: RecentSearch) => void };
type ListProps = Props & { recents: RecentSearch[] };

export function RecentTrips(props: Props): ReactElement {
  const latest = useDeferredValue(useRecents((state) => state.recents));
  // A search adds its row just as Result opens, and Result must not wait for it.
  const [recents, setRecents] = useState(latest);
  if (useIsFocused() && recents !== latest) setRecents(latest);
  return <RecentList {...props} recents={recents} />;
}

const RecentList = memo(function RecentList({ recents, nowMs, onReuse }: ListProps): ReactElement {
  const { t } = useLanguage();
  const forget = useSingleTap(forgetTrip);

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
        <RecentRow
          key={recent.id}
          {...{ recent, onReuse, forget }}
          divided={index > 0}
          departureMs={defaultDepartureMs(nowMs)}
        />
      ))}
    </Panel>
  );
});

type RowProps = Pick<Props, "onReuse"> & {
  recent: RecentSearch;
  divided: boolean;
  departureMs: number;
  forget: (id: string) => void;
};

const RecentRow = memo(function RecentRow({ recent, divided, departureMs, onReuse, forget }: RowProps): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  const say = usePhrases();
  const usedMs = Date.parse(recent.usedAt);
  const clock = useClock(deviceZone(), usedMs);
  const now = useSideAt(recent, departureMs);
  const { module } = gestures.useModule();
  const { noteSwipe, pressProps } = useSwipeGuard(() => onReuse(recent));

  const { vehicle } = recent.request;
  const trip = say.trip(recent.request);
  const facts = [
    now?.approximate && t("route.approximate"),
    t(`vehicle.${vehicle}`),
    t("recents.used", { count: recent.useCount }),
    clock.date(usedMs),
  ];

  const row = (
    <Direction style={[styles.row, { backgroundColor: palette.card }]}>
      <Tap {...pressProps} style={styles.trip}>
        <LineIcon name={vehicle} />
        <View style={styles.texts}>
          <Words look="strong">{trip}</Words>
          {now && (
            <Words look="strong" tone="accent">
              {t("recents.now", { answer: say.headline(now) })}
            </Words>
          )}
          <Words look="small" tone="faintInk">
            {facts.filter(Boolean).join(DOT)}
          </Words>
        </View>
      </Tap>
      <IconTap
        icon="bin"
        color={palette.faintInk}
        label={t("recents.delete", { trip })}
        onPress={() => forget(recent.id)}
      />
    </Direction>
  );
  return (
    <View testID="recent" style={{ borderTopWidth: divided ? 1 : 0, borderColor: palette.line }}>
      {module ? (
        <module.SwipeToDelete onStart={noteSwipe} onDelete={() => forgetTrip(recent.id)}>
          {row}
        </module.SwipeToDelete>
      ) : (
        row
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", paddingStart: CARD_PADDING, paddingEnd: SPACE.tight },
  trip: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.cosy, paddingVertical: SPACE.cosy },
  texts: { flex: 1 },
});
