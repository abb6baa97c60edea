import { setTimeout as sleep } from "node:timers/promises";

import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { describe, expect, test } from "vitest";

import { outcome, times, wholeHistory } from "../testing/checks";
import { eventually } from "../testing/eventually";
import { relayTo } from "../testing/relay";
import { runSql } from "../testing/run-sql";
import { smtpInbox, smtpSettings } from "../testing/smtp-inbox";
import { postgresStorage, postgresUrl } from "../testing/storage";
import { serverForThisTest } from "../testing/test-server";

const hasPrinted = (server, text) =>
  eventually(() => expect(server.printed.join("")).toContain(text), 30_000);

describe.runIf(postgresUrl)("PostgreSQL", () => {
  /** A party over two servers, of which `shaky` reaches the database through a relay. */
  async function partyOverTwoServers() {
    const storage = await postgresStorage();
    const relay = await relayTo(storage.DATABASE_URL, 5432);
    const steady = await serverForThisTest(storage);
    const shaky = await serverForThisTest({ ...storage, DATABASE_URL: relay.url });
    const { gm, players, conversationId } = await steady.formParty();
    const player = shaky.as(players[0]);
    const socket = await player.connect();
    await socket.send(conversationId, "All is well");
    return { relay, steady, shaky, gm, player, conversationId, socket };
  }

  /** Sockets that may have missed events are dropped, so that their apps reconnect and catch up. */
  async function expectRecovery({ shaky, gm, player, conversationId, socket }) {
    await hasPrinted(shaky, "Reached the other servers again");
    await eventually(() => expect(socket.socket.connected).toBe(false), 30_000);
    const [far, near] = await eventually(
      () => Promise.all([gm.connect(), player.connect()]),
      30_000,
    );
    for (const [from, to] of [
      [far, near],
      [near, far],
    ]) {
      const { message } = await from.send(conversationId, "Back");
      await to.hears("message:new", ({ id }) => id === message.id);
      expect(to.heard("message:new").filter(({ id }) => id === message.id)).toHaveLength(1);
    }
  }

  test("while it is down, calls say so and sign nobody out; afterwards events cross again", async () => {
    const party = await partyOverTwoServers();
    const { relay, shaky, player, socket, conversationId } = party;

    relay.cut();

    const calls = [shaky.visitor.health(), player.api.getFeed(), shaky.logIn(player)];
    for (const call of calls.map(outcome)) expect(await call).toBe("unavailable");
    expect((await socket.send(conversationId, "a secret")).error.code).toBe("unavailable");
    await hasPrinted(shaky, "Can't reach the database");
    await hasPrinted(shaky, "Can't reach the other servers");
    for (const secret of ["a secret", player.token, player.email])
      expect(shaky.printed.join("")).not.toContain(secret);

    relay.restore();
    await expectRecovery(party);
  });

  test("when it hangs, calls fail rather than wait for ever, and dead connections are replaced", async () => {
    const party = await partyOverTwoServers();
    const { relay, shaky, socket, conversationId } = party;

    relay.hang();

    const [health, ack] = await Promise.all([
      fetch(`${shaky.url}/health`),
      socket.send(conversationId, "Anyone?"),
    ]);
    expect([health.status, ack.error.code]).toEqual([503, "unavailable"]);
    relay.restore();
    await expectRecovery(party);
  });

  test("connections ended in the middle of writes cost no acknowledged one and leak nothing", async () => {
    const { steady, shaky, gm, player, conversationId, socket } = await partyOverTwoServers();
    const [acked, failures] = [[], []];
    const endConnections = `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`;
    const load = { running: true };
    const writers = times(4, async (n) => {
      while (load.running && socket.socket.connected) {
        const ack = await socket.send(conversationId, `${n}`).catch(() => undefined);
        if (ack?.ok) acked.push(ack.message);
        failures.push(
          ack?.error?.code,
          await outcome(player.api.openDirect({ body: { userId: gm.id } })),
        );
      }
    });

    for (let round = 0; round < 5; round++) {
      await sleep(50);
      await runSql(steady.storage.DATABASE_URL, endConnections);
    }
    load.running = false;
    await Promise.all(writers);

    await hasPrinted(steady, "Reached the other servers again");
    await expectRecovery({ shaky, gm, player, conversationId, socket });
    expect(failures.filter((code) => code && code !== "ok" && code !== "unavailable")).toEqual([]);
    expect(await wholeHistory(gm, conversationId)).toEqual(expect.arrayContaining(acked));
    const pool = shaky.context.db.$client;
    await eventually(() => expect(pool.idleCount).toBe(pool.totalCount));
  });
});

describe("SMTP", () => {
  async function retryAfter(server, ms) {
    server.clock.advance(ms);
    await server.jobs.mail.wake();
  }

  test("without MAIL_FROM, mail comes from no-reply at the public host", async () => {
    const inbox = await smtpInbox();
    const server = await serverForThisTest({
      SMTP_URL: inbox.url,
      PUBLIC_URL: "https://games.example.org:8443/play",
    });
    await server.signUp({ verified: false });
    await eventually(() => expect(inbox.received).toHaveLength(1));
    expect(inbox.received[0].from.value[0].address).toBe("no-reply@games.example.org");
  });

  test("mail waits out an outage and a restart, then arrives once with a link that works", async () => {
    const inbox = await smtpInbox();
    const relay = await relayTo(inbox.url);
    const first = await serverForThisTest(smtpSettings(relay.url));
    relay.cut();

    const person = await first.signUp({ verified: false, displayName: "Buy my dice" });
    await hasPrinted(first, "Sending mail failed; it will be retried");
    await first.close();
    relay.restore();
    const second = await serverForThisTest({ ...first.storage, ...smtpSettings(relay.url) });
    await retryAfter(second, millisecondsInMinute);
    await retryAfter(second, millisecondsInMinute);

    expect(inbox.received).toHaveLength(1);
    const [{ to, from, text }] = inbox.received;
    expect([to.text, from.value[0].address]).toEqual([person.email, "games@example.org"]);
    expect(text).not.toContain("Buy my dice");
    const [, token] = /https:\/\/games\.example\.org\/app\/verify\?token=([\w-]+)\n/.exec(text);
    expect(await second.visitor.verifyEmail({ body: { token } })).toEqual({
      alreadyVerified: false,
    });
    expect([...first.printed, ...second.printed].join("")).not.toContain("token=");
  });

  test("a slow one holds up no request", async () => {
    const greetings = [];
    const inbox = await smtpInbox({ onConnect: (_session, greet) => greetings.push(greet) });
    const server = await serverForThisTest(smtpSettings(inbox.url));
    const person = await server.signUp({ verified: false });
    await eventually(() => expect(greetings).toHaveLength(1));

    await person.api.resendVerification();
    await server.signUp({ verified: false });

    expect(inbox.received).toEqual([]);
    await eventually(() => {
      for (const greet of greetings.splice(0)) greet();
      expect(inbox.received).toHaveLength(3);
    });
  });

  test.each([
    ["an unknown mailbox is given up at once", 550, "5.1.1 No such user", 1],
    ["any other refusal is retried for a day", 554, "5.7.1 Relay access denied", 3],
  ])("%s", async (_rule, responseCode, message, expectedTries) => {
    let tries = 0;
    const inbox = await smtpInbox({
      onRcptTo(_address, _session, answer) {
        tries++;
        answer(Object.assign(new Error(message), { responseCode }));
      },
    });
    const server = await serverForThisTest(smtpSettings(inbox.url));
    await server.signUp({ verified: false });

    for (const ms of [0, millisecondsInMinute, millisecondsInDay, millisecondsInDay])
      await retryAfter(server, ms);

    expect(tries).toBe(expectedTries);
    await hasPrinted(server, "giving up");
  });
});
