import { sampleUser } from "@tabletop/api-client/fakes";
import { ApiError } from "@tabletop/domain";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { conversationId, createDevice, createNetwork } from "./testing/network";

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

const tick = () => new Promise(setImmediate);
const bodies = (messages) => messages.map(({ body }) => body);
const numbered = (count) => Array.from({ length: count }, (_, index) => `line ${index + 1}`);

async function deliverAll(network) {
  for (await tick(); network.packets.length > 0; await tick()) network.packets.shift().deliver();
}

async function dropAll(network) {
  await tick();
  for (const packet of network.packets.splice(0)) packet.drop?.();
  await tick();
}

/** The server stores the next message, and nothing of it comes back. */
async function loseAck(network) {
  await tick();
  network.packets.shift().deliver();
  await dropAll(network);
}

async function chatWith(history = []) {
  const network = createNetwork();
  history.forEach(network.post);
  const wren = network.join();
  await deliverAll(network);
  return { network, wren };
}

describe("the queue", () => {
  test.each([
    ["a timeout", new ApiError("unreachable"), 1000],
    ["a server error", new ApiError("server_error"), 1000],
    ["a rate limit", new ApiError("rate_limited", { retryAfterSec: 20 }), 20_000],
    ["an ended login", new ApiError("unauthenticated"), 1000],
  ])("keeps A, B, C in order when A meets %s", async (_name, error, waitMs) => {
    const { network, wren } = await chatWith();
    network.refusals.push(error);
    ["A", "B", "C"].forEach(wren.say);
    await deliverAll(network);
    vi.advanceTimersByTime(waitMs - 1);
    await deliverAll(network);
    expect(network.messages).toEqual([]);
    expect(wren.outbox.store.getState().stalled).toBe(true);

    vi.advanceTimersByTime(1);
    await deliverAll(network);
    expect(bodies(network.messages)).toEqual(["A", "B", "C"]);
    expect(wren.outbox.store.getState()).toEqual({ queue: [], stalled: false });
  });

  test.each(["invalid", "forbidden", "not_found", "too_large"])(
    "sets a message refused as %s aside, and sends the rest",
    async (code) => {
      const { network, wren } = await chatWith();
      network.refusals.push(new ApiError(code));
      ["A", "B"].forEach(wren.say);
      await deliverAll(network);
      wren.emit("connect");
      await deliverAll(network);
      expect(bodies(network.messages)).toEqual(["B"]);
      expect(wren.queue()).toMatchObject([{ body: "A", refusal: new ApiError(code).message }]);
    },
  );

  test("delivers 100 messages whole after a restart, before one typed at start-up", async () => {
    const { network, wren } = await chatWith();
    numbered(100).forEach(wren.say);
    await dropAll(network);
    wren.quit();

    network.join(wren.user, wren.device).say("line 101");
    await deliverAll(network);
    expect(bodies(network.messages)).toEqual(numbered(101));
  });

  test("resends a week later once, as its author, though another account used the device", async () => {
    const { network, wren } = await chatWith();
    wren.say("A");
    await loseAck(network);
    wren.say("B");
    wren.quit();

    const marta = network.join(sampleUser(), wren.device);
    await vi.advanceTimersByTimeAsync(7 * 24 * 3600 * 1000);
    await deliverAll(network);
    expect(marta.queue()).toEqual([]);
    expect(bodies(network.messages)).toEqual(["A"]);
    marta.quit();

    network.join(wren.user, wren.device);
    await deliverAll(network);
    expect(network.messages).toMatchObject([
      { body: "A", senderId: wren.user.id },
      { body: "B", senderId: wren.user.id },
    ]);
  });

  test("keeps what two tabs of one account each left unsent", async () => {
    const { network, wren } = await chatWith();
    const otherTab = network.join(wren.user, wren.device);
    for (const [tab, body] of [
      [wren, "A"],
      [otherTab, "B"],
      [wren, "C"],
    ]) {
      tab.say(body);
      await dropAll(network);
    }
    wren.quit();
    otherTab.quit();

    network.join(wren.user, wren.device);
    await deliverAll(network);
    expect(bodies(network.messages)).toEqual(["A", "B", "C"]);
  });

  test("still sends when the device's storage is full", async () => {
    const { network, wren } = await chatWith();
    wren.device.setItem = () => Promise.reject(new Error("Disk full"));
    ["A", "B"].forEach(wren.say);
    await deliverAll(network);
    expect(bodies(network.messages)).toEqual(["A", "B"]);
    expect(wren.queue()).toEqual([]);
  });

  test("opens a queue that release 0.1.0 stored", async () => {
    const device = createDevice();
    await device.setItem(
      "unsent:wren",
      `{"state":{"queue":[
        {"conversationId":"party","clientId":"1","body":"Rude","createdAt":"2027-01-06T12:00:00.000Z","refusal":"You can't write here."},
        {"conversationId":"party","clientId":"2","body":"Running late","createdAt":"2027-01-06T12:01:00.000Z"}
      ]},"version":0}`,
    );
    const network = createNetwork();
    const wren = network.join(sampleUser({ id: "wren" }), device);
    await deliverAll(network);
    expect(network.messages).toMatchObject([{ clientId: "2", body: "Running late" }]);
    expect(wren.queue()).toMatchObject([{ body: "Rude", refusal: "You can't write here." }]);
  });

  test("starts empty from a damaged row", async () => {
    const { network, wren } = await chatWith();
    await wren.device.setItem(`unsent:${wren.user.id}`, '{"state":{"que');
    wren.say("A");
    await deliverAll(network);
    expect(bodies(network.messages)).toEqual(["A"]);
  });

  test("takes a message found in history as its ack", async () => {
    const { network, wren } = await chatWith();
    wren.say("A");
    await loseAck(network);
    wren.history.catchUp();
    await deliverAll(network);
    expect(bodies(wren.timeline())).toEqual(["A"]);
    expect(wren.queue()).toEqual([]);
  });
});

describe("history", () => {
  test("holding 1 to 10, then hearing 350, fetches everything after 10", async () => {
    const { network, wren } = await chatWith(numbered(10));
    numbered(349).slice(10).forEach(network.post);
    await dropAll(network);
    network.post("line 350");
    await deliverAll(network);
    expect(bodies(wren.timeline())).toEqual(numbered(350));
  });

  test("opens on the latest page and pages up to the first message", async () => {
    const { network, wren } = await chatWith(numbered(120));
    for (const length of [50, 100, 120, 120]) {
      expect(bodies(wren.timeline())).toEqual(numbered(120).slice(-length));
      wren.history.loadOlder();
      await deliverAll(network);
    }
  });

  test("drops what was hidden while the app was closed, from its saved copy too", async () => {
    const { network, wren } = await chatWith(numbered(3));
    wren.quit();
    network.setHidden(network.messages[0], true);
    await dropAll(network);

    network.join(wren.user, wren.device, wren.saved);
    await deliverAll(network);
    expect(bodies(wren.saved.get(conversationId))).toEqual([undefined, "line 2", "line 3"]);
  });

  test("never shows a hidden message again from a page that was already on its way", async () => {
    const { network, wren } = await chatWith(["rude"]);
    wren.history.refresh();
    await tick();
    network.packets.shift().deliver();
    network.setHidden(network.messages[0], true);
    network.packets.pop().deliver();

    const shown = [];
    wren.history.store.subscribe(({ timeline }) => shown.push(...bodies(timeline)));
    await deliverAll(network);
    expect(shown).not.toContain("rude");
  });

  test("a removed member loses the history and its saved copy, until accepted again", async () => {
    const { network, wren } = await chatWith(numbered(3));
    wren.removed = true;
    wren.emit("conversation:update", { conversationId });
    await deliverAll(network);
    wren.emit("message:new", network.messages[2]);
    await deliverAll(network);
    expect(wren.timeline()).toEqual([]);
    expect(wren.saved.size).toBe(0);

    wren.removed = false;
    wren.emit("conversation:update", { conversationId });
    await deliverAll(network);
    expect(bodies(wren.timeline())).toEqual(numbered(3));
  });
});

const ACTIONS = {
  deliver: 12,
  drop: 2,
  repeat: 2,
  say: 4,
  wait: 1,
  reconnect: 1,
  restart: 1,
  moderate: 2,
  burst: 1,
};
const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  pick: fc.nat(),
});

test("whatever is dropped, repeated or reordered, every client ends with the server's messages", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 120, size: "max" }),
    async (steps) => {
      const network = createNetwork();
      const { packets, messages } = network;
      const members = [network.join(), network.join(), network.join()];
      const said = members.map(() => []);
      await deliverAll(network);

      for (const [turn, { action, pick }] of steps.entries()) {
        const who = pick % members.length;
        const member = members[who];
        const message = messages[pick % messages.length];
        const take = () => packets.splice(pick % packets.length, 1)[0];
        const actions = {
          deliver: () => take()?.deliver(),
          drop: () => take()?.drop?.(),
          repeat: () => packets[pick % packets.length]?.deliver(),
          wait: () => vi.advanceTimersByTime(30_000),
          reconnect: () => member.emit("connect"),
          moderate: () => message && network.setHidden(message, !message.hidden),
          say() {
            said[who].push(`said ${turn}`);
            member.say(`said ${turn}`);
          },
          restart() {
            member.quit();
            members[who] = network.join(member.user, member.device, member.saved);
          },
          burst() {
            const waiting = packets.length;
            numbered(pick % 130).forEach((line) => network.post(`${turn} ${line}`));
            packets.length = waiting;
          },
        };
        actions[action]();
        await tick();
      }

      await deliverAll(network);
      for (const member of members) member.emit("connect");
      await deliverAll(network);
      for (const [who, member] of members.entries()) {
        while (member.timeline()[0]?.seq > 1) {
          member.history.loadOlder();
          await deliverAll(network);
        }
        expect(member.timeline()).toEqual(network.seenBy(member.user));
        expect(member.queue()).toEqual([]);
        expect(bodies(messages.filter(({ senderId }) => senderId === member.user.id))).toEqual(
          said[who],
        );
      }
      for (const member of members) member.quit();
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 150 });
});
