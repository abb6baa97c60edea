import { randomUUID } from "node:crypto";

import {
  ApiError,
  comparisonKey,
  firstSessionProblem,
  wording,
  type ListingChanges,
  type ListingDetail,
  type ListingInput,
} from "@tabletop/domain";
import { eq } from "drizzle-orm";
import { NIL, v5 as uuidFromName } from "uuid";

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

async function changeListing(
  tx: Context,
  viewerId: string,
  id: string,
  { status, ...changes }: ListingChanges,
): Promise<ListingDetail> {
  const listing = await lockListing(tx, viewerId, id);
  requireGm(listing, viewerId);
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
  return detail(tx, viewerId, id);
}

export const listingRoutes: Handlers<
  "getFeed" | "getListing" | "listMyListings" | "createListing" | "updateListing" | "deleteListing"
> = {
  getFeed: (context, { viewer, query }) => feedPage(context, viewer, query),

  getListing: (context, { viewer, id }) => detail(context, viewer.id, id),

  listMyListings: async (context, { viewer }) => ({
    items: await listingDetails(context, viewer.id, eq(listings.gmId, viewer.id)),
  }),

  createListing: (context, { viewer, body: { clientId, ...input } }) =>
    inTransaction(context, async (tx) => {
      // The same clientId names the same listing, so a repeat finds it or loses the race and runs again.
      const id = clientId ? uuidFromName(`${viewer.id} ${clientId}`, NIL) : randomUUID();
      if ((await tx.db.$count(listings, eq(listings.id, id))) > 0)
        return changeListing(tx, viewer.id, id, input);

      checkFirstSession(tx, input.firstSessionAt);
      await tx.rateLimits.spend("listings", viewer.id);
      await tx.db.insert(listings).values({
        ...input,
        ...derivedColumns(input, tx.now()),
        id,
        gmId: viewer.id,
        createdAt: nowIso(tx),
      });
      return detail(tx, viewer.id, id);
    }),

  updateListing: (context, { viewer, id, body }) =>
    inTransaction(context, (tx) => changeListing(tx, viewer.id, id, body)),

  deleteListing: (context, { viewer, id }) =>
    inTransaction(context, async (tx) => {
      const listing = await lockListing(tx, viewer.id, id);
      requireGm(listing, viewer.id);
      await deleteListing(tx, listing);
    }),
};
