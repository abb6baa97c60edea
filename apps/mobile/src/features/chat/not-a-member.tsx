import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/card";
import { useAnnouncement } from "@/components/field";
import { EmptyState } from "@/components/list-states";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { spacing } from "@/constants/theme";
import { restartAt } from "@/lib/navigation";

import { useChat } from "./chat-provider";
import { DeliveryNote } from "./delivery-note";

/** All that is left of a conversation: the user's own words that never went out. */
export function NotAMember({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation("chat");
  const queue = useStore(useChat().outbox.store, (state) => state.queue);
  useAnnouncement(t("gone.title"));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column grow role="alert">
        <EmptyState
          icon="signOut"
          title={t("gone.title")}
          hint={t("gone.hint")}
          action={{ label: t("gone.back"), onPress: () => restartAt("/messages") }}
        />
      </Column>
      {queue
        .filter((unsent) => unsent.conversationId === conversationId)
        .map((unsent) => (
          <Card key={unsent.clientId} gap="xs">
            <Text selectable>{unsent.body}</Text>
            <DeliveryNote unsent={unsent} />
          </Card>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
