import { useEffect } from "react";

import { api, refreshSession } from "@/lib/api";
import { onReconnect } from "@/lib/connectivity";
import { rereadDeviceZone, useDeviceZone } from "@/lib/device-zone";
import { onForeground } from "@/lib/foreground";
import { revokeEndedLogins } from "@/lib/log-out";
import { queryClient } from "@/lib/query-client";
import { setSessionUser, useSession } from "@/lib/session";

/** Runs on this device's own events only, or two devices in different zones would undo each other for ever. */
async function synchronize(): Promise<void> {
  rereadDeviceZone();
  if (!useSession.getState().token) return;
  await refreshSession();

  const timezone = useDeviceZone.getState();
  const { user } = useSession.getState();
  if (!user || user.timezone === timezone) return;
  setSessionUser(await api.updateMe({ body: { timezone } }));
  // The server works out weekdays in the viewer's zone.
  await queryClient.invalidateQueries();
}

function trySynchronizing(): void {
  revokeEndedLogins();
  synchronize().catch(() => undefined);
}

/** Keeps the stored user equal to the server's, and the server's `timezone` equal to the device's. */
export function SessionSync(): null {
  const token = useSession((session) => session.token);

  useEffect(trySynchronizing, [token]);
  useEffect(() => onForeground(trySynchronizing), []);
  useEffect(() => onReconnect(trySynchronizing), []);

  return null;
}
