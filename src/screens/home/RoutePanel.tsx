import type { ReactElement } from "react";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Panel } from "@/components/Panel";
import { Trouble } from "@/components/Remark";
import { IconTap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { swapEnds, useDraft, type PlaceSlot } from "@/state/draft";
import { useMyLocation } from "@/state/myLocation";
import { notify } from "@/state/notify";
import { SPACE } from "@/theme/metrics";
import { MAX_STOPS } from "@/types/limits";
import { PlaceRow } from "./PlaceRow";
import { StopList } from "./StopList";

export function RoutePanel({ onPick }: { onPick: (slot: PlaceSlot) => void }): ReactElement {
  const { t } = useLanguage();
  const { origin, stops, destination, vehicle } = useDraft();
  const { status, locate } = useMyLocation();
  const full = stops.length >= MAX_STOPS;

  // A web page cannot open the browser's settings.
  const openSettings = (): void =>
    Platform.OS === "web" ? notify(t("location.browserSettings")) : void Linking.openSettings();

  return (
    <Panel label={t("home.route")} style={styles.card}>
      <PlaceRow
        icon={vehicle}
        end="first"
        label={t("home.origin")}
        place={origin}
        placeholder={t("home.chooseOrigin")}
        onPress={() => onPick("origin")}
      >
        <IconTap icon="swapEnds" label={t("home.swap")} disabled={!origin && !destination} onPress={swapEnds} />
      </PlaceRow>
      <StopList stops={stops} onPick={onPick} />
      <PlaceRow
        icon="flag"
        end="last"
        label={t("home.destination")}
        place={destination}
        placeholder={t("home.chooseDestination")}
        onPress={() => onPick("destination")}
      />
      <View style={styles.actions}>
        <ActionButton
          kind="link"
          icon="locate"
          label={t(status === "finding" ? "location.finding" : "location.use")}
          disabled={status === "finding"}
          onPress={locate}
        />
        <ActionButton
          kind="link"
          icon="add"
          label={t("home.addStop")}
          disabled={full}
          onPress={() => onPick(stops.length)}
        />
      </View>
      {full && (
        <Words look="small" tone="faintInk" style={styles.footnote}>
          {t("home.stopLimit")}
        </Words>
      )}
      {status && status !== "finding" && (
        <View style={styles.footnote}>
          <Trouble text={t(`location.${status}`)}>
            {(status === "denied" || status === "rough") && (
              <ActionButton kind="link" label={t("location.openSettings")} onPress={openSettings} />
            )}
          </Trouble>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.cosy, paddingBottom: SPACE.tight },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.roomy,
    marginTop: SPACE.tight,
  },
  footnote: { marginBottom: SPACE.cosy },
});
