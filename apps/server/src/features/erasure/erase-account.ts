import { liveStatuses, reservedNames } from "@tabletop/domain";
import { and, eq, inArray, or, sql, type SQL } from "drizzle-orm";

import { announce, nowIso, type Context } from "../../context";
import {
  applications,
  blocks,
  characters,
  conversations,
  frameAwards,
  listings,
  mailedTokens,
  mailQueue,
  memberships,
  reports,
  users,
} from "../../database/schema";
import { decide } from "../applications/decisions";
import { findDirect, lockConversations, memberIds } from "../chat/membership";
import { deleteImage } from "../images/image-store";
import { deleteListing } from "../listings/listing-lifecycle";
import { botId } from "../users/public-user";
import type { UserRow } from "../users/user-access";

/** Frees their seats. Every listing is locked first, so that no GM decides meanwhile. */
async function eraseApplications(tx: Context, userId: string): Promise<void> {
  const isTheirs = eq(applications.playerId, userId);
  const isLive = and(isTheirs, inArray(applications.status, liveStatuses));
  const appliedTo = tx.db.select({ id: applications.listingId }).from(applications).where(isLive);
  await tx.db
    .select({ id: listings.id })
    .from(listings)
    .where(inArray(listings.id, appliedTo))
    .orderBy(listings.id)
    .for("no key update");
  for (const { id } of await tx.db.select().from(applications).where(isLive))
    await decide(tx, userId, id, "withdraw");
  await tx.db.update(applications).set({ message: "" }).where(isTheirs);
}

function isJoinedBy(tx: Context, userId: string): SQL {
  const joined = tx.db
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return inArray(conversations.id, joined);
}

async function eraseListings(tx: Context, userId: string): Promise<void> {
  const isTheirs = eq(listings.gmId, userId);
  const theirs = await tx.db.select().from(listings).where(isTheirs).for("no key update");
  // After the listings, as everywhere, and all at once: their parties end here and the rest next.
  await lockConversations(tx, isJoinedBy(tx, userId));
  for (const listing of theirs) {
    // The bot's notice to applicants would write the title somewhere new.
    if (!listing.deletedAt) await deleteListing(tx, listing, { withNotices: false });
  }
  const hasPlayers = sql`${listings.seatsFilled} > 0`;
  await tx.db
    .update(listings)
    .set({
      title: sql`case when ${hasPlayers} then ${listings.title} else '' end`,
      system: "",
      systemKey: "",
      platform: "",
      platformKey: "",
      tones: [],
      gmTimezone: "UTC",
    })
    .where(isTheirs);
}

/** The bot's conversation goes. Those with people stay for the other side to read. */
async function endConversations(tx: Context, userId: string): Promise<void> {
  const withBot = await findDirect(tx, userId, botId);
  if (withBot) await tx.db.delete(conversations).where(eq(conversations.id, withBot));
  const ended = await tx.db
    .update(conversations)
    .set({ readOnly: true })
    .where(and(isJoinedBy(tx, userId), eq(conversations.kind, "direct")))
    .returning({ conversationId: conversations.id });
  for (const change of ended)
    announce(tx, await memberIds(tx, change.conversationId), "conversation:update", change);
}

async function eraseBelongings(tx: Context, { id: userId, avatarId }: UserRow): Promise<void> {
  const { db } = tx;
  const erased = await db.delete(characters).where(eq(characters.ownerId, userId)).returning();
  for (const imageId of [avatarId, ...erased.map(({ artId }) => artId)])
    await deleteImage(tx, imageId);
  await db.update(reports).set({ reason: "" }).where(eq(reports.reporterId, userId));
  await db.delete(frameAwards).where(eq(frameAwards.userId, userId));
  await db.update(frameAwards).set({ reason: "" }).where(eq(frameAwards.awardedBy, userId));
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await db.delete(mailQueue).where(eq(mailQueue.userId, userId));
  await db.delete(mailedTokens).where(eq(mailedTokens.userId, userId));
}

/** Erases a locked account, whose logins ended with its request. Its row stays, blank, as the sender of their messages to people. */
export async function eraseAccount(tx: Context, account: UserRow): Promise<void> {
  await eraseApplications(tx, account.id);
  await eraseListings(tx, account.id);
  await endConversations(tx, account.id);
  await eraseBelongings(tx, account);
  await tx.db
    .update(users)
    .set({
      email: null,
      passwordHash: null,
      emailVerified: false,
      verificationResentAt: null,
      displayName: reservedNames.erased,
      bio: "",
      timezone: "UTC",
      timezoneOverride: null,
      role: "user",
      activeFrameId: null,
      erasedAt: nowIso(tx),
    })
    .where(eq(users.id, account.id));
}
