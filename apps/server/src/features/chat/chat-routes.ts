import type { Conversation } from "@tabletop/domain";
import { eq, sql } from "drizzle-orm";

import { announce, inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { conversations, memberships } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { refuseIfBlocked } from "../users/blocks";
import { presentUser, refuseIfSelf } from "../users/user-access";
import { conversationViews } from "./conversation-views";
import { historyPage } from "./history";
import { findDirect, isMembership, startDirect } from "./membership";

async function view(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Conversation> {
  return found(await conversationViews(context, viewerId, conversationId));
}

export const chatRoutes: Handlers<
  "listConversations" | "getConversation" | "openDirect" | "getHistory" | "markRead"
> = {
  listConversations: async (context, { viewer }) => ({
    items: await conversationViews(context, viewer.id),
  }),

  getConversation: (context, { viewer, id }) => view(context, viewer.id, id),

  async openDirect(context, { viewer, body: { userId } }) {
    refuseIfSelf(userId, viewer.id);
    const conversationId = await inTransaction(context, async (tx) => {
      await presentUser(tx, userId);
      await refuseIfBlocked(tx, viewer.id, userId);
      const existing = await findDirect(tx, viewer.id, userId);
      if (existing) return existing;
      await tx.rateLimits.spend("newConversations", viewer.id);
      return startDirect(tx, viewer.id, userId);
    });
    return view(context, viewer.id, conversationId);
  },

  getHistory: (context, { viewer, id, query }) => historyPage(context, viewer.id, id, query),

  async markRead(context, { viewer, id, body }) {
    // Never backwards, which a slower device would ask for, and never past what exists.
    const lastSeq = context.db
      .select({ lastSeq: conversations.lastSeq })
      .from(conversations)
      .where(eq(conversations.id, id));
    const { seq } = found(
      await context.db
        .update(memberships)
        .set({
          lastReadSeq: sql`greatest(${memberships.lastReadSeq}, least(${body.seq}, ${lastSeq}))`,
          lastReadAt: nowIso(context),
        })
        .where(isMembership(id, viewer.id))
        .returning({ seq: memberships.lastReadSeq }),
    );
    announce(context, [viewer.id], "read:update", { conversationId: id, userId: viewer.id, seq });
  },
};
