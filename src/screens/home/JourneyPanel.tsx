import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ArrivalField } from "@/components/ArrivalField";
import { ChoiceField } from "@/components/ChoiceField";
import { DepartureField } from "@/components/DepartureField";
import { Panel } from "@/components/Panel";
import { useLanguage } from "@/i18n";
import { draftArrivalMs, draftFault, draftPlan, setDeparture, setWait, useDraft } from "@/state/draft";
import { usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { VEHICLES } from "@/types/trip";

const steps = (from: number, to: number, by: number): number[] =>
  Array.from({ length: (to - from) / by }, (_, i) => from + i * by);
/** In minutes, up to a day. The sun moves little in one step. */
const WAITS = [...steps(0, 60, 5), ...steps(60, 240, 15), ...steps(240, 1500, 60)];

export function JourneyPanel({ nowMs }: { nowMs: number }): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const draft = useDraft();
  const [wantsArrival, setWantsArrival] = useState(false);
  const showsArrival = wantsArrival || draft.typedArrival !== null;
  const waits =
    draft.stops.length > 0
      ? WAITS.map((minutes) => ({ value: minutes, label: minutes ? say.duration(minutes * 60) : t("wait.none") }))
      : [];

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
      {(draft.typedTime || !showsArrival) && (
        <View style={styles.links}>
          {draft.typedTime && (
            <ActionButton kind="link" label={t("departure.now")} onPress={() => setDeparture(null)} />
          )}
          {!showsArrival && <ActionButton kind="link" label={t("arrival.set")} onPress={() => setWantsArrival(true)} />}
        </View>
      )}
      {draft.stops.map((stop, index) => (
        <ChoiceField
          key={index}
          label={t("wait.label", { place: say.name(stop) })}
          icon="pause"
          value={(draft.waitsSec[index] ?? 0) / 60}
          options={waits}
          onChange={(minutes) => setWait(index, minutes * 60)}
        />
      ))}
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
