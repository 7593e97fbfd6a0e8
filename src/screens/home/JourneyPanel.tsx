import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ActionButton";
import { ChoiceField } from "@/components/ChoiceField";
import { DepartureField } from "@/components/DepartureField";
import { Panel } from "@/components/Panel";
import { useNow } from "@/components/useNow";
import { draftDeparture, useDraft } from "@/state/draft";
import { VEHICLES } from "@/types/trip";

export function JourneyPanel(): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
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
        utcMs={draftDeparture(draft, useNow())}
        typed={draft.typedTime}
        onChange={(_, typedTime) => useDraft.setState({ typedTime })}
      />
      {draft.typedTime && (
        <ActionButton
          kind="link"
          label={t("departure.now")}
          onPress={() => useDraft.setState({ typedTime: null })}
          style={{ marginVertical: -8 }}
        />
      )}
    </Panel>
  );
}
