import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "@/constants/theme";

import { Column } from "./stack";

type Props = ComponentProps<typeof Column> & {
  /** For a card of rows, which bring their own padding. */
  flush?: boolean;
};

export function Card({ flush = false, style, ...props }: Props): ReactNode {
  return (
    <Column
      gap={flush ? "none" : "md"}
      {...props}
      style={[styles.card, flush && styles.flush, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  flush: { padding: 0, overflow: "hidden" },
});
