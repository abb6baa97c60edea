import AsyncStorage from "@react-native-async-storage/async-storage";
import { ApiError, type Message, type MessageInput } from "@tabletop/domain";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
} from "react";

import { api } from "@/lib/api";
import { isOnline, onReconnect } from "@/lib/connectivity";
import { useCurrentUser } from "@/lib/current-user";
import { onForeground } from "@/lib/foreground";
import { onAccountChange } from "@/lib/session";
import { getSocket, onSocketEvent } from "@/lib/socket";

import { archive } from "./archive";
import { createDrafts, type Drafts } from "./drafts";
import { type ChatClient, createChatClient } from "./engine/chat-client";
import { keepInboxLive, refreshInbox } from "./use-conversations";

type Chat = ChatClient & { drafts: Drafts };

const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = use(ChatContext);
  if (!chat) throw new Error("useChat is for the signed-in routes only");
  return chat;
}

async function send(input: MessageInput): Promise<Message> {
  const socket = getSocket();
  if (!socket || !isOnline()) throw new ApiError("unreachable");
  return socket.send(input);
}

function createChat(userId: string): Chat {
  const client = createChatClient({
    userId,
    archive,
    storage: AsyncStorage,
    socket: { on: onSocketEvent, send },
    fetchPage: (id, query) => api.getHistory({ id, query }),
  });
  return { ...client, drafts: createDrafts(userId) };
}

/** Runs the signed-in account's chat, whichever screen is open. */
export function ChatProvider({ children }: PropsWithChildren): ReactNode {
  const userId = useCurrentUser().id;
  const chat = useMemo(() => createChat(userId), [userId]);

  useEffect(() => {
    const subscriptions = [
      chat.start(),
      keepInboxLive(userId),
      onReconnect(chat.resume),
      onForeground(chat.resume),
      onForeground(refreshInbox),
      // Sooner than the next render, so that nothing is sent or stored under another login.
      onAccountChange(stop),
    ];
    function stop(): void {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    }
    return stop;
  }, [chat, userId]);

  return <ChatContext value={chat}>{children}</ChatContext>;
}
