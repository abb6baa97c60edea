import type { Conversation } from "@tabletop/domain";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useSyncExternalStore } from "react";

import { api } from "@/lib/api";
import { isRefusal } from "@/lib/errors";

import { afterRead } from "./inbox";
import { patchInbox } from "./use-conversations";

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Whether this screen is the one in front of the user. */
export function useIsWatched(): boolean {
  const inForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  return useIsFocused() && inForeground;
}

/** Clears the count at once, and tells the server when it can be reached. */
export function useMarkRead({ id, unreadCount, lastReadSeq }: Conversation, seq: number): void {
  const isDue = useIsWatched() && unreadCount > 0 && seq > lastReadSeq;
  const latest = useRef(0);
  const { mutate } = useMutation({
    networkMode: "online",
    // One request at a time, and of those that waited only the last.
    scope: { id: `read:${id}` },
    retry: (failures, error) => failures < 3 && !isRefusal(error),
    async mutationFn(upTo: number) {
      if (upTo === latest.current) await api.markRead({ id, body: { seq: upTo } });
    },
  });

  useEffect(() => {
    if (!isDue) return;
    latest.current = seq;
    patchInbox((inbox) => afterRead(inbox, id, seq));
    mutate(seq);
  }, [isDue, id, seq, mutate]);
}
