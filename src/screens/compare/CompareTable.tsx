import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/Panel";
import { IconTap, Tap } from "@/components/Tap";
import { useSingleTap } from "@/components/useSingleTap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import type { RatedSeat } from "@/lib";
import { verdictOf, type Trip } from "@/state/answer";
import { usePhrases } from "@/state/wording";
import { FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Clock } from "@/time/clock";
import type { Side, TripRequest } from "@/types/trip";

export type Column = Trip & { marked: RatedSeat | null };

type Props = {
  columns: Column[];
  clock: Clock;
  onOpen: (request: TripRequest) => void;
  onRemove: (departureMs: number) => void;
};

/** A column for each time. Each measure's name has a line of its own, which leaves the columns the whole width. */
export function CompareTable({ columns, clock, onOpen, onRemove }: Props): ReactElement {
  const { t } = useLanguage();
  const { accentWash, faintInk } = usePalette();
  const say = usePhrases();
  const remove = useSingleTap(onRemove);

  /** Fine enough that the two sides' figures bear out the verdict, however little sun there is. */
  function weighted({ analysis: { weightedSec } }: Column, side: Side): string {
    const mostSec = Math.max(weightedSec.left, weightedSec.right);
    if (mostSec > 0 && mostSec < 60)
      return t("units.seconds", { seconds: +weightedSec[side].toFixed(mostSec < 10 ? 1 : 0) });
    return t("units.minutes", { minutes: +(weightedSec[side] / 60).toFixed(mostSec < 600 ? 1 : 0) });
  }

  function arrival({ request, arrivalMs }: Column): string {
    const time = clock.time(arrivalMs);
    return request.tripSec === undefined ? t("compare.about", { time }) : time;
  }

  const cells = (cell: (column: Column) => ReactNode): ReactElement => (
    <View style={styles.cells}>{columns.map(cell)}</View>
  );
  const measure = (label: string, textOf: (column: Column) => string, isVerdict = false): ReactElement => (
    <View>
      <Words look="small" tone="faintInk" role="heading">
        {label}
      </Words>
      {cells((column) => (
        <Words
          key={column.departureMs}
          look={isVerdict ? "lead" : "strong"}
          tone={isVerdict ? "accent" : "ink"}
          style={styles.cell}
        >
          {textOf(column)}
        </Words>
      ))}
    </View>
  );

  return (
    <Panel testID="comparison">
      {cells(({ departureMs, request }) => (
        <Tap
          key={departureMs}
          testID="compare-column"
          aria-label={t("compare.open", { time: clock.time(departureMs) })}
          onPress={() => onOpen(request)}
          style={[styles.cell, styles.opener, { backgroundColor: accentWash }]}
        >
          <Words look="strong" tone="accent">
            {clock.time(departureMs)}
          </Words>
        </Tap>
      ))}
      {measure(t("compare.side"), (column) => say.side(verdictOf(column)), true)}
      {measure(t("strip.label"), ({ marked, approximate }) =>
        marked ? say.seatSun(marked, approximate, "bare") : t("plan.none"),
      )}
      {measure(t("compare.score"), (column) => say.bareScore(column.analysis.overallScore, verdictOf(column)))}
      {measure(t("compare.weightedSun.left"), (column) => weighted(column, "left"))}
      {measure(t("compare.weightedSun.right"), (column) => weighted(column, "right"))}
      {measure(t("compare.arrival"), arrival)}
      {columns.length > 1 &&
        cells(({ departureMs }) => (
          <View key={departureMs} style={[styles.cell, styles.remover]}>
            <IconTap
              icon="bin"
              color={faintInk}
              label={t("compare.remove", { time: clock.time(departureMs) })}
              onPress={() => remove(departureMs)}
            />
          </View>
        ))}
      <Words look="small" tone="faintInk">
        {t("compare.weighted")}
      </Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: SPACE.tight },
  cell: { flex: 1 },
  opener: { borderRadius: FIELD_RADIUS, paddingStart: SPACE.snug },
  remover: { alignItems: "flex-start", marginVertical: -SPACE.snug },
});
