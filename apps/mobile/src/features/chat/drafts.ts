import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What is typed and not yet sent, by conversation. */
export type Drafts = StoreApi<Record<string, string | undefined>>;

export function createDrafts(userId: string): Drafts {
  return createStore(
    persist(() => ({}), {
      name: `drafts:${userId}`,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
