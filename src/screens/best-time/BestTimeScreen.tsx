import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { AfterFirstPaint, useIsPainted } from "@/components/AfterFirstPaint";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { useNow } from "@/components/useNow";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { pickBestDeparture, scanSeats, type Departure, type ScanWindow } from "@/lib";
import { feasible } from "@/state/answer";
import { leavingAt } from "@/state/requests";
import { usePhrases, useTripClock } from "@/state/wording";
import { SPACE, TOUCH_SIZE } from "@/theme/metrics";
import type { ScreenProps } from "@/types/screens";
import type { RoutePath, TripRequest } from "@/types/trip";
import { COLUMNS, ScoreBar } from "./ScoreBar";
import { WindowPanel } from "./WindowPanel";

const msOf = ({ departureAt }: { departureAt: string }): number => Date.parse(departureAt);

export function BestTimeScreen({ route: { params }, navigation }: ScreenProps<"BestTime">): ReactElement {
  const open = (departureMs: number): void =>
    navigation.push("Result", { request: leavingAt(params.request, departureMs) });
  return (
    <WithRoute {...params}>{({ path }) => <BestTime request={params.request} path={path} onOpen={open} />}</WithRoute>
  );
}

type Props = { request: TripRequest; path: RoutePath; onOpen: (departureMs: number) => void };

function BestTime({ request, path, onOpen }: Props): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const clock = useTripClock(request);
  const [window, setWindow] = useState<ScanWindow>({ windowHours: 6, stepMin: 30 });
  const departures = useMemo(() => scanSeats(path, feasible(request, path), window), [path, request, window]);
  const { top, advised, wonBy, inDaylight, leastSun, gone } = pickBestDeparture(departures, useNow());
  const isPainted = useIsPainted();
  const { approximate } = path;
  const timeOf = (departure: Departure): { time: string } => ({ time: clock.time(msOf(departure)) });
  // On an approximate route the rider sees only bands, and must see a difference.
  const showsLeast = leastSun && !(approximate && leastSun.seat.band === advised.seat.band);

  function barFor(departure: Departure): ReactElement {
    const { score, sunless, nightOnly, seat } = departure;
    const atMs = msOf(departure);
    const [isBest, isOwn, isGone] = [departure === top, atMs === msOf(request), gone.includes(departure)];
    const tags = [
      isBest && t("bestTime.best"),
      isOwn && t("bestTime.yours"),
      isGone && t("bestTime.gone"),
      clock.isOtherDay(atMs) && clock.date(atMs),
    ];
    return (
      <ScoreBar
        key={atMs}
        {...{ score, isBest, isOwn, isGone }}
        isDark={nightOnly}
        time={clock.timeOnly(atMs)}
        tags={tags.filter(Boolean).join(DOT)}
        verdict={[say.side(departure), say.bareScore(score, { sunless, approximate })].join(DOT)}
        seatSun={sunless ? t("plan.none") : say.seatSun(seat, approximate, "bare")}
        onPress={() => onOpen(atMs)}
      />
    );
  }

  return (
    <Page>
      <Panel style={styles.chart}>
        <View style={styles.advice}>
          <Words look="title" role="heading">
            {t("bestTime.leaveAt", timeOf(advised))}
          </Words>
          <Words look="small">
            {t(`bestTime.wonBy.${advised.nightOnly ? "dark" : advised === top ? wonBy : "stillOpen"}`)}
          </Words>
          {inDaylight && <Words look="small">{t("bestTime.inDaylight", timeOf(inDaylight))}</Words>}
          {showsLeast && (
            <Words look="small">
              {t("bestTime.leastSun", { ...timeOf(leastSun), sun: say.seatSun(leastSun.seat, approximate) })}
            </Words>
          )}
        </View>
        <View style={styles.heads}>
          <View style={COLUMNS.time} />
          <Words look="tab" tone="faintInk" style={COLUMNS.middle}>
            {t("bestTime.chart")}
          </Words>
          <Words look="tab" tone="faintInk" centred style={COLUMNS.seat}>
            {t("strip.label")}
          </Words>
        </View>
        {/* The best bar comes with the first frame, and the others round it with the next. */}
        {departures.map((departure) =>
          isPainted || departure === top ? (
            barFor(departure)
          ) : (
            <View key={departure.departureAt} style={styles.awaited} />
          ),
        )}
      </Panel>
      <AfterFirstPaint>
        {approximate && <ApproximateNotice />}
        <WindowPanel window={window} onChange={setWindow} />
      </AfterFirstPaint>
    </Page>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SPACE.snug, gap: 0 },
  awaited: { height: TOUCH_SIZE },
  advice: { paddingHorizontal: SPACE.snug, paddingTop: SPACE.tight },
  heads: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACE.tight,
    paddingStart: SPACE.snug,
    paddingBottom: SPACE.tight,
  },
});
