import { ApiError } from "@tabletop/domain";
import { and, eq } from "drizzle-orm";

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
