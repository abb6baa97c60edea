import { ApiError, applyRefusal, wording, type Application } from "@tabletop/domain";
import { and, eq, ne, or } from "drizzle-orm";

import { announce, inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { applications, characters, listings } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { isOwnCharacter } from "../characters/character-access";
import { lockListing, requireGm } from "../listings/listing-access";
import { listingCards } from "../listings/listing-cards";
import { refuseIfBlocked } from "../users/blocks";
import { isPresent } from "../users/public-user";
import { applicationViews } from "./application-views";
import { decide, type Decision } from "./decisions";

async function view(
  context: Context,
  viewerId: string,
  applicationId: string,
): Promise<Application> {
  return found(await applicationViews(context, viewerId, eq(applications.id, applicationId)));
}

async function requireOwnCharacter(
  tx: Context,
  ownerId: string,
  characterId: string,
): Promise<void> {
  const owned = await tx.db
    .select({ id: characters.id })
    .from(characters)
    .where(isOwnCharacter(ownerId, characterId))
    .for("key share");
  if (owned.length === 0)
    throw new ApiError("invalid", {
      fields: { characterId: wording("problem", "notYourCharacter") },
    });
}

function decisionRoute(decision: Decision): Handlers["acceptApplication"] {
  return (context, { viewer, id }) =>
    inTransaction(context, async (tx) => {
      await decide(tx, viewer.id, id, decision);
      return view(tx, viewer.id, id);
    });
}

export const applicationRoutes: Handlers<
  | "apply"
  | "listApplications"
  | "listMyApplications"
  | "acceptApplication"
  | "declineApplication"
  | "withdrawApplication"
  | "removePlayer"
> = {
  async apply(context, { viewer, id: listingId, body }) {
    await context.rateLimits.spend("applications", viewer.id);
    return inTransaction(context, async (tx) => {
      await lockListing(tx, viewer.id, listingId);
      const listing = found(await listingCards(tx, viewer.id, eq(listings.id, listingId)));
      const refusal = applyRefusal(listing, viewer.id);
      if (refusal) throw new ApiError(refusal);
      await refuseIfBlocked(tx, viewer.id, listing.gmId);
      if (body.characterId) await requireOwnCharacter(tx, viewer.id, body.characterId);

      const { id } = found(
        await tx.db
          .insert(applications)
          .values({ ...body, listingId, playerId: viewer.id, createdAt: nowIso(tx) })
          .returning({ id: applications.id }),
      );
      await tx.tellHelper(tx, { kind: "applied", applicationId: id });
      announce(tx, [listing.gmId, viewer.id], "application:update", { listingId });
      return view(tx, viewer.id, id);
    });
  },

  async listApplications(context, { viewer, id }) {
    requireGm(found(await listingCards(context, viewer.id, eq(listings.id, id))), viewer.id);
    // Someone who has asked to be deleted can't be seated, but can still be removed from a seat.
    const isInView = or(ne(applications.status, "pending"), isPresent(applications.playerId));
    return {
      items: await applicationViews(
        context,
        viewer.id,
        and(eq(applications.listingId, id), isInView),
      ),
    };
  },

  listMyApplications: async (context, { viewer }) => ({
    items: await applicationViews(context, viewer.id, eq(applications.playerId, viewer.id)),
  }),

  acceptApplication: decisionRoute("accept"),
  declineApplication: decisionRoute("decline"),
  withdrawApplication: decisionRoute("withdraw"),
  removePlayer: decisionRoute("remove"),
};
