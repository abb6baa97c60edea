import { roles } from "@tabletop/domain";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { bytes, instant, randomId } from "./columns";

/** Pictures live in the database so that every server has them and one backup holds everything. */
export const images = pgTable("images", {
  id: randomId(),
  content: bytes().notNull(),
});

export const frames = pgTable("frames", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  imageUrl: text().notNull(),
});

export const users = pgTable(
  "users",
  {
    id: randomId(),
    /** Lower case. Null for the bot and for erased accounts, like the password. */
    email: text().unique(),
    passwordHash: text(),
    emailVerified: boolean().notNull().default(false),
    displayName: text().notNull(),
    bio: text().notNull().default(""),
    avatarId: uuid().references(() => images.id, { onDelete: "set null" }),
    timezone: text().notNull(),
    timezoneOverride: text(),
    role: text({ enum: roles }).notNull().default("user"),
    activeFrameId: uuid().references(() => frames.id),
    notifyMessages: boolean().notNull().default(true),
    notifyApplications: boolean().notNull().default(true),
    verificationResentAt: instant(),
    createdAt: instant().notNull(),
    /** Stays set after erasure, so this one column says whether an account is out of view. */
    deletionRequestedAt: instant(),
    erasedAt: instant(),
  },
  (table) => [
    index().on(table.deletionRequestedAt).where(isNotNull(table.deletionRequestedAt)),
    index().on(table.avatarId).where(isNotNull(table.avatarId)),
  ],
);

export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const logins = pgTable(
  "logins",
  {
    id: randomId(),
    tokenHash: text().notNull().unique(),
    userId: userReference(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const mailKinds = ["verify", "reset-password"] as const;

export const mailedTokens = pgTable(
  "mailed_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    kind: text({ enum: mailKinds }).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Holds no address and no link: both are looked up or made when the mail goes out. */
export const mailQueue = pgTable(
  "mail_queue",
  {
    id: randomId(),
    userId: userReference(),
    kind: text({ enum: mailKinds }).notNull(),
    attempts: integer().notNull().default(0),
    createdAt: instant().notNull(),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.userId)],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: userReference(), blockedId: userReference() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

export const frameAwards = pgTable(
  "frame_awards",
  {
    id: randomId(),
    frameId: uuid()
      .notNull()
      .references(() => frames.id),
    userId: userReference(),
    awardedBy: userReference(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    uniqueIndex("frame_awards_held_once")
      .on(table.userId, table.frameId)
      .where(sql`revoked_at is null`),
    index().on(table.userId),
    index().on(table.awardedBy),
  ],
);
