import { createApi } from "@tabletop/api-client";

import { setOnline } from "./connectivity";
import { serverUrl } from "./server-url";
import { endSession, setSessionUser, useSession } from "./session";
import { transport } from "./transport";
import { setVerifyPromptOpen } from "./verify-prompt";

export const api = createApi({
  serverUrl: serverUrl(),
  getToken: () => useSession.getState().token,
  fetch: (address, init) => transport.fetch(address, init),
  onOutcome(error, token) {
    setOnline(error?.code !== "unreachable" && error?.code !== "unavailable");
    // A late answer to an earlier login says nothing about this one.
    if (!token || token !== useSession.getState().token) return;
    if (error?.code === "unauthenticated") endSession({ expired: true });
    if (error?.code === "unverified") setVerifyPromptOpen(true);
  },
});

export async function refreshSession(): Promise<void> {
  const { user } = await api.getStatus();
  setSessionUser(user);
}

/** For background checks: a 401 or a lost connection is already handled above. */
export function refreshSessionQuietly(): void {
  if (useSession.getState().token) refreshSession().catch(() => undefined);
}

/** Signs out at once, also offline, and tells the server if it can. */
export function logOut(): void {
  if (useSession.getState().token) api.logOut().catch(() => undefined);
  endSession();
}
