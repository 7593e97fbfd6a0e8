import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Problem } from "@/services/placeRouteService";
import { useFoundRoute, type FoundRoute } from "@/state/routes";
import type { ScreenParams } from "@/types/screens";
import { ActionButton } from "./ActionButton";
import { Page } from "./Page";
import { Panel } from "./Panel";
import { Trouble, Waiting } from "./Remark";

const MESSAGES = {
  offline: "route.offline",
  timeout: "route.timeout",
  unavailable: "route.unavailable",
  "no-route": "route.noRoute",
  "bad-request": "route.noRoute",
  "off-globe": "search.offGlobe",
  "too-far": "route.tooFar",
  "same-place": "home.sameNeighbours",
} as const satisfies Record<Problem, string>;

const MAY_PASS: Problem[] = ["offline", "timeout", "unavailable"];

type Props = ScreenParams["Result"] & { children: (route: FoundRoute) => ReactElement };

/** Shows its children once the trip has a route, and until then the wait or what went wrong. */
export function WithRoute({ request, outwardId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reply, retry } = useFoundRoute(request, outwardId);
  if (reply?.data) return children(reply.data);

  return (
    <Page>
      <Panel>
        {reply ? (
          <>
            <Trouble text={t(MESSAGES[reply.problem])} />
            {MAY_PASS.includes(reply.problem) && <ActionButton kind="solid" label={t("app.retry")} onPress={retry} />}
            <ActionButton label={t("route.changeTrip")} onPress={navigation.goBack} />
          </>
        ) : (
          <Waiting text={t("route.finding")} />
        )}
      </Panel>
    </Page>
  );
}
