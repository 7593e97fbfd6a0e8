import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { CARD_PADDING, CARD_RADIUS, SPACE } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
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
  const styles = useStyles();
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
      <View style={[styles.card, style]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ card, shadow }) => ({
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.tight,
  },
  labelAlone: { marginBottom: SPACE.snug },
  card: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: SPACE.cosy, backgroundColor: card, boxShadow: shadow },
}));
