import type { Server, Socket } from "node:net";

/**
 * Returns the function that cuts every connection. Node's `closeAllConnections` leaves out
 * WebSockets, and one to a phone that has lost its signal would hold up a shutdown.
 */
export function trackConnections(server: Server): () => void {
  const open = new Set<Socket>();
  server.on("connection", (socket) => {
    open.add(socket.once("close", () => open.delete(socket)));
  });
  return () => open.forEach((socket) => socket.destroy());
}
