import { and, eq, isNull, not } from "drizzle-orm";

import { announce, nowIso, type Context } from "../../context";
import { applications, listings, users } from "../../database/schema";

/** Takes an account out of view or brings it back, and tells those who show its listings or applications. */
export async function setPresent(tx: Context, userId: string, present: boolean): Promise<void> {
  await tx.db
    .update(users)
    .set({ deletionRequestedAt: present ? null : nowIso(tx) })
    .where(eq(users.id, userId));

  const posted = await tx.db
    .select({ listingId: listings.id })
    .from(listings)
    .where(and(eq(listings.gmId, userId), isNull(listings.deletedAt), not(listings.hidden)));
  for (const { listingId } of posted)
    announce(tx, "everyone", "listing:hidden", { listingId, hidden: !present });

  const appliedTo = await tx.db
    .selectDistinct({ listingId: listings.id, gmId: listings.gmId })
    .from(applications)
    .innerJoin(listings, eq(listings.id, applications.listingId))
    .where(and(eq(applications.playerId, userId), isNull(listings.deletedAt)));
  for (const { listingId, gmId } of appliedTo)
    announce(tx, [gmId], "application:update", { listingId });
}
