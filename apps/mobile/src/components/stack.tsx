import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
};

export function Column({ gap = "md", align, justify, grow, style, ...props }: Props): ReactNode {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
    />
  );
}
