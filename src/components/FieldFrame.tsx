import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { LineIcon, type IconName } from "./LineIcon";
import { Words } from "./Words";

/** The box that every field is drawn in. */
export function useFieldBox(focused = false): ViewStyle[] {
  const { well, line, accent } = usePalette();
  return [styles.box, { backgroundColor: well, borderColor: focused ? accent : line }];
}

type Props = { label: string; icon?: IconName; focused?: boolean; children: ReactNode };

export function FieldFrame({ label, icon, focused, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Words look="small" tone="faintInk">
        {label}
      </Words>
      <View style={useFieldBox(focused)}>
        {icon && <LineIcon name={icon} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.snug,
    minHeight: 48,
    paddingHorizontal: SPACE.cosy,
    borderWidth: 1,
    borderRadius: FIELD_RADIUS,
  },
});
