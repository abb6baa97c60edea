import AsyncStorage from "@react-native-async-storage/async-storage";

import { createStoredState, type StoredState } from "@/lib/stored-state";

/** What is typed and not yet sent, by conversation. */
export type Drafts = StoredState<Record<string, string | undefined>>;

export function createDrafts(userId: string): Drafts {
  return createStoredState(AsyncStorage, `drafts:${userId}`, {});
}

export function setDraft(drafts: Drafts, conversationId: string, text: string): void {
  drafts.change((all) => ({ ...all, [conversationId]: text || undefined }));
}
