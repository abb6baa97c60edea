import { randomUUID } from "node:crypto";

import type { ErrorCode, Help, Message, MessageInput } from "@tabletop/domain";

import { nowIso, type Context } from "../../context";
import type { StoredHelp } from "../../database/schema";
import type { Delivery } from "../../realtime/realtime";
import { botId } from "../users/public-user";
import { publicHelp } from "./message-views";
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

export type Stored = { outcomes: Outcome[]; deliveries: Delivery[] };

type Entry = { row: StoreRow; help?: Help };

function toStoredHelp({ listings, ...help }: Help, search?: unknown): StoredHelp {
  return { ...help, listingIds: listings.map(({ id }) => id), search };
}

// Spelled out field by field: spreading objects here showed in the profile of a busy server.
function ownRow({ conversationId, senderId, clientId, body, help, loginId }: Draft): StoreRow {
  const stored = help && toStoredHelp(help);
  return {
    id: randomUUID(),
    conversationId,
    senderId,
    clientId,
    body,
    help: stored,
    actorId: senderId,
    actorClientId: clientId,
    loginId,
  };
}

function toEntries(draft: Draft): Entry[] {
  const row = ownRow(draft);
  if (!draft.reply) return [{ row, help: draft.help }];
  const { body, help, search } = draft.reply;
  const reply = {
    id: randomUUID(),
    senderId: botId,
    clientId: randomUUID(),
    body,
    help: toStoredHelp(help, search),
  };
  return [{ row }, { row: { ...row, ...reply }, help }];
}

/** Stores the drafts that may be stored, and says how each fared and what to deliver. */
export async function storeMessages(context: Context, drafts: Draft[]): Promise<Stored> {
  const createdAt = nowIso(context);
  const entries = drafts.flatMap(toEntries);
  const results = await runStoreStatement(
    context.db,
    entries.map(({ row }) => row),
    createdAt,
  );

  const stored: Stored = { outcomes: [], deliveries: [] };
  for (const [index, { row, help }] of entries.entries()) {
    const result = results[index] ?? { verdict: "server_error" };
    const isReply = row.clientId !== row.actorClientId;
    if (result.verdict !== "stored") {
      if (!isReply) stored.outcomes.push(result.verdict);
      continue;
    }
    const { id, conversationId, senderId, clientId, body } = row;
    const { seq, sender, memberIds } = result;
    const message: Message = {
      id,
      conversationId,
      seq,
      senderId,
      sender,
      clientId,
      body,
      hidden: false,
      createdAt,
    };
    if (help) message.help = publicHelp(help);
    stored.deliveries.push({ to: memberIds, event: "message:new", payload: [message] });
    if (!isReply) stored.outcomes.push(message);
  }
  return stored;
}

/** Stores and delivers messages that the bot sends unasked, as part of their cause's transaction. */
export async function postMessages(tx: Context, drafts: Draft[]): Promise<void> {
  const { deliveries } = await storeMessages(tx, drafts);
  tx.afterCommit(() => tx.realtime.deliver(deliveries));
}
