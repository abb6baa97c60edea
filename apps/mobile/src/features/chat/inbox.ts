import { type Conversation, type Message, pinnedThenLatest } from "@tabletop/domain";

/** The Messages list, kept current between fetches. Every change here is safe to apply twice. */
export type Inbox = Conversation[];

function changed(inbox: Inbox, id: string, change: (held: Conversation) => Conversation): Inbox {
  return inbox.map((conversation) =>
    conversation.id === id ? change(conversation) : conversation,
  );
}

/** Whether counting this message is enough, or others were missed before it. */
export function followsOn(inbox: Inbox, { conversationId, seq }: Message): boolean {
  return inbox.some(({ id, lastSeq }) => id === conversationId && seq <= lastSeq + 1);
}

export function afterMessage(inbox: Inbox, message: Message, userId: string): Inbox {
  return changed(inbox, message.conversationId, (held) => {
    if (message.seq <= held.lastSeq) return held;
    const unread = message.senderId !== userId && message.seq > held.lastReadSeq;
    return {
      ...held,
      lastMessage: message,
      lastSeq: message.seq,
      unreadCount: held.unreadCount + Number(unread),
    };
  }).sort(pinnedThenLatest);
}

export function afterRead(inbox: Inbox, conversationId: string, seq: number): Inbox {
  return changed(inbox, conversationId, (held) => ({
    ...held,
    lastReadSeq: Math.max(held.lastReadSeq, seq),
    unreadCount: Math.min(held.unreadCount, Math.max(0, held.lastSeq - seq)),
  }));
}

/** Only the server knows the line before, so the preview is blank until it answers. */
export function afterHiding(inbox: Inbox, messageId: string, userId: string): Inbox {
  return inbox.map((held) =>
    held.lastMessage?.id === messageId && held.lastMessage.senderId !== userId
      ? { ...held, lastMessage: { ...held.lastMessage, body: "" } }
      : held,
  );
}
