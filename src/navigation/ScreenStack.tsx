import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "@/i18n";
import { BestTimeScreen } from "@/screens/best-time/BestTimeScreen";
import { CompareScreen } from "@/screens/compare/CompareScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { ResultScreen } from "@/screens/result/ResultScreen";
import { RouteMapScreen } from "@/screens/route-map/RouteMapScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { TimelineScreen } from "@/screens/timeline/TimelineScreen";
import { usePalette } from "@/theme/palette";
import type { ScreenParams } from "@/types/screens";
import { TitleBar } from "./TitleBar";

const Stack = createNativeStackNavigator<ScreenParams>();

export function ScreenStack(): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const { isDark, ground } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer direction={direction} theme={{ ...base, colors: { ...base.colors, background: ground } }}>
      <Stack.Navigator screenOptions={{ header: (props) => <TitleBar {...props} /> }}>
        <Stack.Screen name="Home" component={HomeScreen} options={{ title: t("app.name") }} />
        <Stack.Screen name="Result" component={ResultScreen} options={{ title: t("result.title") }} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} options={{ title: t("map.title") }} />
        <Stack.Screen name="Timeline" component={TimelineScreen} options={{ title: t("timeline.title") }} />
        <Stack.Screen name="BestTime" component={BestTimeScreen} options={{ title: t("bestTime.title") }} />
        <Stack.Screen name="Compare" component={CompareScreen} options={{ title: t("compare.title") }} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t("settings.title") }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
