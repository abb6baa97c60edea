import { randomUUID } from "node:crypto";

import { millisecondsInMinute } from "date-fns/constants";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { outcome, tally, times, wholeHistory } from "../testing/checks";
import { eventually } from "../testing/eventually";
import { sheetLink, startSheetSite } from "../testing/sheet-site";
import { postgresStorage, postgresUrl } from "../testing/storage";
import { startServer } from "../testing/test-server";

describe.runIf(postgresUrl)("two servers on one PostgreSQL", () => {
  let one, other, sheetSite;

  // They start at the same moment, on a database that has no schema yet.
  beforeAll(async () => {
    sheetSite = await startSheetSite();
    const settings = { ...(await postgresStorage()), SHEET_SITE_URL: sheetSite.url };
    [one, other] = await Promise.all([startServer(settings), startServer(settings)]);
  });
  afterAll(() => Promise.all([one.close(), other.close(), sheetSite.close()]));

  test("a player joins, hears the party and is removed, all from the other server", async () => {
    const gm = await one.signUp();
    const listing = await gm.post();
    const player = await other.signUp();
    const [gmSocket, playerSocket] = await Promise.all([gm.connect(), player.connect()]);

    const { id } = await player.applyTo(listing);
    await gmSocket.hears("application:update");
    const { conversationId } = await gm.api.acceptApplication({ id });
    await playerSocket.hears("conversation:update");
    const { message } = await gmSocket.send(conversationId, "Welcome");
    expect(await playerSocket.hears("message:new", (heard) => !heard.help)).toEqual(message);

    await gm.api.removePlayer({ id });
    await gmSocket.send(conversationId, "They are gone");
    const direct = await gm.api.openDirect({ body: { userId: player.id } });
    await gmSocket.send(direct.id, "Sorry");
    await playerSocket.hears("message:new", ({ body }) => body === "Sorry");
    expect(playerSocket.heard("message:new").map(({ body }) => body)).not.toContain(
      "They are gone",
    );
    expect((await playerSocket.send(conversationId, "Hello?")).error.code).toBe("not_found");
  });

  test("bursts on both get one gapless order, and everyone hears each message once", async () => {
    const { gm, players, conversationId } = await one.formParty();
    const sockets = [await gm.connect(), await (await other.logIn(players[0])).connect()];

    await Promise.all(
      sockets.flatMap(({ send }) => times(100, (n) => send(conversationId, `${n}`))),
    );

    const history = await wholeHistory(gm, conversationId);
    expect(history.map(({ seq }) => seq)).toEqual(times(200, (n) => n + 1));
    for (const { heard } of sockets) {
      const inParty = () => heard("message:new").filter(({ help }) => !help);
      await eventually(() => expect(inParty().sort((a, b) => a.seq - b.seq)).toEqual(history));
    }
  });

  test("a question sent to both at once is stored and answered once", async () => {
    const asker = await one.signUp();
    const { id, lastSeq } = await asker.botConversation();
    const sockets = [await asker.connect(), await (await other.logIn(asker)).connect()];

    for (const clientId of times(10, () => randomUUID())) {
      const acks = await Promise.all(sockets.map(({ send }) => send(id, "frame", clientId)));
      expect(acks[0]).toEqual({ ...acks[1], ok: true });
    }

    expect((await asker.botConversation()).lastSeq).toBe(lastSeq + 20);
  });

  test("events of any size cross unchanged, those around NOTIFY's limit too", async () => {
    const { gm, players, conversationId } = await one.formParty();
    const [sender, listener] = [
      await gm.connect(),
      await (await other.logIn(players[0])).connect(),
    ];
    const sent = [(await sender.send(conversationId, "🎲".repeat(2000))).message];

    // Sizes that rise a byte at a time, from an event well under 8,000 bytes to one well over.
    for (let bytes = 7_150; bytes < 7_550; bytes++) {
      const body = "🎲".repeat(bytes / 4) + "x".repeat(bytes % 4);
      sent.push((await sender.send(conversationId, body)).message);
    }

    const heard = () => listener.heard("message:new").filter(({ help }) => !help);
    await eventually(() => expect(heard().length).toBe(sent.length));
    expect(heard().sort((a, b) => a.seq - b.seq)).toEqual(sent);
  });

  test("logout closes that login's sockets on the other server, and deletion closes all", async () => {
    const here = await one.signUp();
    const there = await other.logIn(here);
    const [sameLogin, otherLogin] = [await other.as(here).connect(), await there.connect()];

    await here.api.logOut();
    await eventually(() => expect(sameLogin.socket.connected).toBe(false));
    expect(otherLogin.socket.connected).toBe(true);

    await one.as(there).api.requestDeletion();
    await eventually(() => expect(otherLogin.socket.connected).toBe(false));
    expect(await outcome(there.api.getStatus())).toBe("unauthenticated");
  });

  test("the wait between verification mails holds across them", async () => {
    const person = await one.signUp({ verified: false });
    const calls = times(10, (n) => (n % 2 ? one : other).as(person).api.resendVerification());
    expect(await tally(calls)).toEqual({ ok: 1, rate_limited: 9 });
  });

  test("so does the wait between syncs", async () => {
    const person = await one.signUp();
    const sync = (server) => server.as(person).api.syncCharacter({ body: { url: sheetLink(7) } });
    sheetSite.publish(7);
    await sync(one);

    expect(await outcome(sync(other))).toBe("rate_limited");
    for (const { clock } of [one, other]) clock.advance(10 * millisecondsInMinute);
    expect(await tally([one, other, one, other].map(sync))).toEqual({ ok: 1, rate_limited: 3 });
  });
});
