import type { ReactNode } from "react";
import { ChoiceField } from "@/components/ChoiceField";
import { useLanguage } from "@/i18n";
import { setWait, useDraft } from "@/state/draft";
import { usePhrases } from "@/state/wording";

const steps = (from: number, to: number, by: number): number[] =>
  Array.from({ length: (to - from) / by }, (_, i) => from + i * by);
/** In minutes, up to a day. The sun moves little in one step. */
const WAITS = [...steps(0, 60, 5), ...steps(60, 240, 15), ...steps(240, 1500, 60)];

export function WaitFields(): ReactNode {
  const { t } = useLanguage();
  const say = usePhrases();
  const { stops, waitsSec } = useDraft();
  const options = WAITS.map((value) => ({ value, label: value ? say.duration(value * 60) : t("wait.none") }));
  return stops.map((stop, index) => (
    <ChoiceField
      key={index}
      label={t("wait.label", { place: say.name(stop) })}
      icon="pause"
      value={(waitsSec[index] ?? 0) / 60}
      options={options}
      onChange={(minutes) => setWait(index, minutes * 60)}
    />
  ));
}
