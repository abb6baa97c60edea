import type { PublicUser } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/avatar";
import { Badge, RoleBadge } from "@/components/badge";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, opacity, radii, sizes, spacing } from "@/constants/theme";

import { MessageBody } from "./message-options";

type Props = {
  sender: PublicUser;
  body: string;
  time: string;
  isMine: boolean;
  isGm: boolean;
  isPending: boolean;
  /** The first of several in a row from one sender. */
  startsRun: boolean;
  note: ReactNode;
  attachments: ReactNode;
};

/** For a party, where many people talk. */
export function FlatLayout(props: Props): ReactNode {
  const { sender, body, time, isGm, isPending, startsRun, note } = props;
  const { t } = useTranslation("chat");
  const name = sender.displayName;
  return (
    <Row align="flex-start" style={[styles.flat, startsRun && styles.runStart]}>
      <View style={styles.portrait}>
        {startsRun && (
          <Touchable
            aria-label={t("message.profileOf", { name })}
            onPress={() => router.push(`/users/${sender.id}`)}
          >
            <Avatar user={sender} />
          </Touchable>
        )}
      </View>
      <Column grow align="flex-start" gap="none">
        {startsRun && (
          <Row style={styles.bounded}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {isGm && <Badge label={t("gm")} tone="accent" />}
            <RoleBadge user={sender} />
            <Time label={time} />
          </Row>
        )}
        <MessageBody name={name} body={body} color={isPending ? "secondary" : "text"} />
        <View style={styles.bounded}>{note}</View>
      </Column>
    </Row>
  );
}

/** For two: a person, or the bot. */
export function BubbleLayout(props: Props): ReactNode {
  const { sender, body, time, isMine, isPending, startsRun, note, attachments } = props;
  return (
    <Column gap="sm" style={[styles.bubbles, startsRun && styles.runStart]}>
      <Row align="flex-start">
        {!isMine && (
          <View style={styles.face}>{startsRun && <Avatar user={sender} size="xs" />}</View>
        )}
        <Column grow gap="xxs" align={isMine ? "flex-end" : "flex-start"}>
          <View
            style={[
              styles.bubble,
              isMine ? styles.mine : styles.theirs,
              !!attachments && styles.wide,
              isPending && styles.pending,
            ]}
          >
            <MessageBody name={sender.displayName} body={body} color={isMine ? "onFill" : "text"} />
          </View>
          {!isPending && <Time label={time} />}
          <View style={styles.bounded}>{note}</View>
        </Column>
      </Row>
      {attachments}
    </Column>
  );
}

function Time({ label }: { label: string }): ReactNode {
  return (
    <Text variant="caption" color="secondary" style={styles.time}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  flat: { paddingLeft: spacing.lg, paddingRight: spacing.xxl, paddingVertical: spacing.xxs },
  bubbles: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  runStart: { paddingTop: spacing.md },
  portrait: { width: sizes.target },
  face: { width: sizes.avatar.xs },
  bounded: { maxWidth: "100%" },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  mine: { backgroundColor: colors.accent },
  theirs: { backgroundColor: colors.raised },
  wide: { maxWidth: "100%" },
  pending: { opacity: opacity.pending },
});
