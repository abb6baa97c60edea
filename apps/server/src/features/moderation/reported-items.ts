import type { ReportForReview, ReportTarget } from "@tabletop/domain";
import { and, eq, not, or, sql, type SQL } from "drizzle-orm";

import type { Context } from "../../context";
import { found, subquery } from "../../database/queries";
import { listings, messages, reports } from "../../database/schema";
import { requireMember } from "../chat/membership";
import { listingCards } from "../listings/listing-cards";
import { publicUserOf } from "../users/public-user";
import { presentUser } from "../users/user-access";

type RequireSight = (context: Context, viewerId: string, id: string) => Promise<unknown>;

/** Each throws `not_found` unless the viewer can see the item. */
export const requireSight: Record<ReportTarget, RequireSight> = {
  user: (context, _viewerId, id) => presentUser(context, id),

  listing: async (context, viewerId, id) =>
    found(await listingCards(context, viewerId, eq(listings.id, id))),

  async message(context, viewerId, id) {
    const { conversationId } = found(
      await context.db
        .select({ conversationId: messages.conversationId })
        .from(messages)
        .where(and(eq(messages.id, id), or(not(messages.hidden), eq(messages.senderId, viewerId)))),
    );
    await requireMember(context, conversationId, viewerId);
  },
};

function itemFrom(source: SQL): SQL {
  return sql`(
    select json_build_object(
      'id', item.id, 'author', ${publicUserOf(sql`item.author_id`)},
      'title', item.title, 'body', item.body, 'hidden', item.hidden
    )
    from (${source}) item(id, author_id, title, body, hidden) where item.id = ${reports.targetId})`;
}

/** What a report is about and nothing around it, as a field of a query over reports. */
export const reportedItem = subquery<ReportForReview["item"]>(sql`
  case ${reports.targetType}
    when 'user' then ${itemFrom(sql`select id, id, null::text, bio, false from users where erased_at is null`)}
    when 'listing' then ${itemFrom(sql`select id, gm_id, title, description, hidden from listings where deleted_at is null`)}
    when 'message' then ${itemFrom(sql`select id, sender_id, null::text, body, hidden from messages`)}
  end`);

export const isItemHidden = subquery<boolean | null>(sql`
  coalesce(
    (select hidden from listings where id = ${reports.targetId} and deleted_at is null),
    (select hidden from messages where id = ${reports.targetId})
  )`);
