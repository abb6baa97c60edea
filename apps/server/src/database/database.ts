import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";

import { bundledFolder } from "../bundled-files";
import { unusableSetting } from "../operator-error";
import type { Settings } from "../settings";
import { openEmbedded } from "./embedded/open-embedded";
import type { Engine } from "./engine";
import { withoutQueryValues } from "./failures";
import { openPostgres } from "./open-postgres";

export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export function toDb(client: Db["$client"]): Db {
  return drizzle({ client, casing: "snake_case" });
}

async function runMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Servers that start together take turns.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(toDb(client), { migrationsFolder: bundledFolder("migrations") });
  } finally {
    await client.query("select pg_advisory_unlock_all()").finally(() => client.release());
  }
}

/** On connections of its own, because a migration may rightly be silent for a long time. */
export async function migratePostgres(connectionString: string): Promise<void> {
  const { pool, close } = await openPostgres(connectionString);
  try {
    await runMigrations(pool);
  } catch (error) {
    throw unusableSetting("DATABASE_URL", withoutQueryValues(error));
  } finally {
    await close();
  }
}

/** Opens the engine that the settings name, and brings its schema up to date. */
export async function openDatabase(
  { DATA_DIR, DATABASE_URL }: Pick<Settings, "DATA_DIR" | "DATABASE_URL">,
  silenceMs = 0,
): Promise<Engine> {
  if (DATABASE_URL) {
    await migratePostgres(DATABASE_URL);
    return openPostgres(DATABASE_URL, silenceMs);
  }
  const engine = await openEmbedded(DATA_DIR);
  await runMigrations(engine.pool);
  return engine;
}
