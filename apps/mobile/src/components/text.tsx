import type { ReactNode } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";

import { type ColorName, colors, typography } from "@/constants/theme";

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle["textAlign"];
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      {...props}
      // Without `minWidth`, a browser lets one long word push its row off the screen.
      style={[typography[variant], { color: colors[color], textAlign: align, minWidth: 0 }, style]}
    />
  );
}
