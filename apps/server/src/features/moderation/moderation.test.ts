import { beforeAll, describe, expect, test } from "vitest";

import { outcome, times } from "../../testing/checks";
import { eventually } from "../../testing/eventually";
import { signUpModerator } from "../../testing/moderator";
import { download, pngBlob } from "../../testing/pictures";
import { serverForTests } from "../../testing/test-server";

const server = serverForTests();
let moderator;

beforeAll(async () => {
  moderator = await signUpModerator(server);
});

const report = ({ api }, targetType, { id }) =>
  api.createReport({ body: { targetType, targetId: id, reason: "Rude" } });
const reportsOn = async ({ id }, status) =>
  (await moderator.api.listReports({ query: { status } })).items.filter(
    ({ targetId }) => targetId === id,
  );

async function partyWithMessages(...bodies) {
  const { gm, players, listing, conversationId } = await server.formParty();
  const socket = await gm.connect();
  const messages = [];
  for (const body of bodies) messages.push((await socket.send(conversationId, body)).message);
  return { gm, player: players[0], listing, conversationId, messages };
}

describe("reports", () => {
  test("a moderator sees the reported message and nothing else of the chat", async () => {
    const { gm, player, conversationId, messages } = await partyWithMessages("Secret", "Insult");

    await Promise.all(times(4, () => report(player, "message", messages[1])));

    expect(await reportsOn(messages[1])).toMatchObject([
      { reporter: { id: player.id }, item: { author: { id: gm.id }, body: "Insult" } },
    ]);
    expect(JSON.stringify(await moderator.api.listReports())).not.toContain("Secret");
    expect(await outcome(moderator.api.getHistory({ id: conversationId }))).toBe("not_found");
  });

  test("only what the reporter can see can be reported", async () => {
    const { gm, player, listing, messages } = await partyWithMessages("Hello");
    const stranger = await server.signUp();
    expect(await outcome(report(stranger, "message", messages[0]))).toBe("not_found");
    expect(await outcome(report(stranger, "user", listing))).toBe("not_found");

    await moderator.api.hideMessage({ id: messages[0].id });
    await moderator.api.hideListing({ id: listing.id });
    await gm.api.requestDeletion();
    expect(await outcome(report(player, "message", messages[0]))).toBe("not_found");
    expect(await outcome(report(player, "listing", listing))).toBe("not_found");
    expect(await outcome(report(player, "user", gm))).toBe("not_found");
  });

  test("a report follows its item, and moves from open to resolved", async () => {
    const [gm, reporter] = [await server.signUp(), await server.signUp()];
    const listing = await gm.post();
    await gm.api.updateMe({ body: { bio: "Buy my dice" } });
    await report(reporter, "user", gm);
    const { id } = await report(reporter, "listing", listing);
    expect(await reportsOn(gm)).toMatchObject([{ item: { title: null, body: "Buy my dice" } }]);

    await moderator.api.hideListing({ id: listing.id });
    expect(await reportsOn(listing, "open")).toMatchObject([
      { item: { title: listing.title, body: listing.description, hidden: true } },
    ]);

    await gm.api.deleteListing({ id: listing.id });
    await moderator.api.resolveReport({ id });
    expect(await reportsOn(listing, "open")).toEqual([]);
    expect(await reportsOn(listing, "resolved")).toMatchObject([{ id, item: null }]);
  });

  test("open reports are listed oldest first, and resolved ones newest first", async () => {
    const [target, ids] = [await server.signUp(), []];
    for (let count = 0; count < 3; count++) {
      server.clock.advance(1_000);
      ids.push((await report(await server.signUp(), "user", target)).id);
    }
    const listed = async (status) => (await reportsOn(target, status)).map(({ id }) => id);
    expect(await listed("open")).toEqual(ids);
    for (const id of ids) await moderator.api.resolveReport({ id });
    expect(await listed("resolved")).toEqual(ids.toReversed());
  });

  test("past the latest 100 resolved reports, only those of hidden items stay listed", async () => {
    const [gm, reporter] = [await server.signUp(), await server.signUp()];
    const [hidden, visible] = [await gm.post(), await gm.post()];
    for (const listing of [hidden, visible])
      await moderator.api.resolveReport(await report(reporter, "listing", listing));
    await moderator.api.hideListing(hidden);
    server.clock.advance(1_000);
    for (let count = 0; count < 100; count++)
      await moderator.api.resolveReport(await report(reporter, "user", gm));

    expect(await reportsOn(hidden, "resolved")).toHaveLength(1);
    expect(await reportsOn(visible, "resolved")).toEqual([]);
  });
});

describe("hiding", () => {
  test("a party loses its title while the listing is hidden, renamed or not, except for the GM", async () => {
    const { gm, listing, players, conversationId } = await server.formParty();
    const socket = await players[0].connect();
    const titleFor = async ({ api }) =>
      (await api.listConversations()).items.find(({ id }) => id === conversationId).title;

    await moderator.api.hideListing(listing);
    expect(await socket.hears("conversation:update")).toEqual({ conversationId });
    await gm.api.updateListing({ id: listing.id, body: { title: "Still Rude" } });
    expect([await titleFor(players[0]), await titleFor(gm)]).toEqual(["Party chat", "Still Rude"]);

    await moderator.api.unhideListing(listing);
    await eventually(() => expect(socket.heard("conversation:update")).toHaveLength(3));
    expect(await titleFor(players[0])).toBe("Still Rude");
  });

  test("a hidden listing is gone for all but its GM, and comes back in its right state", async () => {
    const { gm, listing, players } = await server.formParty(1, { seatsTotal: 1, system: "Rare" });
    const [{ api }, { id }] = [players[0], listing];
    const onlooker = await (await server.signUp()).connect();
    const feed = async () => (await api.getFeed({ query: { system: "Rare" } })).items;

    await moderator.api.hideListing({ id });

    expect(await onlooker.hears("listing:hidden")).toEqual({ listingId: id, hidden: true });
    expect(await feed()).toEqual([]);
    expect(await outcome(api.getListing({ id }))).toBe("not_found");
    expect((await gm.api.updateListing({ id, body: { status: "open" } })).status).toBe("hidden");

    await moderator.api.unhideListing({ id });
    await onlooker.hears("listing:hidden", ({ hidden }) => !hidden);
    expect(await feed()).toMatchObject([{ id, status: "full" }]);
  });

  test("when the only unread message is hidden, the count is 0 and the preview is the one before", async () => {
    const { gm, player, conversationId, messages } = await partyWithMessages("Hello", "Insult");
    const chat = { id: conversationId };
    const [member, outsider] = [await player.connect(), await moderator.connect()];
    await player.api.markRead({ ...chat, body: { seq: 1 } });
    const { id } = messages[1];

    await moderator.api.hideMessage({ id });

    const change = { conversationId, messageId: id, hidden: true };
    expect(await member.hears("message:hidden")).toEqual(change);
    expect(await player.api.getConversation(chat)).toMatchObject({
      unreadCount: 0,
      lastMessage: { body: "Hello" },
    });
    expect((await player.api.getHistory(chat)).items[1]).toEqual({ id, seq: 2, hidden: true });
    expect((await gm.api.getHistory(chat)).items[1]).toEqual({ ...messages[1], hidden: true });

    await moderator.api.unhideMessage({ id });
    await member.hears("message:hidden", ({ hidden }) => !hidden);
    expect((await player.api.getConversation(chat)).unreadCount).toBe(1);
    expect(outsider.heard("message:hidden")).toEqual([]);
  });
});

describe("members", () => {
  const search = async (q) => (await moderator.api.searchUsers({ query: { q } })).items;
  const names = async (q) => (await search(q)).map(({ displayName }) => displayName);

  test("search takes literal text in any case, or a whole address, and returns no address", async () => {
    for (const displayName of ["Old Zoë", "Zoë", "100% Orc_1", "Дарья"])
      await server.signUp({ displayName });
    await server.signUp({ displayName: "Quiet", email: "findme@example.com" });
    await (await server.signUp({ displayName: "Zoë Leaving" })).api.requestDeletion();

    expect(await names(" ZOË ")).toEqual(["Zoë", "Old Zoë"]);
    expect(await names("дАР")).toEqual(["Дарья"]);
    for (const q of ["%", "_"]) expect(await names(q)).toEqual(["100% Orc_1"]);
    for (const q of ["\\", ".*", "findme", "findme@example.co", "Helper Bot"])
      expect(await names(q)).toEqual([]);
    expect(await names("FindMe@Example.com")).toEqual(["Quiet"]);
    expect(JSON.stringify(await search("findme@example.com"))).not.toContain("findme");
  });

  test("search takes an id", async () => {
    const { id } = await server.signUp();
    expect(await search(` ${id.toUpperCase()} `)).toMatchObject([{ id }]);
    expect(await search(id.slice(0, 8))).toEqual([]);
  });

  test("search gives the awards that a member holds", async () => {
    const member = await server.signUp();
    const [revoked, held] = await Promise.all(
      (await member.api.listFrames()).items
        .slice(0, 2)
        .map(({ id }) => moderator.api.awardFrame({ body: { userId: member.id, frameId: id } })),
    );
    await moderator.api.revokeFrame({ id: revoked.id });
    expect((await search(member.email))[0].awards).toEqual([held]);
  });

  test("a reset clears picture, name and bio, and tells the member", async () => {
    const member = await server.signUp({ displayName: "Something Vile" });
    await member.api.updateMe({ body: { bio: "Worse" } });
    const { avatarUrl } = await member.api.setAvatar({ body: await pngBlob() });
    const device = await member.connect();

    await moderator.api.resetProfile({ id: member.id });

    await device.hears("account:update");
    expect((await member.api.getStatus()).user).toMatchObject({
      displayName: `Adventurer ${member.id.slice(0, 4)}`,
      bio: "",
      avatarUrl: null,
    });
    expect((await download(server, avatarUrl)).status).toBe(404);
  });
});
