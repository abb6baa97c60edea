import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

/** Android reads at most 2 MB a row, and a character takes up to three bytes. */
export const SNAPSHOT_MAX_CHARACTERS = 600_000;
const MAX_PAGES = 3;

/** The freshest queries that fit in one storage row, each marked to be fetched again once restored. */
export function serializeSnapshot(client: PersistedClient): string {
  const freshestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = [];
  let room = SNAPSHOT_MAX_CHARACTERS;

  for (const query of freshestFirst) {
    const { data } = query.state;
    const state = {
      ...query.state,
      data: isPaged(data) ? firstPages(data, MAX_PAGES) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const stored = { ...query, state };
    const size = JSON.stringify(stored).length;
    if (size > room) continue;
    room -= size;
    queries.push(stored);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

export function firstPages<Page>(
  { pages, pageParams }: InfiniteData<Page>,
  count: number,
): InfiniteData<Page> {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}
