import { type Conversation, toOneLine } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { RoleBadge } from "@/components/badge";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { type ColorName, colors, radii, sizes, spacing } from "@/constants/theme";
import { useCurrentUser, useViewerZone } from "@/lib/current-user";
import { unreadLabel } from "@/lib/unread-label";

import { useChat } from "./chat-provider";
import { ConversationAvatar, usePartner } from "./conversation-avatar";
import { rowTimeLabel } from "./time-labels";

type Preview = { text: string; flag?: { label: string; color: ColorName } };

/** What needs the user most: an unsent message, then unread ones, then their draft. */
function usePreview({
  id,
  kind,
  lastMessage,
  unreadCount,
  readOnly,
  blocked,
}: Conversation): Preview {
  const { t } = useTranslation("chat");
  const me = useCurrentUser();
  const { outbox, drafts } = useChat();
  const draft = useStore(drafts.store, (all) => all[id]?.trim());
  const stuck = useStore(outbox.store, ({ queue, stalled }) =>
    queue.find(({ conversationId, refusal }) => conversationId === id && (stalled || refusal)),
  );

  if (stuck) return { text: stuck.body, flag: { label: t("inbox.unsent"), color: "danger" } };
  if (draft && !unreadCount && !readOnly && !blocked)
    return { text: draft, flag: { label: t("inbox.draft"), color: "warning" } };
  if (!lastMessage) return { text: t("inbox.nothingYet") };
  const { body, hidden, sender } = lastMessage;
  if (hidden) return { text: t("inbox.hidden") };
  if (sender.id === me.id) return { text: t("said", { name: t("you"), body }) };
  return { text: kind === "party" && body ? t("said", { name: sender.displayName, body }) : body };
}

type Props = { conversation: Conversation; now: number };

export function ConversationRow({ conversation, now }: Props): ReactNode {
  const { t } = useTranslation("chat");
  const { id, title, pinned, unreadCount, lastMessage, createdAt } = conversation;
  const partner = usePartner(conversation);
  const { text, flag } = usePreview(conversation);
  const preview = toOneLine(text);
  const time = rowTimeLabel(lastMessage?.createdAt ?? createdAt, now, useViewerZone());
  const unread = unreadCount > 0;

  return (
    <Touchable
      onPress={() => router.navigate(`/chat/${id}`)}
      style={[styles.row, pinned && styles.pinned]}
    >
      <ConversationAvatar conversation={conversation} size="lg" />
      <Column gap="xxs" grow>
        <Row>
          <Row grow>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {partner && <RoleBadge user={partner} />}
          </Row>
          <Text variant="caption" color="secondary" style={styles.whole}>
            {time}
          </Text>
        </Row>
        <Row>
          {flag && (
            <Text variant="smallStrong" color={flag.color} style={styles.whole}>
              {flag.label}
            </Text>
          )}
          <Text
            variant="small"
            color={unread ? "text" : "secondary"}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          {pinned && (
            <View role="img" aria-label={t("inbox.pinned")}>
              <Icon name="pushPin" size="sm" weight="fill" />
            </View>
          )}
          {unread && (
            <View
              role="img"
              aria-label={t("inbox.unread", { count: unreadCount })}
              style={styles.count}
            >
              <Text variant="captionStrong" color="onFill" align="center">
                {unreadLabel(unreadCount)}
              </Text>
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pinned: { backgroundColor: colors.card },
  title: { flexShrink: 1 },
  preview: { flex: 1 },
  whole: { flexShrink: 0 },
  count: {
    minWidth: sizes.icon.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
});
