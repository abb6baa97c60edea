import type { Socket } from "socket.io";

import type { Context } from "../../context";
import { toApiError } from "../../http/failures";
import type { SocketLogin } from "../../realtime/realtime";
import { endedLogins, findViewer, recordUse } from "./logins";

function hangUpIfEnded(context: Context, loginIds: string[]): Promise<void> {
  return endedLogins(context, loginIds).then((ended) => ended.forEach(context.realtime.hangUp));
}

/** Lets in only sockets that carry a live bearer token. */
export function guardSockets(context: Context): void {
  const { io } = context.realtime;

  async function admit(socket: Socket, next: (error?: Error) => void): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    try {
      const viewer = await findViewer(context, typeof token === "string" ? token : "");
      socket.data = { userId: viewer.id, loginId: viewer.loginId } satisfies SocketLogin;
    } catch (error) {
      const failure = toApiError(error, context.log);
      // A refused client stops trying, so a passing failure just drops the connection.
      if (failure.isTemporary) socket.conn.close();
      else next(Object.assign(new Error(failure.code), { data: failure.toJSON() }));
      return;
    }
    next();
  }

  io.use((socket, next) => void admit(socket, next));
  io.on("connection", (socket) => {
    const { userId, loginId } = socket.data;
    void socket.join([userId, loginId]);
    // A logout that landed during the handshake found no socket in the room to close.
    hangUpIfEnded(context, [loginId]).catch(() => socket.conn.close());
  });
}

/** Closes sockets whose logout this server did not hear of, and counts the others as use of their login. */
export async function checkSocketLogins(context: Context): Promise<void> {
  const loginIds = [...context.realtime.io.sockets.sockets.values()].map(
    ({ data }) => data.loginId,
  );
  if (loginIds.length === 0) return;
  await hangUpIfEnded(context, loginIds);
  await recordUse(context, loginIds);
}
