import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { errorBody, routeAddress, routeNames, routes } from "@tabletop/domain";
import { afterEach, describe, expect, test } from "vitest";

import { listingInput } from "../testing/community";
import { eventually } from "../testing/eventually";
import { rawCall } from "../testing/raw-call";
import { stageForTests } from "../testing/scene";

const stage = stageForTests();

/** As JSON text, since JavaScript can't stringify all of them. */
// oxfmt-ignore
const badJson = [
  "null", "true", "[]", "{}", '""', "-1", "1.5", "1e999", "2147483648", "9007199254740993",
  '"nul \\u0000 inside"', '"lone \\ud83c half"', '"__proto__"', '"constructor"',
  '"0000-01-01T00:00:00Z"', '"9999-12-31T23:59:59-23:59"', '"2027-02-30T19:00:00Z"',
  '{"__proto__":{"role":"moderator"}}', '{"constructor":{"prototype":{}}}',
  '{"constructor":1,"toString":1,"length":1e9}', '["\\u0000",null]', `"${randomUUID()}"`,
  `"'; drop table users; --%\\\\"`,
  `"${"x".repeat(9_000)}"`,
  "[".repeat(9_000) + "]".repeat(9_000),
];
// oxfmt-ignore
const badInAddresses = [
  "%00", "%ED%A0%BC", "%", "-1", "1.5", "1e999", "2147483648", "NaN", "__proto__", "%27%5C%25",
  "0000-01-01T00:00:00Z", "2999-12-31T23:59:59-23:59", "1,,2", "x".repeat(3_000), randomUUID(),
];

/** The value as JSON text, with each of its parts in turn replaced by `bad`. */
function spoilings(value, bad) {
  if (typeof value !== "object" || value === null) return [bad];
  const hole = randomUUID();
  const inside = Object.keys(value).flatMap((key) => {
    const text = JSON.stringify(Object.assign(structuredClone(value), { [key]: hole }));
    return spoilings(value[key], bad).map((part) => text.replace(`"${hole}"`, () => part));
  });
  return [bad, ...inside];
}

const unsetFields = (schema) =>
  Object.fromEntries(Object.keys(schema?.shape ?? {}).map((key) => [key, undefined]));

function badCalls(name, { id, body }) {
  const route = routes[name];
  const goodBody = route.body ? JSON.stringify(body) : undefined;
  const bodies = route.body
    ? badJson.flatMap((bad) => spoilings({ ...unsetFields(route.body), ...body }, bad))
    : [];
  if (routeAddress(name).method !== "GET")
    bodies.push(undefined, "{}", "{", "\0", new Uint8Array([255]));
  const queryKeys = route.query ? [...Object.keys(route.query.shape), "__proto__"] : [];
  return [
    ...(id ? badInAddresses.map((bad) => ({ id: bad, body: goodBody })) : []),
    ...queryKeys.flatMap((key) => badInAddresses.map((bad) => ({ id, search: `?${key}=${bad}` }))),
    ...bodies.map((bad) => ({ id, body: bad })),
  ];
}

/** Someone whom the route lets far enough to reach the database. */
function callerOf(name) {
  const { moderator, member, stranger, gm } = stage.people;
  if (routes[name].access === "moderator") return moderator;
  if (name === "apply") return stranger;
  return name.endsWith("Character") ? member : gm;
}

afterEach(() => {
  const logged = stage.server.printed.splice(0).filter((line) => line.includes('"level":50'));
  if (logged.length > 0) throw new Error(logged[0]);
});

test.each(routeNames)("%s gives no server error, whatever it is sent", async (name) => {
  const { server, newScene, sampleCall } = stage;
  const sample = await sampleCall(name, newScene(stage.people.unverified));
  const endsLogins = ["logOut", "requestDeletion"].includes(name);
  const { token } = endsLogins ? await server.signUp() : callerOf(name);

  for (const call of [...badCalls(name, sample), { ...sample, body: undefined, token: "%00 ÿ" }]) {
    const { status, body } = await rawCall(server, name, { token, ...call });
    const what = JSON.stringify(call).slice(0, 400);
    expect(status, `sent ${what}`).toBeLessThan(500);
    expect(status < 400 || errorBody.safeParse(body).success, `sent ${what}`).toBe(true);
  }
});

test("JSON is read whatever it is labelled, and a missing body is an empty one", async () => {
  const { server, people } = stage;
  const { id } = await people.gm.post();
  const asGm = { token: people.gm.token, id };
  const headers = { "content-type": "application/x-www-form-urlencoded" };

  const untouched = await rawCall(server, "updateListing", asGm);
  const applied = await rawCall(server, "apply", { token: people.stranger.token, id });
  const closed = await rawCall(server, "updateListing", {
    ...asGm,
    headers,
    body: '{"status":"closed"}',
  });
  const form = await rawCall(server, "updateListing", { ...asGm, headers, body: "status=open" });

  expect(untouched.body).toMatchObject({ ...listingInput, status: "open" });
  expect(applied.body).toMatchObject({ status: "pending", message: "" });
  expect(closed.body.status).toBe("closed");
  expect(form.body.code).toBe("invalid");
});

test("fields that are the server's own can't be set", async () => {
  const { server, people } = stage;
  const extra = { role: "moderator", emailVerified: true, seatsFilled: 3, gmId: people.member.id };
  const person = await server.signUp({ verified: false, ...extra });

  expect(await person.api.updateMe({ body: extra })).toMatchObject({
    role: "user",
    emailVerified: false,
  });
  const { id } = await people.gm.post(extra);
  expect(await people.gm.api.updateListing({ id, body: extra })).toMatchObject({
    seatsFilled: 0,
    gmId: people.gm.id,
  });
});

describe("the socket", () => {
  async function partySocket() {
    const { id } = await stage.newScene().conversation();
    return { ...(await stage.people.gm.connect()), id };
  }

  test("acks every malformed send with a refusal, and stays open", async () => {
    const { socket, send, id } = await partySocket();
    const payloads = badJson.flatMap((bad) =>
      spoilings({ conversationId: id, clientId: randomUUID(), body: "Hello" }, bad),
    );
    const acks = [];
    // Raw packets: 2 is an event, followed by the number of its ack, and 3 is that ack.
    socket.io.engine.on("data", (packet) => {
      if (packet.startsWith("3")) acks.push(JSON.parse(packet.slice(packet.indexOf("[")))[0]);
    });

    payloads.forEach((payload, n) =>
      socket.io.engine.write(`2${n + 1000}["message:send",${payload}]`),
    );

    await eventually(() => expect(acks).toHaveLength(payloads.length));
    expect(new Set(acks.map(({ error }) => error?.code ?? "ok"))).toEqual(
      new Set(["ok", "invalid", "not_found"]),
    );
    expect((await socket.emitWithAck("message:send")).error.code).toBe("invalid");
    expect((await socket.emitWithAck("message:send", Buffer.from("x"))).error.code).toBe("invalid");
    expect(await send(id, "Still here")).toMatchObject({ ok: true });
  });

  test("needs no ack callback, and ignores events that it doesn't know", async () => {
    const { socket, hears, id } = await partySocket();

    for (const event of ["message:send", "error", "deliver", "hang-up", "__proto__"])
      socket.emit(event, stage.people.gm.id, "not a callback");
    socket.emit("message:send", { conversationId: id, clientId: randomUUID(), body: "No ack" });

    expect((await hears("message:new")).body).toBe("No ack");
  });

  test.each(["2{", "2[{}]", "9", '51-["message:send",{"_placeholder":true,"num":7}]'])(
    "the broken packet %s costs only its own connection",
    async (packet) => {
      const [broken, other] = [await partySocket(), await partySocket()];
      const dropped = once(broken.socket, "disconnect");
      broken.socket.io.engine.write(packet).write(Buffer.from("x"));
      await dropped;
      expect(await other.send(other.id, "Hello")).toMatchObject({ ok: true });
    },
  );

  test.each([[null], [7], [{ token: 1 }], [["x"]], ["\0"]])(
    "refuses the token %j",
    async (token) => {
      await expect(stage.server.as({ token }).connect()).rejects.toThrow("unauthenticated");
    },
  );
});
