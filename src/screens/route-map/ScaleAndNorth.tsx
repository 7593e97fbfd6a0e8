import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineIcon } from "@/components/LineIcon";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

const LONGEST_BAR = 90;

/** Lies over any of the maps, none of which can be turned. */
export function ScaleAndNorth({ metresPerPoint }: { metresPerPoint: number }): ReactElement {
  const { t } = useLanguage();
  const { ink, card } = usePalette();
  const mostM = Math.max(10, LONGEST_BAR * metresPerPoint);
  const power = 10 ** Math.floor(Math.log10(mostM));
  const metres = power * ([5, 2].find((times) => times * power <= mostM) ?? 1);
  return (
    <View testID="map-scale" style={[styles.box, { backgroundColor: card }]}>
      <Words look="tab" centred style={[styles.bar, { borderColor: ink, width: metres / metresPerPoint }]}>
        {usePhrases().distance(metres)}
      </Words>
      <LineIcon name="north" size={16} color={ink} />
      <Words look="tab">{t("map.north")}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: "absolute",
    right: SPACE.snug,
    bottom: SPACE.snug,
    flexDirection: "row",
    alignItems: "center",
    padding: SPACE.tight,
    borderRadius: 4,
    pointerEvents: "none",
  },
  bar: { borderBottomWidth: 2, marginRight: SPACE.cosy },
});
