import type { ReactElement } from "react";
import { View } from "react-native";
import { useLanguage } from "@/i18n";
import type { TimeFault } from "@/lib";
import { usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { deviceZone, instantOf, nearestMinuteMs, offsetAt, type WallClock } from "@/time/zones";
import type { Place } from "@/types/trip";
import { ActionButton } from "./ActionButton";
import { Trouble } from "./Remark";
import { WallClockInput } from "./WallClockInput";
import { Words } from "./Words";

type Props = {
  origin: Place | null;
  destination: Place | null;
  utcMs: number;
  isEstimate: boolean;
  fault: TimeFault | null;
  /** `null` goes back to the estimate. */
  onChange: (arrival: { utcMs: number; typed: WallClock } | null) => void;
};

/** A time on the destination's clock, as a ticket prints it. */
export function ArrivalField({ origin, destination, utcMs, isEstimate, fault, onChange }: Props): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const zone = destination?.timeZone ?? deviceZone();
  const hints = [
    destination && offsetAt(utcMs, zone) !== offsetAt(utcMs, origin?.timeZone ?? zone) && say.zone(destination, utcMs),
    isEstimate && t("arrival.estimate"),
  ].filter((hint) => typeof hint === "string");

  return (
    <View style={{ gap: SPACE.tight }}>
      <WallClockInput
        label={t("arrival.label")}
        utcMs={nearestMinuteMs(utcMs)}
        zone={zone}
        onChange={(typed) => onChange({ utcMs: instantOf(typed, zone).utcMs, typed })}
      />
      {hints.map((hint) => (
        <Words key={hint} look="small" tone="faintInk">
          {hint}
        </Words>
      ))}
      {fault && <Trouble text={t(`arrival.${fault}`)} />}
      {!isEstimate && <ActionButton kind="link" label={t("arrival.clear")} onPress={() => onChange(null)} />}
    </View>
  );
}
