import { limits, type ListingDetail, toIso, upcomingSessions } from "@tabletop/domain";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api } from "@/lib/api";
import { hasCode } from "@/lib/errors";
import { queryClient } from "@/lib/query-client";

import { dropFeedCard, findFeedCard, updateFeedCard } from "./feed-cache";
import { keys } from "./query-keys";

/** Whatever it learns also reaches the listing's card in the Feed. */
async function fetchListing(id: string, signal: AbortSignal): Promise<ListingDetail> {
  try {
    const listing = await api.getListing({ id });
    if (!signal.aborted) updateFeedCard(listing);
    return listing;
  } catch (error) {
    if (hasCode(error, "not_found")) dropFeedCard(id);
    throw error;
  }
}

/** Lets a card open at once, and offline. */
function detailFromFeed(id: string): ListingDetail | undefined {
  const card = findFeedCard(id);
  if (!card) return undefined;
  const sessions = upcomingSessions(card, Date.now(), limits.upcomingSessions).map(toIso);
  return { conversationId: null, pendingCount: 0, ...card, upcomingSessions: sessions };
}

export function useListing(id: string): UseQueryResult<ListingDetail> {
  return useQuery({
    queryKey: keys.listing(id),
    queryFn: ({ signal }) => fetchListing(id, signal),
    placeholderData: () => detailFromFeed(id),
  });
}

/** Fetches a listing again, whether or not a screen shows it, and the lists that mention it. */
export function refreshListing(id: string): void {
  for (const queryKey of [keys.myListings, keys.myApplications, keys.applicationsTo(id)])
    void queryClient.invalidateQueries({ queryKey });

  const queryKey = keys.listing(id);
  // An answer already on its way may be from before the change.
  void queryClient.cancelQueries({ queryKey }).then(() =>
    queryClient.prefetchQuery({
      queryKey,
      queryFn: ({ signal }) => fetchListing(id, signal),
      staleTime: 0,
    }),
  );
}

/** Shows a listing that its GM has just saved. */
export function adoptListing(listing: ListingDetail): void {
  queryClient.setQueryData(keys.listing(listing.id), listing);
  updateFeedCard(listing);
  for (const queryKey of [keys.feeds, keys.myListings])
    void queryClient.invalidateQueries({ queryKey });
}
