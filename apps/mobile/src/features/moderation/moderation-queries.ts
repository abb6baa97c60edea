import type { Frame, Report, ReportForReview, UserWithAwards } from "@tabletop/domain";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";

export function useReports(status: Report["status"]): UseQueryResult<ReportForReview[]> {
  return useQuery({
    queryKey: ["moderation", "reports", status],
    queryFn: async () => (await api.listReports({ query: { status } })).items,
    staleTime: 0,
  });
}

export function useMemberSearch(q: string): UseQueryResult<UserWithAwards[]> {
  return useQuery({
    queryKey: ["moderation", "members", q],
    queryFn: async () => (await api.searchUsers({ query: { q } })).items,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useAllFrames(): UseQueryResult<Frame[]> {
  return useQuery({ queryKey: ["frames"], queryFn: async () => (await api.listFrames()).items });
}

/** A moderator's action can show on any screen. Resolves once the panel is up to date. */
export function refreshAfterModerating(): Promise<void> {
  void queryClient.invalidateQueries({ refetchType: "none" });
  return queryClient.refetchQueries({ queryKey: ["moderation"], type: "active" });
}
