import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { expectSeatsToAgree, times, wholeHistory } from "../testing/checks";
import { freePort, nextWeek, serveProcess, startCommand } from "../testing/command";
import { eventually } from "../testing/eventually";
import { freshStorage, postgresUrl, scratchFolder } from "../testing/storage";

const rounds = Number(process.env.KILL_ROUNDS ?? 3);

/** Sends as the app does: in order, and after a crash again from the first one without an ack. */
function chatter(member, conversationId, body) {
  /** Each clientId, in the order written, with the seq of its ack. */
  const seqs = new Map();

  async function flush(socket) {
    const queue = [...seqs.keys()].filter((clientId) => seqs.get(clientId) === null);
    const sends = queue.map((clientId) => socket.send(conversationId, body, clientId));
    for (const { value: ack } of await Promise.allSettled(sends)) {
      if (!ack) continue;
      expect(ack).toMatchObject({ ok: true });
      seqs.set(ack.message.clientId, ack.message.seq);
    }
  }

  return {
    member,
    seqs,
    flush,
    talk: async (socket) => {
      while (socket.socket.connected) {
        for (const clientId of times(3, () => randomUUID())) seqs.set(clientId, null);
        await flush(socket);
      }
    },
  };
}

/** Applies, is accepted and leaves until the server dies, noting each status that was acknowledged. */
async function comeAndGo(gm, player, listing, acked) {
  try {
    let current = (await player.api.getListing({ id: listing.id })).myApplication;
    for (;;) {
      if (current?.status === "pending") current = await gm.api.acceptApplication(current);
      else if (current?.status === "accepted")
        current = await player.api.withdrawApplication(current);
      else current = await player.applyTo(listing);
      acked.set(current.id, current.status);
    }
  } catch (error) {
    if (error.code !== "unreachable") throw error;
  }
}

function expectEachOnceInOrder(history, { member, seqs }) {
  expect(history.map(({ seq }) => seq)).toEqual(times(history.length, (index) => index + 1));
  const own = history.filter(({ senderId }) => senderId === member.id);
  expect(own.map(({ clientId, seq }) => [clientId, seq])).toEqual([...seqs]);
}

test(
  `${rounds} rounds of kill -9 under load lose and double nothing that was acknowledged`,
  { timeout: 60_000 + rounds * 20_000 },
  async () => {
    const settings = { ...(await freshStorage()), PORT: await freePort() };
    let server = await serveProcess(settings);
    const { gm, players, listing, conversationId } = await server.formParty(1, nextWeek());
    const applicants = [await server.signUp(), await server.signUp()];
    const botId = (await gm.botConversation()).id;
    const talkers = [gm, ...players].map((member) => chatter(member, conversationId, "Hello"));
    const asker = chatter(gm, botId, "frame");
    const chatters = [...talkers, asker];
    const statuses = new Map();

    for (let round = 0; round < rounds; round++) {
      const sockets = await Promise.all(chatters.map(({ member }) => member.connect()));
      const before = [asker.seqs.size, statuses.size];
      const load = Promise.all([
        ...chatters.map(({ talk }, index) => talk(sockets[index])),
        ...applicants.map((player) => comeAndGo(gm, player, listing, statuses)),
      ]);
      await eventually(() => {
        expect(asker.seqs.size).toBeGreaterThan(before[0] + 3);
        expect(statuses.size).toBeGreaterThan(before[1]);
      });
      await sleep((round * 67) % 200);
      await server.stop("SIGKILL");
      await load;
      server = await serveProcess(settings);

      // The call that was under way may have gone one step further than its last ack.
      const steps = ["pending", "accepted", "withdrawn"];
      const stored = await expectSeatsToAgree(gm, listing.id);
      for (const [id, status] of statuses) {
        const step = steps.indexOf(stored.find((application) => application.id === id)?.status);
        expect(step - steps.indexOf(status)).toBeOneOf([0, 1]);
      }
    }

    for (const { member, flush } of chatters) await flush(await member.connect());
    const party = await wholeHistory(gm, conversationId);
    for (const talker of talkers) expectEachOnceInOrder(party, talker);
    const withBot = await wholeHistory(gm, botId);
    expectEachOnceInOrder(withBot, asker);
    const replies = withBot.filter(({ help }) => help?.topic === "frame");
    expect(replies.map(({ seq }) => seq - 1)).toEqual([...asker.seqs.values()]);
  },
);

test.skipIf(postgresUrl)(
  "a kill during the very first start needs no cleaning up",
  { timeout: 120_000 },
  async () => {
    const DATA_DIR = scratchFolder();
    const draft = path.join(DATA_DIR, "database.new");
    const first = startCommand(["serve"], { DATA_DIR, PORT: "0" });
    await eventually(() => expect(readdirSync(draft).length).toBeGreaterThan(0), 60_000);
    await first.stop("SIGKILL");
    expect(first.output).toBe("");

    const server = await serveProcess({ DATA_DIR });

    expect((await (await server.signUp()).botConversation()).pinned).toBe(true);
    expect(existsSync(draft)).toBe(false);
  },
);
