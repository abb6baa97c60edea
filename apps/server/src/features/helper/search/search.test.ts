import { catalogue, feedFilters } from "@tabletop/domain";
import { matchTopic, readGameSearch, refineGameSearch } from "@tabletop/helper-bot";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";

import { listings } from "../../../database/schema";
import { serverForTests, startOfTests } from "../../../testing/test-server";
import { ask, cardTitles, paths, talk } from "../testing/talk";
import { searchQuestion } from "./search-words";

const server = serverForTests();

const [friday, saturday] = ["2027-01-08T18:00:00Z", "2027-01-09T18:00:00Z"];
const hide = (where) => server.context.db.update(listings).set({ hidden: true }).where(where);
const offerOf = ({ help }) => help.buttons.find(({ kind }) => kind === "ask");

let gm, player, bot;
const post = (title, changes) => gm.post({ title, firstSessionAt: friday, ...changes });

beforeEach(async () => {
  server.clock.now = startOfTests;
  await hide();
  [gm, player] = [await server.signUp(), await server.signUp()];
  bot = await talk(player);
});

async function feedBehind(reply, person) {
  const { searchParams } = new URL(paths(reply)[0], server.url);
  const query = feedFilters.parse(Object.fromEntries(searchParams));
  return (await person.api.getFeed({ query })).items;
}

describe("a search", () => {
  test("says what it understood, and shows the cards that See all opens", async () => {
    await post("The Match");
    await post("Other Day", { firstSessionAt: saturday });
    await post("Other System", { system: "pf2e" });
    await post("Other Tone", { tones: ["cozy"] });
    await post("Other Platform", { platform: "r20" });

    const reply = await bot.ask("Any 5e horror games on friday on fvtt?");

    expect(reply.body).toContain("one open D&D 5e horror game using Foundry VTT on Friday.");
    expect(cardTitles(reply)).toEqual(["The Match"]);
    expect(reply.help.listings).toEqual(await feedBehind(reply, player));
    expect((await bot.history()).at(-1)).toEqual(reply);
    expect(Object.keys(reply.help)).toEqual(["topic", "choices", "buttons", "listings"]);
  });

  test("shows the newest three of more", async () => {
    for (const n of [1, 2, 3, 4]) await post(`Table ${n}`);
    const reply = await bot.ask("find me a game");
    expect(cardTitles(reply)).toEqual(["Table 4", "Table 3", "Table 2"]);
    expect(reply.body).toContain("more than 3 open games");
  });

  test("leaves out games that are full, closed, the asker's, applied to or across a block", async () => {
    await post("Has Room");
    await server.formParty(1, { seatsTotal: 1 });
    await gm.api.updateListing({ id: (await post("Closed Now")).id, body: { status: "closed" } });
    await player.post();
    await player.applyTo(await post("Applied To"));
    await gm.api.declineApplication(await player.applyTo(await post("Declined From")));
    const [blocker, blocked] = [await server.signUp(), await server.signUp()];
    await Promise.all([blocker.post(), blocked.post()]);
    await blocker.api.blockUser(player);
    await player.api.blockUser(blocked);

    expect(cardTitles(await bot.ask("any 5e games?"))).toEqual(["Has Room"]);
  });

  test("looks past many of the asker's own games, also when others ask the same at once", async () => {
    await post("Buried Deep");
    for (let n = 1; n <= 7; n++) await player.post({ title: `Own game ${n}` });
    const bots = [bot, await talk(gm)];

    const replies = await Promise.all(bots.map((each) => each.ask("any 5e games?")));

    expect(replies.map(cardTitles)).toEqual([
      ["Buried Deep"],
      ["Own game 7", "Own game 6", "Own game 5"],
    ]);
  });

  test("reads its cards fresh, so hidden and deleted listings leave no trace", async () => {
    const [kept, hidden, deleted] = [
      await post("Kept On"),
      await post("Gone 1"),
      await post("Gone 2"),
    ];
    expect((await bot.ask("any 5e games?")).help.listings).toHaveLength(3);

    await hide(eq(listings.id, hidden.id));
    await gm.api.deleteListing(deleted);
    await player.applyTo(kept);

    const reply = (await bot.history()).at(-1);
    expect(reply.help.listings).toMatchObject([
      { id: kept.id, myApplication: { status: "pending" } },
    ]);
    expect(JSON.stringify(reply)).not.toContain("Gone");
  });
});

describe("days are the asker's", () => {
  // Each title is the session's time in Los Angeles.
  const sessions = {
    "Friday 16:30": "2027-01-09T00:30:00Z",
    "Friday 23:59": "2027-01-09T07:59:00Z",
    "Saturday 00:00": "2027-01-09T08:00:00Z",
    "Sunday 23:59": "2027-01-11T07:59:00Z",
    "Monday 00:00": "2027-01-11T08:00:00Z",
  };

  const [fridayEvening, sundayNoon] = ["2027-01-09T02:00Z", "2027-01-10T20:00Z"];

  test.each([
    [fridayEvening, "tonight", "Friday 8 January", ["Friday 23:59"]],
    [fridayEvening, "today", "Friday 8 January", ["Friday 23:59", "Friday 16:30"]],
    [fridayEvening, "tomorrow", "Saturday 9 January", ["Saturday 00:00"]],
    [
      fridayEvening,
      "this weekend",
      "Saturday 9 January and Sunday 10 January",
      ["Sunday 23:59", "Saturday 00:00"],
    ],
    [sundayNoon, "this weekend", "Sunday 10 January", ["Sunday 23:59"]],
  ])("at %s in Los Angeles, %s is %s", async (now, when, dates, titles) => {
    for (const [title, firstSessionAt] of Object.entries(sessions))
      await post(title, { firstSessionAt });
    const angeleno = await server.signUp({ timezone: "America/Los_Angeles" });
    server.clock.now = Date.parse(now);

    const reply = await ask(angeleno, `any games ${when}?`);

    expect(reply.body).toContain(`${when} (${dates})`);
    expect(cardTitles(reply)).toEqual(titles);
    expect(await feedBehind(reply, angeleno)).toEqual(reply.help.listings);
  });
});

test("people in different zones who ask for one weekday at once each get their own", async () => {
  await post("Friday in New York", { firstSessionAt: "2027-01-09T00:00:00Z" });
  const bots = [bot, await talk(await server.signUp({ timezone: "America/New_York" }))];
  const replies = await Promise.all(bots.map((each) => each.ask("any games on friday?")));
  expect(replies.map(cardTitles)).toEqual([[], ["Friday in New York"]]);
});

describe("with no match", () => {
  test("offers the drop that has games, and the offer finds them", async () => {
    await post("A Day Later", { firstSessionAt: saturday });

    const reply = await bot.ask("any 5e horror games on friday?");

    expect(reply.body).toContain("couldn't find any open D&D 5e horror games on Friday");
    expect(offerOf(reply)).toMatchObject({
      label: "Try any day",
      text: "Find D&D 5e horror games",
    });
    expect(cardTitles(await bot.ask(offerOf(reply).text))).toEqual(["A Day Later"]);
  });

  test("drops one filter at a time until none is left, and then suggests posting", async () => {
    let reply = await bot.ask("any cozy pf2e games tomorrow?");
    const offered = [];
    while (offerOf(reply)) {
      offered.push(offerOf(reply).text);
      reply = await bot.ask(offerOf(reply).text);
    }
    expect(offered).toEqual([
      "Find Pathfinder 2e games tomorrow",
      "Find Pathfinder 2e games",
      "Find games",
    ]);
    expect(reply.help.choices).toContain("post-listing");
  });

  test("any offer reads back as exactly its search", () => {
    const named = (kind) => fc.constantFrom(...catalogue[kind].map(({ name }) => name));
    const what = fc.record(
      { system: named("system"), platform: named("platform"), tone: named("tone") },
      { requiredKeys: [] },
    );
    const when = fc.oneof(
      fc.constant({}),
      fc.record({ weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 6 }) }),
      fc.record({ period: fc.constantFrom("today", "tonight", "tomorrow", "weekend") }),
    );
    fc.assert(
      fc.property(what, when, (filters, days) => {
        const search = { ...filters, ...days };
        const text = searchQuestion(search);
        expect([text, matchTopic(text).topic, readGameSearch(text)]).toEqual([
          text,
          "find-game",
          search,
        ]);
        expect(refineGameSearch({}, text)).toBeNull();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("follow-ups", () => {
  test("refine the last search, across other topics and notices", async () => {
    await post("Friday Fright");
    await post("Saturday Scare", { firstSessionAt: saturday });
    await post("Cthulhu Calls", { firstSessionAt: saturday, system: "coc" });
    await post("Saturday Cozy", { firstSessionAt: saturday, tones: ["cozy"] });
    await bot.ask("any 5e horror games on friday?");
    await bot.ask("frame");
    await gm.applyTo(await player.post());

    expect(cardTitles(await bot.ask("What about saturday?"))).toEqual(["Saturday Scare"]);
    expect(cardTitles(await bot.ask("coc instead"))).toEqual(["Cthulhu Calls"]);
    expect(cardTitles(await bot.ask("are there any cozy games?"))).toEqual(["Saturday Cozy"]);
  });

  test("queued behind their search are answered in order", async () => {
    await Promise.all(
      ["any horror games?", "what about sunday?"].map((text) => bot.send(bot.id, text)),
    );
    expect((await bot.history()).at(-1).body).toContain("horror games on Sunday");
  });

  test("never draw on someone else's search", async () => {
    await ask(gm, "any pf2e games on friday?");
    expect((await bot.ask("what about saturday?")).body).not.toContain("Pathfinder");
  });
});
