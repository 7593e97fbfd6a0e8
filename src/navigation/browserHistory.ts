import type { NavigationContainerProps, NavigationContainerRef } from "@react-navigation/native";
import type { ScreenParams } from "@/types/screens";

export type HistoryProps = Pick<NavigationContainerProps, "initialState" | "onStateChange">;

/** A phone's own Back already works the stack. */
export function useBrowserHistory(_navigation: NavigationContainerRef<ScreenParams>): HistoryProps {
  return {};
}
