import type { ReactNode } from "react";

import { Column, Row } from "./stack";
import { Text } from "./text";

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <Row>
      <Column grow>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}
