import { expect, expectAccessible, test } from "./support/fixtures";
import { button, card } from "./support/locators";

const storedCache = (page) => page.evaluate(() => localStorage.getItem("query-cache"));

test("filters combine, read the viewer's weekday and clear", async ({ world }) => {
  const gm = await world.signUp();
  await gm.post({ title: "Friday in New York" });
  await gm.post({
    title: "Sunday homebrew",
    system: "Moth & Lantern",
    firstSessionAt: "2027-01-10T15:00:00Z",
  });
  const page = await world.open(await world.signUp({ timezone: "Europe/Berlin" }));
  await expect(page.getByRole("article")).toHaveCount(2);

  await button(page, "Weekday").click();
  await page.getByRole("checkbox", { name: "Saturday" }).click();
  await expectAccessible(page);
  await button(page, "Show games").click();
  await expect(page.getByRole("article")).toHaveText([/Friday in New York/]);

  await button(page, "System").click();
  await page.getByRole("radio", { name: "Other", exact: true }).click();
  await page.getByLabel("Other system").fill("moth & lantern");
  await expectAccessible(page);
  await button(page, "Show games").click();
  await expect(page.getByText("No campaigns match")).toBeVisible();
  await button(page, "Clear filters").click();
  await expect(page.getByRole("article")).toHaveCount(2);

  await page.goto("/app/?system=dnd&from=2027-01-08T23:00:00Z&to=2027-01-09T23:00:00Z");
  await expect(page.getByRole("article")).toHaveText([/Friday in New York/]);
  await page.getByRole("button", { name: "Remove the period 9 Jan 00:00 – 10 Jan 00:00" }).click();
  await expect(page.getByRole("button", { name: /Remove the period/ })).toHaveCount(0);
  await expect(page.getByRole("group", { name: "Filters" })).toContainText("D&D 5e");
});

test("the Feed opens from the device after a restart without the server", async ({ world }) => {
  const { title } = await (await world.signUp()).post();
  const page = await world.open(await world.signUp());
  await expect.poll(() => storedCache(page)).toContain(title);

  // A phone has the app installed; a browser still has to load it.
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByRole("status").filter({ hasText: "Offline" })).toHaveCSS("row-gap", "0px");
  await expect(card(page, title)).toContainText("Saturday 01:00");
  await expect(button(page, "Apply")).toBeDisabled();
  await expect(button(page, "Post a game")).toBeDisabled();
  await expect(page.getByText("Applying and posting need a connection.")).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await expect(button(page, "Apply")).toBeEnabled();
});

test("a hidden listing leaves the Feed and the device, and its GM sees why", async ({ world }) => {
  const gm = await world.signUp();
  const { id, title } = await gm.post();
  const page = await world.open(await world.signUp());
  const gmPage = await world.open(gm, `/listings/${id}`);
  await expect.poll(() => storedCache(page)).toContain(title);
  await expect(button(gmPage, "Edit")).toBeVisible();

  await (await world.moderator()).api.hideListing({ id });
  await expect(card(page, title)).toHaveCount(0);
  await expect.poll(() => storedCache(page)).not.toContain(title);
  await expect(gmPage.getByText("Hidden by a moderator")).toBeVisible();
});
