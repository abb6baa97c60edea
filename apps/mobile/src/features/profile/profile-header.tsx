import { formatInZone, type Profile, type PublicUser, zoneLabel } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/avatar";
import { RoleBadge } from "@/components/badge";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { sizes, spacing } from "@/constants/theme";
import { useNow } from "@/lib/use-now";

type Props = { person: PublicUser & Pick<Profile, "bio" | "timezone"> };

export function ProfileHeader({ person }: Props): ReactNode {
  const { t } = useTranslation("profile");
  const time = formatInZone(useNow(), person.timezone, t("timePattern"));
  return (
    <Column gap="sm" align="center" style={styles.header}>
      <Avatar user={person} size="hero" />
      <Row justify="center" wrap style={styles.line}>
        <Text role="heading" aria-level={2} variant="title" align="center" style={styles.line}>
          {person.displayName}
        </Text>
        <RoleBadge user={person} />
      </Row>
      {person.bio ? (
        <Text color="secondary" align="center" selectable style={styles.line}>
          {person.bio}
        </Text>
      ) : null}
      {person.role !== "bot" && (
        <Row gap="xs" style={styles.line}>
          <Icon name="globe" size="sm" />
          <Text variant="small" color="secondary" style={styles.zone}>
            {t("zone", { zone: zoneLabel(person.timezone), time })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    width: "100%",
    maxWidth: sizes.narrowContent,
    alignSelf: "center",
    paddingTop: spacing.sm,
  },
  line: { maxWidth: "100%" },
  zone: { flexShrink: 1 },
});
