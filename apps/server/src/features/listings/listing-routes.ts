import {
  ApiError,
  comparisonKey,
  firstSessionProblem,
  wording,
  type ListingDetail,
  type ListingInput,
} from "@tabletop/domain";
import { eq } from "drizzle-orm";

import { inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { listings } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { feedPage } from "./feed";
import { lockListing, requireGm } from "./listing-access";
import type { ListingRow } from "./listing-cards";
import { listingDetails } from "./listing-details";
import { announceToParty, cancelPending, deleteListing } from "./listing-lifecycle";
import { nextSessionColumns } from "./next-sessions";

type DerivedColumns = Pick<
  ListingRow,
  "systemKey" | "platformKey" | "nextSessionAt" | "nextSessionEndsAt"
>;

export function derivedColumns(listing: ListingInput, now: number): DerivedColumns {
  return {
    systemKey: comparisonKey(listing.system),
    platformKey: comparisonKey(listing.platform),
    ...nextSessionColumns(listing, now),
  };
}

function checkFirstSession(context: Context, start: string): void {
  const firstSessionAt = firstSessionProblem(start, context.now());
  if (firstSessionAt) throw new ApiError("invalid", { fields: { firstSessionAt } });
}

async function detail(
  context: Context,
  viewerId: string,
  listingId: string,
): Promise<ListingDetail> {
  return found(await listingDetails(context, viewerId, eq(listings.id, listingId)));
}

export const listingRoutes: Handlers<
  "getFeed" | "getListing" | "listMyListings" | "createListing" | "updateListing" | "deleteListing"
> = {
  getFeed: (context, { viewer, query }) => feedPage(context, viewer, query),

  getListing: (context, { viewer, id }) => detail(context, viewer.id, id),

  listMyListings: async (context, { viewer }) => ({
    items: await listingDetails(context, viewer.id, eq(listings.gmId, viewer.id)),
  }),

  async createListing(context, { viewer, body }) {
    checkFirstSession(context, body.firstSessionAt);
    await context.rateLimits.spend("listings", viewer.id);
    const { id } = found(
      await context.db
        .insert(listings)
        .values({
          ...body,
          ...derivedColumns(body, context.now()),
          gmId: viewer.id,
          createdAt: nowIso(context),
        })
        .returning({ id: listings.id }),
    );
    return detail(context, viewer.id, id);
  },

  updateListing: (context, { viewer, id, body: { status, ...changes } }) =>
    inTransaction(context, async (tx) => {
      const listing = await lockListing(tx, viewer.id, id);
      requireGm(listing, viewer.id);
      const changed = { ...listing, ...changes };
      if (changed.firstSessionAt !== listing.firstSessionAt)
        checkFirstSession(tx, changed.firstSessionAt);
      if (changed.seatsTotal < listing.seatsFilled) {
        throw new ApiError("seats_below_filled", {
          fields: { seatsTotal: wording("error", "seats_below_filled") },
        });
      }

      await tx.db
        .update(listings)
        .set({
          ...changes,
          ...derivedColumns(changed, tx.now()),
          closed: status && status === "closed",
        })
        .where(eq(listings.id, id));
      if (status === "closed") await cancelPending(tx, changed);
      if (changed.title !== listing.title) await announceToParty(tx, id);
      return detail(tx, viewer.id, id);
    }),

  deleteListing: (context, { viewer, id }) =>
    inTransaction(context, async (tx) => {
      const listing = await lockListing(tx, viewer.id, id);
      requireGm(listing, viewer.id);
      await deleteListing(tx, listing);
    }),
};
