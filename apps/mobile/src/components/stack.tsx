import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

type Gap = keyof typeof spacing;

type Props = ViewProps & {
  gap?: Gap;
  /** Between the lines of a row that wraps, where that differs from `gap`. */
  rowGap?: Gap;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
};

export function Column({
  gap = "md",
  rowGap = gap,
  align,
  justify,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const layout = { alignItems: align, justifyContent: justify };
  return (
    <View
      {...props}
      style={[columnGaps[gap], rowGaps[rowGap], layout, grow && styles.grow, style]}
    />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** In a browser an inline gap would win over one from the caller's style sheet. */
function gapStyles(property: "rowGap" | "columnGap"): Record<string, ViewStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(spacing).map(([name, size]) => [name, { [property]: size }])),
  );
}

const rowGaps = gapStyles("rowGap");
const columnGaps = gapStyles("columnGap");

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
