import { randomUUID } from "node:crypto";

import { io } from "socket.io-client";

import { eventually } from "./eventually";

/** A connected socket that records what it hears. Rejects when the handshake is refused. */
export async function connectSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
  });
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));

  const heard = (name) =>
    events.filter(({ event }) => event === name).map(({ payload }) => payload);
  return {
    socket,
    heard,
    /** Waits for an event of that name whose payload passes the test. */
    hears: (name, test = () => true) =>
      eventually(() => {
        const payloads = heard(name).filter(test);
        if (payloads.length === 0) throw new Error(`No matching ${name} came`);
        return payloads[0];
      }),
    /** Resolves to the ack. */
    send: (conversationId, body, clientId = randomUUID()) =>
      socket.timeout(15_000).emitWithAck("message:send", { conversationId, clientId, body }),
  };
}
