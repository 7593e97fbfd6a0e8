import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SPACE, TEXT_STYLES } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import { FieldFrame } from "./FieldFrame";
import { LineIcon, type IconName } from "./LineIcon";
import { Tap } from "./Tap";
import { Words } from "./Words";

type Props<Value> = {
  label: string;
  icon?: IconName;
  value: Value;
  options: { value: Value; label: string; disabled?: boolean }[];
  onChange: (value: Value) => void;
};

/** The platform's picker, styled as a field. The value is our own text, which wraps where a picker's would clip. */
export function ChoiceField<Value extends string | number>({
  label,
  icon,
  value,
  options,
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const [wheelOpen, setWheelOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const isWheel = Platform.OS === "ios";
  const current = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      // By index, because the web reports every value as a string. iOS lets a disabled row be picked.
      onValueChange={(_, index) => options[index].disabled || onChange(options[index].value)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={isWheel ? undefined : styles.unseen}
      itemStyle={{ color: palette.ink, fontSize: TEXT_STYLES.lead.fontSize }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} enabled={!option.disabled} />
      ))}
    </Picker>
  );
  const shown = (
    <>
      <Words style={styles.value} aria-hidden={!isWheel}>
        {current}
      </Words>
      <LineIcon name={wheelOpen ? "chevronUp" : "chevronDown"} size={18} color={palette.faintInk} />
    </>
  );

  return (
    <View>
      <FieldFrame label={label} icon={icon} focused={focused}>
        {isWheel ? (
          <Tap
            aria-label={`${label}, ${current}`}
            aria-expanded={wheelOpen}
            onPress={() => setWheelOpen(!wheelOpen)}
            style={styles.opener}
          >
            {shown}
          </Tap>
        ) : (
          <>
            {shown}
            <View style={StyleSheet.absoluteFill}>{picker}</View>
          </>
        )}
      </FieldFrame>
      {wheelOpen && picker}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACE.snug },
  opener: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.snug },
  // Not quite 0: Android's screen reader skips a view that is wholly transparent.
  unseen: { width: "100%", height: "100%", opacity: Platform.OS === "android" ? 0.01 : 0, fontSize: 16 },
});
