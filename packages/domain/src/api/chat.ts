import * as z from "zod";

import { helpTopics } from "../help-topics";
import { limits } from "../limits";
import { wording } from "../wording";
import type { ErrorBody } from "./errors";
import { id, maxPosition, numeral, paragraph, wholeNumber } from "./fields";
import { listing } from "./listings";
import { publicUser } from "./users";

const helpButton = z.discriminatedUnion("kind", [
  /** Opens a screen; `path` is the app's own address, query included. */
  z.object({ kind: z.literal("screen"), label: z.string(), path: z.string() }),
  /** Sends `text` as the next question. */
  z.object({ kind: z.literal("ask"), label: z.string(), text: z.string() }),
  z.object({ kind: z.literal("resend-verification"), label: z.string() }),
]);
export type HelpButton = z.infer<typeof helpButton>;

const help = z.object({
  topic: z.enum([...helpTopics, "menu", "notice"]),
  choices: z.array(z.enum(helpTopics)),
  buttons: z.array(helpButton),
  listings: z.array(listing),
});
export type Help = z.infer<typeof help>;

export const message = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    senderId: z.string(),
    sender: publicUser,
    body: z.string(),
    clientId: z.string(),
    seq: z.number(),
    createdAt: z.string(),
    /** True only in its author's copy; everyone else gets a `HiddenMessage`. */
    hidden: z.boolean(),
    help: help.optional(),
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof message>;

/** Stands in for someone else's hidden message, so that `seq` has no gaps. */
const hiddenMessage = z.object({ id: z.string(), seq: z.number(), hidden: z.literal(true) });
export type HiddenMessage = z.infer<typeof hiddenMessage>;

export const historyPage = z.object({
  items: z.array(z.union([message, hiddenMessage])),
  /** Every hidden message of the conversation, so that a client that was away can drop its copies. */
  hiddenSeqs: z.array(z.number()),
});
export type HistoryPage = z.infer<typeof historyPage>;

export const conversationKinds = ["party", "direct"] as const;

export const conversation = z
  .object({
    id: z.string(),
    kind: z.enum(conversationKinds),
    listingId: z.string().nullable(),
    /** The party's GM. */
    gmId: z.string().nullable(),
    title: z.string(),
    members: z.array(publicUser),
    /** True for the bot's conversation alone. */
    pinned: z.boolean(),
    readOnly: z.boolean(),
    /** Whether either side of a direct conversation has blocked the other. */
    blocked: z.boolean(),
    unreadCount: z.number(),
    lastMessage: message.nullable(),
    lastSeq: z.number(),
    lastReadSeq: z.number(),
    createdAt: z.string(),
  })
  .meta({ id: "Conversation" });
export type Conversation = z.infer<typeof conversation>;

/** The order of the Messages list. */
export function pinnedThenLatest(one: Conversation, other: Conversation): number {
  const activeAt = ({ lastMessage, createdAt }: Conversation): number =>
    Date.parse(lastMessage?.createdAt ?? createdAt);
  return Number(other.pinned) - Number(one.pinned) || activeAt(other) - activeAt(one);
}

const seqRange = { min: 0, max: maxPosition };

export const historyQuery = z
  .object({
    before: numeral("position", seqRange),
    after: numeral("position", seqRange),
    limit: numeral("limit", { min: 1, max: limits.historyPageMax }),
  })
  .partial()
  .refine(({ before, after }) => before === undefined || after === undefined, {
    error: wording("problem", "beforeAndAfter"),
    path: ["before"],
  });
export type HistoryQuery = z.infer<typeof historyQuery>;

export const directInput = z.object({ userId: id });
export const readInput = z.object({ seq: wholeNumber("position", seqRange) });

export const messageInput = z.object({
  conversationId: id,
  clientId: id,
  body: paragraph("message", limits.message),
});
export type MessageInput = z.infer<typeof messageInput>;

export type SendAck = { ok: true; message: Message } | { ok: false; error: ErrorBody };

export type ClientEvents = {
  "message:send": (input: MessageInput, ack: (result: SendAck) => void) => void;
};

export type ServerEvents = {
  "message:new": (message: Message) => void;
  "message:hidden": (change: {
    conversationId: string;
    messageId: string;
    hidden: boolean;
  }) => void;
  "read:update": (change: { conversationId: string; userId: string; seq: number }) => void;
  "application:update": (change: { listingId: string }) => void;
  "conversation:update": (change: { conversationId: string }) => void;
  /** To everyone, when a moderator hides it or its GM asks to be deleted, so that cached pages drop it. */
  "listing:hidden": (change: { listingId: string; hidden: boolean }) => void;
  /** To one user's devices, when their own account changes: verified, a frame, a reset. */
  "account:update": () => void;
};
