import { randomUUID } from "node:crypto";

import type { ErrorCode, Help, Message, MessageInput } from "@tabletop/domain";

import { nowIso, type Context } from "../../context";
import type { StoredHelp } from "../../database/schema";
import type { Delivery } from "../../realtime/realtime";
import { botId } from "../users/public-user";
import { toMessage } from "./message-views";
import { runStoreStatement, type StoreRow } from "./store-statement";

/** What the bot says. `search` is kept with the message, for a follow-up, and never sent. */
export type BotMessage = { body: string; help: Help; search?: unknown };

export type Draft = MessageInput & {
  senderId: string;
  /** The login that a person sends from; null for the bot. */
  loginId: string | null;
  /** Set on the bot's own messages. */
  help?: Help;
  /** The bot's answer, stored if and only if this message is. */
  reply?: BotMessage;
};

export type Outcome = Message | "repeated" | ErrorCode;

function toStoredHelp({ listings, ...help }: Help, search?: unknown): StoredHelp {
  return { ...help, listingIds: listings.map(({ id }) => id), search };
}

function toRows({
  conversationId,
  senderId,
  clientId,
  body,
  help,
  loginId,
  reply,
}: Draft): StoreRow[] {
  const shared = { conversationId, actorId: senderId, actorClientId: clientId, loginId };
  const own = {
    ...shared,
    id: randomUUID(),
    senderId,
    clientId,
    body,
    help: help && toStoredHelp(help),
  };
  if (!reply) return [own];
  const replyHelp = toStoredHelp(reply.help, reply.search);
  return [
    own,
    {
      ...shared,
      id: randomUUID(),
      senderId: botId,
      clientId: randomUUID(),
      body: reply.body,
      help: replyHelp,
    },
  ];
}

/** Stores the drafts that may be stored, delivers them to their members, and says how each fared. */
export async function storeMessages(context: Context, drafts: Draft[]): Promise<Outcome[]> {
  const createdAt = nowIso(context);
  const entries = drafts.flatMap((draft) => toRows(draft).map((row) => ({ draft, row })));
  const results = await runStoreStatement(
    context.db,
    entries.map(({ row }) => row),
    createdAt,
  );

  const outcomes: Outcome[] = [];
  const deliveries: Delivery[] = [];
  for (const [index, { draft, row }] of entries.entries()) {
    const result = results[index] ?? { verdict: "server_error" };
    const isReply = row.clientId !== draft.clientId;
    if (result.verdict !== "stored") {
      if (!isReply) outcomes.push(result.verdict);
      continue;
    }
    const { id, conversationId, senderId, clientId, body, help = null } = row;
    const { seq, sender, memberIds } = result;
    const cards = help
      ? new Map((draft.reply ?? draft).help?.listings.map((card) => [card.id, card]))
      : undefined;
    const message = toMessage(
      { id, conversationId, seq, senderId, sender, clientId, body, help, hidden: false, createdAt },
      cards,
    );
    deliveries.push({ to: memberIds, event: "message:new", payload: [message] });
    if (!isReply) outcomes.push(message);
  }
  context.afterCommit(() => context.realtime.deliver(deliveries));
  return outcomes;
}
