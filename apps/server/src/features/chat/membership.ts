import { and, eq, type SQL } from "drizzle-orm";

import { announce, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { conversations, memberships } from "../../database/schema";

type ConversationRow = typeof conversations.$inferSelect;

export function isMembership(conversationId: string, userId: string): SQL | undefined {
  return and(eq(memberships.conversationId, conversationId), eq(memberships.userId, userId));
}

/** The one rule for who may read a conversation. To anyone else it is `not_found`. */
export async function requireMember(
  context: Context,
  conversationId: string,
  userId: string,
): Promise<void> {
  found(
    await context.db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(isMembership(conversationId, userId)),
  );
}

export async function memberIds(context: Context, conversationId: string): Promise<string[]> {
  const members = await context.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.conversationId, conversationId));
  return members.map(({ userId }) => userId);
}

/**
 * The message writer locks conversations in id order. A transaction that changes or writes to several
 * takes them here first, in the same order, or the two can deadlock.
 */
export async function lockConversations(tx: Context, where: SQL | undefined): Promise<void> {
  await tx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(where)
    .orderBy(conversations.id)
    .for("no key update");
}

/** What was said before someone joined is theirs to read, but not unread. */
async function addMembers(
  tx: Context,
  conversation: ConversationRow,
  userIds: string[],
): Promise<void> {
  const { id: conversationId, lastSeq: lastReadSeq } = conversation;
  const now = nowIso(tx);
  await tx.db
    .insert(memberships)
    .values(
      userIds.map((userId) => ({
        conversationId,
        userId,
        lastReadSeq,
        lastReadAt: now,
        joinedAt: now,
      })),
    )
    .onConflictDoNothing();
  announce(tx, await memberIds(tx, conversationId), "conversation:update", { conversationId });
}

/** Seats a player, starting the party chat if they are the first. The listing must be locked. */
export async function joinParty(
  tx: Context,
  listing: { id: string; gmId: string },
  playerId: string,
): Promise<void> {
  await tx.db
    .insert(conversations)
    .values({ kind: "party", listingId: listing.id, createdAt: nowIso(tx) })
    .onConflictDoNothing();
  const party = found(
    await tx.db.select().from(conversations).where(eq(conversations.listingId, listing.id)),
  );
  await addMembers(tx, party, [listing.gmId, playerId]);
}

export async function leaveParty(tx: Context, listingId: string, playerId: string): Promise<void> {
  const { id: conversationId } = found(
    await tx.db.select().from(conversations).where(eq(conversations.listingId, listingId)),
  );
  announce(tx, await memberIds(tx, conversationId), "conversation:update", { conversationId });
  await tx.db.delete(memberships).where(isMembership(conversationId, playerId));
}

function pair(oneId: string, otherId: string): { firstUserId: string; secondUserId: string } {
  return oneId < otherId
    ? { firstUserId: oneId, secondUserId: otherId }
    : { firstUserId: otherId, secondUserId: oneId };
}

export async function findDirect(
  context: Context,
  oneId: string,
  otherId: string,
): Promise<string | undefined> {
  const { firstUserId, secondUserId } = pair(oneId, otherId);
  const [direct] = await context.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(eq(conversations.firstUserId, firstUserId), eq(conversations.secondUserId, secondUserId)),
    );
  return direct?.id;
}

/** If the other side is starting it too, one transaction loses on the pair's key and is run again. */
export async function startDirect(tx: Context, oneId: string, otherId: string): Promise<string> {
  const direct = found(
    await tx.db
      .insert(conversations)
      .values({ kind: "direct", ...pair(oneId, otherId), createdAt: nowIso(tx) })
      .returning(),
  );
  await addMembers(tx, direct, [oneId, otherId]);
  return direct.id;
}
