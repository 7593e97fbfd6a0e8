import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Direction } from "@/components/Direction";
import { LineIcon } from "@/components/LineIcon";
import { useLanguage } from "@/i18n";
import { usePalette } from "@/theme/palette";

type Props = { onStart: () => void; onDelete: () => void; children: ReactNode };

export function SwipeToDelete({ onStart, onDelete, children }: Props): ReactElement {
  const { alert, alertWash } = usePalette();
  const { direction } = useLanguage();
  const bin = (): ReactElement => (
    <View style={[styles.bin, { backgroundColor: alertWash }]}>
      <LineIcon name="bin" color={alert} />
    </View>
  );
  // The swipeable opens only inside a left-to-right view.
  return (
    <Direction physical>
      <ReanimatedSwipeable
        testID="swipe-to-delete"
        {...{ [direction === "rtl" ? "renderLeftActions" : "renderRightActions"]: bin }}
        onSwipeableOpenStartDrag={onStart}
        onSwipeableOpen={onDelete}
      >
        {children}
      </ReanimatedSwipeable>
    </Direction>
  );
}

const styles = StyleSheet.create({ bin: { width: 160, alignItems: "center", justifyContent: "center" } });
