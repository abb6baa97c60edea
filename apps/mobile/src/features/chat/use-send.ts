import { toIso } from "@tabletop/domain";

import { newClientId } from "@/lib/client-id";
import { requireVerified } from "@/lib/verify-prompt";

import { useChat } from "./chat-provider";

/** Queues a message, which shows at once and leaves when it can. */
export function useSend(conversationId: string): (body: string) => void {
  const { outbox } = useChat();
  return (body) => {
    if (!requireVerified()) return;
    const clientId = newClientId();
    outbox.add({ conversationId, clientId, body, createdAt: toIso(Date.now()) });
  };
}
