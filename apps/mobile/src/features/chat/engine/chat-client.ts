import type { ChatSocket } from "@tabletop/api-client";
import type { HistoryPage, HistoryQuery, Message } from "@tabletop/domain";

import type { DeviceStorage } from "../../../lib/stored-state";
import { createHistory, type History } from "./history";
import { createOutbox, type Outbox } from "./outbox";
import { isMessage, type Timeline, withoutListing } from "./timeline";

/** Where recent messages wait out a restart. */
export type Archive = {
  readAll: () => Map<string, Timeline>;
  /** Null forgets the conversation. */
  write: (conversationId: string, timeline: Timeline | null) => void;
};

type Options = {
  userId: string;
  socket: Pick<ChatSocket, "on" | "send">;
  fetchPage: (conversationId: string, query: HistoryQuery) => Promise<HistoryPage>;
  storage: DeviceStorage;
  archive: Archive;
};

export type ChatClient = {
  outbox: Outbox;
  /** A conversation is kept up to date from the first time that it is asked for. */
  history: (conversationId: string) => History;
  /** Sends what is queued and fetches what was missed. */
  resume: () => void;
  /** Returns the function that stops it. */
  start: () => () => void;
};

/** One account's messages, sent and unsent. Knows nothing of React or the platform. */
export function createChatClient(options: Options): ChatClient {
  const { userId, socket, archive, storage } = options;
  const histories = new Map<string, History>();
  const outbox = createOutbox({ userId, storage, send: socket.send, onSent: receive });
  let started = false;

  function follow(conversationId: string, saved?: Timeline): History {
    const history = createHistory({
      userId,
      saved,
      isActive: () => started,
      async fetchPage(query) {
        const page = await options.fetchPage(conversationId, query);
        page.items.filter(isMessage).forEach(confirm);
        return page;
      },
    });
    history.store.subscribe(({ timeline, loaded }, previous) => {
      if (started && timeline !== previous.timeline)
        archive.write(conversationId, loaded ? timeline : null);
    });
    histories.set(conversationId, history);
    return history;
  }

  /** Seeing one's own message is as good as its ack. */
  function confirm({ senderId, clientId }: Message): void {
    if (started && senderId === userId) outbox.remove(clientId);
  }

  function receive(message: Message): void {
    histories.get(message.conversationId)?.receive(message);
    confirm(message);
  }

  function resume(): void {
    outbox.flush();
    for (const history of histories.values()) history.catchUp();
  }

  function start(): () => void {
    started = true;
    const subscriptions = [
      outbox.start(),
      socket.on("connect", resume),
      socket.on("message:new", receive),
      socket.on("message:hidden", ({ conversationId, messageId, hidden }) =>
        histories.get(conversationId)?.setHidden(messageId, hidden),
      ),
      // A removed member is refused, and that empties their copy.
      socket.on("conversation:update", ({ conversationId }) =>
        histories.get(conversationId)?.refresh(),
      ),
      socket.on("listing:hidden", ({ listingId, hidden }) => {
        for (const history of histories.values()) {
          if (hidden) history.edit((timeline) => withoutListing(timeline, listingId));
          else if (history.store.getState().timeline.some((entry) => "help" in entry))
            history.refresh();
        }
      }),
    ];
    return () => {
      started = false;
      for (const stop of subscriptions) stop();
    };
  }

  for (const [conversationId, saved] of archive.readAll()) follow(conversationId, saved);
  return { outbox, resume, start, history: (id) => histories.get(id) ?? follow(id) };
}
