import { limits, viewerZone, type FeedFilters, type Listing } from "@tabletop/domain";
import { and, eq, ne, not, notExists, sql } from "drizzle-orm";

import type { Context } from "../../../context";
import { isAnyOf, preparedOnce } from "../../../database/queries";
import { applications, listings } from "../../../database/schema";
import { searchListings } from "../../listings/feed";
import { listingCardsById } from "../../listings/listing-cards";
import { isBlocked } from "../../users/blocks";
import { botId } from "../../users/public-user";
import { asker, type AskerSettings } from "../asker";

const firstLimit = 2 * limits.helperCards;
const limitGrowth = 8;

const searchesUnderWay = new WeakMap<Context, Map<string, Promise<Listing[]>>>();

async function searchAsAnyone(
  context: Context,
  zone: string,
  filters: FeedFilters,
  limit: number,
): Promise<Listing[]> {
  const hits = await searchListings(context, zone, filters, { limit });
  return [
    ...(
      await listingCardsById(
        context,
        botId,
        hits.map(({ id }) => id),
      )
    ).values(),
  ];
}

/** The search is the bot's costliest query, so those who ask the same thing together share it. */
function sharedSearch(
  context: Context,
  zone: string,
  filters: FeedFilters,
  limit: number,
): Promise<Listing[]> {
  const underWay = searchesUnderWay.get(context) ?? new Map<string, Promise<Listing[]>>();
  const key = JSON.stringify([filters, filters.weekday && zone, limit]);
  const search =
    underWay.get(key) ??
    searchAsAnyone(context, zone, filters, limit).finally(() => underWay.delete(key));
  searchesUnderWay.set(context, underWay.set(key, search));
  return search;
}

const newToAsker = preparedOnce((db) => {
  const application = db
    .select({ id: applications.id })
    .from(applications)
    .where(and(eq(applications.playerId, asker), eq(applications.listingId, listings.id)));
  return db
    .select({ id: listings.id })
    .from(listings)
    .where(
      and(
        isAnyOf(listings.id, sql.placeholder("ids")),
        ne(listings.gmId, asker),
        notExists(application),
        not(isBlocked(asker, listings.gmId)),
      ),
    );
});

async function onlyNew(context: Context, askerId: string, games: Listing[]): Promise<Listing[]> {
  if (games.length === 0) return [];
  const ids = games.map(({ id }) => id);
  const rows = await newToAsker(context.db).execute({ askerId, ids });
  const newIds = new Set(rows.map(({ id }) => id));
  return games.filter(({ id }) => newIds.has(id));
}

/** Up to `wanted` matches, newest first: none of the asker's own, applied to or across a block. */
export async function gamesFor(
  context: Context,
  searcher: AskerSettings,
  filters: FeedFilters,
  wanted: number,
): Promise<Listing[]> {
  for (let limit = firstLimit; ; limit *= limitGrowth) {
    const matches = await sharedSearch(context, viewerZone(searcher), filters, limit);
    const games = await onlyNew(context, searcher.id, matches);
    if (games.length >= wanted || matches.length < limit) return games.slice(0, wanted);
  }
}
