import type { Conversation } from "@tabletop/domain";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { onSocketEvent } from "@/lib/socket";

import { afterHiding, afterMessage, afterRead, followsOn, type Inbox } from "./inbox";

type Patch = (inbox: Inbox) => Inbox;

/** Events that arrived during the fetch under way, whose answer may be older than they are. */
let overtaking: Patch[] = [];

const inboxQuery = queryOptions({
  queryKey: ["conversations"],
  meta: { persist: true },
  async queryFn() {
    overtaking = [];
    const { items } = await api.listConversations();
    return overtaking.reduce((inbox, patch) => patch(inbox), items);
  },
});
const { queryKey } = inboxQuery;

export function useConversations(): UseQueryResult<Inbox> {
  return useQuery(inboxQuery);
}

export function useUnreadTotal(): number {
  const select = (inbox: Inbox): number =>
    inbox.reduce((total, { unreadCount }) => total + unreadCount, 0);
  return useQuery({ ...inboxQuery, select }).data ?? 0;
}

export function findConversation(conversationId: string): Conversation | undefined {
  return queryClient.getQueryData(queryKey)?.find(({ id }) => id === conversationId);
}

export function patchInbox(patch: Patch): void {
  if (queryClient.isFetching({ queryKey })) overtaking.push(patch);
  queryClient.setQueryData(queryKey, (inbox) => inbox && patch(inbox));
}

export function refreshInbox(): void {
  // Invalidating alone would let a first fetch finish with what it had read before.
  void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  void queryClient.invalidateQueries({ queryKey });
}

/** Returns the function that stops it. */
export function keepInboxLive(userId: string): () => void {
  const subscriptions = [
    onSocketEvent("connect", refreshInbox),
    onSocketEvent("conversation:update", refreshInbox),
    onSocketEvent("message:new", (message) => {
      const isNext = followsOn(queryClient.getQueryData(queryKey) ?? [], message);
      patchInbox((inbox) => afterMessage(inbox, message, userId));
      if (!isNext) refreshInbox();
    }),
    onSocketEvent("read:update", ({ conversationId, seq }) => {
      patchInbox((inbox) => afterRead(inbox, conversationId, seq));
      if (findConversation(conversationId)?.unreadCount) refreshInbox();
    }),
    onSocketEvent("message:hidden", ({ messageId, hidden }) => {
      if (hidden) patchInbox((inbox) => afterHiding(inbox, messageId, userId));
      refreshInbox();
    }),
  ];
  return () => subscriptions.forEach((stop) => stop());
}
