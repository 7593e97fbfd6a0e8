import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useLanguage } from "@/i18n";
import { usePreference } from "@/state/preferences";
import { useClock } from "@/state/wording";
import { usePalette } from "@/theme/palette";
import { engineZone, wallClockAt } from "@/time/zones";
import { FieldFrame } from "./FieldFrame";
import { Tap } from "./Tap";
import type { WallClockProps } from "./wallClockProps";
import { Words } from "./Words";

const DATE_LENGTH = "2027-03-20".length;

export function WallClockInput({ label, utcMs, zone, onChange }: WallClockProps): ReactElement {
  const { isDark } = usePalette();
  const { language } = useLanguage();
  const is24Hour = usePreference("timeFormat") === "h24";
  const shown = useClock(zone, utcMs).dateAndTime(utcMs);
  const [wheelOpen, setWheelOpen] = useState(false);
  const common = { value: new Date(utcMs), timeZoneName: engineZone(zone) };
  const read = (date: Date): string => wallClockAt(date.getTime(), zone);

  // Android has no dialog for both. The answers are joined as wall clocks, so the phone's zone never enters.
  function openDialogs(): void {
    DateTimePickerAndroid.open({
      ...common,
      mode: "date",
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({
          // In a zone with no daylight saving, or an hour that the old date skips could not be chosen.
          timeZoneName: "GMT",
          value: new Date(`${wallClockAt(utcMs, zone)}:00Z`),
          mode: "time",
          is24Hour,
          onValueChange: (__, time) =>
            onChange(read(day).slice(0, DATE_LENGTH) + wallClockAt(time.getTime(), "GMT").slice(DATE_LENGTH)),
        }),
    });
  }

  return (
    <View>
      <FieldFrame label={label} icon="clock" focused={wheelOpen}>
        <Tap
          aria-label={`${label}, ${shown}`}
          onPress={Platform.OS === "android" ? openDialogs : () => setWheelOpen(!wheelOpen)}
          style={{ flex: 1 }}
        >
          <Words>{shown}</Words>
        </Tap>
      </FieldFrame>
      {wheelOpen && (
        <DateTimePicker
          {...common}
          mode="datetime"
          display="spinner"
          // The wheel takes its 12 or 24 hours from the locale alone.
          locale={`${language}@hours=${is24Hour ? "h23" : "h12"}`}
          themeVariant={isDark ? "dark" : "light"}
          onValueChange={(_, date) => onChange(read(date))}
          style={{ alignSelf: "center" }}
        />
      )}
    </View>
  );
}
