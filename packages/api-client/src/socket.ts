import {
  ApiError,
  type ClientEvents,
  type Message,
  type MessageInput,
  type SendAck,
  type ServerEvents,
} from "@tabletop/domain";
import { io, type Socket } from "socket.io-client";

export type ChatEvents = ServerEvents & {
  connect: () => void;
  disconnect: () => void;
  /** The server no longer accepts this login. */
  refused: () => void;
};

/** The live connection, as narrow as the app needs it, so that the stand-in stays thin. */
export type ChatSocket = {
  readonly connected: boolean;
  /** Connects now, without waiting out a backoff. Does nothing while connected. */
  connect: () => void;
  close: () => void;
  /** Returns the function that stops listening. */
  on: <Event extends keyof ChatEvents>(event: Event, listener: ChatEvents[Event]) => () => void;
  /** Resolves once the message is stored. Rejects with an `ApiError`: `unreachable` without an ack. */
  send: (input: MessageInput) => Promise<Message>;
};

const ackTimeoutMs = 8_000;

function messageFromAck(ack: SendAck | undefined): Message {
  if (ack?.ok) return ack.message;
  throw ack ? new ApiError(ack.error.code, ack.error) : new ApiError("unreachable");
}

/** Opens the connection and keeps it open until `close`. */
export function openChatSocket(serverUrl: string, token: string): ChatSocket {
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: { token },
    // WebSocket alone needs no sticky routing between several servers.
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: 10_000,
  });
  const emitter: Socket = socket;
  const refusalListeners = new Set<() => void>();

  function reconnect(): void {
    socket.disconnect().connect();
  }

  socket.on("connect_error", (error) => {
    if (error.message === "unauthenticated") for (const listener of refusalListeners) listener();
  });
  // Socket.IO doesn't retry after the server hangs up; the new handshake tells whether the login ended.
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") socket.connect();
  });

  return {
    get connected() {
      return socket.connected;
    },
    connect() {
      if (!socket.connected) reconnect();
    },
    close() {
      socket.disconnect();
    },
    on(event, listener) {
      if (event === "refused") {
        refusalListeners.add(listener as () => void);
        return () => refusalListeners.delete(listener as () => void);
      }
      emitter.on<string>(event, listener);
      return () => emitter.off<string>(event, listener);
    },
    async send(input) {
      // Socket.IO would buffer it and send it later, behind the queue's back.
      if (!socket.connected) return messageFromAck(undefined);
      const ack = await socket
        .timeout(ackTimeoutMs)
        .emitWithAck("message:send", input)
        .catch(() => undefined);
      // No ack on a socket that says it is connected means that the network died under it.
      if (!ack && socket.connected) reconnect();
      return messageFromAck(ack);
    },
  };
}
