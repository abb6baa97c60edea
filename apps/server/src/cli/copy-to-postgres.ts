import { existsSync } from "node:fs";

import type pg from "pg";

import { copyRows, countRows, type RowCounts } from "../database/copy-rows";
import { migratePostgres, openDatabase } from "../database/database";
import { embeddedFolder } from "../database/embedded/open-embedded";
import type { Engine } from "../database/engine";
import { openPostgres } from "../database/open-postgres";
import { OperatorError } from "../operator-error";
import type { Settings } from "../settings";

/** Closing the connection rolls back whatever `work` has left uncommitted. */
async function withConnection<Result>(
  engine: Engine,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await engine.pool.connect();
  try {
    return await work(client);
  } finally {
    client.release(true);
    await engine.close();
  }
}

async function copyInto(source: pg.ClientBase, url: string): Promise<RowCounts> {
  return withConnection(await openPostgres(url), async (target) => {
    const filled = [...(await countRows(target))].filter(([, count]) => count > 0);
    if (filled.length > 0) {
      const tables = filled.map(([table]) => table).join(", ");
      throw new OperatorError(
        `DATABASE_URL must name an empty database that no server has started on. It has rows in: ${tables}.`,
      );
    }
    await migratePostgres(url);
    return copyRows(source, target).catch((error: Error) => {
      throw new OperatorError(`Nothing was copied: ${error.message}`);
    });
  });
}

/** Copies the embedded installation in DATA_DIR to DATABASE_URL, and says what it did. */
export async function copyToPostgres({ DATA_DIR, DATABASE_URL }: Settings): Promise<string> {
  if (!DATABASE_URL) throw new OperatorError("Set DATABASE_URL to the PostgreSQL to copy to.");
  if (!existsSync(embeddedFolder(DATA_DIR)))
    throw new OperatorError(`DATA_DIR ${DATA_DIR} holds no embedded database to copy.`);

  const counts = await withConnection(await openDatabase({ DATA_DIR }), (source) =>
    copyInto(source, DATABASE_URL),
  );
  return [
    ...[...counts].map(([table, count]) => `${String(count).padStart(10)}  ${table}`),
    "Copied, and the counts agree. Start the server with this DATABASE_URL.",
  ].join("\n");
}
