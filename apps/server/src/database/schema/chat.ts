import { conversationKinds, type Help } from "@tabletop/domain";
import { sql } from "drizzle-orm";
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { bytes, instant, randomId } from "./columns";
import { listings } from "./listings";
import { userReference, users } from "./users";

export const conversations = pgTable(
  "conversations",
  {
    id: randomId(),
    kind: text({ enum: conversationKinds }).notNull(),
    listingId: uuid()
      .unique()
      .references(() => listings.id),
    /** The two people of a direct conversation, the lower id first. */
    firstUserId: uuid().references(() => users.id),
    secondUserId: uuid().references(() => users.id),
    readOnly: boolean().notNull().default(false),
    lastSeq: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("conversations_one_per_pair").on(table.firstUserId, table.secondUserId),
    check("conversations_pair_in_order", sql`first_user_id < second_user_id`),
  ],
);

const conversationReference = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: "cascade" });

export const memberships = pgTable(
  "memberships",
  {
    conversationId: conversationReference(),
    userId: userReference(),
    lastReadSeq: integer().notNull().default(0),
    lastReadAt: instant().notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ],
);

/** Cards are kept as ids and read fresh. `search` is the bot's own note for a follow-up. */
export type StoredHelp = Omit<Help, "listings"> & { listingIds: string[]; search?: unknown };

export const messages = pgTable(
  "messages",
  {
    id: randomId(),
    conversationId: conversationReference(),
    seq: integer().notNull(),
    senderId: userReference(),
    clientId: uuid().notNull(),
    body: text().notNull(),
    help: jsonb().$type<StoredHelp>(),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("messages_in_order").on(table.conversationId, table.seq),
    unique("messages_sent_once").on(table.senderId, table.clientId),
    index("messages_hidden_by_conversation")
      .on(table.conversationId, table.seq)
      .where(sql`hidden`),
    index("messages_hidden_by_sender")
      .on(table.senderId)
      .where(sql`hidden`),
  ],
);

/** Where Socket.IO's PostgreSQL adapter parks events too large for NOTIFY. The adapter names the columns. */
export const socketIoAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytes(),
});
