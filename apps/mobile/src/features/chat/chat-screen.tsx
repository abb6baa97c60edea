import type { Conversation } from "@tabletop/domain";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { QueryState } from "@/components/list-states";
import { KeyboardScreen, Screen } from "@/components/screen";
import { useOnline } from "@/lib/connectivity";
import { useCurrentUser } from "@/lib/current-user";

import { useChat } from "./chat-provider";
import { ChatTitle } from "./chat-title";
import { ClosedNotice, closedReason } from "./closed-notice";
import { Composer } from "./composer";
import { isFinalRefusal } from "./engine/backoff";
import { unbrokenEnd } from "./engine/timeline";
import { toLines } from "./lines";
import { MessageList } from "./message-list";
import { NotAMember } from "./not-a-member";
import { refreshInbox, useConversations } from "./use-conversations";
import { useMarkRead } from "./use-mark-read";

/** Party, direct and bot conversations alike. */
export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useChat().history(id);
  const isRefused = useStore(history.store, ({ error }) => isFinalRefusal(error));
  const conversations = useConversations();
  const conversation = conversations.data?.find((candidate) => candidate.id === id);

  useFocusEffect(
    useCallback(() => {
      history.refresh();
      refreshInbox();
    }, [history]),
  );
  useEffect(() => history.trim, [history]);

  if (conversation && !isRefused) return <Chat key={id} conversation={conversation} />;
  return (
    <Screen title={t("tabs.messages")} backTo="/messages">
      {isRefused ? <NotAMember conversationId={id} /> : <QueryState query={conversations} />}
    </Screen>
  );
}

function Chat({ conversation }: { conversation: Conversation }): ReactNode {
  const me = useCurrentUser();
  const online = useOnline();
  const chat = useChat();
  const history = chat.history(conversation.id);
  const { timeline, loaded, error } = useStore(history.store);
  const queue = useStore(chat.outbox.store, (state) => state.queue);
  const unsent = queue.filter(({ conversationId }) => conversationId === conversation.id);
  const closed = closedReason(conversation, me);
  useMarkRead(conversation, loaded ? unbrokenEnd(timeline) : 0);

  return (
    <KeyboardScreen title={<ChatTitle conversation={conversation} />} backTo="/messages">
      {loaded || unsent.length > 0 ? (
        <MessageList conversation={conversation} {...toLines(timeline, unsent, me)} />
      ) : (
        <QueryState query={{ error, isPaused: !online, refetch: async () => history.refresh() }} />
      )}
      {closed ? <ClosedNotice reason={closed} /> : <Composer conversation={conversation} />}
    </KeyboardScreen>
  );
}
