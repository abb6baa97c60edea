import type { CSSProperties, ReactNode } from "react";

import { browserFont, colors, radii, sizes, spacing, typography } from "@/constants/theme";

import type { ClockInputProps } from "./clock-input";

/** The browser's own picker. It gives an empty value while only partly filled in. */
export function ClockInput({ mode, label, value, invalid, onChange }: ClockInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...box, border: `1px solid ${invalid ? colors.danger : colors.outline}` }}
    />
  );
}

const box: CSSProperties = {
  ...typography.input,
  fontFamily: browserFont,
  boxSizing: "border-box",
  width: "100%",
  minHeight: sizes.field,
  paddingInline: spacing.md,
  borderRadius: radii.control,
  color: colors.text,
  colorScheme: "dark",
  backgroundColor: colors.canvas,
};
