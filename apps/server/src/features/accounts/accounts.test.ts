import { randomUUID } from "node:crypto";

import { reservedNames } from "@tabletop/domain";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { describe, expect, test } from "vitest";

import { outcome, tally, times } from "../../testing/checks";
import { password } from "../../testing/community";
import { eventually } from "../../testing/eventually";
import { mailedTokens, mailFor } from "../../testing/mailbox";
import { rawCall } from "../../testing/raw-call";
import { serverForTests } from "../../testing/test-server";

const server = serverForTests();

const links = ({ id }, page, count) => mailedTokens(server.storage.DATA_DIR, id, page, count);
const logIn = (email, typed) => server.visitor.logIn({ body: { email, password: typed } });
const verify = (token) => server.visitor.verifyEmail({ body: { token } });
const reset = (token, typed = "a brand new password") =>
  server.visitor.resetPassword({ body: { token, password: typed } });
const isVerified = async ({ api }) => (await api.getStatus()).user.emailVerified;

async function resetLinks(person, count = 1) {
  for (let n = 0; n < count; n++)
    await server.visitor.forgotPassword({ body: { email: person.email } });
  return links(person, "reset-password", count);
}

describe("signing up and logging in", () => {
  test("an unverified account logs in and browses, and its link is mailed and printed", async () => {
    const person = await server.signUp({ verified: false });
    const [token] = await links(person, "verify");

    const login = await logIn(person.email, password);

    expect(login).toMatchObject({
      deletionCancelled: false,
      user: { emailVerified: false, role: "user" },
    });
    expect(await outcome(person.api.getFeed())).toBe("ok");
    expect(await outcome(person.post())).toBe("unverified");
    await eventually(() =>
      expect(server.printed.join("")).toContain(`${server.url}/app/verify?token=${token}\n`),
    );
  });

  test("addresses are trimmed and compared without case; passwords are taken as typed", async () => {
    const person = await server.signUp({
      email: "  Wren.Hale+rpg@Example.COM ",
      password: " spaced out ",
    });

    expect(person.email).toBe("wren.hale+rpg@example.com");
    expect(await outcome(logIn("WREN.hale+rpg@example.com\n", " spaced out "))).toBe("ok");
    expect(await outcome(logIn(person.email, "spaced out"))).toBe("wrong_credentials");
    await expect(server.signUp({ email: "wren.HALE+rpg@example.com" })).rejects.toMatchObject({
      code: "email_taken",
      fields: { email: expect.any(String) },
    });
  });

  test("an unknown address and a wrong password are refused alike", async () => {
    const { email } = await server.signUp();
    const refusalOf = (address) =>
      logIn(address, "not the password").catch((error) => error.toJSON());
    expect(await refusalOf("nobody@example.com")).toEqual(await refusalOf(email));
  });

  test("a double tap makes one account", async () => {
    const email = `${randomUUID()}@example.com`;
    expect(await tally(times(5, () => server.signUp({ email })))).toEqual({
      ok: 1,
      email_taken: 4,
    });
  });

  test.each([
    ["email", "wren@example"],
    ["email", "wren@example.com, eve@example.com"],
    ["email", "wren@example.com\r\nBcc: eve@example.com"],
    ["password", "🎲".repeat(7)],
    ["password", "x".repeat(257)],
    ["displayName", " \u200b\u3164 "],
    ["displayName", "🎲"],
    ["displayName", "x".repeat(31)],
    ["displayName", reservedNames.bot],
    ["displayName", " helper_BOT "],
    ["displayName", "Ｄeleted\u200b user"],
    ["timezone", "Mars/Olympus"],
    ["timezone", "+01:00"],
  ])("%s %j is refused by name", async (field, value) => {
    const { code, fields } = await server.signUp({ [field]: value }).catch((error) => error);
    expect([code, Object.keys(fields)]).toEqual(["invalid", [field]]);
  });

  test.each([
    { displayName: "🎲".repeat(30), password: "🎲".repeat(256) },
    { password: " ".repeat(8) },
    { timezone: "Asia/Kolkata" },
    { timezone: "Asia/Calcutta" },
    { timezone: " america/new york " },
  ])("accepts %j", async (account) => {
    expect(await outcome(server.signUp({ ...account, verified: false }))).toBe("ok");
  });
});

describe("verifying", () => {
  test("a mail scanner's visit changes nothing; Confirm does, and says so the second time", async () => {
    const person = await server.signUp({ verified: false });
    const socket = await person.connect();
    const [token] = await links(person, "verify");

    for (const method of ["HEAD", "GET"]) {
      for (const page of ["app", "auth"])
        await fetch(`${server.url}/${page}/verify?token=${token}`, { method });
    }
    expect(await isVerified(person)).toBe(false);

    expect(await verify(` ${token}\n`)).toEqual({ alreadyVerified: false });
    expect(await verify(token)).toEqual({ alreadyVerified: true });
    expect(await isVerified(person)).toBe(true);
    await socket.hears("account:update");
  });

  test("a link lasts 24 hours, whatever is resent meanwhile", async () => {
    const person = await server.signUp({ verified: false });
    await links(person, "verify");
    server.clock.advance(24 * millisecondsInHour - 1);
    await person.api.resendVerification();
    const [first, second] = await links(person, "verify", 2);

    expect(await outcome(verify(first))).toBe("ok");
    server.clock.advance(1);
    expect(await outcome(verify(first))).toBe("link_expired");
    expect(await outcome(verify(second))).toBe("ok");
    expect(await outcome(verify(second.slice(0, -1)))).toBe("link_expired");
  });

  test("the first Resend starts the 60 seconds, on every device", async () => {
    const person = await server.signUp({ verified: false });
    const otherDevice = await server.logIn(person);

    expect(await person.api.resendVerification()).toEqual({
      alreadyVerified: false,
      retryAfterSec: 60,
    });
    server.clock.advance(59_001);
    const early = await rawCall(server, "resendVerification", otherDevice);
    server.clock.advance(999);
    await otherDevice.api.resendVerification();

    expect([early.status, early.body.retryAfterSec, early.headers.get("retry-after")]).toEqual([
      429,
      1,
      "1",
    ]);
    expect(await links(person, "verify", 3)).toHaveLength(3);
  });

  test("a verified account is sent nothing more", async () => {
    const person = await server.signUp();
    expect((await person.api.resendVerification()).alreadyVerified).toBe(true);
    await server.jobs.mail.wake();
    expect(await mailFor(server.storage.DATA_DIR, person.id)).toHaveLength(1);
  });

  test("a link's address never comes from the request", async () => {
    const person = await server.signUp();
    await server.app.inject({
      method: "POST",
      url: "/auth/forgot-password",
      headers: { host: "evil.example", "x-forwarded-host": "evil.example" },
      body: { email: person.email },
    });
    await links(person, "reset-password");
    const mails = await mailFor(server.storage.DATA_DIR, person.id);
    for (const { text } of mails) expect(text).toContain(`${server.url}/app/`);
  });
});

describe("a forgotten password", () => {
  test("is answered alike for known and unknown addresses", async () => {
    const ask = async (email) => {
      const { status, body } = await rawCall(server, "forgotPassword", {
        body: JSON.stringify({ email }),
      });
      return { status, body };
    };
    expect(await ask("nobody@example.com")).toEqual(await ask((await server.signUp()).email));
  });

  test("a reset outlives a scanner and a bad try, verifies the address and ends every login", async () => {
    const person = await server.signUp({ verified: false });
    const { socket } = await person.connect();
    const [token] = await resetLinks(person);
    await fetch(`${server.url}/app/reset-password?token=${token}`);
    expect(await outcome(reset(token, "short"))).toBe("invalid");

    await reset(token);

    expect(await outcome(person.api.getStatus())).toBe("unauthenticated");
    await eventually(() => expect(socket.connected).toBe(false));
    expect(await outcome(logIn(person.email, password))).toBe("wrong_credentials");
    expect((await logIn(person.email, "a brand new password")).user.emailVerified).toBe(true);
  });

  test("one use spends all its links, even uses made at once", async () => {
    const tokens = await resetLinks(await server.signUp(), 2);
    expect(await tally([...tokens, ...tokens].map((token) => reset(token)))).toEqual({
      ok: 1,
      link_expired: 3,
    });
  });

  test("its link lasts an hour, and a verification link can't stand in for it", async () => {
    const person = await server.signUp();
    const [token] = await resetLinks(person);
    expect(await outcome(reset((await links(person, "verify"))[0]))).toBe("link_expired");
    server.clock.advance(millisecondsInHour);
    expect(await outcome(reset(token))).toBe("link_expired");
  });
});

describe("logins", () => {
  test("logging out ends that login alone", async () => {
    const phone = await server.signUp();
    const tablet = await server.logIn(phone);
    await phone.api.logOut();
    expect(await outcome(phone.api.getStatus())).toBe("unauthenticated");
    expect(await outcome(tablet.api.getStatus())).toBe("ok");
  });

  test("a token lapses after 90 days without a call or a connected socket", async () => {
    const calling = await server.signUp();
    const [listening, unused] = [await server.logIn(calling), await server.logIn(calling)];
    const { socket } = await listening.connect();

    server.clock.advance(89 * millisecondsInDay);
    await calling.api.getStatus();
    await server.jobs.sockets.wake();
    server.clock.advance(millisecondsInDay);
    await server.jobs.sockets.wake();
    await server.jobs.tokens.wake();

    expect(socket.connected).toBe(true);
    expect(await outcome(calling.api.getStatus())).toBe("ok");
    expect(await outcome(listening.api.getStatus())).toBe("ok");
    expect(await outcome(unused.api.getStatus())).toBe("unauthenticated");
  });

  test("a socket does not revive a token that has lapsed, and is closed", async () => {
    const person = await server.signUp();
    const { socket } = await person.connect();

    server.clock.advance(90 * millisecondsInDay);
    await server.jobs.sockets.wake();

    expect(await outcome(person.api.getStatus())).toBe("unauthenticated");
    await eventually(() => expect(socket.connected).toBe(false));
  });

  test("the database holds no password and no token", async () => {
    const person = await server.signUp();
    const secrets = [
      password,
      person.token,
      ...(await links(person, "verify")),
      ...(await resetLinks(person)),
    ];

    const { rows } = await server.context.db.$client.query(
      `select users::text as text from users union all select logins::text from logins
       union all select mailed_tokens::text from mailed_tokens union all select mail_queue::text from mail_queue`,
    );

    const stored = rows.map(({ text }) => text).join();
    expect(stored).toContain("$argon2id$");
    for (const secret of secrets) expect(stored).not.toContain(secret);
  });
});
