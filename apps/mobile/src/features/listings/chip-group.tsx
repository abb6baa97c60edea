import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/stack";

type Props = { label: string; role?: "group" | "radiogroup"; children: ReactNode };

export function ChipGroup({ label, role = "group", children }: Props): ReactNode {
  return (
    <Row role={role} aria-label={label} wrap style={styles.group}>
      {children}
    </Row>
  );
}

// A chip's touch target already keeps the rows apart.
const styles = StyleSheet.create({ group: { rowGap: 0 } });
