import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ChoiceField } from "@/components/ChoiceField";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { LANGUAGE_CODES, LANGUAGES } from "@/i18n/languages";
import { choose, usePreference } from "@/state/preferences";
import { forgetAllTrips } from "@/state/recents";

export function SettingsScreen(): ReactElement {
  const { t } = useLanguage();
  const languages = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }));

  return (
    <Page>
      <Panel label={t("settings.display")}>
        <ChoiceField
          label={t("settings.language")}
          value={usePreference("language")}
          options={[{ value: "device", label: t("settings.deviceLanguage") }, ...languages]}
          onChange={(language) => void choose({ language })}
        />
        <ChoiceField
          label={t("settings.timeFormat")}
          value={usePreference("timeFormat")}
          options={(["h12", "h24"] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
          onChange={(timeFormat) => void choose({ timeFormat })}
        />
      </Panel>
      <Panel label={t("settings.road")}>
        <ChoiceField
          label={t("settings.traffic")}
          value={usePreference("trafficSide")}
          options={(["auto", "left", "right"] as const).map((value) => ({
            value,
            label: t(`settings.trafficOption.${value}`),
          }))}
          onChange={(trafficSide) => void choose({ trafficSide })}
        />
        <Words look="small" tone="faintInk">
          {t("settings.trafficWhy")}
        </Words>
      </Panel>
      <Panel label={t("settings.data")}>
        <Words>{t("settings.privacy")}</Words>
        <ActionButton icon="bin" label={t("settings.clear")} onPress={() => void forgetAllTrips()} />
      </Panel>
    </Page>
  );
}
