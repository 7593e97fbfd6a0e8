import type { ReactElement } from "react";
import { View } from "react-native";
import { Panel } from "@/components/Panel";
import { Remark } from "@/components/Remark";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { wordLegs } from "@/i18n/legWords";
import { DOT } from "@/i18n/phrases";
import type { Trip } from "@/state/answer";
import { usePhrases, useTripClock } from "@/state/wording";
import { LegEnds } from "./LegEnds";

export function LegPanels({ trip }: { trip: Trip }): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const clock = useTripClock(trip.request);
  const { request, approximate, analysis } = trip;

  return (
    <>
      {wordLegs(trip, t, say).map(({ places, scope, answer, reversal, wait }, legIndex) => {
        const leg = trip.legs[legIndex];
        const { shadeScore, sunless } = analysis.perLeg[legIndex];
        const facts = [
          say.period(clock, Date.parse(leg.startAt), Date.parse(leg.endAt), request.tripSec === undefined),
          say.score(shadeScore, { sunless, approximate }),
        ];
        return (
          <Panel key={legIndex} testID="leg-card" label={t("trip.leg", { number: legIndex + 1 })}>
            <View>
              <Words look="strong">{places}</Words>
              <Words look="small" tone="faintInk">
                {facts.join(DOT)}
              </Words>
            </View>
            <View>
              {scope && (
                <Words look="small" tone="faintInk">
                  {scope}
                </Words>
              )}
              <Words look="title">{answer}</Words>
            </View>
            {reversal && (
              <Remark icon="returnTrip">
                <Words>{reversal}</Words>
              </Remark>
            )}
            <LegEnds leg={leg} />
            {wait && (
              <Remark icon="pause">
                <Words>{wait}</Words>
              </Remark>
            )}
          </Panel>
        );
      })}
    </>
  );
}
