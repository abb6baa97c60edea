import { sheetLink, startSheetSite } from "../apps/server/src/testing/sheet-site";
import { test as base, expect, expectAccessible } from "./support/fixtures";
import { button, expectImageLoaded } from "./support/locators";

const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  site: async ({}, provide) => {
    const site = await startSheetSite();
    await provide(site);
    await site.close();
  },
  settings: ({ site }, provide) => provide({ SHEET_SITE_URL: site.url }),
});

async function sync(page, link) {
  await page.getByRole("textbox", { name: "Sheet link" }).fill(link);
  await button(page, "Sync").click();
}

test("check 9: a public character's art, classes and stats show on the public profile", async ({
  world,
  site,
}) => {
  site.publish(4242);
  const [wren, marta] = await Promise.all([world.signUp(), world.signUp({ displayName: "Marta" })]);
  const page = await world.open(wren, "/profile");
  await button(page, "New character").click();
  await sync(page, `My wizard: ${sheetLink(4242)}/AbC1de`);
  await expect(page.getByText("Synced to your public profile")).toBeVisible();
  await expectAccessible(page);

  const visitor = await world.open(marta, `/users/${wren.id}`);
  await expectImageLoaded(visitor.getByRole("img", { name: "Art of Isolde Quill" }));
  await expect(visitor.getByText("Wizard 3")).toBeVisible();
  for (const name of [
    "Strength 8",
    "Dexterity 14",
    "Constitution 13",
    "Intelligence 17",
    "Wisdom 12",
    "Charisma 10",
  ])
    await expect(visitor.getByRole("group", { name })).toBeVisible();
  await expectAccessible(visitor);
});

test("check 10: a link from another website gets an inline error and saves nothing", async ({
  world,
  site,
}) => {
  const wren = await world.signUp();
  const page = await world.open(wren, "/characters/new");
  const link = "https://dndbeyond.com.example.org/characters/4242";
  await sync(page, link);

  const field = page.getByRole("textbox", { name: "Sheet link" });
  await expect(field).toHaveAccessibleDescription(/isn't a D&D Beyond character link/);
  await expect(field).toHaveValue(link);
  await expectAccessible(page);
  expect((await wren.api.getProfile({ id: wren.id })).characters).toEqual([]);
  expect(site.requests).toEqual([]);
});

test("a private sheet syncs once public, waits ten minutes, and outlasts a failure", async ({
  world,
  site,
}) => {
  site.makePrivate(4242);
  const page = await world.open(await world.signUp(), "/characters/new");
  await sync(page, sheetLink(4242));
  await expect(
    page.getByText("Make the character public on the sheet site, then sync again"),
  ).toBeVisible();

  site.publish(4242);
  await button(page, "Sync").click();
  await expect(page.getByText("You can sync again in 10 minutes.")).toBeVisible();
  await expect(button(page, "Sync")).toBeDisabled();

  site.dropConnection(4242);
  await world.travelTo(world.now() + 10 * 60_000);
  await button(page, "Sync").click();
  await expect(page.getByText(/earlier details are kept/)).toBeVisible();
  await expect(page.getByText("Wizard 3")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/Syncing needs a connection/)).toBeVisible();
});

test("a character is entered by hand, changed and deleted", async ({ world }) => {
  const page = await world.open(await world.signUp(), "/profile");
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  await button(page, "New character").click();
  await field("Name").fill("Harvey Walters");
  await field("Class 1").fill("Journalist");
  await field("Strength").fill("45");
  await button(page, "Save").click();

  await page.getByRole("button", { name: /Harvey Walters Journalist 1/ }).click();
  await field("Level of class 1").fill("2");
  await expectAccessible(page);
  await button(page, "Save").click();

  await page.getByRole("button", { name: /Harvey Walters Journalist 2/ }).click();
  await button(page, "Delete character").click();
  await button(page, "Delete").click();
  await expect(page.getByText(/Add one by hand/)).toBeVisible();
});
