import { type Message, toOneLine, type User } from "@tabletop/domain";

import { findConversation } from "@/features/chat/use-conversations";
import { i18n } from "@/lib/i18n";
import { useSession } from "@/lib/session";
import { onSocketEvent } from "@/lib/socket";

import type { PushGateway, PushNotification } from "./push-gateway";

/** The server sends the bot's notices only to those who want them. */
function isWanted({ senderId, help }: Message, user: User | null): boolean {
  return !!user && senderId !== user.id && (user.notifyMessages || help?.topic === "notice");
}

function toNotification({ conversationId, sender, body }: Message): PushNotification {
  const name = sender.displayName;
  const conversation = findConversation(conversationId);
  const title =
    conversation?.kind === "party"
      ? i18n.t("notifications:inParty", { name, party: conversation.title })
      : name;
  return { conversationId, title, body: toOneLine(body) };
}

/** Raises notifications from the open socket, so nothing arrives while the app is closed. */
export const localPushGateway: PushGateway = {
  register: async () => null,
  onReceive(listener) {
    const latestSeqs = new Map<string, number>();
    return onSocketEvent("message:new", (message) => {
      if (message.seq <= (latestSeqs.get(message.conversationId) ?? 0)) return;
      latestSeqs.set(message.conversationId, message.seq);
      if (isWanted(message, useSession.getState().user)) listener(toNotification(message));
    });
  },
};
