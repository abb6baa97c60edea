import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { outcome, times } from "../../testing/checks";
import { listingInput } from "../../testing/community";
import { serverForTests, startOfTests } from "../../testing/test-server";

const server = serverForTests();
let gm, viewer;
beforeAll(async () => {
  [gm, viewer] = await Promise.all([server.signUp(), server.signUp()]);
});
beforeEach(() => void (server.clock.now = startOfTests));

const change = ({ id }, body) => gm.api.updateListing({ id, body });
const isInFeed = async ({ id }) =>
  (await viewer.api.getFeed()).items.some((card) => card.id === id);

describe("posting", () => {
  test("publishes the listing with its GM and its next eight sessions at the GM's wall time", async () => {
    const { id } = await gm.post({ firstSessionAt: "2027-03-05T19:00:00-05:00" });

    const listing = await viewer.api.getListing({ id });

    expect(listing).toMatchObject({
      ...listingInput,
      firstSessionAt: "2027-03-06T00:00:00.000Z",
      nextSessionAt: "2027-03-06T00:00:00.000Z",
      status: "open",
      seatsFilled: 0,
      gm: { id: gm.id },
      myApplication: null,
    });
    expect(listing.upcomingSessions).toHaveLength(8);
    expect(listing.upcomingSessions.slice(1, 3)).toEqual([
      "2027-03-13T00:00:00.000Z",
      "2027-03-19T23:00:00.000Z",
    ]);
  });

  test("a repeated clientId makes one listing for that GM, with the latest fields", async () => {
    const [author, clientId] = [await server.signUp(), randomUUID()];
    const posted = await Promise.all(times(5, () => author.post({ clientId })));
    const corrected = await author.post({ clientId, title: "The Risen Observatory" });

    expect(new Set(posted.map(({ id }) => id))).toEqual(new Set([corrected.id]));
    expect((await author.api.listMyListings()).items).toMatchObject([
      { title: "The Risen Observatory" },
    ]);
    expect((await gm.post({ clientId })).id).not.toBe(corrected.id);

    await author.api.deleteListing(corrected);
    expect(await outcome(author.post({ clientId }))).toBe("not_found");
  });

  test("an edition or a free tone is stored and found however it is spelled", async () => {
    const posted = await gm.post({
      system: "Dungeons & Dragons 5th Edition",
      tones: ["slice-of-life", "Slice of Life", "Combat Heavy"],
    });
    expect(posted).toMatchObject({ system: "D&D 5e", tones: ["slice of life", "combat-heavy"] });
    const query = { system: "DnD 5.5e", tone: "SLICE_OF-life" };
    expect((await viewer.api.getFeed({ query })).items).toMatchObject([{ id: posted.id }]);
  });

  test("stores aliases under their catalogue names and other text as typed", async () => {
    expect(
      await gm.post({ system: " dnd ", platform: "FVTT", tones: ["Spooky", "horror", "RP heavy"] }),
    ).toMatchObject({
      system: "D&D 5e",
      platform: "Foundry VTT",
      tones: ["horror", "roleplay-heavy"],
    });
    expect(
      await gm.post({ system: "Das  Schwarze Auge", title: "One\nline <b>only</b>" }),
    ).toMatchObject({
      system: "Das Schwarze Auge",
      title: "One line <b>only</b>",
    });
  });

  test.each([
    ["title", " Four "],
    ["title", "x".repeat(81)],
    ["system", " "],
    ["tones", ["horror", "cozy", "gritty", "heroic"]],
    ["seatsTotal", 0],
    ["seatsTotal", 11],
    ["durationMin", 29],
    ["durationMin", 721],
    ["recurrence", "daily"],
    ["gmTimezone", "Middle/Earth"],
    ["firstSessionAt", "2027-01-06T12:00:00Z"],
    ["firstSessionAt", "2027-01-09T19:00:00"],
    ["firstSessionAt", "2072-01-09T19:00:00Z"],
    ["description", "x".repeat(4001)],
  ])("refuses a bad %s by name (%#), in an edit too", async (field, value) => {
    const listing = await gm.post();
    for (const save of [gm.post, (body) => change(listing, body)]) {
      const { code, fields } = await save({ [field]: value }).catch((error) => error);
      expect([code, Object.keys(fields)]).toEqual(["invalid", [field]]);
    }
  });
});

describe("editing", () => {
  test("other fields can change once the campaign has begun, and the schedule stays", async () => {
    const listing = await gm.post();
    server.clock.advance(10 * millisecondsInDay);
    await gm.api.updateMe({ body: { timezone: "Asia/Tokyo" } });
    const before = await gm.api.getListing(listing);

    expect(await change(listing, {})).toEqual(before);
    expect(await change(listing, { title: "A new title" })).toEqual({
      ...before,
      title: "A new title",
    });
    expect(
      await change(listing, { ...listingInput, firstSessionAt: "2027-01-08T19:00:00-05:00" }),
    ).toEqual(before);
    expect(await outcome(change(listing, { firstSessionAt: "2027-01-10T00:00:00Z" }))).toBe(
      "invalid",
    );
  });

  test("a new date brings a finished one-off back to the Feed", async () => {
    const listing = await gm.post({ recurrence: "once" });
    server.clock.advance(10 * millisecondsInDay);
    expect(await gm.api.getListing(listing)).toMatchObject({
      nextSessionAt: null,
      upcomingSessions: [],
    });
    expect(await isInFeed(listing)).toBe(false);

    await change(listing, { firstSessionAt: "2027-02-01T19:00:00Z" });

    expect(await isInFeed(listing)).toBe(true);
  });

  test("a closed listing leaves the Feed, stays in My games through an edit, and can be reopened", async () => {
    const listing = await gm.post();
    await change(listing, { status: "closed" });
    await change(listing, { title: "Still closed" });

    expect(await isInFeed(listing)).toBe(false);
    expect((await gm.api.listMyListings()).items[0]).toMatchObject({
      id: listing.id,
      status: "closed",
    });
    expect((await change(listing, { status: "open" })).status).toBe("open");
    expect(await isInFeed(listing)).toBe(true);
  });

  test("a deleted listing is gone for its GM too", async () => {
    const listing = await gm.post();
    await gm.api.deleteListing(listing);

    expect(await isInFeed(listing)).toBe(false);
    expect((await gm.api.listMyListings()).items.map(({ id }) => id)).not.toContain(listing.id);
    const calls = [
      gm.api.getListing(listing),
      change(listing, { status: "open" }),
      gm.api.deleteListing(listing),
    ];
    for (const call of calls.map(outcome)) expect(await call).toBe("not_found");
  });
});
