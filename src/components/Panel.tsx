import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CARD_PADDING, CARD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { Words } from "./Words";

type Props = {
  /** The small capitals above the card. */
  label?: string;
  /** Sits at the far end of the label's line. */
  action?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Panel({ label, action, children, style, testID }: Props): ReactElement {
  const { card, shadow } = usePalette();
  return (
    <View testID={testID}>
      {label && (
        <View style={[styles.labelLine, !action && styles.labelAlone]}>
          <Words look="signpost" tone="faintInk" role="heading">
            {label}
          </Words>
          {action}
        </View>
      )}
      <View style={[styles.card, { backgroundColor: card, boxShadow: shadow }, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.tight,
  },
  labelAlone: { marginBottom: SPACE.snug },
  card: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: SPACE.cosy },
});
