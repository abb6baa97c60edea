import { type FeedFilters, type FeedPage, viewerZone } from "@tabletop/domain";
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { keys } from "@/features/listings/query-keys";
import { api } from "@/lib/api";
import { firstPages } from "@/lib/cache-snapshot";
import { useCurrentUser } from "@/lib/current-user";
import { isRefusal } from "@/lib/errors";
import { queryClient } from "@/lib/query-client";
import { useSocketEvent } from "@/lib/socket";

import { useRecheck } from "./use-recheck";

type Pages = InfiniteData<FeedPage>;

/** Pages are fetched again one after another, so a long scroll is renewed only when asked. */
const MOST_PAGES_RENEWED = 3;

function isShort({ state }: { state: { data: unknown } }): boolean {
  return ((state.data as Pages | undefined)?.pages.length ?? 0) <= MOST_PAGES_RENEWED;
}

function renewStaleFeed(): void {
  void queryClient.refetchQueries(
    {
      queryKey: keys.feeds,
      type: "active",
      stale: true,
      predicate: (feed) => isShort(feed) && !isRefusal(feed.state.error),
    },
    { cancelRefetch: false },
  );
}

/** A search that is left starts at its top next time, so it keeps only what can be renewed. */
function shorten(queryKey: QueryKey): void {
  const state = queryClient.getQueryState<Pages>(queryKey);
  if (!state?.data || isShort({ state })) return;
  queryClient.setQueryData(queryKey, firstPages(state.data, MOST_PAGES_RENEWED), {
    updatedAt: state.dataUpdatedAt,
  });
}

function feedKey(zone: string, filters: FeedFilters): QueryKey {
  return [...keys.feeds, zone, filters];
}

export type Feed = {
  query: UseInfiniteQueryResult<Pages>;
  /** Starts again from the newest listing. The loaded pages stay if that fails. */
  refresh: () => Promise<unknown>;
  /** Tells which listings are in view. */
  onSeen: (listingIds: string[]) => void;
};

export function useFeed(filters: FeedFilters): Feed {
  // The zone as the server knows it, since that is the one its weekday filter uses.
  const zone = viewerZone(useCurrentUser());
  const queryKey = feedKey(zone, filters);
  const paging = {
    queryKey,
    queryFn: ({ pageParam }: { pageParam: string | null }): Promise<FeedPage> =>
      api.getFeed({ query: { ...filters, asOf: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: FeedPage): string | null => page.nextAsOf,
    // Stored searches would crowd the whole Feed out of the device's storage.
    meta: { persist: Object.keys(filters).length === 0 },
  };
  const query = useInfiniteQuery({
    ...paging,
    refetchOnWindowFocus: isShort,
    refetchOnReconnect: (feed) => isShort(feed) && "always",
  });
  useFocusEffect(useCallback(() => renewStaleFeed(), []));
  useSocketEvent("connect", renewStaleFeed);
  const onSeen = useRecheck(query.data?.pages, filters);
  useEffect(() => () => shorten(feedKey(zone, filters)), [zone, filters]);

  async function refresh(): Promise<void> {
    await queryClient.cancelQueries({ queryKey, exact: true });
    await queryClient.prefetchInfiniteQuery({ ...paging, pages: 1, staleTime: 0 });
  }

  return { query, refresh, onSeen };
}
