import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLanguage } from "@/i18n";
import { useClock, usePhrases } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { deviceZone, hasPassed, instantOf, isOnDeviceTime, nearestMinuteMs, type WallClock } from "@/time/zones";
import type { Place } from "@/types/trip";
import { useNow } from "./useNow";
import { WallClockInput } from "./WallClockInput";
import { Words } from "./Words";

type Props = {
  label?: string;
  origin: Place | null;
  utcMs: number;
  /** What was typed, if the caller keeps it. */
  typed?: WallClock | null;
  /** When the way out ends, if this is the way back. */
  notBeforeMs?: number;
  onChange: (utcMs: number, typed: WallClock) => void;
};

/** A time on the origin's clock, with what the rider should know about it. */
export function DepartureField({ label, origin, utcMs, typed, notBeforeMs, onChange }: Props): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const zone = origin?.timeZone ?? deviceZone();
  const clock = useClock(zone, utcMs);
  const nowMs = useNow();
  const [lastTyped, setLastTyped] = useState<WallClock | null>(null);

  const wallClock = typed ?? lastTyped;
  const reading = wallClock ? instantOf(wallClock, zone) : null;
  const hints = [
    reading?.skipped && reading.utcMs === utcMs && t("departure.skipped", { time: clock.time(utcMs) }),
    origin && !isOnDeviceTime(utcMs, zone) && say.zone(origin, utcMs),
    notBeforeMs &&
      utcMs < nearestMinuteMs(notBeforeMs) &&
      t("departure.beforeOutward", { time: clock.time(notBeforeMs) }),
    hasPassed(utcMs, nowMs) && t("departure.past"),
  ].filter((hint) => typeof hint === "string");

  function change(next: WallClock): void {
    setLastTyped(next);
    onChange(instantOf(next, zone).utcMs, next);
  }

  return (
    <View style={{ gap: SPACE.tight }}>
      <WallClockInput label={label ?? t("departure.label")} utcMs={utcMs} zone={zone} onChange={change} />
      {hints.map((hint) => (
        <Words key={hint} look="small" tone="faintInk">
          {hint}
        </Words>
      ))}
    </View>
  );
}
