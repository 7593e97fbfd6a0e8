import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { LineIcon, type IconName } from "./LineIcon";
import { useAnnouncement } from "./useAnnouncement";
import { Words } from "./Words";

/** An icon with a line or two beside it. */
export function Remark({
  icon,
  color,
  children,
}: {
  icon: IconName;
  color?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <LineIcon name={icon} size={20} color={color} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

/** Says what went wrong. Its children are what the rider can do about it. */
export function Trouble({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const { alert, alertWash } = usePalette();
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.box, { backgroundColor: alertWash }]}>
      <Remark icon="info" color={alert}>
        <Words>{text}</Words>
        {children}
      </Remark>
    </View>
  );
}

export function Waiting({ text }: { text: string }): ReactElement {
  const { accent } = usePalette();
  useAnnouncement(text);
  return (
    <View style={[styles.row, styles.waiting]} aria-live="polite">
      <ActivityIndicator color={accent} aria-label={text} />
      <Words tone="faintInk">{text}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.cosy },
  body: { flex: 1 },
  box: { borderRadius: FIELD_RADIUS, padding: SPACE.cosy },
  waiting: { alignItems: "center", minHeight: 44 },
});
