import { execFileSync } from "node:child_process";
import { cpSync, existsSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { migratePostgres } from "../database/database";
import { times, wholeHistory } from "../testing/checks";
import { runCommand } from "../testing/command";
import { pngBlob } from "../testing/pictures";
import { runSql } from "../testing/run-sql";
import { embeddedStorage, postgresStorage, postgresUrl, scratchFolder } from "../testing/storage";
import { serverForThisTest } from "../testing/test-server";

const awkwardText = 'NULL, "quotes", (parens), {braces}, back\\slash,\nnew line, 🎲';

/** A running installation with more messages than are copied at once, and a check for its copy. */
async function installation(storage) {
  const server = await serverForThisTest(storage);
  const { gm, conversationId } = await server.formParty(2, { tones: ['a "b", {c}', "null"] });
  await gm.api.setAvatar({ body: await pngBlob() });
  await gm.api.createCharacter({ body: { name: "Ysolde", stats: { str: 9 } } });
  const { send } = await gm.connect();
  await Promise.all(times(1_100, () => send(conversationId, awkwardText)));

  async function everythingSeenOn({ as, url }) {
    const member = as(gm);
    const profile = await member.api.getProfile({ id: gm.id });
    return {
      profile,
      picture: await (await fetch(url + profile.avatarUrl)).arrayBuffer(),
      feed: await member.api.getFeed(),
      conversations: await member.api.listConversations(),
      history: await wholeHistory(member, conversationId),
    };
  }
  const original = await everythingSeenOn(server);

  async function expectToCarryOnAt(copyStorage) {
    const copy = await serverForThisTest(copyStorage);
    expect(await everythingSeenOn(copy)).toEqual(original);
    const member = await copy.logIn(gm);
    const { id } = await member.post();
    expect(Number((await member.api.getFeed()).asOf)).toBeGreaterThan(Number(original.feed.asOf));
    expect((await member.api.getFeed()).items[0].id).toBe(id);
    expect((await (await member.connect()).send(conversationId, "On")).message.seq).toBe(1_101);
  }
  return { ...server, expectToCarryOnAt };
}

test("a copy of a stopped server's DATA_DIR is a whole backup", async () => {
  const { close, storage, expectToCarryOnAt } = await installation(embeddedStorage());
  await close();

  const DATA_DIR = scratchFolder();
  cpSync(storage.DATA_DIR, DATA_DIR, { recursive: true });

  await expectToCarryOnAt({ DATA_DIR });
});

describe.runIf(postgresUrl)("with PostgreSQL", () => {
  test("pg_dump of a running server is a whole backup", async () => {
    const { storage, expectToCarryOnAt } = await installation(await postgresStorage());
    const file = path.join(scratchFolder(), "backup.dump");
    const target = await postgresStorage();

    execFileSync("pg_dump", ["--format=custom", `--file=${file}`, storage.DATABASE_URL]);
    execFileSync("pg_restore", [
      "--no-owner",
      "--single-transaction",
      `--dbname=${target.DATABASE_URL}`,
      file,
    ]);

    await expectToCarryOnAt(target);
  });

  test("copy-to-postgres copies all or nothing, from a stopped server to an empty database", async () => {
    const { close, storage, expectToCarryOnAt } = await installation(embeddedStorage());
    const { DATABASE_URL } = await postgresStorage();
    const settings = { DATA_DIR: storage.DATA_DIR, DATABASE_URL };
    async function expectCopy(code, text) {
      expect(await runCommand(["copy-to-postgres"], settings)).toEqual({
        code,
        output: expect.stringMatching(text),
      });
    }

    await expectCopy(1, /Stop that server first/);
    await close();

    await migratePostgres(DATABASE_URL);
    await runSql(DATABASE_URL, "create rule lossy as on insert to messages do instead nothing");
    await expectCopy(1, /^Nothing was copied: messages has 0 rows instead of 11\d\d\n$/);
    expect(await runSql(DATABASE_URL, "select from users")).toEqual([]);

    await runSql(DATABASE_URL, "drop rule lossy on messages");
    await expectCopy(0, / 4 {2}users\n[^]*counts agree/);
    await expectCopy(1, /must name an empty database/);
    await expectToCarryOnAt(settings);
  });
});

test("copy-to-postgres says which side is missing, and makes no database to copy", async () => {
  const DATA_DIR = path.join(scratchFolder(), "mistyped");
  const DATABASE_URL = "postgres://127.0.0.1:1/games";

  const [noTarget, noSource] = await Promise.all([
    runCommand(["copy-to-postgres"], { DATA_DIR }),
    runCommand(["copy-to-postgres"], { DATA_DIR, DATABASE_URL }),
  ]);

  expect(noTarget).toEqual({ code: 1, output: expect.stringMatching(/^Set DATABASE_URL/) });
  expect(noSource).toEqual({ code: 1, output: expect.stringMatching(/no embedded database/) });
  expect(existsSync(DATA_DIR)).toBe(false);
});
