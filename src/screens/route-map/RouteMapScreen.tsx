import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { Direction } from "@/components/Direction";
import { LightLabel, LightLegend, LIGHTS } from "@/components/LightStrip";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { IconTap } from "@/components/Tap";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { endMsOf, lightOf, nearestSegment, shapeOf } from "@/lib";
import { tripFor, type Trip } from "@/state/answer";
import { useTripClock } from "@/state/wording";
import type { ScreenProps } from "@/types/screens";
import type { Position } from "@/types/trip";
import { linesOf, pinsOf } from "./drawing";
import { MapCanvas } from "./MapCanvas";

const MAP_SHARE_OF_HEIGHT = 0.54;

export function RouteMapScreen({ route: { params } }: ScreenProps<"RouteMap">): ReactElement {
  return <WithRoute {...params}>{({ path }) => <RouteMap trip={tripFor(params.request, path)} />}</WithRoute>;
}

function RouteMap({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const clock = useTripClock(trip.request);
  const height = useWindowDimensions().height * MAP_SHARE_OF_HEIGHT;
  const [chosenIndex, setChosenIndex] = useState(-1);
  const { lines, pins, parts } = useMemo(
    () => ({
      lines: linesOf(trip.legs),
      pins: pinsOf(trip.legs),
      parts: trip.legs.flatMap(({ segments, points }) => segments.map((segment) => ({ segment, points }))),
    }),
    [trip],
  );
  const chosen = parts[chosenIndex] as (typeof parts)[number] | undefined;
  const choose = (position: Position): void =>
    setChosenIndex(
      nearestSegment(
        parts.map(({ segment }) => segment),
        position,
      ),
    );

  return (
    <Page>
      <Panel style={styles.frame}>
        <Direction physical style={{ height }}>
          <MapCanvas
            lines={lines}
            pins={pins}
            highlight={chosen ? shapeOf([chosen.segment], chosen.points) : null}
            onTap={choose}
          />
        </Direction>
      </Panel>
      <Panel>
        <Direction physical style={styles.stepper}>
          <IconTap
            icon="chevronLeft"
            label={t("map.earlier")}
            disabled={chosenIndex <= 0}
            onPress={() => setChosenIndex(chosenIndex - 1)}
          />
          <Direction testID="chosen-segment" aria-live="polite" style={styles.chosen}>
            {chosen && <LightLabel light={lightOf(chosen.segment)} look="strong" />}
            <Words look="small" tone={chosen ? "ink" : "faintInk"} centred>
              {chosen
                ? t("units.period", {
                    from: clock.exact(chosen.segment.startMs),
                    to: clock.withSeconds(endMsOf(chosen.segment)),
                  })
                : t("map.prompt")}
            </Words>
          </Direction>
          <IconTap
            icon="chevronRight"
            label={t("map.later")}
            disabled={chosenIndex >= parts.length - 1}
            onPress={() => setChosenIndex(chosenIndex + 1)}
          />
        </Direction>
        <LightLegend lights={LIGHTS} />
        {trip.approximate && <ApproximateNotice />}
        <Words look="small" tone="faintInk">
          {t("app.credit")}
        </Words>
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: "hidden" },
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -12 },
  chosen: { flex: 1, alignItems: "center" },
});
