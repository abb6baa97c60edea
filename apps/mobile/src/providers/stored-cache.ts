import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { serializeSnapshot } from "@/lib/cache-snapshot";
import { CACHE_LIFETIME_MS, queryClient } from "@/lib/query-client";
import { onAccountChange, useSession } from "@/lib/session";

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "query-cache",
  serialize: serializeSnapshot,
});

/** A snapshot carries its account's id, and is discarded when read under any other. */
function accountStamp(): string {
  return useSession.getState().user?.id ?? "";
}

export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: accountStamp(),
    maxAge: CACHE_LIFETIME_MS,
  });
}

function save(): void {
  void persistQueryClientSave({
    queryClient,
    persister,
    buster: accountStamp(),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
  });
}

/** Mirrors the cache to the device, and empties both when the account changes. */
export function keepCacheStored(): () => void {
  const stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.persist && (type === "updated" || type === "removed")) save();
  });
  const stopWiping = onAccountChange(() => queryClient.clear());
  return () => {
    stopSaving();
    stopWiping();
  };
}

export async function discardCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
