import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radii, spacing, type Tone, tones } from "@/constants/theme";

import { useAnnouncement } from "./field";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

const ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "checkCircle",
  warning: "warningCircle",
  danger: "warningCircle",
};

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions, shown under the text. */
  children?: ReactNode;
};

export function Banner({ message, title, tone = "accent", icon, children }: Props): ReactNode {
  const { color, fill } = tones[tone];
  useAnnouncement(message);
  return (
    <Column style={[styles.banner, { backgroundColor: fill }]}>
      <Row align="flex-start" role={tone === "danger" ? "alert" : "status"} aria-live="polite">
        <Icon name={icon ?? ICONS[tone]} color={color} weight="fill" />
        <Column gap="xxs" grow>
          {title ? (
            <Text variant="smallStrong" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
});
