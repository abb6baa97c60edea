import { limits } from "@tabletop/domain";

import { queryClient } from "@/lib/query-client";

import type { Archive } from "./engine/chat-client";
import type { Timeline } from "./engine/timeline";

const KEY = "recent-messages";
/** Leaves most of the stored cache to the Feed. */
const MAX_CONVERSATIONS = 8;

queryClient.setQueryDefaults([KEY], { meta: { persist: true }, structuralSharing: false });

function dropStalest(): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey: [KEY] })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(MAX_CONVERSATIONS)
    .forEach((query) => cache.remove(query));
}

/** The latest page of recent conversations, in the cache that is stored for each account. */
export const archive: Archive = {
  readAll: () =>
    new Map(
      queryClient
        .getQueriesData<Timeline>({ queryKey: [KEY] })
        .map(([[, id], timeline = []]) => [String(id), timeline]),
    ),
  write(conversationId, timeline) {
    const queryKey = [KEY, conversationId];
    if (!timeline) return queryClient.removeQueries({ queryKey });
    queryClient.setQueryData(queryKey, timeline.slice(-limits.historyPageSize));
    dropStalest();
  },
};
