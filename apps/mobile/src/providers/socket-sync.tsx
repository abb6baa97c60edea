import { useEffect } from "react";

import { refreshSessionQuietly } from "@/lib/api";
import { onReconnect, setOnline } from "@/lib/connectivity";
import { onForeground } from "@/lib/foreground";
import { useSession } from "@/lib/session";
import { setSocket } from "@/lib/socket";
import { transport } from "@/lib/transport";

/** Keeps one socket open for the signed-in session. */
export function SocketSync(): null {
  const token = useSession((session) => session.token);

  useEffect(() => {
    if (!token) return undefined;
    const socket = transport.openSocket(token);
    const subscriptions = [
      socket.on("connect", () => setOnline(true)),
      // The answer, or its absence, tells an ended login from a lost connection.
      socket.on("disconnect", refreshSessionQuietly),
      socket.on("refused", refreshSessionQuietly),
      socket.on("account:update", refreshSessionQuietly),
      onForeground(() => socket.connect()),
      onReconnect(() => socket.connect()),
    ];
    setSocket(socket);
    return () => {
      for (const stop of subscriptions) stop();
      setSocket(null);
      socket.close();
    };
  }, [token]);

  return null;
}
