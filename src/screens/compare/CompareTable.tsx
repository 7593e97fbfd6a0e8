import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/Panel";
import { IconTap } from "@/components/Tap";
import { Words } from "@/components/Words";
import type { Trip } from "@/state/answer";
import { usePhrases } from "@/state/wording";
import { usePalette } from "@/theme/palette";
import type { Clock } from "@/time/clock";

const SIDES = ["left", "right"] as const;

/** A column for each time. Each measure's name has a line of its own, which leaves the columns the whole width. */
export function CompareTable({
  trips,
  clock,
  onRemove,
}: {
  trips: Trip[];
  clock: Clock;
  onRemove: (trip: Trip) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { line, faintInk } = usePalette();
  const say = usePhrases();

  const row = (label: string, cell: (trip: Trip) => ReactNode, first = false): ReactElement => (
    <View style={[styles.measure, !first && { borderTopWidth: 1, paddingTop: 12, borderColor: line }]}>
      <Words look="signpost" tone="faintInk" role="heading">
        {label}
      </Words>
      <View style={styles.cells}>
        {trips.map((trip) => (
          <View key={trip.departureMs} testID={first ? "compare-column" : undefined} style={styles.cell}>
            {cell(trip)}
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <Panel testID="comparison">
      {row(
        t("departure.label"),
        (trip) => (
          <View style={styles.heading}>
            <Words look="lead">{clock.time(trip.departureMs)}</Words>
            {trips.length > 1 && (
              <IconTap
                icon="close"
                color={faintInk}
                label={t("compare.remove", { time: clock.time(trip.departureMs) })}
                onPress={() => onRemove(trip)}
              />
            )}
          </View>
        ),
        true,
      )}
      {row(t("compare.side"), ({ analysis }) => (
        <Words look="lead" tone="accent">
          {say.side(analysis.overallSide, analysis.nightOnly)}
        </Words>
      ))}
      {row(t("compare.sun"), ({ analysis }) =>
        SIDES.map((side) => (
          <Words key={side} look="small">
            {t(`compare.sunMinutes.${side}`, { minutes: Math.round(analysis.weightedSec[side] / 60) })}
          </Words>
        )),
      )}
      {row(t("compare.score"), ({ analysis }) => (
        <Words look="lead">{t("units.number", { value: Math.round(analysis.overallScore) })}</Words>
      ))}
      {row(t("compare.arrival"), ({ arrivalMs }) => (
        <Words>{clock.time(arrivalMs)}</Words>
      ))}
      <Words look="small" tone="faintInk">
        {t("compare.weighted")}
      </Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  measure: { gap: 4 },
  cells: { flexDirection: "row", gap: 4 },
  cell: { flex: 1 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", minHeight: 44 },
});
