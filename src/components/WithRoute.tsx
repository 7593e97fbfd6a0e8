import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { placesInOrder } from "@/lib";
import type { Failure, Problem } from "@/services/placeRouteService";
import { fillDraft, wallClockOf } from "@/state/draft";
import { MAY_PASS, useFoundRoute, type FoundRoute } from "@/state/routes";
import { usePhrases } from "@/state/wording";
import type { ScreenParams } from "@/types/screens";
import { ActionButton } from "./ActionButton";
import { Page } from "./Page";
import { Panel } from "./Panel";
import { Trouble, Waiting } from "./Remark";

const MESSAGES: Partial<
  Record<
    Problem,
    `route.${"offline" | "timeout" | "unavailable" | "tooFar" | "offMapSomewhere"}` | "home.sameNeighbours"
  >
> = {
  offline: "route.offline",
  timeout: "route.timeout",
  unavailable: "route.unavailable",
  "too-far": "route.tooFar",
  "off-map": "route.offMapSomewhere",
  "same-place": "home.sameNeighbours",
};

type Props = ScreenParams["Result"] & { children: (route: FoundRoute) => ReactElement };

/** Shows its children once the trip has a route, and until then the wait or what went wrong. */
export function WithRoute({ request, outward, children }: Props): ReactElement {
  const { t } = useTranslation();
  const say = usePhrases();
  const navigation = useNavigation();
  const { reply, retry } = useFoundRoute(request, outward?.id);
  if (reply?.data) return children(reply.data);

  function explain({ problem, place = -1 }: Failure): string {
    const uncovered = problem === "off-map" && placesInOrder(request)[place];
    return uncovered ? t("route.offMap", { place: say.name(uncovered) }) : t(MESSAGES[problem] ?? "route.noRoute");
  }

  function changeTrip(): void {
    // The form still holds the way out, and it is the way back that needs changing.
    if (outward) fillDraft(request, wallClockOf(request));
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Page>
      <Panel>
        {reply ? (
          <>
            <Trouble text={explain(reply)} />
            {MAY_PASS.includes(reply.problem) && <ActionButton kind="solid" label={t("app.retry")} onPress={retry} />}
            <ActionButton label={t("route.changeTrip")} onPress={changeTrip} />
          </>
        ) : (
          <Waiting text={t("route.finding")} />
        )}
      </Panel>
    </Page>
  );
}
