import { FlashList } from "@shopify/flash-list";
import { router, useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCell } from "@/components/list-cell";
import { EmptyState, QueryState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { useNow } from "@/lib/use-now";

import { ConversationRow } from "./conversation-row";
import { refreshInbox, useConversations } from "./use-conversations";

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const conversations = useConversations();
  const now = useNow();
  useFocusEffect(refreshInbox);

  return (
    <Screen tab title={t("tabs.messages")}>
      {conversations.data ? (
        <FlashList
          data={conversations.data}
          keyExtractor={({ id }) => id}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => <ConversationRow conversation={item} now={now} />}
          // The list must not scroll along with a row that moves to the top.
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={conversations.data.every(({ pinned }) => pinned) ? NoParty : null}
        />
      ) : (
        <QueryState query={conversations} />
      )}
    </Screen>
  );
}

function NoParty(): ReactNode {
  const { t } = useTranslation("chat");
  return (
    <EmptyState
      icon="chatsCircle"
      title={t("inbox.aloneTitle")}
      hint={t("inbox.aloneHint")}
      action={{ label: t("inbox.browse"), onPress: () => router.navigate("/") }}
    />
  );
}
