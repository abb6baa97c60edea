import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

// What the server answers decides, not the browser's events that the library would listen to.
onlineManager.setEventListener(() => undefined);

function subscribe(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

/** False without a network, and while the server is slow or unreachable. Queries pause meanwhile. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

export function setOnline(online: boolean): void {
  onlineManager.setOnline(online);
}

export function onReconnect(listener: () => void): () => void {
  return subscribe((online) => {
    if (online) listener();
  });
}
