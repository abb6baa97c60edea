import type { Application, Listing } from "@tabletop/domain";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { useSession } from "@/lib/session";

import { keys } from "./query-keys";
import { refreshListing } from "./use-listing";

const myApplications = queryOptions({
  queryKey: keys.myApplications,
  queryFn: async () => (await api.listMyApplications()).items,
  meta: { persist: true },
});

/** Newest first. */
export function useMyApplications(): UseQueryResult<Application[]> {
  return useQuery(myApplications);
}

/** The listing with the viewer's application as it is now, however old the given copy is. */
export function useWithMyApplication<Shown extends Listing>(listing: Shown): Shown {
  const { data: latest } = useQuery({
    ...myApplications,
    refetchOnMount: false,
    select: (all) => all.find(({ listingId }) => listingId === listing.id),
  });
  return latest ? { ...listing, myApplication: latest } : listing;
}

/** Shows the server's answer to an application or a decision at once, then fetches what follows from it. */
export function adoptApplication(application: Application): void {
  const { id, listingId, playerId } = application;
  const mine = playerId === useSession.getState().user?.id;
  queryClient.setQueryData<Application[]>(
    mine ? keys.myApplications : keys.applicationsTo(listingId),
    (held) =>
      held?.some((other) => other.id === id)
        ? held.map((other) => (other.id === id ? application : other))
        : [application, ...(held ?? [])],
  );
  refreshListing(listingId);
}

export function forgetListingInApplications(id: string): void {
  queryClient.setQueryData(myApplications.queryKey, (held) =>
    held?.map((one) => (one.listingId === id ? { ...one, listing: null } : one)),
  );
}
