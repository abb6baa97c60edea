import type { Profile } from "@tabletop/domain";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { queryClient } from "@/lib/query-client";

const PROFILES = "profile";

export function useProfile(id: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: [PROFILES, id],
    queryFn: () => api.getProfile({ id }),
    meta: { persist: id === useCurrentUser().id },
  });
}

/** Shows a saved change at once. */
export function changeProfile(id: string, change: (held: Profile) => Partial<Profile>): void {
  queryClient.setQueryData<Profile>([PROFILES, id], (held) => held && { ...held, ...change(held) });
}

export function refreshProfiles(): void {
  void queryClient.invalidateQueries({ queryKey: [PROFILES] });
}
