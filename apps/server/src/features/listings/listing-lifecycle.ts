import { and, eq } from "drizzle-orm";

import { announce, nowIso, type Context } from "../../context";
import { applications, conversations, listings, memberships } from "../../database/schema";
import type { ListingRow } from "./listing-cards";

/** Declines the applications still waiting when their listing closes or goes. */
export async function cancelPending(tx: Context, listing: ListingRow): Promise<void> {
  const cancelled = await tx.db
    .update(applications)
    .set({ status: "declined", decidedAt: nowIso(tx) })
    .where(and(eq(applications.listingId, listing.id), eq(applications.status, "pending")))
    .returning();
  for (const { id } of cancelled) await tx.tellHelper(tx, { kind: "cancelled", applicationId: id });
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
export async function deleteListing(tx: Context, listing: ListingRow): Promise<void> {
  await cancelPending(tx, listing);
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
