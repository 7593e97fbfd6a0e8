import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineIcon, type IconName } from "@/components/LineIcon";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Place, PlaceKind } from "@/types/trip";

const ICONS: Record<PlaceKind, IconName> = {
  station: "train",
  stop: "bus",
  town: "town",
  village: "house",
  neighbourhood: "house",
  street: "street",
  landmark: "pin",
  position: "locate",
};

export function PlaceList({ places, onChoose }: { places: Place[]; onChoose: (place: Place) => void }): ReactElement {
  const { t } = useLanguage();
  const { line, faintInk } = usePalette();
  const say = usePhrases();

  /** A position shows its figures, so that the rider can see that it was read as meant. */
  function detailsOf({ kind, lat, lng, area }: Place): string {
    const what =
      kind === "position" ? say.isolate(`${+lat.toFixed(5)}, ${+lng.toFixed(5)}`) : kind && t(`place.kind.${kind}`);
    return [what, area].filter(Boolean).join(DOT);
  }

  return (
    <View testID="places">
      {places.map((place, index) => (
        <Tap key={index} onPress={() => onChoose(place)} style={[styles.place, { borderColor: line }]}>
          <LineIcon name={ICONS[place.kind ?? "landmark"]} size={20} color={faintInk} />
          <View style={styles.names}>
            <Words look="strong">{say.name(place)}</Words>
            <Words look="small" tone="faintInk">
              {detailsOf(place)}
            </Words>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.cosy,
    paddingVertical: SPACE.snug,
    minHeight: 56,
    borderBottomWidth: 1,
  },
  names: { flex: 1 },
});
