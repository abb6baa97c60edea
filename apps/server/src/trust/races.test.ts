import fc from "fast-check";
import pg from "pg";
import { beforeAll, expect, onTestFinished, test } from "vitest";

import { expectSeatsToAgree, outcome, tally, times } from "../testing/checks";
import { eventually } from "../testing/eventually";
import { runSql } from "../testing/run-sql";
import { postgresUrl } from "../testing/storage";
import { serverForTests } from "../testing/test-server";

// The embedded engine takes one transaction at a time, so these bite hardest on PostgreSQL.
const server = serverForTests();
let gm, players;
beforeAll(async () => {
  [gm, ...players] = await Promise.all(times(21, () => server.signUp()));
});

const change = ({ id }, body) => gm.api.updateListing({ id, body });

test("20 accepts for one seat seat one player, and the others stay pending", async () => {
  const listing = await gm.post({ seatsTotal: 1 });
  const applications = await Promise.all(players.map((player) => player.applyTo(listing)));

  const outcomes = await tally(applications.map(gm.api.acceptApplication));

  expect(outcomes).toEqual({ ok: 1, listing_full: 19 });
  const stored = await expectSeatsToAgree(gm, listing.id);
  expect(stored.filter(({ status }) => status === "pending")).toHaveLength(19);
});

test("20 identical applications make one, and 20 accepts of it fill one seat", async () => {
  const listing = await gm.post();

  expect(await tally(times(20, () => players[0].applyTo(listing)))).toEqual({
    ok: 1,
    already_applied: 19,
  });
  const [application] = await expectSeatsToAgree(gm, listing.id);

  expect(await tally(times(20, () => gm.api.acceptApplication(application)))).toEqual({
    ok: 1,
    already_decided: 19,
  });
  expect(await expectSeatsToAgree(gm, listing.id)).toHaveLength(1);
});

test.each([
  [
    "withdraw",
    (_listing, application) => players[1].api.withdrawApplication(application),
    ["ok ok withdrawn", "already_decided ok withdrawn"],
  ],
  [
    "close",
    (listing) => change(listing, { status: "closed" }),
    ["ok ok accepted", "already_decided ok declined"],
  ],
  [
    "fewer seats",
    (listing) => change(listing, { seatsTotal: 1 }),
    ["ok seats_below_filled accepted", "listing_full ok pending"],
  ],
])("accept against %s ends as if one came first", async (_name, rival, endings) => {
  for (let round = 0; round < 6; round++) {
    const listing = await gm.post({ seatsTotal: 2 });
    await gm.api.acceptApplication(await players[0].applyTo(listing));
    const application = await players[1].applyTo(listing);

    const rivalFirst = round % 2 ? rival(listing, application) : undefined;
    const calls = [
      gm.api.acceptApplication(application),
      rivalFirst ?? rival(listing, application),
    ];
    const outcomes = await Promise.all(calls.map(outcome));

    const [latest] = await expectSeatsToAgree(gm, listing.id);
    expect([...outcomes, latest.status].join(" ")).toBeOneOf(endings);
  }
});

test.runIf(postgresUrl).each([
  ["closing", (listing) => change(listing, { status: "closed" })],
  ["deleting", (listing) => gm.api.deleteListing(listing)],
])("%s locks conversations in id order, as the message writer does", async (_name, end) => {
  const listing = await gm.post();
  const [seated, ...waiting] = players;
  const ids = [(await gm.api.acceptApplication(await seated.applyTo(listing))).conversationId];
  for (const player of waiting) {
    await player.applyTo(listing);
    ids.push((await player.botConversation()).id);
  }
  const { DATABASE_URL } = server.storage;
  const writer = new pg.Client(DATABASE_URL);
  await writer.connect();
  onTestFinished(() => writer.end());
  const lock = (id) =>
    writer.query("select from conversations where id = $1 for no key update nowait", [id]);
  const [first, ...later] = ids.toSorted((one, other) => (one < other ? -1 : 1));
  const blocked =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

  await writer.query("begin");
  await lock(first);
  const ending = outcome(end(listing));
  await eventually(async () => expect(await runSql(DATABASE_URL, blocked)).toHaveLength(1));
  for (const id of later) await lock(id);
  await writer.query("commit");

  expect(await ending).toBe("ok");
});

test("after any mix of calls made at once, seats, statuses and party members agree", async () => {
  const actions = {
    apply: (listing, n) => players[n].applyTo(listing),
    accept: (_listing, _n, application) => gm.api.acceptApplication(application),
    decline: (_listing, _n, application) => gm.api.declineApplication(application),
    remove: (_listing, _n, application) => gm.api.removePlayer(application),
    withdraw: (_listing, n, application) => players[n].api.withdrawApplication(application),
    resize: (listing, n) => change(listing, { seatsTotal: n + 1 }),
    closeOrReopen: (listing, n) => change(listing, { status: n === 0 ? "closed" : "open" }),
  };
  const action = fc.constantFrom("accept", "accept", "apply", ...Object.keys(actions));
  const wave = fc.array(fc.tuple(action, fc.nat(3)), { minLength: 4, maxLength: 10 });
  const refusals = /^(ok|already_\w+|listing_\w+|seats_below_filled)$/;

  async function holds(waves) {
    const listing = await gm.post({ seatsTotal: 2 });
    let stored = await Promise.all(players.slice(0, 4).map((player) => player.applyTo(listing)));
    for (const calls of waves) {
      const latestOf = (n) => stored.find(({ playerId }) => playerId === players[n].id);
      const outcomes = await tally(
        calls.map(([name, n]) => actions[name](listing, n, latestOf(n))),
      );
      for (const code of Object.keys(outcomes)) expect(code).toMatch(refusals);
      stored = await expectSeatsToAgree(gm, listing.id);
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(wave, { minLength: 3, maxLength: 5 }), holds), {
    seed: 5,
    numRuns: 12,
  });
});
