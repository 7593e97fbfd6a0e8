import { useState, type CSSProperties, type ReactElement } from "react";
import { useClock } from "@/state/wording";
import { SPACE } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { wallClockAt } from "@/time/zones";
import { FieldFrame } from "./FieldFrame";
import type { WallClockProps } from "./wallClockProps";
import { Words } from "./Words";

const OVER_THE_FIELD: CSSProperties = {
  position: "absolute",
  inset: 0,
  boxSizing: "border-box",
  width: "100%",
  height: "100%",
  padding: "0 12px",
  border: 0,
  borderRadius: 11,
  outline: "none",
  font: "1rem system-ui, sans-serif",
};

/** The browser's own input takes over while it has focus. At rest, the time is in the app's language and format. */
export function WallClockInput({ label, utcMs, zone, onChange }: WallClockProps): ReactElement {
  const { ink, well, isDark } = usePalette();
  const clock = useClock(zone, utcMs);
  // Held while typing, when the input passes through half-finished values such as the year 0020.
  const [typing, setTyping] = useState<string | null>(null);
  const value = typing ?? wallClockAt(utcMs, zone);

  return (
    <FieldFrame label={label} icon="clock" focused={typing !== null}>
      <Words aria-hidden style={{ paddingVertical: SPACE.snug }}>
        {clock.dateAndTime(utcMs)}
      </Words>
      <input
        type="datetime-local"
        aria-label={label}
        min="1990-01-01T00:00"
        max="2099-12-31T23:59"
        required
        value={value}
        onFocus={() => setTyping(value)}
        onBlur={() => setTyping(null)}
        onChange={({ target }) => {
          setTyping(target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        style={{
          ...OVER_THE_FIELD,
          color: ink,
          background: well,
          colorScheme: isDark ? "dark" : "light",
          opacity: typing === null ? 0 : 1,
        }}
      />
    </FieldFrame>
  );
}
