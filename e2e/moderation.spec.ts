import { expect, expectAccessible, test } from "./support/fixtures";
import { button, expectImageLoaded } from "./support/locators";

async function sendReport(page, reason) {
  await page.getByRole("textbox", { name: "Reason" }).fill(reason);
  await expectAccessible(page);
  await button(page, "Send report").click();
  await expect(page.getByText(/Report sent/)).toBeVisible();
}

test("check 11: an awarded frame is made active and seen by others, until revoked", async ({
  world,
}) => {
  const [wren, marta] = await Promise.all([world.signUp(), world.signUp({ displayName: "Marta" })]);
  const own = await world.open(wren, "/profile");
  await expect(own.getByText(/Moderators award frames/)).toBeVisible();

  const panel = await world.open(await world.moderator(), "/profile");
  await button(panel, "Mod panel").click();
  await panel.getByRole("radio", { name: "Frames" }).click();
  await panel.getByRole("searchbox", { name: "Find a member" }).fill("wre");
  await expectAccessible(panel);
  await panel.getByRole("button", { name: /Wren/ }).click();
  await panel.getByRole("radio", { name: "Ember Wyrm" }).click();
  await button(panel, "Award frame").click();
  await expect(panel.getByText(/Ember Wyrm awarded/)).toBeVisible();
  await expectAccessible(panel);

  await own.getByRole("radio", { name: "Ember Wyrm" }).click();
  await expect(own.getByRole("radio", { name: "Ember Wyrm" })).toBeChecked();
  await expectAccessible(own);

  const framed = { name: "Picture of Wren, with the Ember Wyrm frame" };
  const visitor = await world.open(marta, `/users/${wren.id}`);
  await expectImageLoaded(visitor.getByRole("img", framed).locator("img"));

  await button(panel, "Revoke Ember Wyrm").click();
  await expect(own.getByRole("img", framed)).toBeHidden();
  await expect(own.getByRole("radio", { name: "Ember Wyrm" })).toBeHidden();
});

test("a reported listing is hidden from everyone but its GM, and comes back when unhidden", async ({
  world,
}) => {
  const [wren, marta] = await Promise.all([world.signUp(), world.signUp({ displayName: "Marta" })]);
  const { id, title } = await marta.post();
  const reporter = await world.open(wren, `/listings/${id}`);
  await button(reporter, "Report this listing").click();
  await sendReport(reporter, "It asks for money.");
  await reporter.goto(`/app/users/${marta.id}`);
  await expect(reporter.getByText(title)).toBeVisible();

  const panel = await world.open(await world.moderator(), "/moderation");
  await expect(panel.getByRole("article")).toContainText(title);
  await expect(panel.getByRole("article")).toContainText("It asks for money.");
  await expectAccessible(panel);
  await button(panel, "Hide").click();
  await expect(reporter.getByText(title)).toBeHidden();
  const author = await world.open(marta, `/listings/${id}`);
  await expect(author.getByText("Hidden by a moderator")).toBeVisible();

  await button(panel, "Resolve").click();
  await expect(panel.getByText("No open reports")).toBeVisible();
  await panel.getByRole("radio", { name: "Resolved" }).click();
  await button(panel, "Unhide").click();
  await expect(author.getByText("Hidden by a moderator")).toBeHidden();
});

test("a reported profile is reset by a moderator, and nobody else gets into the panel", async ({
  world,
}) => {
  const [wren, grub] = await Promise.all([
    world.signUp(),
    world.signUp({ displayName: "Gold4Sale" }),
  ]);
  const reporter = await world.open(wren, `/users/${grub.id}`);
  await button(reporter, "Report").click();
  await sendReport(reporter, "The name is an advert.");
  await reporter.goto("/app/moderation");
  await expect(reporter.getByText("For moderators only")).toBeVisible();

  const own = await world.open(grub, "/profile");
  await expect(own.getByRole("heading", { name: "Gold4Sale" })).toBeVisible();
  const panel = await world.open(await world.moderator(), "/moderation");
  await button(panel, "Reset profile").click();
  await button(panel, "Reset").click();
  await expect(panel.getByRole("article")).not.toContainText("Gold4Sale");
  await expect(own.getByRole("heading", { name: "Gold4Sale" })).toBeHidden();
});
