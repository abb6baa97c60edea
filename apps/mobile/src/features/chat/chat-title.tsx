import type { Conversation } from "@tabletop/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RoleBadge } from "@/components/badge";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/constants/theme";

import { ConversationAvatar, usePartner } from "./conversation-avatar";
import { PartySheet } from "./party-sheet";

/** Opens a party's details or a person's profile. The bot has neither. */
export function ChatTitle({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation("chat");
  const { title, members, pinned } = conversation;
  const partner = usePartner(conversation);
  const [showsParty, setShowsParty] = useState(false);

  const content = (
    <>
      <ConversationAvatar conversation={conversation} size="sm" />
      <Column grow gap="none">
        <Row>
          <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {title}
          </Text>
          {partner && <RoleBadge user={partner} />}
        </Row>
        {(pinned || !partner) && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {pinned ? t("header.bot") : t("header.members", { count: members.length })}
          </Text>
        )}
      </Column>
    </>
  );
  if (pinned) return <View style={styles.title}>{content}</View>;
  return (
    <>
      <Touchable
        onPress={() => (partner ? router.push(`/users/${partner.id}`) : setShowsParty(true))}
        style={styles.title}
      >
        {content}
        <View role="img" aria-label={t(partner ? "message.profile" : "header.openParty")}>
          <Icon name={partner ? "caretRight" : "users"} />
        </View>
      </Touchable>
      {showsParty && <PartySheet party={conversation} onClose={() => setShowsParty(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.md },
  name: { flexShrink: 1 },
});
