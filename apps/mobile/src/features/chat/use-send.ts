import { toIso } from "@tabletop/domain";
import { getRandomBytes } from "expo-crypto";
import { v4 as uuid } from "uuid";

import { requireVerified } from "@/lib/verify-prompt";

import { useChat } from "./chat-provider";

/** Queues a message, which shows at once and leaves when it can. */
export function useSend(conversationId: string): (body: string) => void {
  const { outbox } = useChat();
  return (body) => {
    if (!requireVerified()) return;
    const clientId = uuid({ random: getRandomBytes(16) });
    outbox.add({ conversationId, clientId, body, createdAt: toIso(Date.now()) });
  };
}
