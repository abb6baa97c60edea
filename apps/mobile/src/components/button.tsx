import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, spacing } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  solid: { fill: colors.accent, color: "onFill" },
  secondary: { fill: colors.highlight, color: "text" },
  ghost: { fill: colors.transparent, color: "accent" },
  danger: { fill: colors.dangerTint, color: "danger" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where the label alone is ambiguous. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "solid",
  icon,
  busy = false,
  disabled = false,
  "aria-label": name,
  style,
}: ButtonProps): ReactNode {
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill },
        variant === "secondary" && styles.outlined,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon name={icon} color={color} weight="bold" size="sm" />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.line },
  label: { flexShrink: 1 },
});
