import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import type { IconName } from "@/components/LineIcon";
import { Panel } from "@/components/Panel";
import type { Advice } from "@/lib";
import type { Trip } from "@/state/answer";
import { returnRequest } from "@/state/requests";
import type { ScreenProps } from "@/types/screens";
import { ShareSheet } from "./share/ShareSheet";

type Props = { trip: Trip; advice: Advice; navigation: ScreenProps<"Result">["navigation"] };

export function TripActions({ trip, advice, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const [sharing, setSharing] = useState(false);
  const { request } = trip;
  const openReturn = (): void =>
    navigation.push("Result", { request: returnRequest(request, trip.arrivalMs), outwardId: request.id });

  const actions: [IconName, string, () => void][] = [
    ["map", t("map.title"), () => navigation.navigate("RouteMap", { request })],
    ["timeline", t("timeline.title"), () => navigation.navigate("Timeline", { request })],
    ["clock", t("bestTime.title"), () => navigation.navigate("BestTime", { request })],
    ["compare", t("compare.title"), () => navigation.navigate("Compare", { request })],
    ["returnTrip", t("result.returnTrip"), openReturn],
    ["share", t("share.title"), () => setSharing(true)],
  ];

  return (
    <>
      <Panel label={t("result.more")} style={styles.grid}>
        {actions.map(([icon, label, onPress]) => (
          <ActionButton key={icon} icon={icon} label={label} onPress={onPress} style={styles.button} />
        ))}
      </Panel>
      <ShareSheet trip={trip} advice={advice} open={sharing} onClose={() => setSharing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  // Two to a row, or fewer where a long label needs it.
  button: { flexGrow: 1, minWidth: "48.5%", justifyContent: "flex-start" },
});
