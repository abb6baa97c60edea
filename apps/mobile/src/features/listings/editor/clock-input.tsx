import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatInZone } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { controlStyles } from "@/components/field";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, spacing } from "@/constants/theme";

export type ClockInputProps = {
  mode: "date" | "time";
  label: string;
  /** "2027-01-08" or "19:00". */
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
};

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** The picker runs in UTC, as a plain clock: the phone's own zone rules may be older than ours. */
export function ClockInput({ mode, label, value, invalid, onChange }: ClockInputProps): ReactNode {
  const { t } = useTranslation("listings");
  const reading = new Date(mode === "date" ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
  const box = [controlStyles.box, styles.box, invalid && controlStyles.invalid];
  const picker = {
    mode,
    value: reading,
    timeZoneName: "UTC",
    onValueChange: (_: unknown, picked: Date): void =>
      onChange(formatInZone(picked.getTime(), "UTC", VALUE_PATTERNS[mode])),
  };

  if (Platform.OS === "ios") {
    return (
      <View style={[box, styles.compact]}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  const shown = formatInZone(reading.getTime(), "UTC", t(`timePattern.${mode}`));
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      style={box}
      onPress={() => {
        Keyboard.dismiss();
        DateTimePickerAndroid.open({ ...picker, is24Hour: true });
      }}
    >
      <Text variant="input">{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center", paddingHorizontal: spacing.md },
  compact: { alignItems: "flex-start", paddingHorizontal: spacing.xs },
});
