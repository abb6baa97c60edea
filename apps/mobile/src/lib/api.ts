import { type Api, createApi } from "@tabletop/api-client";

import { setOnline } from "./connectivity";
import { serverUrl } from "./server-url";
import { endSession, setSessionUser, useSession } from "./session";
import { transport } from "./transport";
import { setVerifyPromptOpen } from "./verify-prompt";

export function apiWith(getToken: () => string | null): Api {
  return createApi({
    serverUrl: serverUrl(),
    getToken,
    fetch: (address, init) => transport.fetch(address, init),
    onOutcome(error, token) {
      setOnline(error?.code !== "unreachable" && error?.code !== "unavailable");
      // A late answer to an earlier login says nothing about this one.
      if (!token || token !== useSession.getState().token) return;
      if (error?.code === "unauthenticated") endSession({ expired: true });
      if (error?.code === "unverified") setVerifyPromptOpen(true);
    },
  });
}

export const api = apiWith(() => useSession.getState().token);

export async function refreshSession(): Promise<void> {
  const { user } = await api.getStatus();
  setSessionUser(user);
}

/** For background checks: a 401 or a lost connection is already handled above. */
export function refreshSessionQuietly(): void {
  if (useSession.getState().token) refreshSession().catch(() => undefined);
}
