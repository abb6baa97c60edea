import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { describe, expect, test } from "vitest";

import { outcome } from "../testing/checks";
import { freePort, nextWeek, serveProcess } from "../testing/command";
import { embeddedStorage, postgresUrl, scratchFolder } from "../testing/storage";
import { serverForThisTest } from "../testing/test-server";

function logFiles(DATA_DIR) {
  const folder = path.join(DATA_DIR, "database/pg_wal");
  const names = readdirSync(folder).filter((name) => /^[0-9A-F]{24}$/.test(name));
  return names.map((name) => statSync(path.join(folder, name)));
}

test.skipIf(postgresUrl)(
  "each commit is synced to disk before its ack, and a failed sync is never acknowledged",
  async () => {
    const settings = { ...embeddedStorage(), PORT: await freePort() };
    const [SYNC_LOG, BROKEN_DISK] = ["syncs", "broken"].map((name) =>
      path.join(scratchFolder(), name),
    );
    const preload = fileURLToPath(new URL("../testing/watch-syncs.cjs", import.meta.url));
    const NODE_OPTIONS = `--require ${JSON.stringify(preload)}`;
    const server = await serveProcess({ ...settings, NODE_OPTIONS, SYNC_LOG, BROKEN_DISK });
    const { gm, conversationId } = await server.formParty(1, nextWeek());
    const socket = await gm.connect();
    function logSyncs() {
      const inodes = logFiles(settings.DATA_DIR).map(({ ino }) => String(ino));
      return readFileSync(SYNC_LOG, "utf8")
        .split("\n")
        .filter((ino) => inodes.includes(ino)).length;
    }

    for (let n = 0; n < 40; n++) {
      const before = logSyncs();
      await (n % 2 ? gm.post(nextWeek()) : socket.send(conversationId, `${n}`));
      expect(logSyncs()).toBeGreaterThan(before);
    }

    writeFileSync(BROKEN_DISK, "");
    expect(await outcome(gm.post(nextWeek()))).toBe("unreachable");
    expect(await server.exited).toBe(1);
    expect(server.output).toContain("The embedded database stopped");
    await serveProcess(settings);
    expect((await gm.api.getHistory({ id: conversationId })).items).toHaveLength(20);
  },
);

test.skipIf(postgresUrl)("a failed query does not spoil those after it", async () => {
  const server = await serverForThisTest(embeddedStorage());
  const { gm, conversationId } = await server.formParty();
  const socket = await gm.connect();
  await socket.send(conversationId, "before");

  await expect(server.context.db.$client.query("select 1 / $1::int", [0])).rejects.toThrow("zero");

  expect(await socket.send(conversationId, "after")).toMatchObject({ ok: true });
  expect((await gm.api.getFeed()).items).toHaveLength(1);
});

describe.skipIf(postgresUrl)("upkeep", () => {
  async function serverWithChurn() {
    const server = await serverForThisTest(embeddedStorage());
    const query = async (text) => (await server.context.db.$client.query(text)).rows[0];
    await query(
      "create table churn as select n, md5(n::text) as text from generate_series(1, 5000) n",
    );
    return { ...server, query };
  }

  test.each([
    ["with its counts", "select"],
    ["when a crash has lost its counts", "select pg_stat_reset()"],
  ])("reuses dead rows' space and keeps statistics fresh, %s", async (_when, loseCounts) => {
    const { query, jobs, printed } = await serverWithChurn();
    const size = async () => Number((await query("select pg_relation_size('churn') as size")).size);
    const sizeAtFirst = await size();

    for (let round = 0; round < 8; round++) {
      await query("update churn set n = n + 10000");
      await query("select pg_stat_force_next_flush()");
      await query(loseCounts);
      await jobs.database.wake();
    }

    expect(await size()).toBeLessThan(sizeAtFirst * 3.5);
    const { bounds } = await query(
      "select histogram_bounds::text::int[] as bounds from pg_stats where tablename = 'churn' and attname = 'n'",
    );
    expect(bounds[0]).toBeGreaterThan(50_000);
    expect(printed).toEqual([]);
  });

  test("leaves tidy tables alone", async () => {
    const { query, jobs } = await serverWithChurn();
    const vacuums = () => query("select sum(vacuum_count)::int as count from pg_stat_all_tables");
    await jobs.database.wake();
    await jobs.database.wake();
    const before = await vacuums();

    await jobs.database.wake();

    expect(before.count).toBeGreaterThan(0);
    expect(await vacuums()).toEqual(before);
  });

  test("keeps the write-ahead log from growing", async () => {
    const { query, jobs, storage } = await serverWithChurn();
    for (let file = 0; file < 12; file++) {
      await query("insert into churn values (0)");
      await query("select pg_switch_wal()");
      await jobs.database.wake();
    }
    expect(logFiles(storage.DATA_DIR).length).toBeLessThanOrEqual(6);
  });
});
