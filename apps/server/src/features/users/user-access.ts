import { ApiError, wording } from "@tabletop/domain";
import { and, eq, isNull } from "drizzle-orm";

import type { Context } from "../../context";
import { found } from "../../database/queries";
import { users } from "../../database/schema";
import { botId } from "./public-user";

export type UserRow = typeof users.$inferSelect;

/** A user whom others can see. From a deletion request on, they are `not_found`. */
export async function presentUser(context: Context, userId: string): Promise<UserRow> {
  return found(
    await context.db
      .select()
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt))),
  );
}

/**
 * A user who has not been erased, locked until commit. Every change to their picture, frames,
 * characters or reports takes this lock first, so such changes happen one at a time.
 */
export async function lockUser(tx: Context, userId: string): Promise<UserRow> {
  return found(
    await tx.db
      .select()
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.erasedAt)))
      .for("no key update"),
  );
}

export function refuseIfBot(userId: string): void {
  if (userId === botId)
    throw new ApiError("invalid", { fields: { userId: wording("problem", "notTheBot") } });
}

export function refuseIfSelf(userId: string, viewerId: string): void {
  if (userId === viewerId)
    throw new ApiError("invalid", { fields: { userId: wording("problem", "yourself") } });
}
