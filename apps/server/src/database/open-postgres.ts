import { Socket } from "node:net";

import pg from "pg";

import { OperatorError, unusableSetting } from "../operator-error";
import { sessionSetup, type Engine } from "./engine";
import { PreparingClient } from "./preparing-client";

/** `pg`'s own query timeout leaves the connection in use, and would not cover a listening one. */
function impatientSocket(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => {
    const message = `The database has been silent for ${silenceMs} ms`;
    socket.destroy(Object.assign(new Error(message), { code: "ETIMEDOUT" }));
  });
}

async function checkUsable(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ server_encoding: string }>("show server_encoding");
  if (rows[0]?.server_encoding !== "UTF8") throw new OperatorError("its encoding must be UTF8");
}

/** A connection that is silent for `silenceMs` counts as lost; 0 waits for ever. */
export async function openPostgres(connectionString: string, silenceMs = 0): Promise<Engine> {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString,
    stream: () => impatientSocket(silenceMs),
    connectionTimeoutMillis: 5_000,
    // A server that vanishes in the middle of a transaction must not keep its locks.
    onConnect: (client) =>
      client.query(`${sessionSetup}; set idle_in_transaction_session_timeout = ${silenceMs}`),
  });
  // A lost connection fails its own queries, which report it; unheard, it would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  await checkUsable(pool).catch((error: unknown) => {
    void pool.end();
    throw unusableSetting("DATABASE_URL", error);
  });
  return { pool, close: () => pool.end() };
}
