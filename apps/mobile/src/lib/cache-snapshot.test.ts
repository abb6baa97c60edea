import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";

import { serializeSnapshot, SNAPSHOT_MAX_CHARACTERS } from "./cache-snapshot";

function afterRestart(client: QueryClient) {
  const stored = serializeSnapshot({ timestamp: 0, buster: "", clientState: dehydrate(client) });
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(stored).clientState);
  return restored;
}

test("keeps the first pages of a long list, to be fetched again", () => {
  const client = new QueryClient();
  client.setQueryData(["feed"], { pages: ["a", "b", "c", "d"], pageParams: [1, 2, 3, 4] });

  expect(afterRestart(client).getQueryState(["feed"])).toMatchObject({
    data: { pages: ["a", "b", "c"], pageParams: [1, 2, 3] },
    isInvalidated: true,
  });
});

test("drops the stalest query that does not fit, and keeps smaller ones", () => {
  const client = new QueryClient();
  const large = "x".repeat(SNAPSHOT_MAX_CHARACTERS * 0.6);
  client.setQueryData(["small"], "x", { updatedAt: 1 });
  client.setQueryData(["stale"], large, { updatedAt: 2 });
  client.setQueryData(["fresh"], large, { updatedAt: 3 });

  const kept = afterRestart(client).getQueryCache().getAll();
  expect(kept.map((query) => query.queryKey)).toEqual([["fresh"], ["small"]]);
});
