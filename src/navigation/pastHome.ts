// On the web these are one file, fetched after Home.
export { BestTimeScreen } from "@/screens/best-time/BestTimeScreen";
export { CompareScreen } from "@/screens/compare/CompareScreen";
export { ResultScreen } from "@/screens/result/ResultScreen";
export { SettingsScreen } from "@/screens/settings/SettingsScreen";
export { TimelineScreen } from "@/screens/timeline/TimelineScreen";
