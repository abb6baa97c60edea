import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { limits } from "@tabletop/domain";
import { beforeAll, describe, expect, test } from "vitest";

import { users } from "../database/schema";
import { times, wholeHistory } from "../testing/checks";
import { listingInput, password } from "../testing/community";
import { rawCall } from "../testing/raw-call";
import { stageForTests } from "../testing/scene";
import { serverForThisTest } from "../testing/test-server";

const stage = stageForTests({ RATE_LIMITS: "on", TRUST_PROXY: "loopback" });

const newAddress = () => `${randomUUID()}@example.com`;
const from = (address) => ({ "x-forwarded-for": address });
const logInFrom = (server, address, email = "someone@example.com") =>
  rawCall(server, "logIn", { headers: from(address), body: JSON.stringify({ email, password }) });

const strangerIds = times(61, () => randomUUID());
beforeAll(async () => {
  const stranger = { displayName: "Wren", timezone: "UTC", createdAt: "2027-01-01" };
  await stage.server.context.db
    .insert(users)
    .values(strangerIds.map((id) => ({ id, ...stranger })));
});

describe("rates", () => {
  // oxfmt-ignore
  test.each([
    ["logIn", 20, "for one account", () => ({ email: "someone@example.com", password })],
    ["logIn", 100, "from one address", () => ({ email: newAddress(), password })],
    ["signUp", 60, "from one address", () => ({ email: "taken@example.com", password, displayName: "Wren", timezone: "UTC" })],
    ["forgotPassword", 10, "for one account", () => ({ email: "someone@example.com" })],
    ["forgotPassword", 60, "from one address", () => ({ email: newAddress() })],
    ["createListing", 60, "by one user", () => listingInput],
    ["apply", 60, "by one user", () => ({})],
    ["openDirect", 60, "by one user", (n) => ({ userId: strangerIds[n] })],
    ["createReport", 30, "by one user", (n) => ({ targetType: "user", targetId: stage.people.gm.id, reason: `${n}` })],
    ["syncCharacter", 30, "by one user", () => ({ url: "https://ddb.ac/characters/1" })],
    ["setAvatar", 30, "by one user", () => "not a picture"],
  ])("%s is allowed %i times %s, and then says how long to wait", async (name, allowed, _scope, bodyOf) => {
    const { server, people } = stage;
    const { id } = await people.gm.post();
    const { token } = await server.signUp();
    const headers = from(`10.0.${name.length}.${allowed}`);
    const call = (n) =>
      rawCall(server, name, { token, id, headers, body: JSON.stringify(bodyOf(n)) });

    for (let n = 0; n < allowed; n++) expect((await call(n)).status).toBeLessThan(429);
    const refusal = await call(allowed);

    expect(refusal).toMatchObject({ status: 429, body: { code: "rate_limited" } });
    expect(refusal.body.retryAfterSec).toBeGreaterThan(0);
    expect(refusal.headers.get("retry-after")).toBe(String(refusal.body.retryAfterSec));
  });

  test("a queue of 100 messages arrives whole and in order; past 300 a minute they wait", async () => {
    const { gm, players, conversationId } = await stage.server.formParty();
    const { send } = await gm.connect();
    const queue = times(100, (n) => `${n} ${"🎲".repeat(limits.message.max - 3)}`);

    const [first] = await Promise.all(queue.map((body) => send(conversationId, body)));
    expect((await wholeHistory(gm, conversationId)).map(({ body }) => body)).toEqual(queue);

    const acks = await Promise.all(times(201, () => send(conversationId, "More")));
    expect(acks.findIndex(({ ok }) => !ok)).toBe(200);
    expect(acks[200].error).toMatchObject({
      code: "rate_limited",
      retryAfterSec: expect.any(Number),
    });
    expect(await send(conversationId, "A repeat", first.message.clientId)).toEqual(first);
    expect(await (await players[0].connect()).send(conversationId, "Hush")).toMatchObject({
      ok: true,
    });
  });
});

describe("TRUST_PROXY", () => {
  test("with it, a stranger's guesses don't lock the owner out, and a client can't pick its address", async () => {
    const { server, people } = stage;
    const guess = JSON.stringify({ email: people.member.email, password: "wrong" });
    const statuses = [];
    for (let n = 0; n <= 20; n++) {
      const headers = from(`10.9.9.${n}, 10.1.1.1`);
      statuses.push((await rawCall(server, "logIn", { headers, body: guess })).status);
    }
    expect(statuses.slice(-2)).toEqual([401, 429]);
    expect((await logInFrom(server, "10.1.1.2", people.member.email)).status).toBe(200);
  });

  test("the addresses of one IPv6 network count as one", async () => {
    for (let n = 0; n < 20; n++) await logInFrom(stage.server, `2001:db8:0:1::${n}`);
    expect((await logInFrom(stage.server, "2001:db8:0:1:ffff::1")).status).toBe(429);
    expect((await logInFrom(stage.server, "2001:db8:0:2::1")).status).toBe(401);
  });

  test("without it, a forwarded address counts for nothing", async () => {
    const server = await serverForThisTest({ RATE_LIMITS: "on" });
    for (let n = 0; n < 20; n++) await logInFrom(server, `10.2.2.${n}`);
    expect((await logInFrom(server, "10.2.2.99")).status).toBe(429);
  });
});

describe("sizes", () => {
  const sendAsGm = (name, body) =>
    rawCall(stage.server, name, { token: stage.people.gm.token, body });

  test("a body may fill the limit and not pass it", async () => {
    const padded = (bytes) => "{}".padEnd(bytes);
    expect((await sendAsGm("updateMe", padded(limits.requestBytes))).status).toBe(200);
    expect(await sendAsGm("updateMe", padded(limits.requestBytes + 1))).toMatchObject({
      status: 413,
      body: { code: "too_large" },
    });
  });

  test("the longest listing fits, even with every character escaped", async () => {
    const description = "\\ud83c\\udfb2".repeat(limits.description.max);
    const body = JSON.stringify({ ...listingInput, description: "…" }).replace("…", description);
    expect((await sendAsGm("createListing", body)).status).toBe(201);
  });

  test("a picture past its limit is refused before it is read", async () => {
    const { app } = stage.server;
    const response = await app.inject({
      method: "PUT",
      url: "/me/avatar",
      headers: { authorization: `Bearer ${stage.people.gm.token}`, "content-type": "image/png" },
      body: Buffer.alloc(limits.imageBytes + 1),
    });
    expect(response.json().code).toBe("too_large");
  });

  test("a long message is refused in words, and a packet past 1 MB ends its connection", async () => {
    const { send, socket } = await stage.people.gm.connect();
    const { id } = await stage.people.gm.botConversation();
    expect((await send(id, "x".repeat(500_000))).error.fields.body).toMatch(/at most 2000/);

    const dropped = once(socket, "disconnect");
    await expect(send(id, "x".repeat(1_100_000))).rejects.toThrow("disconnected");
    await dropped;
  });
});
