import {
  comparisonKey,
  limits,
  maxPosition,
  viewerZone,
  type FeedFilters,
  type FeedPage,
  type FeedQuery,
  type User,
} from "@tabletop/domain";
import { and, arrayContains, desc, eq, gte, lt, lte, type SQL } from "drizzle-orm";

import type { Context } from "../../context";
import { plannedEachTime } from "../../database/preparing-client";
import { isAnyOf } from "../../database/queries";
import { isInFeed, listings } from "../../database/schema";
import { isPresent } from "../users/public-user";
import { listingCards, type ListingCard } from "./listing-cards";
import { moveSessionsOn } from "./next-sessions";
import { startsOnWeekday } from "./weekday-filter";

type Searcher = Pick<User, "id" | "timezone" | "timezoneOverride">;

function matches(filters: FeedFilters, zone: string, now: number): SQL | undefined {
  const { system, platform, tone, weekday, from, to, openOnly } = filters;
  return and(
    system ? eq(listings.systemKey, comparisonKey(system)) : undefined,
    platform ? eq(listings.platformKey, comparisonKey(platform)) : undefined,
    tone ? arrayContains(listings.tones, [tone]) : undefined,
    weekday?.length ? startsOnWeekday(weekday, zone, now) : undefined,
    from ? gte(listings.nextSessionAt, from) : undefined,
    to ? lte(listings.nextSessionAt, to) : undefined,
    openOnly ? lt(listings.seatsFilled, listings.seatsTotal) : undefined,
  );
}

/** The one search over listings, behind both the Feed and the bot. Newest first. */
export async function searchListings(
  context: Context,
  searcher: Searcher,
  filters: FeedFilters,
  { limit, offset = 0, where }: { limit: number; offset?: number; where?: SQL },
): Promise<ListingCard[]> {
  await moveSessionsOn(context);
  // Ids first, so that cards are not built for the rows that the offset skips.
  const hits = await context.db
    .select({ id: listings.id })
    .from(listings)
    .where(
      and(
        isInFeed,
        matches(filters, viewerZone(searcher), context.now()),
        where,
        isPresent(listings.gmId),
      ),
    )
    .orderBy(desc(listings.position))
    .limit(limit)
    .offset(offset)
    .prepare(plannedEachTime)
    .execute();
  if (hits.length === 0) return [];
  const ids = hits.map(({ id }) => id);
  return listingCards(context, searcher.id, isAnyOf(listings.id, ids));
}

/** `asOf` is the position of the newest listing to include, so later posts can't shift the pages. */
export async function feedPage(
  context: Context,
  searcher: Searcher,
  { page = 1, asOf, ...filters }: FeedQuery,
): Promise<FeedPage> {
  const size = limits.feedPageSize;
  const cards = await searchListings(context, searcher, filters, {
    limit: size + 1,
    offset: (page - 1) * size,
    where: asOf === undefined ? undefined : lte(listings.position, Number(asOf)),
  });
  const following = cards[size];
  return {
    items: cards.slice(0, size),
    nextPage: following ? page + 1 : null,
    asOf: asOf ?? String(page === 1 ? (cards[0]?.position ?? 0) : maxPosition),
    nextAsOf: following ? String(following.position) : null,
  };
}
