import AsyncStorage from "@react-native-async-storage/async-storage";

import { apiWith } from "./api";
import { hasCode } from "./errors";
import { endSession, useSession } from "./session";
import { createStoredState } from "./stored-state";

/** Logins that the user has ended, until the server has ended them too. */
const ended = createStoredState(AsyncStorage, "ended-logins", { tokens: [] as string[] });

async function revoke(token: string): Promise<void> {
  try {
    await apiWith(() => token).logOut();
  } catch (error) {
    if (!hasCode(error, "unauthenticated")) return;
  }
  ended.change(({ tokens }) => ({ tokens: tokens.filter((held) => held !== token) }));
}

export function revokeEndedLogins(): void {
  void ended.sync().then(({ tokens }) => Promise.all(tokens.map(revoke)));
}

/** Signs out at once, also offline. `SessionSync` tells the server when it can be reached. */
export function logOut(): void {
  const { token } = useSession.getState();
  if (token) ended.change(({ tokens }) => ({ tokens: [...tokens, token] }));
  endSession();
}
