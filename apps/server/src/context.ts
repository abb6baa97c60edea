import { toIso, type ServerEvents } from "@tabletop/domain";
import type { FastifyBaseLogger } from "fastify";
import type pg from "pg";

import { toDb, type Db } from "./database/database";
import { retryLostRace } from "./database/failures";
import type { RateLimits } from "./http/rate-limits";
import type { Audience, Realtime } from "./realtime/realtime";
import type { Settings } from "./settings";

/** What the bot is told of. Named here so that the features it serves need not import it. */
export type Happening =
  | { kind: "signed-up" | "verified"; userId: string }
  | { kind: "applied" | "accepted" | "declined" | "removed" | "cancelled"; applicationId: string };

/** Everything that a feature reaches the world through. */
export type Context = {
  db: Db;
  settings: Settings;
  log: FastifyBaseLogger;
  /** Business time. SQL's `now()` is never used for it. */
  now: () => number;
  realtime: Realtime;
  rateLimits: RateLimits;
  wakeMailer: () => void;
  /** Call it with the transaction's context, so that the bot's message commits with its cause. */
  tellHelper: (context: Context, happening: Happening) => Promise<void>;
  /** Holds an effect until the surrounding transaction commits; outside one, runs it at once. */
  afterCommit: (effect: () => void) => void;
};

export function nowIso(context: Context): string {
  return toIso(context.now());
}

/**
 * `work` must query only through the context it is given, and never wait on the network: the
 * embedded engine has one connection. It is run again if it loses a race.
 */
export function inTransaction<Result>(
  context: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return retryLostRace(async () => {
    const effects: (() => void)[] = [];
    const client = await (context.db.$client as pg.Pool).connect();
    const db = toDb(client);
    const result = await db
      .transaction(() => work({ ...context, db, afterCommit: (effect) => effects.push(effect) }))
      .finally(() => client.release());
    for (const effect of effects) effect();
    return result;
  });
}

/** Sends a socket event to every device of these users, once the change is committed. */
export function announce<Event extends keyof ServerEvents>(
  context: Context,
  to: Audience,
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
): void {
  context.afterCommit(() => context.realtime.deliver([{ to, event, payload }]));
}
