import {
  messageInput,
  parseInput,
  type Message,
  type MessageInput,
  type SendAck,
} from "@tabletop/domain";
import type { Socket } from "socket.io";

import type { Context } from "../../context";
import { toApiError } from "../../http/failures";
import type { SocketLogin } from "../../realtime/realtime";
import { botId } from "../users/public-user";
import { findDirect } from "./membership";
import { findSent } from "./message-views";
import { createMessageWriter, type MessageWriter } from "./message-writer";
import type { BotMessage } from "./store-messages";

export type Question = { askerId: string; conversationId: string; text: string };
type AnswerQuestion = (context: Context, question: Question) => Promise<BotMessage>;

/** One socket's way of sending. */
function createSender(
  context: Context,
  write: MessageWriter,
  answer: AnswerQuestion,
  login: SocketLogin,
): (input: MessageInput) => Promise<Message> {
  const { userId: senderId, loginId } = login;
  // Looked up now, so that the first message doesn't wait for it. A failure is retried on sending.
  let botConversation: Promise<string | undefined> | undefined = findBotConversation();
  botConversation.catch(() => {});
  let lastQuestion: Promise<unknown> = Promise.resolve();

  function findBotConversation(): Promise<string | undefined> {
    return findDirect(context, senderId, botId).catch((error: unknown) => {
      botConversation = undefined;
      throw error;
    });
  }

  async function ask(input: MessageInput): Promise<Message> {
    const reply = await answer(context, {
      askerId: senderId,
      conversationId: input.conversationId,
      text: input.body,
    });
    return write({ ...input, senderId, loginId, reply });
  }

  return async (input) => {
    try {
      await context.rateLimits.spend("messages", senderId);
    } catch (refusal) {
      // A repeat is acked even when its sender could no longer send it.
      const [sent] = await findSent(context, senderId, input.clientId);
      if (sent) return sent;
      throw refusal;
    }
    botConversation ??= findBotConversation();
    if (input.conversationId !== (await botConversation))
      return write({ ...input, senderId, loginId });
    // One question at a time, because an answer can follow up on the one before.
    const asked = lastQuestion.then(() => ask(input));
    lastQuestion = asked.catch(() => {});
    return asked;
  };
}

/** Serves `message:send`. Returns a function that waits for the sends under way. */
export function serveChat(context: Context, answer: AnswerQuestion): () => Promise<unknown> {
  const write = createMessageWriter(context);
  const underWay = new Set<Promise<void>>();

  context.realtime.io.on("connection", (socket: Socket) => {
    const send = createSender(context, write, answer, socket.data as SocketLogin);

    async function acknowledge(payload: unknown, ack: unknown): Promise<void> {
      let result: SendAck;
      try {
        result = { ok: true, message: await send(parseInput(messageInput, payload)) };
      } catch (error) {
        result = { ok: false, error: toApiError(error, context.log).toJSON() };
      }
      if (typeof ack === "function") (ack as (result: SendAck) => void)(result);
    }

    socket.on("message:send", (...args: unknown[]) => {
      const sending = acknowledge(args[0], args.at(-1)).finally(() => underWay.delete(sending));
      underWay.add(sending);
    });
  });

  return () => Promise.all(underWay);
}
