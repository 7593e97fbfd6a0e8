import type { ReactElement } from "react";
import { View } from "react-native";
import { Panel } from "@/components/Panel";
import { Remark } from "@/components/Remark";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { otherSide } from "@/lib";
import type { Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";
import { LegEnds } from "./LegEnds";

/** Each leg's own answer, for someone who rides only that. It tells no one to move. */
export function LegPanels({ trip }: { trip: Trip }): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const { request, approximate, analysis } = trip;

  return (
    <>
      {analysis.perLeg.map(({ legIndex, recommendedSide, sunless, reversed, shadeScore }) => {
        const leg = trip.legs[legIndex];
        const waitSec = request.waitsSec?.[legIndex] ?? 0;
        const isSameSeat = analysis.overallSide !== "either" && recommendedSide === otherSide(analysis.overallSide);
        const facts = [
          say.period(clock, Date.parse(leg.startAt), Date.parse(leg.endAt), request.tripSec === undefined),
          say.score(shadeScore, { sunless, approximate }),
        ];
        return (
          <Panel key={legIndex} testID="leg-card" label={t("trip.leg", { number: legIndex + 1 })}>
            <View>
              <Words look="strong">{say.between(leg.from, leg.to)}</Words>
              <Words look="small" tone="faintInk">
                {facts.join(DOT)}
              </Words>
            </View>
            <View>
              {!sunless && (
                <Words look="small" tone="faintInk">
                  {t("result.legAlone")}
                </Words>
              )}
              <Words look="title">{sunless ? t("result.legDark") : t(`headline.${recommendedSide}`)}</Words>
            </View>
            {reversed && recommendedSide !== "either" && (
              <Remark icon="returnTrip">
                <Words>{t(isSameSeat ? "result.sameSeat" : "result.reversedLeg")}</Words>
              </Remark>
            )}
            <LegEnds leg={leg} />
            {waitSec > 0 && (
              <Remark icon="pause">
                <Words>{t("wait.length", { duration: say.duration(waitSec), place: say.name(leg.to) })}</Words>
              </Remark>
            )}
          </Panel>
        );
      })}
    </>
  );
}
