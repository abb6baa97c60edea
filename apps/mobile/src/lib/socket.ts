import type { ChatEvents, ChatSocket } from "@tabletop/api-client";
import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

const current = create<{ socket: ChatSocket | null }>(() => ({ socket: null }));

/** The signed-in session's socket, or null while signed out. */
export function getSocket(): ChatSocket | null {
  return current.getState().socket;
}

export function setSocket(socket: ChatSocket | null): void {
  current.setState({ socket });
}

/** Listens on the present socket and on every later one. Returns the function that stops it. */
export function onSocketEvent<Event extends keyof ChatEvents>(
  event: Event,
  listener: ChatEvents[Event],
): () => void {
  let stopListening = getSocket()?.on(event, listener);
  const stopFollowing = current.subscribe(({ socket }) => {
    stopListening?.();
    stopListening = socket?.on(event, listener);
  });
  return () => {
    stopListening?.();
    stopFollowing();
  };
}

/** "connect" fires on every connection made while mounted, so it is the moment to catch up. */
export function useSocketEvent<Event extends keyof ChatEvents>(
  event: Event,
  listener: ChatEvents[Event],
): void {
  const handle = useEffectEvent(listener as (payload: unknown) => void);
  useEffect(
    () => onSocketEvent(event, ((payload: unknown) => handle(payload)) as ChatEvents[Event]),
    [event],
  );
}
