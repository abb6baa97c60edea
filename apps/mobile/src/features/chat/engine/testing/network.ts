import { sampleMessage, sampleUser } from "@tabletop/api-client/fakes";
import { ApiError, limits } from "@tabletop/domain";

import { createChatClient } from "../chat-client";

export const conversationId = "party";

/** One device's disk. */
export function createDevice() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

/**
 * A server with one conversation, and a wire to it. Requests, answers and events all wait in
 * `packets` until a test delivers, repeats or drops them, in any order.
 */
export function createNetwork() {
  const messages = [];
  const packets = [];
  const members = [];
  /** Errors that the server answers the next sends with. */
  const refusals = [];

  function broadcast(event, payload) {
    for (const member of members) packets.push({ deliver: () => member.emit(event, payload) });
  }

  function store(sender, input) {
    const held = messages.find(
      ({ senderId, clientId }) => senderId === sender.id && clientId === input.clientId,
    );
    if (held) return { ...held };
    const message = sampleMessage({ conversationId, ...input, sender, seq: messages.length + 1 });
    messages.push({ ...message });
    broadcast("message:new", message);
    return message;
  }

  function seenBy(user) {
    return messages.map(({ ...message }) =>
      message.hidden && message.senderId !== user.id
        ? { id: message.id, seq: message.seq, hidden: true }
        : message,
    );
  }

  function page(user, { before = Infinity, after, limit = limits.historyPageSize }) {
    const all = seenBy(user);
    return {
      items:
        after === undefined
          ? all.filter(({ seq }) => seq < before).slice(-limit)
          : all.slice(after, after + limit),
      hiddenSeqs: messages.filter(({ hidden }) => hidden).map(({ seq }) => seq),
    };
  }

  function call(answer) {
    return new Promise((resolve, reject) => {
      const drop = () => reject(new ApiError("unreachable"));
      function deliver() {
        try {
          const result = answer();
          packets.push({ drop, deliver: () => resolve(result) });
        } catch (error) {
          packets.push({ drop, deliver: () => reject(error) });
        }
      }
      packets.push({ drop, deliver });
    });
  }

  /** Opens the app as that user. */
  function join(user = sampleUser(), device = createDevice(), saved = new Map()) {
    const listeners = new Map();
    const client = createChatClient({
      userId: user.id,
      storage: device,
      archive: {
        readAll: () => saved,
        write: (id, timeline) => (timeline ? saved.set(id, timeline) : saved.delete(id)),
      },
      fetchPage: (_id, query) =>
        call(() => {
          if (member.removed) throw new ApiError("not_found");
          return page(user, query);
        }),
      socket: {
        on(event, listener) {
          listeners.set(event, listener);
          return () => listeners.delete(event);
        },
        send: (input) =>
          call(() => {
            if (refusals.length > 0) throw refusals.shift();
            return store(user, input);
          }),
      },
    });
    const history = client.history(conversationId);
    const member = {
      user,
      device,
      saved,
      history,
      removed: false,
      outbox: client.outbox,
      quit: client.start(),
      emit: (event, payload) => listeners.get(event)?.(payload),
      say: (body) => client.outbox.add({ conversationId, clientId: body, body, createdAt: "" }),
      timeline: () => history.store.getState().timeline,
      queue: () => client.outbox.store.getState().queue,
    };
    members.push(member);
    history.refresh();
    return member;
  }

  return {
    messages,
    packets,
    refusals,
    join,
    seenBy,
    post: (body) => store(sampleUser(), { body, clientId: body }),
    setHidden(message, hidden) {
      message.hidden = hidden;
      broadcast("message:hidden", { conversationId, messageId: message.id, hidden });
    },
  };
}
