import { readFileSync } from "node:fs";
import path from "node:path";

import { millisecondsInMinute } from "date-fns/constants";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { outcome, tally, times } from "../../testing/checks";
import { eventually } from "../../testing/eventually";
import { download } from "../../testing/pictures";
import { sampleSheet, sheetLink, sheetPath, startSheetSite } from "../../testing/sheet-site";
import { postgresUrl } from "../../testing/storage";
import { serverForTests, serverForThisTest } from "../../testing/test-server";

const site = await startSheetSite();
const server = serverForTests({ SHEET_SITE_URL: site.url });
afterAll(site.close);

let lastId = 1000;
function published(changes) {
  site.publish(++lastId, sampleSheet(changes));
  return lastId;
}

const sync = (owner, sheetId, characterId) =>
  owner.api.syncCharacter({ body: { url: sheetLink(sheetId), characterId } });
const charactersOf = async ({ id }, viewer) => (await viewer.api.getProfile({ id })).characters;
const waitOut = () => server.clock.advance(10 * millisecondsInMinute);
const redirectTo = (location) => (response) => response.writeHead(302, { location }).end();
const withArt = (avatarUrl) => published({ decorations: { avatarUrl } });

async function synced() {
  const [owner, sheetId] = [await server.signUp(), published()];
  return { owner, sheetId, character: await sync(owner, sheetId) };
}

describe("outcomes", () => {
  test("a public sheet's art, classes and final scores show on the profile", async () => {
    const { owner, sheetId, character } = await synced();
    expect(character).toMatchObject({
      name: "Isolde Quill",
      classes: [{ name: "Wizard", level: 3 }],
      stats: { str: 8, dex: 14, con: 13, int: 17, wis: 12, cha: 10 },
      source: "linked",
      sourceUrl: sheetLink(sheetId),
      syncStatus: "ok",
    });
    expect(site.requests.slice(-2)).toEqual([
      sheetPath(sheetId),
      "/avatars/1/2/isolde.png?width=150",
    ]);
    expect((await download(server, character.artUrl)).status).toBe(200);
    expect(await charactersOf(owner, await server.signUp())).toEqual([character]);
  });

  test("a link is found in the text that runs into it", async () => {
    const [{ api }, sheetId] = [await server.signUp(), published()];
    const body = { url: `Thorin—${sheetLink(sheetId)},thanks` };
    expect(await api.syncCharacter({ body })).toMatchObject({ sourceUrl: sheetLink(sheetId) });
  });

  test("a foreign link saves nothing and asks nobody", async () => {
    const [owner, asked] = [await server.signUp(), site.requests.length];
    const body = { url: "https://dndbeyond.com.example.org/characters/1001" };
    expect(await outcome(owner.api.syncCharacter({ body }))).toBe("invalid_sheet_link");
    expect(await charactersOf(owner, owner)).toEqual([]);
    expect(site.requests).toHaveLength(asked);
  });

  test("a private sheet is the owner's alone to see, and can be tried again at once", async () => {
    const [owner, other, sheetId] = [await server.signUp(), await server.signUp(), published()];
    site.makePrivate(sheetId);
    const first = await sync(owner, sheetId);
    expect(first).toMatchObject({ syncStatus: "private", lastSyncedAt: null, nextSyncAt: null });
    expect(await charactersOf(owner, owner)).toEqual([first]);
    expect(await charactersOf(owner, other)).toEqual([]);

    site.publish(sheetId);
    await sync(owner, sheetId);
    expect(await charactersOf(owner, other)).toMatchObject([{ id: first.id, syncStatus: "ok" }]);
  });

  const reply = (status, body) => (response) => response.writeHead(status).end(body);
  const padded = (bytes) =>
    JSON.stringify({ success: true, data: sampleSheet({ notes: "x".repeat(bytes) }) });

  test.each([
    ["a dropped connection", (response) => response.destroy()],
    ["a body that never ends", (response) => response.write('{"success":true,')],
    ["a 404", reply(404, '{"success":false}')],
    ["a 429", reply(429, "")],
    ["a 403 page from bot protection", reply(403, "<html>Access denied</html>")],
    ["a 200 without success", reply(200, '{"success":false,"data":{"name":"Other"}}')],
    ["a 200 without data", reply(200, '{"success":true,"data":null}')],
    ["broken JSON", reply(200, '{"username": site-account-name')],
    ["an enormous body", (response) => response.end(padded(11e6))],
    ["endless redirects", redirectTo("?again")],
  ])("%s keeps the old data and sets failed", async (_case, respond) => {
    const { owner, sheetId, character } = await synced();
    waitOut();
    site.answer(sheetPath(sheetId), respond);
    const nextSyncAt = new Date(server.clock.now + 10 * millisecondsInMinute).toISOString();
    expect(await sync(owner, sheetId)).toEqual({ ...character, syncStatus: "failed", nextSyncAt });
    expect(server.printed.join("")).not.toContain("site-acc");
  });

  test("a 5 MB sheet syncs", async () => {
    site.answer(sheetPath(77), reply(200, padded(5 * 2 ** 20)));
    expect(await sync(await server.signUp(), 77)).toMatchObject({ syncStatus: "ok" });
  });

  test("a typed character stays on the profile until its link has synced", async () => {
    const [owner, other, sheetId] = [await server.signUp(), await server.signUp(), published()];
    const typed = await owner.api.createCharacter({ body: { name: "Typed" } });
    const { id } = typed;
    expect(await outcome(sync(other, sheetId, id))).toBe("not_found");
    site.dropConnection(sheetId);
    await sync(owner, sheetId, id);
    expect(await charactersOf(owner, other)).toEqual([typed]);
    expect(await charactersOf(owner, owner)).toMatchObject([
      { sourceUrl: sheetLink(sheetId), syncStatus: "failed" },
    ]);
    const listing = await other.post({ firstSessionAt: "2028-01-01T00:00:00Z" });
    await owner.api.apply({ id: listing.id, body: { characterId: id } });
    expect((await other.api.listApplications(listing)).items[0].character).toEqual(typed);

    site.publish(sheetId);
    expect(await sync(owner, sheetId)).toMatchObject({
      id,
      name: "Isolde Quill",
      source: "linked",
    });
  });

  test("a character deleted during its sync stays deleted", async () => {
    const { owner, sheetId, character } = await synced();
    let held;
    site.answer(sheetPath(sheetId), (response) => (held = response));
    waitOut();
    const syncing = outcome(sync(owner, sheetId));
    await eventually(() => expect(held).toBeDefined());

    await owner.api.deleteCharacter({ id: character.id });
    held.end(padded(0));

    expect(await syncing).toBe("not_found");
    expect(await charactersOf(owner, owner)).toEqual([]);
    expect((await download(server, character.artUrl)).status).toBe(404);
  });
});

describe("another link for a character", () => {
  test("that fails leaves the old link and data, and the old link still names it", async () => {
    const { owner, sheetId, character } = await synced();
    waitOut();
    expect(await sync(owner, 404, character.id)).toEqual({
      ...character,
      syncStatus: "failed",
      nextSyncAt: expect.any(String),
    });
    waitOut();
    await sync(owner, sheetId);
    expect(await charactersOf(owner, owner)).toMatchObject([
      { id: character.id, syncStatus: "ok" },
    ]);
  });

  test("that is private leaves the old link, and takes over at once when made public", async () => {
    const [{ owner, character }, otherId] = [await synced(), published()];
    waitOut();
    site.makePrivate(otherId);
    expect(await sync(owner, otherId, character.id)).toEqual({
      ...character,
      syncStatus: "private",
      nextSyncAt: null,
    });
    site.publish(otherId, sampleSheet({ name: "Brakka" }));
    expect(await sync(owner, otherId, character.id)).toMatchObject({
      id: character.id,
      name: "Brakka",
      sourceUrl: sheetLink(otherId),
    });
  });

  test("corrects a mistyped first one at once", async () => {
    const owner = await server.signUp();
    const { id } = await sync(owner, 404);
    expect(await sync(owner, 405, id)).toMatchObject({ name: "Character 405", externalId: "405" });
    expect(await sync(owner, published(), id)).toMatchObject({ id, syncStatus: "ok" });
  });

  test("whose art fails does not keep the old sheet's", async () => {
    const { owner, character } = await synced();
    waitOut();
    const relinked = await sync(owner, withArt("https://www.dndbeyond.com/gone.png"), character.id);
    expect(relinked).toMatchObject({ id: character.id, syncStatus: "ok", artUrl: null });
    expect((await download(server, character.artUrl)).status).toBe(404);
  });

  test("that a second character takes meanwhile stays with that one", async () => {
    const [{ owner, sheetId, character }, otherId] = [await synced(), published()];
    let held;
    site.answer(sheetPath(otherId), (response) => (held = response));
    waitOut();
    const relinking = sync(owner, otherId, character.id);
    await eventually(() => expect(held).toBeDefined());
    site.publish(otherId);
    const second = await sync(owner, otherId);
    held.end(JSON.stringify({ success: true, data: sampleSheet() }));

    expect(await relinking).toEqual(second);
    expect((await charactersOf(owner, owner)).map(({ externalId }) => Number(externalId))).toEqual([
      sheetId,
      otherId,
    ]);
  });
});

describe("art and redirects", () => {
  test("new art replaces the old, failed art keeps it, and no art removes it", async () => {
    const { owner, sheetId, character } = await synced();
    const resync = async (avatarUrl) => {
      waitOut();
      site.publish(sheetId, sampleSheet({ decorations: null, avatarUrl }));
      return (await sync(owner, sheetId)).artUrl;
    };

    const newer = await resync("https://media-waterdeep.cursecdn.com/avatars/9.png");
    expect(newer).not.toBe(character.artUrl);
    expect((await download(server, character.artUrl)).status).toBe(404);
    expect(await resync("https://www.dndbeyond.com/gone.png")).toBe(newer);
    expect(await resync("")).toBeNull();
    expect((await download(server, newer)).status).toBe(404);
  });

  test("nothing is fetched off the site, directly or through a redirect", async () => {
    const [owner, elsewhere] = [await server.signUp(), await startSheetSite()];
    onTestFinished(elsewhere.close);
    elsewhere.publish(5);
    site.answer(sheetPath(5), redirectTo(elsewhere.url + sheetPath(5)));
    site.answer("/moved.png", redirectTo(`${elsewhere.url}/avatars/1.png`));

    expect(await sync(owner, 5)).toMatchObject({ syncStatus: "failed" });
    for (const art of [
      `${elsewhere.url}/avatars/1.png`,
      "https://www.dndbeyond.com/moved.png",
      "https://dndbeyond.com.example.org/avatars/1.png",
      `https://www.dndbeyond.com${elsewhere.url.replace("http:", "")}/avatars/1.png`,
    ]) {
      expect(await sync(owner, withArt(art))).toMatchObject({ syncStatus: "ok", artUrl: null });
    }
    expect(elsewhere.requests).toEqual([]);
  });

  test("a redirect within the site is followed", async () => {
    site.answer("/old.png", redirectTo("https://media.dndbeyond.com/avatars/new.png"));
    const { artUrl } = await sync(await server.signUp(), withArt("https://dndbeyond.com/old.png"));
    expect(artUrl).toMatch(/^\/images\//);
  });
});

describe("the ten-minute wait", () => {
  test("counts down, and then the same link re-syncs the same character", async () => {
    const { owner, sheetId, character } = await synced();
    site.publish(sheetId, sampleSheet({ name: "Isolde the Grey" }));
    server.clock.advance(599_000);
    await expect(sync(owner, sheetId)).rejects.toMatchObject({ status: 429, retryAfterSec: 1 });
    server.clock.advance(1_000);
    await sync(owner, sheetId);
    expect(await charactersOf(owner, owner)).toMatchObject([
      { id: character.id, name: "Isolde the Grey" },
    ]);
  });

  test("is not dodged by another link, or by another character", async () => {
    const { owner, sheetId, character } = await synced();
    const typed = await owner.api.createCharacter({ body: { name: "Typed" } });
    expect(await outcome(sync(owner, published(), character.id))).toBe("rate_limited");
    expect(await outcome(sync(owner, sheetId, typed.id))).toBe("rate_limited");
    expect(await charactersOf(owner, owner)).toEqual([character, typed]);
  });

  test("does not follow a sheet that has turned private", async () => {
    const { owner, sheetId, character } = await synced();
    waitOut();
    site.makePrivate(sheetId);
    expect(await sync(owner, sheetId)).toEqual({
      ...character,
      syncStatus: "private",
      nextSyncAt: null,
    });
    site.publish(sheetId);
    expect(await sync(owner, sheetId)).toMatchObject({ syncStatus: "ok" });
  });

  test("lets one of many requests through, and first syncs make one character", async () => {
    const [owner, sheetId] = [await server.signUp(), published()];
    await tally(times(6, () => sync(owner, sheetId)));
    expect(await charactersOf(owner, owner)).toMatchObject([{ syncStatus: "ok" }]);
    waitOut();
    expect(await tally(times(8, () => sync(owner, sheetId)))).toEqual({ ok: 1, rate_limited: 7 });
  });

  test.runIf(postgresUrl)("holds across servers", async () => {
    const { owner, sheetId } = await synced();
    const second = await serverForThisTest(
      { ...server.storage, SHEET_SITE_URL: site.url },
      { now: () => server.clock.now },
    );
    waitOut();
    const calls = times(8, (index) => sync(index % 2 ? owner : second.as(owner), sheetId));
    expect(await tally(calls)).toEqual({ ok: 1, rate_limited: 7 });
  });
});

test.runIf(process.env.REFERENCE_DIR)("every reference sheet gives its values", async () => {
  const read = (name) =>
    readFileSync(path.join(process.env.REFERENCE_DIR, "character-sheets", `${name}.json`));
  const owner = await server.signUp();
  const samples = Object.entries(JSON.parse(read("expected")));
  expect(samples).toHaveLength(12);
  for (const [file, { name, classes, stats, artUrl }] of samples) {
    site.answer(sheetPath(++lastId), (response) => response.end(read(file)));
    const character = await sync(owner, lastId);
    expect(character).toMatchObject({ name, classes, stats, syncStatus: "ok" });
    const art = artUrl && new URL(artUrl);
    expect(site.requests.at(-1)).toBe(art ? art.pathname + art.search : sheetPath(lastId));
    expect(Boolean(character.artUrl)).toBe(Boolean(artUrl));
  }
});
