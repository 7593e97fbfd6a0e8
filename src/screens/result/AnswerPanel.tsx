import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import type { IconName } from "@/components/LineIcon";
import { Panel } from "@/components/Panel";
import { Phrased } from "@/components/Phrased";
import { Remark } from "@/components/Remark";
import { useAnnouncement } from "@/components/useAnnouncement";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import type { Advice, Note } from "@/lib";
import { verdictOf, type Trip } from "@/state/answer";
import { useAdviceWords, usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { ArrivalPrompt } from "./ArrivalPrompt";
import { LegEnds } from "./LegEnds";
import { MovesBlock } from "./MovesBlock";
import { RideView } from "./RideView";

const NOTE_ICONS: Record<Note["kind"], IconName> = {
  reversal: "returnTrip",
  ferry: "ferry",
  glare: "horizon",
  lowSun: "horizon",
  highSun: "sun",
  sunrise: "horizon",
  sunset: "horizon",
};

/** The recommendation, with its reasons under it. */
export function AnswerPanel({
  trip,
  advice,
  onAskArrival,
}: {
  trip: Trip;
  advice: Advice;
  onAskArrival: () => void;
}): ReactElement {
  const { t } = useLanguage();
  const { line } = usePalette();
  const say = usePhrases();
  const words = useAdviceWords(trip, advice);
  const verdict = verdictOf(trip);
  const headline = say.headline(verdict);
  useAnnouncement(headline);

  return (
    <Panel testID="answer" style={styles.card}>
      <View>
        <Words look="headline" role="heading" testID="headline" aria-live="polite">
          {headline}
        </Words>
        {words.worth.length > 0 && <Phrased look="strong" tone="accent" testID="worth" parts={words.worth} />}
        <Words testID="hint">{words.offer ? `${words.hint} ${words.offer}` : words.hint}</Words>
      </View>
      {trip.approximate && <ApproximateNotice />}
      <RideView trip={trip} advice={advice} />
      <AfterFirstPaint>
        <ArrivalPrompt trip={trip} onPress={onAskArrival} />
        <View testID="reasons" style={[styles.reasons, { borderColor: line }]}>
          {words.moves && <MovesBlock {...words.moves} />}
          {words.notes.map(({ kind, text }) => (
            <Remark key={text} icon={NOTE_ICONS[kind]}>
              <Words>{text}</Words>
            </Remark>
          ))}
          {words.reasons.map((reason) => (
            <Remark key={reason} icon={trip.vehicle}>
              <Words>{reason}</Words>
            </Remark>
          ))}
          {trip.legs.length === 1 && <LegEnds leg={trip.legs[0]} />}
          <View>
            <Words look="strong">{say.score(verdict.score, verdict)}</Words>
            {!verdict.sunless && (
              <Words look="small" tone="faintInk">
                {t("result.frame")}
              </Words>
            )}
          </View>
        </View>
      </AfterFirstPaint>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingTop: SPACE.snug },
  reasons: { gap: SPACE.cosy, marginTop: SPACE.snug, paddingTop: SPACE.cosy, borderTopWidth: 1 },
});
