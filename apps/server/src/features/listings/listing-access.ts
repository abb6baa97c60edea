import { ApiError } from "@tabletop/domain";
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Context } from "../../context";
import { found } from "../../database/queries";
import { listings } from "../../database/schema";
import { isVisibleTo, type ListingRow } from "./listing-cards";

/**
 * A listing that the viewer may see. In a transaction it stays locked until commit: every change to
 * its seats, applications or party takes this lock first, so such changes happen one at a time.
 */
export async function lockListing(
  tx: Context,
  viewerId: string,
  listingId: string,
): Promise<ListingRow> {
  return found(
    await tx.db
      .select()
      .from(listings)
      .where(and(eq(listings.id, listingId), isVisibleTo(viewerId)))
      .for("no key update"),
  );
}

export function requireGm(listing: { gmId: string }, viewerId: string): void {
  if (listing.gmId !== viewerId) throw new ApiError("forbidden");
}

export function isRunOrJoinedBy(userId: SQLWrapper | string): SQL {
  return sql`${listings.id} = any(array(
    select run.id from listings run where run.gm_id = ${userId}
    union all
    select seat.listing_id from applications seat
    where seat.player_id = ${userId} and seat.status = 'accepted'))`;
}
