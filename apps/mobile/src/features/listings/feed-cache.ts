import type { FeedPage, Listing } from "@tabletop/domain";
import type { InfiniteData } from "@tanstack/react-query";

import { queryClient } from "@/lib/query-client";

import { keys } from "./query-keys";

type Feed = InfiniteData<FeedPage>;

function cardIn(feed: Feed | undefined, id: string): Listing | undefined {
  return feed?.pages.flatMap(({ items }) => items).find((card) => card.id === id);
}

export function findFeedCard(id: string): Listing | undefined {
  return queryClient
    .getQueriesData<Feed>({ queryKey: keys.feeds })
    .map(([, feed]) => cardIn(feed, id))
    .find((card) => card !== undefined);
}

function replaceCard(id: string, replacement: Listing[]): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keys.feeds })) {
    const feed = state.data as Feed | undefined;
    if (!feed || !cardIn(feed, id)) continue;
    const pages = feed.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((card) => (card.id === id ? replacement : card)),
    }));
    queryClient.setQueryData(queryKey, { ...feed, pages }, { updatedAt: state.dataUpdatedAt });
    // A page on its way would be added to the pages as they were, bringing a dropped card back.
    const outdated = replacement.length === 0 && state.fetchStatus !== "idle";
    if (outdated || state.isInvalidated) void queryClient.invalidateQueries({ queryKey });
  }
}

export function dropFeedCard(id: string): void {
  replaceCard(id, []);
}

/** Brings one card up to date in every loaded page, without fetching the pages again. */
export function updateFeedCard(listing: Listing): void {
  const listed = listing.status === "open" || listing.status === "full";
  replaceCard(listing.id, listed && listing.nextSessionAt !== null ? [listing] : []);
}
