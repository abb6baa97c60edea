import AsyncStorage from "@react-native-async-storage/async-storage";
import type { User } from "@tabletop/domain";
import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type Session = {
  token: string | null;
  user: User | null;
  /** The server ended the last login; the user did not. */
  expired: boolean;
};

export const useSession = create<Session>()(
  persist((): Session => ({ token: null, user: null, expired: false }), {
    name: "session",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, user }) => ({ token, user }),
    skipHydration: true,
  }),
);

export function startSession({ token, user }: { token: string; user: User }): void {
  useSession.setState({ token, user, expired: false });
}

/** Forgets the login on this device. To end it on the server too, use `logOut`. */
export function endSession({ expired = false } = {}): void {
  useSession.setState({ token: null, user: null, expired });
}

/** Adopts the server's copy of the user, unless the account has changed since the request. */
export function setSessionUser(user: User): void {
  const held = useSession.getState().user;
  // Keeping an equal user spares every screen a render.
  if (held?.id === user.id) useSession.setState({ user: replaceEqualDeep(held, user) });
}

/** Fires on login, on logout and when the stored login is restored. */
export function onAccountChange(listener: (userId: string | undefined) => void): () => void {
  return useSession.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) listener(user?.id);
  });
}
