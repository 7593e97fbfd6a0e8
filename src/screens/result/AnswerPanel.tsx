import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import type { IconName } from "@/components/LineIcon";
import { Panel } from "@/components/Panel";
import { Remark } from "@/components/Remark";
import { Words } from "@/components/Words";
import type { Advice, Note } from "@/lib";
import type { Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";
import { usePalette } from "@/theme/palette";
import { SeatPlan } from "./seat-plan/SeatPlan";

const NOTE_ICONS: Record<Note["kind"], IconName> = {
  reversal: "returnTrip",
  changeSides: "swap",
  glare: "horizon",
  lowSun: "horizon",
  highSun: "sun",
  sunrise: "horizon",
  sunset: "horizon",
};

/** The recommendation, with its reasons under it. */
export function AnswerPanel({ trip, advice }: { trip: Trip; advice: Advice }): ReactElement {
  const { t } = useTranslation();
  const { line } = usePalette();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const { analysis, approximate, vehicle } = trip;
  const sunTime = say.sunTime(analysis);

  return (
    <Panel testID="answer">
      <View style={styles.lines}>
        <Words look="headline" role="heading" testID="headline" aria-live="polite">
          {say.headline(analysis)}
        </Words>
        <Words testID="hint">{say.line(advice.hint)}</Words>
        <Words look="strong" tone="accent">
          {say.score(analysis.overallScore, analysis.nightOnly)}
        </Words>
      </View>
      {approximate && <ApproximateNotice />}
      <SeatPlan vehicle={vehicle} advice={advice} approximate={approximate} />
      {!analysis.nightOnly && (
        <View style={[styles.reasons, { borderColor: line }]}>
          {advice.notes.map((note, index) => (
            <Remark key={index} icon={NOTE_ICONS[note.kind]}>
              <Words look="strong">{say.note(note, clock, trip)}</Words>
            </Remark>
          ))}
          {sunTime && (
            <Remark icon="clock">
              <Words>{sunTime}</Words>
            </Remark>
          )}
          {advice.reasons.map((reason, index) => (
            <Remark key={index} icon={index === 0 ? vehicle : "check"}>
              <Words>{say.line(reason)}</Words>
            </Remark>
          ))}
          <Words look="small" tone="faintInk">
            {t("result.frame")}
          </Words>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
  reasons: { gap: 12, paddingTop: 12, borderTopWidth: 1 },
});
