import type { Character } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, radii, spacing } from "@/constants/theme";
import { useCurrentUser } from "@/lib/current-user";

import { classLine, statList } from "./character-facts";
import { Portrait } from "./portrait";

type Props = { character: Character; onPress?: () => void };

export function CharacterCard({ character, onPress }: Props): ReactNode {
  const classes = classLine(character);
  const card = (
    <Card style={styles.card}>
      <Row gap="md">
        <Portrait character={character} size="xl" />
        <Column gap="xxs" grow>
          <Text variant="bodyStrong" numberOfLines={3}>
            {character.name}
          </Text>
          {classes ? (
            <Text variant="small" color="secondary">
              {classes}
            </Text>
          ) : null}
          <SourceBadge character={character} />
        </Column>
        {onPress && <Icon name="caretRight" size="sm" />}
      </Row>
      <Stats character={character} />
    </Card>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}

/** Trouble with a sheet is its owner's business. */
function SourceBadge({ character: { source, syncStatus, ownerId } }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const status = ownerId === useCurrentUser().id ? syncStatus : "ok";
  if (source === "manual") return null;
  return (
    <Row style={styles.badge}>
      <Badge
        label={t(`badge.${status}`)}
        icon={status === "ok" ? "link" : "warningCircle"}
        tone={status === "ok" ? "neutral" : "warning"}
      />
    </Row>
  );
}

function Stats({ character }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const stats = statList(character);
  if (stats.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {stats.map(([ability, score]) => (
        <Column
          key={ability}
          accessible
          role="group"
          aria-label={t("stat", { ability: t(`ability.${ability}`), score })}
          gap="xxs"
          align="center"
          style={styles.stat}
        >
          <Text variant="caption" color="secondary">
            {t(`abilityShort.${ability}`)}
          </Text>
          <Text variant="bodyStrong">{score}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  badge: { marginTop: spacing.xxs },
  stat: {
    flexGrow: 1,
    minWidth: "14%",
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.canvas,
  },
});
