import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BelowTheFold } from "@/components/BelowTheFold";
import { DepartureField } from "@/components/DepartureField";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { DOT } from "@/i18n/phrases";
import { tripFor, useAdvice, type Trip } from "@/state/answer";
import { leavingAt } from "@/state/requests";
import { usePhrases } from "@/state/wording";
import type { ScreenProps } from "@/types/screens";
import { AnswerPanel } from "./AnswerPanel";
import { LegPanels } from "./LegPanels";
import { TripActions } from "./TripActions";
import { TripHeading } from "./TripHeading";

export function ResultScreen({ route: { params }, navigation }: ScreenProps<"Result">): ReactElement {
  return (
    <WithRoute {...params}>
      {({ path, cached }) => <Answer trip={tripFor(params.request, path)} cached={cached} navigation={navigation} />}
    </WithRoute>
  );
}

type AnswerProps = Pick<ScreenProps<"Result">, "navigation"> & { trip: Trip; cached: boolean };

function Answer({ trip, cached, navigation }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const advice = useAdvice(trip);
  const say = usePhrases();
  const { overallSide, overallScore, nightOnly } = trip.analysis;
  return (
    <Page>
      <TripHeading trip={trip} cached={cached} />
      <AnswerPanel trip={trip} advice={advice} />
      <BelowTheFold>
        <Panel label={t("result.when")}>
          <DepartureField
            origin={trip.request.origin}
            utcMs={trip.departureMs}
            onChange={(utcMs) => navigation.setParams({ request: leavingAt(trip.request, utcMs) })}
          />
          {/* The headline has scrolled away by now, and a new time must be seen to change the answer. */}
          <Words look="strong" tone="accent">
            {[say.side(overallSide, nightOnly), t("result.score", { score: Math.round(overallScore) })].join(DOT)}
          </Words>
        </Panel>
        <TripActions trip={trip} advice={advice} navigation={navigation} />
        {trip.legs.length > 1 && <LegPanels trip={trip} />}
        <Words look="small" tone="faintInk" centred>
          {t("app.credit")}
        </Words>
      </BelowTheFold>
    </Page>
  );
}
