import { createElement, type ComponentType, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { fetchedLater, type Later } from "@/components/fetchedLater";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Trouble, Waiting } from "@/components/Remark";
import { useLanguage } from "@/i18n";

const pastHome = fetchedLater(() => import("./pastHome"));
/** Apart, because Leaflet is as large as all the rest. */
const map = fetchedLater(() => import("@/screens/route-map/RouteMapScreen"));

/** Called once Home is up, so that the first tap finds its screen here. */
export function fetchLaterScreens(): void {
  pastHome.fetch();
  map.fetch();
}

function screenFrom<Module, Props extends object>(
  later: Later<Module>,
  pick: (module: Module) => ComponentType<Props>,
): ComponentType<Props> {
  return function LaterScreen(props: Props): ReactElement {
    const { t } = useLanguage();
    const { module, failed } = later.useModule();
    if (module) return createElement(pick(module), props);
    return (
      <Page>
        <Panel>
          {failed ? <Trouble text={t("app.notLoaded")} /> : <Waiting text={t("app.name")} />}
          {failed && <ActionButton kind="solid" label={t("app.retry")} onPress={later.fetch} />}
        </Panel>
      </Page>
    );
  };
}

export const ResultScreen = screenFrom(pastHome, (screens) => screens.ResultScreen);
export const TimelineScreen = screenFrom(pastHome, (screens) => screens.TimelineScreen);
export const BestTimeScreen = screenFrom(pastHome, (screens) => screens.BestTimeScreen);
export const CompareScreen = screenFrom(pastHome, (screens) => screens.CompareScreen);
export const SettingsScreen = screenFrom(pastHome, (screens) => screens.SettingsScreen);
export const RouteMapScreen = screenFrom(map, (screens) => screens.RouteMapScreen);
