import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel } from "@/components/Panel";
import { Remark } from "@/components/Remark";
import { Words } from "@/components/Words";
import { DOT } from "@/i18n/phrases";
import { legHint, otherSide } from "@/lib";
import { useTrafficSide, type Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";

export function LegPanels({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const trafficSide = useTrafficSide(trip.request);
  const { perLeg, overallSide } = trip.analysis;

  return (
    <>
      {perLeg.map((verdict) => {
        const { legIndex, recommendedSide, nightOnly, reversed, shadeScore } = verdict;
        const leg = trip.legs[legIndex];
        const isSameSeat = overallSide !== "either" && recommendedSide === otherSide(overallSide);
        return (
          <Panel key={legIndex} testID="leg-card" label={t("trip.leg", { number: legIndex + 1 })}>
            <View>
              <Words look="strong">{say.between(leg.from, leg.to)}</Words>
              <Words look="small" tone="faintInk">
                {[
                  say.period(clock, Date.parse(leg.startAt), Date.parse(leg.endAt)),
                  say.score(shadeScore, nightOnly),
                ].join(DOT)}
              </Words>
            </View>
            <View>
              <Words look="title">{nightOnly ? t("result.legDark") : t(`headline.${recommendedSide}`)}</Words>
              <Words>{say.line(legHint(trip.vehicle, verdict, trafficSide))}</Words>
            </View>
            {reversed && recommendedSide !== "either" && (
              <Remark icon="returnTrip">
                <Words look="small">{t(isSameSeat ? "result.sameSeat" : "result.reversedLeg")}</Words>
              </Remark>
            )}
          </Panel>
        );
      })}
    </>
  );
}
