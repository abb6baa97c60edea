import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";

import { helpTopicLabel, helpTopics, limits } from "@tabletop/domain";
import { beforeAll, describe, expect, test } from "vitest";

import { mailedTokens } from "../../testing/mailbox";
import { serverForTests, startServer } from "../../testing/test-server";
import { screens } from "./buttons";
import { ask, paths, talk } from "./testing/talk";

const server = serverForTests();

const sentenceCount = (body) =>
  body.replaceAll(/^•.*|“.*?”/gm, "$$").split(/[.!?:]\s+(?=[A-Z$])/).length;

describe("the pinned conversation", () => {
  test("opens with the verification help, and welcomes once with the menu when verified", async () => {
    const person = await server.signUp({ verified: false });
    const bot = await talk(person);
    expect(await person.botConversation()).toMatchObject({ pinned: true, unreadCount: 1 });
    const [opening] = await bot.history();
    expect(opening.sender.role).toBe("bot");
    expect(opening.body).toContain(`${limits.verifyLinkHours} hours`);
    expect(opening.body).toContain(`${limits.resendWaitSec} seconds`);
    expect(opening.help.buttons[0].kind).toBe("resend-verification");
    expect((await bot.send(bot.id, "verify")).error.code).toBe("unverified");

    const [token] = await mailedTokens(server.storage.DATA_DIR, person.id, "verify");
    await server.visitor.verifyEmail({ body: { token } });
    await server.visitor.verifyEmail({ body: { token } });

    const welcome = await bot.hears("message:new");
    expect(welcome.help).toEqual((await bot.ask("hello")).help);
    expect((await bot.history()).map(({ help }) => help?.topic)).toEqual([
      "verify",
      "menu",
      undefined,
      "menu",
    ]);
  });

  test("stores one question and one reply for a clientId that arrives four times", async () => {
    const person = await server.signUp();
    const [bot, otherDevice] = [await talk(person), await talk(person)];
    const clientId = randomUUID();

    const acks = await Promise.all(
      [bot, bot, otherDevice, otherDevice].map(({ send }) => send(bot.id, "frame", clientId)),
    );

    expect(new Set(acks.map(({ message }) => message.id)).size).toBe(1);
    expect((await bot.history()).slice(2)).toMatchObject([
      { body: "frame" },
      { help: { topic: "frame" } },
    ]);
  });

  test("after a restart, answers no resent question again and still follows up", async () => {
    const before = await startServer();
    const person = await before.signUp();
    const first = await talk(person);
    const clientId = randomUUID();
    const { message } = await first.send(first.id, "any horror games on friday?", clientId);
    await before.close();

    const after = await startServer(before.storage);
    const bot = await talk(await after.logIn(person));
    expect((await bot.send(bot.id, message.body, clientId)).message).toEqual(message);
    expect(await bot.history()).toHaveLength(4);
    expect((await bot.ask("what about saturday?")).body).toContain("horror games on Saturday");
    await after.close();
  });
});

describe("topics", () => {
  test.for(["apply", "frame", "verify", "delete"])("“%s” alone gets its topic", async (word) => {
    const { help, body } = await ask(await server.signUp(), word);
    expect(help.topic).toBe(word);
    expect(body.toLowerCase()).toContain(word);
  });

  test.for(["help", "what is the capital of Peru?", "🎲🎲", "x".repeat(limits.message.max)])(
    "anything else gets the menu (%#)",
    async (text) => {
      const { help } = await ask(await server.signUp(), text);
      expect(help.topic).toBe("menu");
      expect(help.choices).toEqual(expect.arrayContaining(["apply", "frame", "verify", "delete"]));
    },
  );

  test("a close runner-up is the first choice", async () => {
    const { help } = await ask(await server.signUp(), "notifications and ads");
    expect(new Set([help.topic, help.choices[0]])).toEqual(new Set(["ads", "notifications"]));
  });

  test.for([
    ["apply", `${limits.applicationMessage.max} characters`],
    ["verify", `${limits.resendWaitSec} seconds`],
    ["delete", `${limits.deletionGraceDays} days`],
    ["sheet-sync", `${limits.syncWaitMin} minutes`],
    ["password", `${limits.resetLinkHours} hour`],
    ["ads", `${limits.listingsPerAd} listings`],
  ])("%s quotes its limit", async ([topic, figure]) => {
    expect((await ask(await server.signUp(), helpTopicLabel(topic))).body).toContain(figure);
  });
});

describe.for(["newcomer", "player", "gm"])("every chip, tapped by a %s", (who) => {
  const replies = {};
  beforeAll(async () => {
    const { gm, players } = await server.formParty();
    const bot = await talk({ newcomer: await server.signUp(), player: players[0], gm }[who]);
    replies.menu = await bot.ask("hello");
    // A search first, so that no label may pass for a follow-up.
    await bot.ask("any horror games on friday?");
    for (const topic of helpTopics) replies[topic] = await bot.ask(helpTopicLabel(topic));
  });

  test.for(helpTopics)("%s gets its own, finished answer", (topic) => {
    const { body, help } = replies[topic];
    expect(help.topic).toBe(topic);
    expect(help.choices).not.toContain(topic);
    expect(JSON.stringify([body, help.buttons])).not.toMatch(/\{\{|undefined|null|[a-z]\.[a-z]/);
    expect(sentenceCount(body)).toBeGreaterThanOrEqual(2);
    expect(sentenceCount(body)).toBeLessThanOrEqual(4);
    expect(paths(replies[topic]).length > 0).toBe(topic !== "thanks");
    expect(paths(replies[topic]).join()).not.toContain("[id]");
  });
});

test("every screen that a button opens is a route of the app", () => {
  const routeFiles = readdirSync(new URL("../../../../mobile/src/app", import.meta.url), {
    recursive: true,
  });
  const routes = routeFiles
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => `/${file.replaceAll("\\", "/").replaceAll(/\(\w+\)\/|\.tsx$/g, "")}`)
    .map((route) => route.replace(/\/index$/, "") || "/");
  expect(Object.values(screens).filter((path) => !routes.includes(path))).toEqual([]);
});
