import { limits, toIso, upcomingSessions, type ListingDetail } from "@tabletop/domain";
import { sql, type SQL } from "drizzle-orm";

import type { Context } from "../../context";
import { subquery } from "../../database/queries";
import { listings } from "../../database/schema";
import { isPresent } from "../users/public-user";
import { listingCards } from "./listing-cards";

/** Applications waiting for the GM, as a field of a query over listings. */
export const pendingCount = subquery<number>(sql`
  select count(*)::int from applications waiting
  where waiting.listing_id = ${listings.id} and waiting.status = 'pending'
    and ${isPresent(sql`waiting.player_id`)}`);

export async function listingDetails(
  context: Context,
  viewerId: string,
  where: SQL,
): Promise<ListingDetail[]> {
  const cards = await listingCards(context, viewerId, where);
  const extras = await context.db
    .select({
      id: listings.id,
      pendingCount: subquery<number>(
        sql`case when ${listings.gmId} = ${viewerId} then ${pendingCount} else 0 end`,
      ),
      conversationId: subquery<string | null>(sql`
        select party.id from conversations party join memberships seat on seat.conversation_id = party.id
        where party.listing_id = ${listings.id} and seat.user_id = ${viewerId}`),
    })
    .from(listings)
    .where(where);
  const extrasById = new Map(extras.map((extra) => [extra.id, extra]));
  return cards.map((card) => ({
    ...card,
    pendingCount: extrasById.get(card.id)?.pendingCount ?? 0,
    conversationId: extrasById.get(card.id)?.conversationId ?? null,
    upcomingSessions: upcomingSessions(card, context.now(), limits.upcomingSessions).map(toIso),
  }));
}
