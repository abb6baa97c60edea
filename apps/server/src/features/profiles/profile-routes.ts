import { viewerZone } from "@tabletop/domain";
import { and, eq, sql, type SQL } from "drizzle-orm";

import { announce, type Context } from "../../context";
import { found, subquery } from "../../database/queries";
import { blocks, characters, users } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { characterSeenBy } from "../characters/character-view";
import { findDirect } from "../chat/membership";
import { isRunOrJoinedBy } from "../listings/listing-access";
import { listingCards } from "../listings/listing-cards";
import { publicUserOf } from "../users/public-user";
import { presentUser, refuseIfBot, refuseIfSelf } from "../users/user-access";

function isBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

async function announceToPair(context: Context, oneId: string, otherId: string): Promise<void> {
  const conversationId = await findDirect(context, oneId, otherId);
  if (conversationId)
    announce(context, [oneId, otherId], "conversation:update", { conversationId });
}

export const profileRoutes: Handlers<"getProfile" | "blockUser" | "unblockUser"> = {
  async getProfile(context, { viewer, id }) {
    const { db } = context;
    const person = await presentUser(context, id);
    const { publicForm, blockedByMe } = found(
      await db
        .select({
          publicForm: publicUserOf(users.id),
          blockedByMe: subquery<boolean>(
            sql`exists (select from ${blocks} where ${isBlock(viewer.id, id)})`,
          ),
        })
        .from(users)
        .where(eq(users.id, id)),
    );
    const owned = await db
      .select()
      .from(characters)
      .where(eq(characters.ownerId, id))
      .orderBy(characters.createdAt, characters.name, characters.id);
    return {
      ...publicForm,
      bio: person.bio,
      timezone: viewerZone(person),
      characters: owned.flatMap((row) => characterSeenBy(viewer.id, row) ?? []),
      campaigns: await listingCards(context, viewer.id, isRunOrJoinedBy(id)),
      blockedByMe,
    };
  },

  async blockUser(context, { viewer, id }) {
    refuseIfSelf(id, viewer.id);
    refuseIfBot(id);
    await presentUser(context, id);
    await context.db
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: id })
      .onConflictDoNothing();
    await announceToPair(context, viewer.id, id);
  },

  async unblockUser(context, { viewer, id }) {
    const lifted = await context.db.delete(blocks).where(isBlock(viewer.id, id)).returning();
    if (lifted.length > 0) await announceToPair(context, viewer.id, id);
  },
};
