import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ArrivalField } from "@/components/ArrivalField";
import { ChoiceField } from "@/components/ChoiceField";
import { DepartureField } from "@/components/DepartureField";
import { Panel } from "@/components/Panel";
import { useLanguage } from "@/i18n";
import { draftArrivalMs, draftFault, draftPlan, setDeparture, useDraft } from "@/state/draft";
import { SPACE } from "@/theme/metrics";
import { VEHICLES } from "@/types/trip";
import { WaitFields } from "./WaitFields";

export function JourneyPanel({ nowMs }: { nowMs: number }): ReactElement {
  const { t } = useLanguage();
  const draft = useDraft();
  const [wantsArrival, setWantsArrival] = useState(false);
  const showsArrival = wantsArrival || draft.typedArrival !== null;
  const [wantsWaits, setWantsWaits] = useState(false);
  // Once shown they stay, or the last wait would take its own field away with it.
  if (!wantsWaits && draft.waitsSec.some(Boolean)) setWantsWaits(true);
  const links = [
    { label: t("departure.now"), isShown: draft.typedTime !== null, onPress: () => setDeparture(null) },
    { label: t("wait.add"), isShown: draft.stops.length > 0 && !wantsWaits, onPress: () => setWantsWaits(true) },
    { label: t("arrival.set"), isShown: !showsArrival, onPress: () => setWantsArrival(true) },
  ].filter(({ isShown }) => isShown);

  return (
    <Panel label={t("home.journey")}>
      <ChoiceField
        label={t("vehicle.label")}
        icon={draft.vehicle}
        value={draft.vehicle}
        options={VEHICLES.map((value) => ({ value, label: t(`vehicle.${value}`) }))}
        onChange={(vehicle) => useDraft.setState({ vehicle })}
      />
      <DepartureField
        origin={draft.origin}
        utcMs={draftPlan(draft, nowMs).departureMs}
        typed={draft.typedTime}
        onChange={(_, typed) => setDeparture(typed)}
      />
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({ label, onPress }) => (
            <ActionButton key={label} kind="link" {...{ label, onPress }} />
          ))}
        </View>
      )}
      {wantsWaits && <WaitFields />}
      {showsArrival && (
        <ArrivalField
          origin={draft.origin}
          destination={draft.destination}
          utcMs={draftArrivalMs(draft, nowMs)}
          isEstimate={draft.typedArrival === null}
          fault={draftFault(draft, nowMs)}
          onChange={(arrival) => {
            useDraft.setState({ typedArrival: arrival?.typed ?? null });
            setWantsArrival(arrival !== null);
          }}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.roomy,
    marginVertical: -SPACE.snug,
  },
});
