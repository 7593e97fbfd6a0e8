import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useLanguage } from "@/i18n";
import { placesInOrder } from "@/lib";
import type { Failure, Problem } from "@/services/placeRouteService";
import { fillDraft, wallClockOf } from "@/state/draft";
import { MAY_PASS, useFoundRoute, type FoundRoute } from "@/state/routes";
import { usePhrases } from "@/state/wording";
import type { ScreenParams } from "@/types/screens";
import { ActionButton } from "./ActionButton";
import { Ground, Page } from "./Page";
import { Panel } from "./Panel";
import { Trouble, Waiting } from "./Remark";

const SPINNER_AFTER_MS = 200;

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
  const { t } = useLanguage();
  const say = usePhrases();
  const navigation = useNavigation();
  const { reply, retry } = useFoundRoute(request, outward?.id);
  const [isSlow, setSlow] = useState(false);
  const isWaiting = !reply;
  useEffect(() => {
    const timer = isWaiting ? setTimeout(setSlow, SPINNER_AFTER_MS, true) : undefined;
    return () => clearTimeout(timer);
  }, [isWaiting]);
  if (reply?.data) return children(reply.data);

  // A quick reply needs no spinner, and should not wait for one to be drawn.
  if (!reply && !isSlow) return <Ground />;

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
