import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, type ReactElement } from "react";
import { useLanguage } from "@/i18n";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { usePalette } from "@/theme/palette";
import type { ScreenParams } from "@/types/screens";
import { useBrowserHistory } from "./browserHistory";
import {
  BestTimeScreen,
  CompareScreen,
  fetchLaterScreens,
  ResultScreen,
  RouteMapScreen,
  SettingsScreen,
  TimelineScreen,
} from "./laterScreens";
import { underTitleBar } from "./TitleBar";

/** Time for Home to be painted before anything else takes the network or the thread. */
const SETTLE_MS = 300;

const Stack = createNativeStackNavigator<ScreenParams>();

export function ScreenStack(): ReactElement {
  const { t, direction } = useLanguage();
  const { isDark, ground } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<ScreenParams>();
  const history = useBrowserHistory(navigation);
  useEffect(() => {
    const timer = setTimeout(fetchLaterScreens, SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      ref={navigation}
      {...history}
      direction={direction}
      theme={{ ...base, colors: { ...base.colors, background: ground } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={underTitleBar}>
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
