import type { Profile } from "@tabletop/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { useProfile } from "@/features/users/use-profile";
import { useSocketEvent } from "@/lib/socket";
import { useRefetchOnFocus } from "@/lib/use-refetch-on-focus";

/** A profile for the screen that shows it, kept up with what happens elsewhere. */
export function useLiveProfile(id: string): UseQueryResult<Profile> {
  const profile = useProfile(id);
  const refetch = (): void => void profile.refetch();

  useRefetchOnFocus(profile);
  useSocketEvent("application:update", refetch);
  useSocketEvent("listing:hidden", ({ listingId }) => {
    if (profile.data?.campaigns.some((listing) => listing.id === listingId)) refetch();
  });
  return profile;
}
