import { queryClient } from "@/lib/query-client";
import { useSocketEvent } from "@/lib/socket";

import { dropFeedCard } from "./feed-cache";
import { keys } from "./query-keys";
import { refreshListing } from "./use-listing";
import { forgetListingInApplications, useMyApplications } from "./use-my-applications";

function invalidate(...queryKeys: (readonly string[])[]): void {
  for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Keeps every cached listing and application in step with the server's events. */
export function ListingsSync(): null {
  // Held for the whole session, since every card reads its status from it.
  const { data: applications } = useMyApplications();

  useSocketEvent("application:update", ({ listingId }) => refreshListing(listingId));

  // Everyone hears this one, so only what is on screen is fetched again.
  useSocketEvent("listing:hidden", ({ listingId, hidden }) => {
    if (hidden) {
      dropFeedCard(listingId);
      forgetListingInApplications(listingId);
      queryClient.removeQueries({ queryKey: keys.listing(listingId), type: "inactive" });
    } else {
      void queryClient.invalidateQueries({ queryKey: keys.feeds, refetchType: "none" });
      if (applications?.some((mine) => mine.listingId === listingId))
        invalidate(keys.myApplications);
    }
    invalidate(keys.listing(listingId), keys.myListings);
  });

  useSocketEvent("connect", () =>
    invalidate(keys.listings, keys.myListings, keys.myApplications, keys.applications),
  );

  return null;
}
