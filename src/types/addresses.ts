/** Each screen's address on the web. None has a parameter, so that no place is ever in one. */
export const SCREEN_PATHS = {
  Home: "",
  Result: "seat",
  RouteMap: "map",
  Timeline: "timeline",
  BestTime: "best-time",
  Compare: "compare",
  Settings: "settings",
};
