import type { Message, MessageInput } from "@tabletop/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createStoredState, type DeviceStorage } from "../../../lib/stored-state";
import { createBackoff, isFinalRefusal } from "./backoff";

export type Unsent = MessageInput & {
  createdAt: string;
  /** Why the server will never take it. */
  refusal?: string;
};

type Queue = { queue: Unsent[] };
type State = Queue & {
  /** The last try failed, and the queue waits for the next. */
  stalled: boolean;
};

export type Outbox = {
  store: StoreApi<State>;
  add: (unsent: Unsent) => void;
  remove: (clientId: string) => void;
  /** Sends what is queued, without waiting out a backoff. */
  flush: () => void;
  /** Nothing is sent before this, or after the function that it returns. */
  start: () => () => void;
};

type Options = {
  userId: string;
  storage: DeviceStorage;
  send: (input: MessageInput) => Promise<Message>;
  onSent: (message: Message) => void;
};

/** One account's unsent messages. They go one at a time, which is what keeps them in order. */
export function createOutbox({ userId, storage, send, onSent }: Options): Outbox {
  const stored = createStoredState<Queue>(storage, `unsent:${userId}`, { queue: [] });
  const store = createStore<State>(() => ({ queue: [], stalled: false }));
  stored.store.subscribe(({ queue }) => store.setState({ queue }));
  const backoff = createBackoff(flush);
  let started = false;
  let sending = false;

  function change(edit: (queue: Unsent[]) => Unsent[]): void {
    stored.change(({ queue }) => ({ queue: edit(queue) }));
  }

  function remove(clientId: string): void {
    if (!store.getState().queue.some((unsent) => unsent.clientId === clientId)) return;
    change((queue) => queue.filter((unsent) => unsent.clientId !== clientId));
  }

  async function deliver(unsent: Unsent): Promise<void> {
    const { conversationId, clientId, body } = unsent;
    try {
      const message = await send({ conversationId, clientId, body });
      // The account's next session owns the stored queue by now.
      if (!started) return;
      onSent(message);
      remove(clientId);
    } catch (error) {
      if (!started || !isFinalRefusal(error)) throw error;
      const refused = { ...unsent, refusal: error.message };
      change((queue) => queue.map((held) => (held.clientId === clientId ? refused : held)));
    }
  }

  async function drain(): Promise<void> {
    // Another tab may have added to the queue, or sent or discarded some of it.
    await stored.sync();
    if (sending) return;
    sending = true;
    try {
      while (started) {
        const next = store.getState().queue.find(({ refusal }) => !refusal);
        if (next) await deliver(next);
        backoff.reset();
        if (started && store.getState().stalled) store.setState({ stalled: false });
        if (!next) return;
      }
    } catch (error) {
      if (!started) return;
      if (!store.getState().stalled) store.setState({ stalled: true });
      backoff.retryAfter(error);
    } finally {
      sending = false;
    }
  }

  function flush(): void {
    void drain();
  }

  return {
    store,
    remove,
    flush,
    add(unsent) {
      change((queue) => [...queue, unsent]);
      flush();
    },
    start() {
      started = true;
      flush();
      return () => {
        started = false;
        backoff.reset();
      };
    },
  };
}
