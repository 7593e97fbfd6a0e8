// React Navigation's linking rebuilds a screen from its address, and here no address may hold a place. So an entry of
// the browser's history holds only a depth, and the screens down to that depth are kept in the tab.
import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import * as v from "valibot";
import { requestSchema } from "@/storage/schemas";
import { keepInTab, recallInTab } from "@/storage/tab";
import { SCREEN_PATHS } from "@/types/addresses";
import type { ScreenParams } from "@/types/screens";
import type { HistoryProps } from "./browserHistory";

type Visit = { name: string; key?: string; params?: object };

const visitsSchema = v.array(
  v.object({
    name: v.picklist(Object.keys(SCREEN_PATHS)),
    key: v.optional(v.string()),
    params: v.optional(v.looseObject({ request: requestSchema })),
  }),
);

/** The stack, and after it the screens that Forward leads to. */
const knownVisits = (): Visit[] => recallInTab("screens", visitsSchema) ?? [{ name: "Home" }];
const browserDepth = (): number => history.state?.depth ?? 1;
const addressOf = ({ name }: Visit): string => `/${SCREEN_PATHS[name as keyof ScreenParams]}`;

function openingState(): { routes: Visit[] } {
  const routes = knownVisits().slice(0, browserDepth());
  history.replaceState({ depth: routes.length }, "", addressOf(routes[routes.length - 1]));
  return { routes };
}

export function useBrowserHistory(navigation: NavigationContainerRef<ScreenParams>): HistoryProps {
  const [initialState] = useState(openingState);
  // The browser takes a moment to go back, and would drop an entry that was added meanwhile.
  const isGoingBack = useRef(false);

  function followStack(): void {
    if (isGoingBack.current) return;
    const routes = navigation.getRootState()?.routes ?? [];
    const depth = browserDepth();
    const isNew = routes.some(({ key }, i) => i > 0 && key !== knownVisits()[i]?.key);
    keepInTab("screens", [...routes, ...(isNew ? [] : knownVisits().slice(routes.length))]);
    const shown = routes[depth - 1] && addressOf(routes[depth - 1]);
    if (shown && shown !== location.pathname) history.replaceState({ depth }, "", shown);
    routes.slice(depth).forEach((route, i) => history.pushState({ depth: depth + i + 1 }, "", addressOf(route)));
    isGoingBack.current = routes.length < depth;
    if (isGoingBack.current) history.go(routes.length - depth);
  }

  useEffect(() => {
    function followBrowser(): void {
      if (!isGoingBack.current) return navigation.resetRoot({ routes: knownVisits().slice(0, browserDepth()) });
      isGoingBack.current = false;
      followStack();
    }
    addEventListener("popstate", followBrowser);
    return () => removeEventListener("popstate", followBrowser);
  });

  return { initialState, onStateChange: followStack };
}
