import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Panel } from "@/components/Panel";
import { Trouble } from "@/components/Remark";
import { Words } from "@/components/Words";
import { useDraft, type PlaceSlot } from "@/state/draft";
import { useMyLocation } from "@/state/myLocation";
import { notify } from "@/state/notify";
import { MAX_STOPS } from "@/types/limits";
import { PlaceRow } from "./PlaceRow";
import { StopList } from "./StopList";

export function RoutePanel({ onPick }: { onPick: (slot: PlaceSlot) => void }): ReactElement {
  const { t } = useTranslation();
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
      />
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
            {status === "denied" && (
              <ActionButton kind="link" label={t("location.openSettings")} onPress={openSettings} />
            )}
          </Trouble>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 12, paddingBottom: 4 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 16, marginTop: 4 },
  footnote: { marginBottom: 12 },
});
