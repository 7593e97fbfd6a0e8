import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceField } from "@/components/ChoiceField";
import { Panel } from "@/components/Panel";
import { useLanguage } from "@/i18n";
import { candidateCount, MAX_CANDIDATES, type ScanWindow } from "@/lib";
import { usePhrases } from "@/state/wording";

const WINDOW_HOURS = Array.from({ length: 12 }, (_, i) => i + 1);
const STEPS_MIN = [15, 30, 60];

const fits = (window: ScanWindow): boolean => candidateCount(window) <= MAX_CANDIDATES;

export function WindowPanel({
  window,
  onChange,
}: {
  window: ScanWindow;
  onChange: (window: ScanWindow) => void;
}): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();

  /** A wider window takes the next step that still fits. */
  function widen(windowHours: number): void {
    const stepMin = STEPS_MIN.find((step) => step >= window.stepMin && fits({ windowHours, stepMin: step }));
    if (stepMin) onChange({ windowHours, stepMin });
  }

  return (
    <Panel style={styles.pickers}>
      <View style={styles.picker}>
        <ChoiceField
          label={t("bestTime.window")}
          value={window.windowHours}
          options={WINDOW_HOURS.map((value) => ({
            value,
            label: t("bestTime.windowOption", { duration: say.duration(value * 1800) }),
          }))}
          onChange={widen}
        />
      </View>
      <View style={styles.picker}>
        <ChoiceField
          label={t("bestTime.step")}
          value={window.stepMin}
          options={STEPS_MIN.map((value) => ({
            value,
            label: say.duration(value * 60),
            disabled: !fits({ ...window, stepMin: value }),
          }))}
          onChange={(stepMin) => onChange({ ...window, stepMin })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: "row", flexWrap: "wrap" },
  picker: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});
