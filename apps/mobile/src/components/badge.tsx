import type { PublicUser } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii, spacing, type Tone, tones } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: Props): ReactNode {
  const { color, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size="sm" color={color} weight="fill" />}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function RoleBadge({ user }: { user: Pick<PublicUser, "role"> }): ReactNode {
  const { t } = useTranslation();
  if (user.role === "user") return null;
  return <Badge label={t(`role.${user.role}`)} tone={user.role === "bot" ? "accent" : "warning"} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
