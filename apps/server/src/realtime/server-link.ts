import { EventEmitter, once } from "node:events";

import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import type { Server } from "socket.io";

const adapterOptions = {
  // NOTIFY takes fewer than 8,000 bytes; the adapter's default lets exactly 8,000 through.
  payloadThreshold: 7_999,
  // A server hears its own heartbeat, so a healthy listener is never silent for long.
  heartbeatInterval: 3_000,
};

/**
 * Joins the servers that share this PostgreSQL. Resolves, once this one hears the others, to the
 * function that ends the link after `io` has closed.
 */
export async function linkServers(
  io: Server,
  pool: pg.Pool,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const link = new EventEmitter();
  const publishing = new Set<Promise<unknown>>();
  let listener: pg.Client | undefined;
  let unlinked = false;

  function report(err: Error): void {
    if (!unlinked) log.error({ err }, "Can't reach the other servers");
  }

  function dropListener(): void {
    void listener?.removeAllListeners("end").end();
  }

  // A connection of its own, because the adapter never gives a lost one back to a pool.
  async function connect(): Promise<pg.Client> {
    dropListener();
    // The adapter retries after any failure, so it is left waiting instead.
    if (unlinked) return new Promise(() => {});
    const client = new pg.Client(pool.options).on("error", report);
    listener = client;
    await client.connect();
    // Its one query is the adapter's LISTEN.
    client.once("drain", () => link.emit("listening"));
    return Object.assign(client, { release: dropListener });
  }

  function query(text: string, values?: unknown[]): Promise<unknown> {
    const result = pool.query(text, values).finally(() => publishing.delete(result));
    publishing.add(result);
    return result;
  }

  const adapterPool = { connect, query } as unknown as pg.Pool;
  io.adapter(createAdapter(adapterPool, { ...adapterOptions, errorHandler: report }));
  await once(link, "listening");

  // What was said meanwhile never came here. Clients catch up whenever they reconnect.
  link.on("listening", () => {
    log.warn("Reached the other servers again");
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });

  return async () => {
    unlinked = true;
    dropListener();
    while (publishing.size > 0) await Promise.allSettled(publishing);
  };
}
