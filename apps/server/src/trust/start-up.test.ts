import { writeFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { readSettings } from "../settings";
import { freePort, runCommand } from "../testing/command";
import { embeddedStorage, postgresStorage, postgresUrl, scratchFolder } from "../testing/storage";
import { serverForThisTest, startServer } from "../testing/test-server";

test("the defaults keep to this machine, with limits on and no proxy trusted", () => {
  expect(readSettings({ PORT: " ", DATABASE_URL: "" })).toEqual({
    HOST: "127.0.0.1",
    PORT: 3000,
    DATA_DIR: path.resolve("data"),
    RATE_LIMITS: "on",
  });
});

test("settings are read as people type them", () => {
  const typed = {
    PORT: " 8080 ",
    PUBLIC_URL: "https://games.example.org/",
    RATE_LIMITS: "OFF",
    TRUST_PROXY: "loopback, 10.0.0.0/8 ,::1",
  };
  expect(readSettings(typed)).toMatchObject({
    PORT: 8080,
    PUBLIC_URL: "https://games.example.org",
    RATE_LIMITS: "off",
    TRUST_PROXY: ["loopback", "10.0.0.0/8", "::1"],
  });
});

test.each([
  ["PORT", { PORT: "http" }],
  ["PORT", { PORT: "65536" }],
  ["PORT", { PORT: "80.5" }],
  ["PUBLIC_URL", { PUBLIC_URL: "games.example.org" }],
  ["PUBLIC_URL", { PUBLIC_URL: "https://games.example.org/?from=mail" }],
  ["PUBLIC_URL", { SMTP_URL: "smtp://127.0.0.1", MAIL_FROM: "games@example.org" }],
  ["MAIL_FROM", { MAIL_FROM: "Game Night" }],
  ["SMTP_URL", { SMTP_URL: "mail.example.org:25" }],
  ["DATABASE_URL", { DATABASE_URL: "mysql://127.0.0.1/games" }],
  ["SHEET_SITE_URL", { SHEET_SITE_URL: "file:///sheets" }],
  ["RATE_LIMITS", { RATE_LIMITS: "no" }],
  ["TRUST_PROXY", { TRUST_PROXY: "true" }],
  ["TRUST_PROXY", { TRUST_PROXY: "0.0.0.0/0" }],
])("%s is named when the settings are %j", (name, settings) => {
  expect(() => readSettings(settings)).toThrow(new RegExp(`^${name} `));
});

test("a DATA_DIR that is a file, and a database that is down, are named", async () => {
  const file = path.join(scratchFolder(), "file");
  writeFileSync(file, "");
  await expect(startServer({ DATA_DIR: file })).rejects.toThrow(/^DATA_DIR can't be used/);

  for (const host of [`127.0.0.1:${await freePort()}`, "127.0.0.1:port"]) {
    const failure = await startServer({
      DATABASE_URL: `postgres://gm:hunter2@${host}/games`,
    }).catch((error) => error);
    expect(failure.message).toMatch(/^DATABASE_URL can't be used/);
    expect(failure.message).not.toContain("hunter2");
  }
});

test.runIf(postgresUrl)("a database that can't hold every character is refused", async () => {
  const storage = await postgresStorage("encoding 'LATIN1' locale 'C' template template0");
  await expect(startServer(storage)).rejects.toThrow(
    "DATABASE_URL can't be used: its encoding must be UTF8",
  );
});

test("a second server on a DATA_DIR or a port in use exits with one line that names it", async () => {
  const first = await serverForThisTest(embeddedStorage());
  const { DATA_DIR } = first.storage;

  expect(await runCommand(["serve"], { DATA_DIR, PORT: "0" })).toEqual({
    code: 1,
    output: `DATA_DIR ${DATA_DIR} is in use by a running server. Stop that server first.\n`,
  });
  expect(
    await runCommand(["serve"], { ...embeddedStorage(), PORT: new URL(first.url).port }),
  ).toEqual({ code: 1, output: expect.stringMatching(/^Can't listen on HOST .*, PORT .*\n$/) });
  expect(await first.visitor.health()).toEqual({ status: "ok" });
});
