import { expect, expectAccessible, test } from "./support/fixtures";
import { card } from "./support/locators";

const title = "The Sunken Observatory";
const newYorkGm = { displayName: "Marta", timezone: "America/New_York" };

const sessions = (page) =>
  page.getByRole("list", { name: "Upcoming sessions" }).getByRole("listitem");

async function fillListing(page, date, time) {
  await page.getByLabel("Title").fill(title);
  await page.getByRole("combobox", { name: "System" }).selectOption("D&D 5e");
  await page.getByRole("combobox", { name: "Platform" }).selectOption("Foundry VTT");
  await page.getByRole("checkbox", { name: "horror" }).click();
  await page.getByLabel("First session date").fill(date);
  await page.getByLabel("First session time").fill(time);
  await page.getByRole("combobox", { name: "Recurrence" }).selectOption("Weekly");
}

test("check 2: Friday 19:00 in New York is Saturday 01:00 (+1 day) in Berlin", async ({
  world,
}) => {
  const gm = await world.open(await world.signUp(newYorkGm));
  await expect(gm.getByText("The first table is yours")).toBeVisible();
  await gm.getByRole("button", { name: "Post a game" }).click();
  await expect(gm.getByText("America/New York time")).toBeVisible();
  await fillListing(gm, "2027-01-08", "19:00");
  await expectAccessible(gm);
  await gm.getByRole("button", { name: "Publish" }).dblclick();
  await expect(sessions(gm).first()).toContainText(/^Friday 19:00\s*8 Jan/);
  await expectAccessible(gm);

  const viewer = await world.open(await world.signUp({ timezone: "Europe/Berlin" }));
  await expect(card(viewer)).toHaveCount(1);
  await expect(card(viewer)).toContainText(/Saturday 01:00\s*\(\+1 day\)\s*9 Jan/);
  for (const fact of ["D&D 5e", "Foundry VTT", "horror", "4 seats open", "Marta"])
    await expect(card(viewer)).toContainText(fact);
  await expectAccessible(viewer);
});

test("check 3: the GM's 19:00 holds across the clock changes", async ({ world }) => {
  await (await world.signUp(newYorkGm)).post();
  const player = await world.signUp({ timezone: "Europe/Berlin" });
  await world.travelTo("2027-03-10T12:00:00Z");
  const viewer = await world.open(player);
  await card(viewer).getByText(title).click();
  await viewer.getByRole("button", { name: "Show all" }).click();

  // New York changes its clocks on 14 March, and Berlin on 28 March.
  const inBerlin = [
    ["01:00", "13 Mar"],
    ["00:00", "20 Mar"],
    ["00:00", "27 Mar"],
    ["01:00", "3 Apr"],
  ];
  for (const [index, [time, date]] of inBerlin.entries()) {
    await expect(sessions(viewer).nth(index)).toHaveText(
      `Saturday ${time}(+1 day)${date}GM's time: Friday 19:00, America/New York`,
    );
  }
  await expectAccessible(viewer);
});

test("19:00 in Vancouver on 15 January 2027 is 02:00 UTC", async ({ world }) => {
  const gm = await world.signUp({ timezone: "America/Vancouver" });
  const page = await world.open(gm, "/listings/new");
  await fillListing(page, "2027-01-15", "19:00");
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(sessions(page).first()).toContainText(/^Friday 19:00\s*15 Jan/);

  const [listing] = (await gm.api.listMyListings()).items;
  expect(listing).toMatchObject({
    firstSessionAt: "2027-01-16T02:00:00.000Z",
    gmTimezone: "America/Vancouver",
  });
});

test("a travelling GM edits the title, and the schedule stays", async ({ world }) => {
  const gm = await world.signUp(newYorkGm);
  const { id, firstSessionAt } = await gm.post();
  await world.travelTo("2027-02-03T12:00:00Z");
  const page = await world.open(gm, `/listings/${id}/edit`, { timezoneId: "Asia/Tokyo" });
  await expect(page.getByText("This game is scheduled in America/New York")).toBeVisible();
  await page.getByLabel("Title").fill("The Drowned Observatory");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "The Drowned Observatory" })).toBeVisible();

  expect(await gm.api.getListing({ id })).toMatchObject({
    firstSessionAt,
    gmTimezone: "America/New_York",
  });
});

test("the editor brings its first error into view", async ({ world }) => {
  const page = await world.open(await world.signUp(), "/listings/new");
  await page.getByLabel("Title").fill(title);
  await page.getByLabel("Description").fill("Something is still watching the stars.");
  await expect(page.getByRole("combobox", { name: "System" })).not.toBeInViewport();
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(page.getByText("System is required.")).toBeInViewport();
  await expect(page.getByLabel("Description")).toHaveValue(/still watching/);
});

test("an unpublished listing outlives a reload", async ({ world }) => {
  const page = await world.open(await world.signUp(), "/listings/new");
  await page.getByLabel("Title").fill("Salt and Starlight");
  await page.getByLabel("First session date").fill("2027-02-05");
  await page.reload();
  await expect(page.getByLabel("Title")).toHaveValue("Salt and Starlight");
  await expect(page.getByLabel("First session date")).toHaveValue("2027-02-05");
});
