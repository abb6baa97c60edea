import { millisecondsInWeek } from "date-fns/constants";
import { describe, expect, onTestFinished, test } from "vitest";

import { expectSeatsToAgree, outcome } from "../../testing/checks";
import { serverForTests, startOfTests } from "../../testing/test-server";

const server = serverForTests();

async function openListing(changes) {
  const [gm, player] = await Promise.all([server.signUp(), server.signUp()]);
  return { gm, player, listing: await gm.post(changes) };
}

const change = (gm, { id }, body) => gm.api.updateListing({ id, body });
const statuses = async ({ api }) =>
  (await api.listMyApplications()).items.map(({ status }) => status);

describe("applying", () => {
  test("shows as pending to both sides at once, and can't be done twice", async () => {
    const { gm, player, listing } = await openListing();
    const sockets = await Promise.all([gm.connect(), player.connect()]);

    const application = await player.applyTo(listing, " I bring <snacks> ");

    expect(application).toMatchObject({
      status: "pending",
      message: "I bring <snacks>",
      decidedAt: null,
      conversationId: null,
      player: { id: player.id },
    });
    for (const { hears } of sockets)
      expect(await hears("application:update")).toEqual({ listingId: listing.id });
    expect((await player.api.getFeed()).items[0].myApplication).toEqual({
      id: application.id,
      status: "pending",
    });
    expect((await gm.api.listMyListings()).items[0].pendingCount).toBe(1);
    expect((await player.api.getListing(listing)).pendingCount).toBe(0);
    expect(await outcome(player.applyTo(listing))).toBe("already_applied");
    expect(await outcome(gm.applyTo(listing))).toBe("own_listing");
  });

  test("takes 500 characters, and only the player's own character", async () => {
    const { gm, player, listing } = await openListing();
    const create = ({ api }) => api.createCharacter({ body: { name: "Ysolde" } });
    const apply = (body) => player.api.apply({ id: listing.id, body });

    await expect(apply({ message: "🎲".repeat(501) })).rejects.toHaveProperty("fields.message");
    await expect(apply({ characterId: (await create(gm)).id })).rejects.toHaveProperty(
      "fields.characterId",
    );
    const character = await create(player);
    await apply({ message: "🎲".repeat(500), characterId: character.id });

    expect((await gm.api.listApplications(listing)).items).toMatchObject([{ character }]);
  });

  test("a full, closed, finished or deleted listing refuses with the reason", async () => {
    const { gm, listing } = await server.formParty(1, { seatsTotal: 1, recurrence: "once" });
    const player = await server.signUp();
    const refusal = () => outcome(player.applyTo(listing));
    onTestFinished(() => void (server.clock.now = startOfTests));

    expect(await refusal()).toBe("listing_full");
    await change(gm, listing, { seatsTotal: 2, status: "closed" });
    expect(await refusal()).toBe("listing_closed");
    await change(gm, listing, { status: "open" });
    server.clock.advance(millisecondsInWeek);
    expect(await refusal()).toBe("listing_closed");
    await gm.api.deleteListing(listing);
    expect(await refusal()).toBe("not_found");
  });

  test("a player who withdrew or was declined may apply again, and sees every application", async () => {
    const { gm, player, listing } = await openListing();
    await player.api.withdrawApplication(await player.applyTo(listing));
    const declined = await gm.api.declineApplication(await player.applyTo(listing));
    await player.applyTo(listing);

    expect(declined.decidedAt).toBe("2027-01-06T12:00:00.000Z");
    expect(await statuses(player)).toEqual(["pending", "declined", "withdrawn"]);
    expect(await outcome(gm.api.acceptApplication(declined))).toBe("already_decided");
    expect(await outcome(player.api.withdrawApplication(declined))).toBe("already_decided");
  });
});

describe("seats", () => {
  test("the first accept starts the party chat, with the GM first and without a seat", async () => {
    const { gm, player, listing } = await openListing({ seatsTotal: 1 });
    const application = await player.applyTo(listing);
    expect((await gm.api.getListing(listing)).conversationId).toBeNull();

    const accepted = await gm.api.acceptApplication(application);

    expect(accepted).toMatchObject({
      status: "accepted",
      listing: { seatsFilled: 1, status: "full" },
    });
    expect(await player.api.getConversation({ id: accepted.conversationId })).toMatchObject({
      kind: "party",
      title: listing.title,
      members: [{ id: gm.id }, { id: player.id }],
    });
  });

  test.each([
    ["a member leaves", ({ player, seat }) => player.api.withdrawApplication(seat), "withdrawn"],
    ["a member is removed", ({ gm, seat }) => gm.api.removePlayer(seat), "declined"],
    ["a seat is added", ({ gm, listing }) => change(gm, listing, { seatsTotal: 2 }), "accepted"],
  ])("when full, the rest stay pending until %s", async (_when, freeSeat, firstStatus) => {
    const { gm, player, listing } = await openListing({ seatsTotal: 1 });
    const waiting = await (await server.signUp()).applyTo(listing);
    const seat = await gm.api.acceptApplication(await player.applyTo(listing));
    expect(await outcome(gm.api.acceptApplication(waiting))).toBe("listing_full");

    await freeSeat({ gm, player, listing, seat });

    expect((await gm.api.getListing(listing)).status).toBe("open");
    expect(await statuses(player)).toEqual([firstStatus]);
    expect((await gm.api.acceptApplication(waiting)).conversationId).toBe(seat.conversationId);
    await expectSeatsToAgree(gm, listing.id);
  });

  test("a removed player can come back", async () => {
    const { gm, players, listing, applications, conversationId } = await server.formParty();
    await gm.api.removePlayer(applications[0]);
    expect(await outcome(players[0].api.getHistory({ id: conversationId }))).toBe("not_found");

    await gm.api.acceptApplication(await players[0].applyTo(listing));

    expect(await outcome(players[0].api.getHistory({ id: conversationId }))).toBe("ok");
    expect(await outcome(gm.api.removePlayer(applications[0]))).toBe("already_decided");
    await expectSeatsToAgree(gm, listing.id);
  });

  test("seats can be lowered to those filled and no further, and a refusal changes nothing", async () => {
    const { gm, listing } = await server.formParty(2);

    await expect(
      change(gm, listing, { seatsTotal: 1, title: "Another title" }),
    ).rejects.toMatchObject({
      code: "seats_below_filled",
      fields: { seatsTotal: expect.any(String) },
    });
    expect(await change(gm, listing, { seatsTotal: 2 })).toMatchObject({
      status: "full",
      title: listing.title,
    });
  });

  test("decline is for the pending and remove for the seated", async () => {
    const { gm, listing, applications } = await server.formParty();
    const pending = await (await server.signUp()).applyTo(listing);
    expect(await outcome(gm.api.declineApplication(applications[0]))).toBe("already_decided");
    await expect(gm.api.removePlayer(pending)).rejects.toMatchObject({
      code: "already_decided",
      message: expect.stringContaining("isn't in the party yet"),
    });
  });
});

describe("when the listing ends", () => {
  async function partyWithApplicant() {
    const party = await server.formParty();
    const applicant = await server.signUp();
    await applicant.applyTo(party.listing);
    return { ...party, applicant, socket: await applicant.connect() };
  }

  test("closing declines the pending, the chat goes on, and a freed seat doesn't reopen it", async () => {
    const { gm, players, listing, applications, applicant, socket, conversationId } =
      await partyWithApplicant();

    await change(gm, listing, { status: "closed" });

    await socket.hears("application:update");
    expect([await statuses(applicant), await statuses(players[0])]).toEqual([
      ["declined"],
      ["accepted"],
    ]);
    expect(await (await players[0].connect()).send(conversationId, "Friday?")).toMatchObject({
      ok: true,
    });
    expect((await gm.api.removePlayer(applications[0])).listing.status).toBe("closed");
  });

  test("deleting declines the pending, and a member can still leave the read-only chat", async () => {
    const { gm, players, listing, applications, applicant, conversationId } =
      await partyWithApplicant();

    await gm.api.deleteListing(listing);

    expect((await applicant.api.listMyApplications()).items).toMatchObject([
      { status: "declined", listing: null },
    ]);
    expect((await players[0].api.getConversation({ id: conversationId })).readOnly).toBe(true);
    await players[0].api.withdrawApplication(applications[0]);
    expect(await outcome(players[0].api.getConversation({ id: conversationId }))).toBe("not_found");
  });
});
