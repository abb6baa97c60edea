import { ApiError, type FrameAward } from "@tabletop/domain";
import { and, eq, isNull } from "drizzle-orm";

import { announce, inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { frameAwards, frames } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { changeAccount } from "../users/change-account";
import { lockUser, refuseIfBot } from "../users/user-access";
import { awardViews, heldAwards } from "./awards";

async function view(context: Context, awardId: string): Promise<FrameAward> {
  return found(await awardViews(context, eq(frameAwards.id, awardId)));
}

export const frameRoutes: Handlers<"listFrames" | "listMyFrames" | "awardFrame" | "revokeFrame"> = {
  listFrames: async (context) => ({
    items: await context.db.select().from(frames).orderBy(frames.id),
  }),

  listMyFrames: async (context, { viewer }) => ({
    items: (await heldAwards(context, [viewer.id])).map(({ frame }) => frame),
  }),

  awardFrame: (context, { viewer, body }) =>
    inTransaction(context, async (tx) => {
      const { userId, frameId } = body;
      refuseIfBot(userId);
      if ((await lockUser(tx, userId)).deletionRequestedAt) throw new ApiError("not_found");
      found(await tx.db.select().from(frames).where(eq(frames.id, frameId)));
      const held = (await heldAwards(tx, [userId])).find((award) => award.frameId === frameId);
      if (held) return held;

      const { id } = found(
        await tx.db
          .insert(frameAwards)
          .values({ ...body, awardedBy: viewer.id, createdAt: nowIso(tx) })
          .returning({ id: frameAwards.id }),
      );
      announce(tx, [userId], "account:update");
      return view(tx, id);
    }),

  revokeFrame: (context, { id }) =>
    inTransaction(context, async (tx) => {
      const { userId, frameId } = await view(tx, id);
      const holder = await lockUser(tx, userId);
      const revoked = await tx.db
        .update(frameAwards)
        .set({ revokedAt: nowIso(tx) })
        .where(and(eq(frameAwards.id, id), isNull(frameAwards.revokedAt)))
        .returning();
      // Revoking an old award again must not take off a frame that was awarded anew.
      if (revoked.length > 0) {
        const activeFrameId = holder.activeFrameId === frameId ? null : holder.activeFrameId;
        await changeAccount(tx, userId, { activeFrameId });
      }
      return view(tx, id);
    }),
};
