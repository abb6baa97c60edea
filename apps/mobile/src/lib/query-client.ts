import { QueryClient } from "@tanstack/react-query";

import { isRefusal } from "./errors";

declare module "@tanstack/react-query" {
  // oxlint-disable-next-line typescript/consistent-type-definitions -- only interfaces merge
  interface Register {
    /** `persist` keeps a query on the device, for use offline and after a restart. */
    queryMeta: { persist?: boolean };
  }
}

/** Three weeks: timers overflow at 24 days. */
export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 2 && !isRefusal(error),
      refetchOnReconnect: "always",
    },
    // A write fails at once when offline, instead of firing later by surprise.
    mutations: { networkMode: "always" },
    hydrate: { queries: { gcTime: CACHE_LIFETIME_MS } },
  },
});
