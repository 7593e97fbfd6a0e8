import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Direction } from "@/components/Direction";
import { LightLabel, LightLegend } from "@/components/LightStrip";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { IconTap } from "@/components/Tap";
import { useAnnouncement } from "@/components/useAnnouncement";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { endMsOf, lightOf, placesInOrder } from "@/lib";
import { tripFor, type Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";
import { CONTENT_WIDTH, SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import type { ScreenProps } from "@/types/screens";
import { drawTrace, traceOf } from "./drawing";
import { MapCanvas } from "./MapCanvas";
import { fitTrace, metresPerPoint, pinsOf } from "./mapParts";
import { PinBadge } from "./PinBadge";
import { ScaleAndNorth } from "./ScaleAndNorth";

const MAP_SHARE_OF_HEIGHT = 0.54;
const LEAST_MAP_HEIGHT = 240;

export function RouteMapScreen({ route: { params } }: ScreenProps<"RouteMap">): ReactElement {
  return <WithRoute {...params}>{({ path }) => <RouteMap trip={tripFor(params.request, path)} />}</WithRoute>;
}

function RouteMap({ trip }: { trip: Trip }): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const screen = useWindowDimensions();
  const size = {
    width: Math.min(CONTENT_WIDTH, screen.width - 2 * SCREEN_MARGIN),
    height: Math.max(LEAST_MAP_HEIGHT, screen.height * MAP_SHARE_OF_HEIGHT),
  };
  const [zoomed, setZoomed] = useState<number>();
  const [chosen, setChosen] = useState(-1);

  const trace = useMemo(() => traceOf(trip.legs), [trip]);
  const { width, height } = size;
  const fit = useMemo(() => fitTrace(trace, { width, height }), [trace, width, height]);
  const degPerPoint = zoomed ?? fit.degPerPoint;
  const drawing = useMemo(() => drawTrace(trace, degPerPoint), [trace, degPerPoint]);
  const pins = useMemo(() => {
    const names = placesInOrder(trip.request).map(say.name);
    return pinsOf(trip).map((pin, i) => ({
      ...pin,
      title: names[i] ?? t("timeline.reversal", { time: clock.time(pin.atMs) }),
    }));
  }, [trip, say, t, clock]);

  return (
    <Page>
      <Panel style={styles.frame}>
        <Direction physical style={{ height }}>
          <MapCanvas
            {...{ size, fit, drawing, pins }}
            highlight={trip.segments[chosen] ? drawing.lineOf(chosen) : null}
            onTap={(spot) => setChosen(drawing.segmentAt(spot))}
            onZoom={setZoomed}
          />
          <AfterFirstPaint>
            <ScaleAndNorth metresPerPoint={metresPerPoint({ ...fit, degPerPoint })} />
          </AfterFirstPaint>
        </Direction>
      </Panel>
      <AfterFirstPaint>
        <Panel>
          <Stepper trip={trip} chosen={chosen} onChoose={setChosen} />
          <LightLegend shown={trace.lights} />
          <View testID="map-key" style={styles.key}>
            {pins.map((pin, index) => (
              <View key={index} style={styles.place}>
                <PinBadge pin={pin} />
                <Words look="small">{pin.title}</Words>
              </View>
            ))}
          </View>
          {trip.approximate && <ApproximateNotice />}
          <Words look="small" tone="faintInk">
            {t("app.credit")}
          </Words>
        </Panel>
      </AfterFirstPaint>
    </Page>
  );
}

function Stepper({
  trip,
  chosen,
  onChoose,
}: {
  trip: Trip;
  chosen: number;
  onChoose: (index: number) => void;
}): ReactElement {
  const { t } = useLanguage();
  const clock = useTripClock(trip.request);
  const segment = chosen < 0 ? undefined : trip.segments[chosen];
  const period =
    segment && t("units.period", { from: clock.exact(segment.startMs), to: clock.withSeconds(endMsOf(segment)) });
  useAnnouncement(segment && `${t(`light.${lightOf(segment)}`)}, ${period}`);
  return (
    <Direction physical style={styles.stepper}>
      <IconTap
        icon="chevronLeft"
        label={t("map.earlier")}
        disabled={chosen <= 0}
        onPress={() => onChoose(chosen - 1)}
      />
      <Direction testID="chosen-segment" aria-live="polite" style={styles.chosen}>
        {segment && <LightLabel light={lightOf(segment)} look="strong" />}
        <Words look="small" tone={segment ? "ink" : "faintInk"} centred>
          {period ?? t("map.prompt")}
        </Words>
      </Direction>
      <IconTap
        icon="chevronRight"
        label={t("map.later")}
        disabled={chosen >= trip.segments.length - 1}
        onPress={() => onChoose(chosen + 1)}
      />
    </Direction>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: "hidden" },
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -SPACE.cosy },
  chosen: { flex: 1, alignItems: "center" },
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.roomy, rowGap: SPACE.tight },
  place: { flexDirection: "row", gap: SPACE.snug, maxWidth: "100%" },
});
