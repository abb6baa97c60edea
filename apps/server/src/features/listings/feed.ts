import {
  comparisonKey,
  limits,
  maxPosition,
  viewerZone,
  type FeedFilters,
  type FeedPage,
  type FeedQuery,
} from "@tabletop/domain";
import { and, arrayContains, desc, eq, gte, lt, lte, type SQL } from "drizzle-orm";

import type { Context } from "../../context";
import { plannedEachTime } from "../../database/preparing-client";
import { isInFeed, listings } from "../../database/schema";
import type { Viewer } from "../../http/handlers";
import { isPresent } from "../users/public-user";
import { listingCardsById } from "./listing-cards";
import { moveSessionsOn } from "./next-sessions";
import { startsOnWeekday } from "./weekday-filter";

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

type Window = { limit: number; offset?: number; newestPosition?: number };
type Hit = { id: string; position: number };

/** The one search over listings, behind both the Feed and the bot. Newest first. */
export async function searchListings(
  context: Context,
  zone: string,
  filters: FeedFilters,
  { limit, offset = 0, newestPosition = maxPosition }: Window,
): Promise<Hit[]> {
  await moveSessionsOn(context);
  return context.db
    .select({ id: listings.id, position: listings.position })
    .from(listings)
    .where(
      and(
        isInFeed,
        matches(filters, zone, context.now()),
        lte(listings.position, newestPosition),
        isPresent(listings.gmId),
      ),
    )
    .orderBy(desc(listings.position))
    .limit(limit)
    .offset(offset)
    .prepare(plannedEachTime)
    .execute();
}

/** `asOf` is the position of the newest listing to include, so later posts can't shift the pages. */
export async function feedPage(
  context: Context,
  viewer: Viewer,
  { page = 1, asOf, ...filters }: FeedQuery,
): Promise<FeedPage> {
  const size = limits.feedPageSize;
  const hits = await searchListings(context, viewerZone(viewer), filters, {
    limit: size + 1,
    offset: (page - 1) * size,
    newestPosition: Number(asOf ?? maxPosition),
  });
  const cards = await listingCardsById(
    context,
    viewer.id,
    hits.slice(0, size).map(({ id }) => id),
  );
  const following = hits[size];
  return {
    items: [...cards.values()],
    nextPage: following ? page + 1 : null,
    asOf: asOf ?? String(page === 1 ? (hits[0]?.position ?? 0) : maxPosition),
    nextAsOf: following ? String(following.position) : null,
  };
}
