import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, typography } from "@/constants/theme";

import { Button } from "./button";
import { controlStyles, Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value extends string> = FieldProps & {
  value: Value;
  /** For "none" or "any", include an option whose value is the empty string. */
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const box = [controlStyles.box, !!field.error && controlStyles.invalid];
  const picker = (
    <Picker
      aria-label={field.label}
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.secondary}
      itemStyle={styles.wheelItem}
      style={Platform.select({ web: styles.browserPicker, android: styles.wheelItem })}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== "ios") {
    return (
      <Field {...field}>
        <View style={[box, Platform.OS === "web" && styles.browserBox]}>{picker}</View>
      </Field>
    );
  }

  // The iOS picker is a tall wheel, so it waits in a sheet.
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={chosen}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[box, styles.opener]}
      >
        <Text variant="input" style={styles.chosen}>
          {chosen}
        </Text>
        <Icon name="caretDown" size="sm" />
      </Touchable>
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        {picker}
        <Button label={t("done")} onPress={() => setOpen(false)} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  browserBox: { paddingRight: spacing.sm, justifyContent: "center" },
  browserPicker: {
    ...typography.input,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.control,
    color: colors.text,
    backgroundColor: colors.canvas,
  },
  wheelItem: { color: colors.text },
  opener: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  chosen: { flex: 1 },
});
