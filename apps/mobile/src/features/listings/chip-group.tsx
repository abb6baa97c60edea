import type { ReactNode } from "react";

import { Row } from "@/components/stack";

type Props = { label: string; role?: "group" | "radiogroup"; children: ReactNode };

export function ChipGroup({ label, role = "group", children }: Props): ReactNode {
  return (
    // A chip's touch target already keeps the rows apart.
    <Row role={role} aria-label={label} wrap rowGap="none">
      {children}
    </Row>
  );
}
