import {
  ApiError,
  liveStatuses,
  openSeats,
  wording,
  type ApplicationStatus,
} from "@tabletop/domain";
import { eq, sql } from "drizzle-orm";

import { announce, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { applications, listings } from "../../database/schema";
import { joinParty, leaveParty } from "../chat/membership";
import type { ListingRow } from "../listings/listing-cards";
import { refuseIfBlocked } from "../users/blocks";
import { isPresent } from "../users/public-user";

type Rule = {
  by: "gm" | "player";
  from: readonly ApplicationStatus[];
  to: ApplicationStatus;
  notice?: "accepted" | "declined" | "removed";
};

const rules = {
  accept: { by: "gm", from: ["pending"], to: "accepted", notice: "accepted" },
  decline: { by: "gm", from: ["pending"], to: "declined", notice: "declined" },
  remove: { by: "gm", from: ["accepted"], to: "declined", notice: "removed" },
  withdraw: { by: "player", from: liveStatuses, to: "withdrawn" },
} satisfies Record<string, Rule>;

export type Decision = keyof typeof rules;

type Locked = {
  application: typeof applications.$inferSelect;
  playerPresent: boolean;
  listing: ListingRow;
};

/** An application exists only for its player and its GM. Locks its listing, then reads it afresh. */
async function lockApplication(
  tx: Context,
  viewerId: string,
  applicationId: string,
): Promise<Locked> {
  const isApplication = eq(applications.id, applicationId);
  const listingId = tx.db
    .select({ id: applications.listingId })
    .from(applications)
    .where(isApplication);
  const listing = found(
    await tx.db.select().from(listings).where(eq(listings.id, listingId)).for("no key update"),
  );
  const current = found(
    await tx.db
      .select({ application: applications, playerPresent: isPresent(applications.playerId) })
      .from(applications)
      .where(isApplication),
  );
  if (viewerId !== listing.gmId && viewerId !== current.application.playerId)
    throw new ApiError("not_found");
  return { ...current, listing };
}

async function changeSeatsFilled(tx: Context, listingId: string, change: number): Promise<void> {
  await tx.db
    .update(listings)
    .set({ seatsFilled: sql`${listings.seatsFilled} + ${change}` })
    .where(eq(listings.id, listingId));
}

/** Moves an application on, keeping its status, the seat count and the party's members in step. */
export async function decide(
  tx: Context,
  viewerId: string,
  applicationId: string,
  decision: Decision,
): Promise<void> {
  const rule: Rule = rules[decision];
  const { application, playerPresent, listing } = await lockApplication(
    tx,
    viewerId,
    applicationId,
  );
  const { playerId } = application;
  if (viewerId !== (rule.by === "gm" ? listing.gmId : playerId)) throw new ApiError("forbidden");
  if (rule.by === "gm" && listing.deletedAt) throw new ApiError("not_found");
  if (!rule.from.includes(application.status)) {
    const message = application.status === "pending" ? wording("problem", "notSeated") : undefined;
    throw new ApiError("already_decided", { message });
  }

  if (rule.to === "accepted") {
    if (!playerPresent) throw new ApiError("not_found");
    if (openSeats(listing) === 0) throw new ApiError("listing_full");
    await refuseIfBlocked(tx, listing.gmId, playerId);
    await changeSeatsFilled(tx, listing.id, 1);
    await joinParty(tx, listing, playerId);
  } else if (application.status === "accepted") {
    await changeSeatsFilled(tx, listing.id, -1);
    await leaveParty(tx, listing.id, playerId);
  }

  await tx.db
    .update(applications)
    .set({ status: rule.to, decidedAt: nowIso(tx) })
    .where(eq(applications.id, applicationId));
  if (rule.notice) await tx.tellHelper(tx, { kind: rule.notice, applicationId });
  announce(tx, [listing.gmId, playerId], "application:update", { listingId: listing.id });
}
