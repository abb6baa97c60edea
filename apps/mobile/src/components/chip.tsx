import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function Chip({ label }: { label: string }): ReactNode {
  return (
    <Row style={styles.chip}>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

type SelectableProps = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** "radio" for one of several; "button" where it opens something. */
  role?: "checkbox" | "radio" | "button";
  icon?: IconName;
  disabled?: boolean;
  /** A fuller name, where the label alone is ambiguous. */
  "aria-label"?: string;
};

export function SelectableChip({
  label,
  selected,
  onPress,
  role = "checkbox",
  icon,
  disabled,
  "aria-label": name,
}: SelectableProps): ReactNode {
  const color = selected ? "accent" : "text";
  const shownIcon = icon ?? (selected ? "check" : undefined);
  return (
    <Touchable
      role={role}
      aria-label={name}
      aria-checked={role === "button" ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, styles.selectable, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size="sm" color={color} weight="bold" />}
        <Text variant="smallStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  target: { justifyContent: "center", maxWidth: "100%" },
  selectable: {
    minHeight: 34,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
