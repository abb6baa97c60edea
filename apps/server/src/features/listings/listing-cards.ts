import { listingStatus, nextSession, toIso, type Listing, type Schedule } from "@tabletop/domain";
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNull,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";

import { nowIso, type Context } from "../../context";
import { isAnyOf, subquery } from "../../database/queries";
import { listings } from "../../database/schema";
import { isPresent, publicUserOf } from "../users/public-user";

export type ListingRow = typeof listings.$inferSelect;
export type ListingCard = Listing & Pick<ListingRow, "position">;

/** The one rule for who may know that a listing exists. */
export function isVisibleTo(viewerId: SQLWrapper | string): SQL | undefined {
  return and(
    isNull(listings.deletedAt),
    or(eq(listings.gmId, viewerId), and(not(listings.hidden), isPresent(listings.gmId))),
  );
}

/** The stored next session, unless it has ended since it was last moved on. */
export function currentNextSession(
  context: Context,
  row: Schedule & Pick<ListingRow, "nextSessionAt" | "nextSessionEndsAt">,
): string | null {
  if (row.nextSessionEndsAt === null || row.nextSessionEndsAt > nowIso(context))
    return row.nextSessionAt;
  const start = nextSession(row, context.now());
  return start === null ? null : toIso(start);
}

/** The cards that match `where` and that the viewer may see, newest first. */
export async function listingCards(
  context: Context,
  viewerId: string,
  where: SQL | undefined,
): Promise<ListingCard[]> {
  const rows = await context.db
    .select({
      ...getTableColumns(listings),
      gm: publicUserOf(listings.gmId),
      myApplication: subquery<Listing["myApplication"]>(sql`
        select json_build_object('id', mine.id, 'status', mine.status) from applications mine
        where mine.player_id = ${viewerId} and mine.listing_id = ${listings.id}
        order by mine.position desc limit 1`),
    })
    .from(listings)
    .where(and(where, isVisibleTo(viewerId)))
    .orderBy(desc(listings.position));
  return rows.map((row) => ({
    ...row,
    status: listingStatus(row),
    nextSessionAt: currentNextSession(context, row),
  }));
}

export async function listingCardsById(
  context: Context,
  viewerId: string,
  ids: string[],
): Promise<Map<string, Listing>> {
  const cards =
    ids.length > 0
      ? await listingCards(context, viewerId, isAnyOf(listings.id, [...new Set(ids)]))
      : [];
  return new Map(cards.map((card) => [card.id, card]));
}
