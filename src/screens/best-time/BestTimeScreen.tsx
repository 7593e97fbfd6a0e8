import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { ChoiceField } from "@/components/ChoiceField";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { candidateCount, MAX_CANDIDATES, pickBestDeparture, scanDepartures, type ScanWindow } from "@/lib";
import { leavingAt } from "@/state/requests";
import { usePhrases, useTripClock } from "@/state/wording";
import type { ScreenProps } from "@/types/screens";
import type { RoutePath, TripRequest } from "@/types/trip";
import { ScoreBar } from "./ScoreBar";

const WINDOW_HOURS = Array.from({ length: 12 }, (_, i) => i + 1);
const STEPS_MIN = [15, 30, 60];

const fits = (window: ScanWindow): boolean => candidateCount(window) <= MAX_CANDIDATES;

export function BestTimeScreen({ route: { params }, navigation }: ScreenProps<"BestTime">): ReactElement {
  const open = (departureAt: string): void =>
    navigation.push("Result", { request: leavingAt(params.request, Date.parse(departureAt)) });
  return (
    <WithRoute {...params}>{({ path }) => <BestTime request={params.request} path={path} onOpen={open} />}</WithRoute>
  );
}

function BestTime({
  request,
  path,
  onOpen,
}: {
  request: TripRequest;
  path: RoutePath;
  onOpen: (departureAt: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const say = usePhrases();
  const clock = useTripClock(request);
  const [window, setWindow] = useState<ScanWindow>({ windowHours: 6, stepMin: 30 });
  const { points } = useMemo(() => scanDepartures(path, request, window), [path, request, window]);
  const best = pickBestDeparture(points);
  const timeOf = ({ departureAt }: { departureAt: string }): { time: string } => ({
    time: clock.time(Date.parse(departureAt)),
  });

  /** A wider window takes the next step that still fits. */
  function widen(windowHours: number): void {
    const stepMin = STEPS_MIN.find((step) => step >= window.stepMin && fits({ windowHours, stepMin: step }));
    if (stepMin) setWindow({ windowHours, stepMin });
  }

  return (
    <Page>
      <Panel>
        <View>
          <Words look="title" role="heading">
            {t("bestTime.leaveAt", timeOf(best.point))}
          </Words>
          <Words>{t(`bestTime.wonBy.${best.point.nightOnly ? "dark" : best.wonBy}`)}</Words>
          {best.inDaylight && <Words look="strong">{t("bestTime.inDaylight", timeOf(best.inDaylight))}</Words>}
        </View>
        {path.approximate && <ApproximateNotice />}
        <View style={styles.pickers}>
          <View style={styles.picker}>
            <ChoiceField
              label={t("bestTime.window")}
              value={window.windowHours}
              options={WINDOW_HOURS.map((value) => ({
                value,
                label: t("bestTime.windowOption", { duration: say.duration(value * 1800) }),
              }))}
              onChange={widen}
            />
          </View>
          <View style={styles.picker}>
            <ChoiceField
              label={t("bestTime.step")}
              value={window.stepMin}
              options={STEPS_MIN.map((value) => ({
                value,
                label: say.duration(value * 60),
                disabled: !fits({ ...window, stepMin: value }),
              }))}
              onChange={(stepMin) => setWindow({ ...window, stepMin })}
            />
          </View>
        </View>
      </Panel>
      <Panel label={t("bestTime.chart")} style={styles.chart}>
        {points.map((point) => (
          <ScoreBar
            key={point.departureAt}
            point={point}
            best={point === best.point}
            clock={clock}
            onPress={() => onOpen(point.departureAt)}
          />
        ))}
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  picker: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
  chart: { padding: 8, gap: 0 },
});
