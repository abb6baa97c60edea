import { limits, type ServerEvents } from "@tabletop/domain";
import type { FastifyInstance } from "fastify";
import type pg from "pg";
import { Server, type DefaultEventsMap, type Socket } from "socket.io";

import { linkServers } from "./server-link";

/** User ids, or every signed-in user. */
export type Audience = string[] | "everyone";
export type Delivery = { to: Audience; event: keyof ServerEvents; payload: unknown[] };

export type SocketLogin = { userId: string; loginId: string };
type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketLogin>;

/**
 * A socket is in two rooms, named by its user's id and its login's id. Conversations have no rooms:
 * their members are read with each write, so joining and leaving take effect at once on every server.
 */
export type Realtime = {
  io: SocketServer;
  deliver: (deliveries: Delivery[]) => void;
  /** Closes the sockets of a user or of a login, on every server. */
  hangUp: (userOrLoginId: string) => void;
  close: () => Promise<void>;
};

export async function createRealtime(
  app: FastifyInstance,
  sharedPool: pg.Pool | null,
): Promise<Realtime> {
  const io: SocketServer = new Server(app.server, {
    serveClient: false,
    cors: { origin: "*" },
    // Room for an over-long message to be refused in words rather than by a dropped connection.
    maxHttpBufferSize: limits.requestBytes * 16,
  });

  // A socket's waiting frames leave in one system call instead of one each, which is most of their cost.
  io.engine.on("flush", ({ request: { socket } }: Socket["conn"], packets: unknown[]) => {
    if (packets.length === 1) return;
    socket.cork();
    process.nextTick(() => socket.uncork());
  });

  function deliverHere(deliveries: Delivery[]): void {
    for (const { to, event, payload } of deliveries) {
      // To Socket.IO, no rooms means all of them.
      if (to === "everyone") io.local.emit(event, ...payload);
      else if (to.length > 0) io.local.to(to).emit(event, ...payload);
    }
  }

  function hangUpHere(room: string): void {
    io.local.in(room).disconnectSockets(true);
  }

  const unlink = sharedPool && (await linkServers(io, sharedPool, app.log));
  io.on("deliver", deliverHere).on("hang-up", hangUpHere);

  return {
    io,
    deliver(deliveries) {
      deliverHere(deliveries);
      // One notification for the whole batch; the adapter's own broadcast would send one for each.
      if (sharedPool && deliveries.length > 0) io.serverSideEmit("deliver", deliveries);
    },
    hangUp(room) {
      hangUpHere(room);
      if (sharedPool) io.serverSideEmit("hang-up", room);
    },
    async close() {
      await io.close();
      await unlink?.();
    },
  };
}
