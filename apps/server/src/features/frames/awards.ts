import type { FrameAward } from "@tabletop/domain";
import { and, eq, getTableColumns, isNull, type SQL } from "drizzle-orm";

import type { Context } from "../../context";
import { isAnyOf } from "../../database/queries";
import { frameAwards, frames } from "../../database/schema";

/** The awards that match `where`, oldest first. */
export function awardViews(context: Context, where: SQL | undefined): Promise<FrameAward[]> {
  return context.db
    .select({ ...getTableColumns(frameAwards), frame: frames })
    .from(frameAwards)
    .innerJoin(frames, eq(frames.id, frameAwards.frameId))
    .where(where)
    .orderBy(frameAwards.createdAt, frameAwards.frameId);
}

export function heldAwards(context: Context, userIds: string[]): Promise<FrameAward[]> {
  return awardViews(
    context,
    and(isAnyOf(frameAwards.userId, userIds), isNull(frameAwards.revokedAt)),
  );
}
