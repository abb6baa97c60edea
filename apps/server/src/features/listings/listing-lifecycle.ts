import { and, eq, or } from "drizzle-orm";

import { announce, nowIso, type Context } from "../../context";
import { isAnyOf } from "../../database/queries";
import { applications, conversations, listings, memberships } from "../../database/schema";
import { findDirect, lockConversations } from "../chat/membership";
import { botId } from "../users/public-user";
import type { ListingRow } from "./listing-cards";

type Cancelled = typeof applications.$inferSelect;

async function tellApplicants(
  tx: Context,
  listingId: string,
  cancelled: Cancelled[],
): Promise<void> {
  const withBot: string[] = [];
  for (const { playerId } of cancelled) {
    const conversationId = await findDirect(tx, botId, playerId);
    if (conversationId) withBot.push(conversationId);
  }
  // The party's too, since a deletion goes on to change it.
  await lockConversations(
    tx,
    or(isAnyOf(conversations.id, withBot), eq(conversations.listingId, listingId)),
  );
  for (const { id } of cancelled) await tx.tellHelper(tx, { kind: "cancelled", applicationId: id });
}

/** Declines the applications still waiting when their listing closes or goes. */
export async function cancelPending(
  tx: Context,
  listing: ListingRow,
  { withNotices = true } = {},
): Promise<void> {
  const cancelled = await tx.db
    .update(applications)
    .set({ status: "declined", decidedAt: nowIso(tx) })
    .where(and(eq(applications.listingId, listing.id), eq(applications.status, "pending")))
    .returning();
  if (withNotices) await tellApplicants(tx, listing.id, cancelled);
  const playerIds = cancelled.map(({ playerId }) => playerId);
  announce(tx, [listing.gmId, ...playerIds], "application:update", { listingId: listing.id });
}

/** Tells the party that its chat's title or state has changed. */
export async function announceToParty(tx: Context, listingId: string): Promise<void> {
  const members = await tx.db
    .select({ conversationId: conversations.id, userId: memberships.userId })
    .from(conversations)
    .innerJoin(memberships, eq(memberships.conversationId, conversations.id))
    .where(eq(conversations.listingId, listingId));
  for (const { conversationId, userId } of members) {
    announce(tx, [userId], "conversation:update", { conversationId });
  }
}

/** Deletes a locked listing. Its party chat stays, read-only, under the same title. */
export async function deleteListing(
  tx: Context,
  listing: ListingRow,
  options?: { withNotices: boolean },
): Promise<void> {
  await cancelPending(tx, listing, options);
  await tx.db
    .update(listings)
    .set({ deletedAt: nowIso(tx), description: "", nextSessionAt: null, nextSessionEndsAt: null })
    .where(eq(listings.id, listing.id));
  await tx.db
    .update(conversations)
    .set({ readOnly: true })
    .where(eq(conversations.listingId, listing.id));
  await announceToParty(tx, listing.id);
}
