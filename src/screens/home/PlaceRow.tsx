import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFieldBox } from "@/components/FieldFrame";
import { LineIcon, type IconName } from "@/components/LineIcon";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Place } from "@/types/trip";

type Props = {
  icon: IconName;
  /** Where the row stands on the route, which decides where its rail runs. */
  end?: "first" | "last";
  label: string;
  place: Place | null;
  placeholder?: string;
  onPress: () => void;
  /** Controls after the field. */
  children?: ReactNode;
};

export function PlaceRow({ icon, end, label, place, placeholder, onPress, children }: Props): ReactElement {
  const { line } = usePalette();
  const say = usePhrases();
  const rail = (hidden: boolean): ReactElement => <View style={[styles.line, !hidden && { backgroundColor: line }]} />;
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {rail(end === "first")}
        <LineIcon name={icon} />
        {rail(end === "last")}
      </View>
      <Tap
        aria-label={`${label}, ${place ? say.name(place) : placeholder}`}
        onPress={onPress}
        style={[useFieldBox(), styles.field]}
      >
        <Words look="small" tone="faintInk">
          {label}
        </Words>
        <Words look={place ? "strong" : "body"} tone={place ? "ink" : "faintInk"}>
          {place ? say.name(place) : placeholder}
        </Words>
      </Tap>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  rail: { alignItems: "center", gap: SPACE.tight, marginEnd: SPACE.cosy },
  line: { flex: 1, width: 2 },
  field: {
    flex: 1,
    flexDirection: "column",
    alignItems: "stretch",
    gap: 0,
    paddingVertical: SPACE.snug,
    marginVertical: SPACE.tight,
  },
  controls: { flexDirection: "row", alignItems: "center", marginEnd: -SPACE.cosy },
});
