import { useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Page } from "@/components/Page";
import { WithRoute } from "@/components/WithRoute";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { tripFor, useAdvice, type Trip } from "@/state/answer";
import { carryTimesBack } from "@/state/retime";
import type { ScreenProps } from "@/types/screens";
import type { TripRequest } from "@/types/trip";
import { AnswerPanel } from "./AnswerPanel";
import { LegPanels } from "./LegPanels";
import { TripActions } from "./TripActions";
import { TripHeading } from "./TripHeading";
import { WhenPanel } from "./WhenPanel";

export function ResultScreen(screen: ScreenProps<"Result">): ReactElement {
  const { params } = screen.route;
  return (
    <WithRoute {...params}>
      {({ path, cached }) => <Answer trip={tripFor(params.request, path)} cached={cached} {...screen} />}
    </WithRoute>
  );
}

function Answer({
  trip,
  cached,
  route,
  navigation,
}: ScreenProps<"Result"> & { trip: Trip; cached: boolean }): ReactElement {
  const { t } = useLanguage();
  const advice = useAdvice(trip);
  const page = useRef<ScrollView>(null);

  function retime(request: TripRequest): void {
    navigation.setParams({ request });
    carryTimesBack(request);
  }

  return (
    <Page
      ref={page}
      footer={
        <AfterFirstPaint>
          <TripActions trip={trip} advice={advice} navigation={navigation} />
        </AfterFirstPaint>
      }
    >
      <TripHeading trip={trip} cached={cached} />
      <AnswerPanel trip={trip} advice={advice} onAskArrival={() => page.current?.scrollToEnd()} />
      <AfterFirstPaint>
        {trip.legs.length > 1 && <LegPanels trip={trip} />}
        <WhenPanel {...route.params} trip={trip} onChange={retime} />
        <Words look="small" tone="faintInk" centred>
          {t("app.credit")}
        </Words>
      </AfterFirstPaint>
    </Page>
  );
}
