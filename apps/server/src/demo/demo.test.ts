import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { startCommand } from "../testing/command";
import { community } from "../testing/community";
import { eventually } from "../testing/eventually";
import { scratchFolder } from "../testing/storage";
import { demoSettings } from "./prepare-demo";

const slowStartMs = 120_000;

/** Starts the command, and logs in as its output says to. */
async function openDemo(settings) {
  const run = startCommand(["demo"], settings);
  await eventually(() => expect(run.output).toMatch(/Moderator +\S+\n/), slowStartMs);
  const printed = (pattern) => pattern.exec(run.output)[1];
  const server = community(printed(/running at (\S+)\/app\//));
  async function logIn(role) {
    const body = { email: printed(new RegExp(`${role} +(\\S+)`)), password: printed(/"(.+)"/) };
    return server.as(await server.visitor.logIn({ body })).api;
  }
  return {
    run,
    player: await logIn("Player"),
    gm: await logIn("GM"),
    mod: await logIn("Moderator"),
  };
}

async function feedSize(api, page = 1) {
  const { items, nextPage } = await api.getFeed({ query: { page } });
  return items.length + (nextPage ? await feedSize(api, nextPage) : 0);
}

test("the demo takes no setting that reaches beyond this machine", () => {
  const settings = demoSettings({
    HOST: "0.0.0.0",
    DATA_DIR: "/srv/games/",
    DATABASE_URL: "postgres://db.example.org/games",
    SMTP_URL: "smtp://mail.example.org",
    PUBLIC_URL: "https://games.example.org",
  });
  expect(settings).toEqual({
    HOST: "127.0.0.1",
    PORT: 3000,
    DATA_DIR: path.resolve("/srv/games-demo"),
    RATE_LIMITS: "on",
  });
});

test(
  "it seeds a whole community once, even after an interrupted first try",
  async () => {
    const settings = { PORT: "0", DATA_DIR: path.join(scratchFolder(), "data") };
    const interrupted = startCommand(["demo"], settings);
    const mail = path.join(`${settings.DATA_DIR}-demo`, "mail");
    await eventually(() => expect(readdirSync(mail).length).toBeGreaterThan(3), slowStartMs);
    await interrupted.stop("SIGKILL");

    const { run, player, gm, mod } = await openDemo(settings);

    expect(existsSync(settings.DATA_DIR)).toBe(false);
    expect(await feedSize(player)).toBe(40);
    const unread = (await player.listConversations()).items.filter((chat) => chat.unreadCount > 0);
    expect(unread.map(({ title }) => title)).toEqual(
      expect.arrayContaining(["The Sunken Observatory", "Sigrid"]),
    );
    expect((await gm.listMyListings()).items.map(({ pendingCount }) => pendingCount)).toEqual([
      3, 1,
    ]);
    expect((await mod.listReports({ query: { status: "open" } })).items).toHaveLength(1);
    expect((await player.listMyFrames()).items).toHaveLength(1);

    await player.updateMe({ body: { bio: "Changed" } });
    await run.stop("SIGTERM");
    const again = await openDemo(settings);
    expect((await again.player.getStatus()).user.bio).toBe("Changed");
    expect(await feedSize(again.player)).toBe(40);
  },
  3 * slowStartMs,
);
