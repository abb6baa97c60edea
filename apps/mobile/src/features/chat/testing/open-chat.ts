import { sampleConversation, sampleMessage, sampleUser } from "@tabletop/api-client/fakes";
import { act } from "@testing-library/react-native";

import { fill, pass, press, renderApp } from "@/testing/render-app";

export const me = sampleUser();
export const marta = sampleUser({ displayName: "Marta" });

export async function say(text) {
  await fill("Message", text);
  await press("Send");
}

/** The counts and preview that the server works out from the messages. */
function summarised(conversation, { messages, me: viewer }) {
  const visible = messages.filter(({ hidden, senderId }) => !hidden || senderId === viewer.id);
  const unread = visible.filter(
    ({ seq, senderId }) => seq > conversation.lastReadSeq && senderId !== viewer.id,
  );
  return {
    ...conversation,
    lastSeq: messages.length,
    lastMessage: visible.at(-1) ?? null,
    unreadCount: unread.length,
  };
}

/** The app with one conversation, in which `other` has said `bodies`. Opens it unless `at` is given. */
export async function openChat({ at, conversation, other = marta, bodies = [], ...world } = {}) {
  const chat = sampleConversation({ members: [other, me], gmId: marta.id, ...conversation });
  const from = (body, seq, changes) =>
    sampleMessage({ conversationId: chat.id, sender: other, body, seq, ...changes });
  const app = await renderApp(at ?? `/chat/${chat.id}`, {
    me: { ...me },
    conversations: [chat],
    messages: bodies.map((body, index) => from(body, index + 1)),
    ...world,
    prepare: (fakes) => {
      fakes.routes.handlers.listConversations = () => ({
        items: fakes.world.conversations.map((held) => summarised(held, fakes.world)),
      });
    },
  });
  await pass(100);

  async function emit(event, payload) {
    await act(async () => app.socket.emit(event, structuredClone(payload)));
    await pass(100);
  }

  return {
    ...app,
    id: chat.id,
    emit,
    arrive(body, changes) {
      const message = from(body, app.world.messages.length + 1, changes);
      app.world.messages.push(message);
      return emit("message:new", message);
    },
    setHidden(seq, hidden) {
      const message = { ...app.world.messages[seq - 1], hidden };
      app.world.messages[seq - 1] = message;
      return emit("message:hidden", { conversationId: chat.id, messageId: message.id, hidden });
    },
  };
}
