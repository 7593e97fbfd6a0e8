import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Remark } from "@/components/Remark";
import { Words } from "@/components/Words";
import { FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

/** Set apart, because it holds only when it is followed whole. */
export function MovesBlock({ title, steps }: { title: string; steps: string[] }): ReactElement {
  return (
    <View testID="moves" style={[styles.block, { backgroundColor: usePalette().accentWash }]}>
      <Remark icon="swap">
        <Words look="strong">{title}</Words>
        {steps.map((step, index) => (
          <Words key={index} style={styles.step}>
            {step}
          </Words>
        ))}
      </Remark>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: SPACE.cosy, borderRadius: FIELD_RADIUS },
  step: { marginTop: SPACE.tight },
});
