import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Remark } from "@/components/Remark";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { sideHangsOnArrival } from "@/lib";
import type { Trip } from "@/state/answer";
import { FIELD_RADIUS, SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";

/** Asks for the arrival where the side hangs on it, or where the one given was refused. */
export function ArrivalPrompt({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const { t } = useLanguage();
  const { accentWash } = usePalette();
  const { path, request, analysis, timeFault } = trip;
  const matters = useMemo(() => sideHangsOnArrival(path, request, analysis.overallSide), [path, request, analysis]);
  if (!timeFault && !matters) return null;
  return (
    <Tap testID="arrival-prompt" onPress={onPress} style={[styles.prompt, { backgroundColor: accentWash }]}>
      <Remark icon="clock">
        <Words look="small">{t(`arrival.${timeFault ?? "matters"}`)}</Words>
        <Words look="small" tone="accent" style={styles.link}>
          {t("arrival.set")}
        </Words>
      </Remark>
    </Tap>
  );
}

const styles = StyleSheet.create({
  prompt: {
    borderRadius: FIELD_RADIUS,
    paddingHorizontal: SPACE.cosy,
    paddingVertical: SPACE.tight,
    marginTop: SPACE.snug,
  },
  link: { fontWeight: "700" },
});
