import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LineIcon, type IconName } from "@/components/LineIcon";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import type { Advice } from "@/lib";
import type { Trip } from "@/state/answer";
import { returnRequest } from "@/state/requests";
import { CONTENT_WIDTH, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { ScreenProps } from "@/types/screens";
import { ShareSheet } from "./share/ShareSheet";

type Props = { trip: Trip; advice: Advice; navigation: ScreenProps<"Result">["navigation"] };

/** A bar under the page, so that each action is one tap away wherever that has scrolled to. */
export function TripActions({ trip, advice, navigation }: Props): ReactElement {
  const { t } = useLanguage();
  const { card, line } = usePalette();
  const { bottom } = useSafeAreaInsets();
  // `null` until it is first opened, as even a closed sheet takes time to mount.
  const [sharing, setSharing] = useState<boolean | null>(null);
  const { request, arrivalMs } = trip;
  const openReturn = (): void =>
    navigation.push("Result", { request: returnRequest(request, arrivalMs), outward: { id: request.id, arrivalMs } });

  const actions: [IconName, string, () => void][] = [
    ["map", t("map.title"), () => navigation.navigate("RouteMap", { request })],
    ["timeline", t("timeline.title"), () => navigation.navigate("Timeline", { request })],
    ["clock", t("bestTime.title"), () => navigation.navigate("BestTime", { request })],
    ["compare", t("compare.title"), () => navigation.navigate("Compare", { request })],
    ["returnTrip", t("result.returnTrip"), openReturn],
    ["share", t("share.title"), () => setSharing(true)],
  ];

  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: line, paddingBottom: bottom }]}>
      <View style={styles.actions}>
        {actions.map(([icon, label, onPress]) => (
          <Tap key={icon} onPress={onPress} style={styles.action}>
            <LineIcon name={icon} />
            <Words look="tab" tone="accent" centred>
              {label}
            </Words>
          </Tap>
        ))}
      </View>
      {sharing !== null && <ShareSheet trip={trip} advice={advice} open={sharing} onClose={() => setSharing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  actions: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    flexWrap: "wrap",
    paddingHorizontal: SPACE.tight,
  },
  action: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACE.hair, paddingVertical: SPACE.snug },
});
