import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { memo, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Direction } from "@/components/Direction";
import { IconTap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { CONTENT_WIDTH, SCREEN_MARGIN, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

type Layout = PropsWithChildren<Omit<NativeStackHeaderProps, "back">>;

/**
 * Our own, because it must grow with large text and follow a change of language without a restart.
 * As the stack's header, it would be measured and each new screen rendered again.
 */
export function underTitleBar({ navigation, route, options, children }: Layout): ReactElement {
  return (
    <>
      <TitleBar navigation={navigation} title={options.title} back={route.name !== "Home"} />
      {children}
    </>
  );
}

type Props = Pick<NativeStackHeaderProps, "navigation"> & { title?: string; back: boolean };

/** The stack asks for every screen's bar again at each step. */
const TitleBar = memo(function TitleBar({ navigation, title, back }: Props): ReactElement {
  const { t, direction } = useLanguage();
  const { sky } = usePalette();
  return (
    <Direction style={{ backgroundColor: sky, paddingTop: useSafeAreaInsets().top }}>
      <View style={styles.bar}>
        {back && (
          <IconTap
            icon={direction === "rtl" ? "chevronRight" : "chevronLeft"}
            label={t("app.back")}
            onPress={navigation.goBack}
          />
        )}
        <View style={[styles.titles, !back && styles.homeTitles]}>
          <Words look={back ? "lead" : "title"} role="heading">
            {title}
          </Words>
          {!back && (
            <Words look="small" tone="faintInk">
              {t("app.tagline")}
            </Words>
          )}
        </View>
        {!back && (
          <IconTap icon="settings" label={t("settings.title")} onPress={() => navigation.navigate("Settings")} />
        )}
      </View>
    </Direction>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_WIDTH + 2 * SCREEN_MARGIN,
    minHeight: 48,
    paddingHorizontal: SPACE.snug,
  },
  titles: { flex: 1 },
  homeTitles: { paddingStart: SPACE.roomy, paddingVertical: SPACE.cosy },
});
