import { expect, expectAccessible, test } from "./support/fixtures";
import { button, card } from "./support/locators";

async function postedGame(world, changes) {
  const gm = await world.signUp({ displayName: "Marta", timezone: "America/New_York" });
  return { gm, listing: await gm.post(changes) };
}

test("check 4: an application shows as pending and can't be repeated", async ({ world }) => {
  const { gm, listing } = await postedGame(world);
  const player = await world.signUp();
  const page = await world.open(player);
  await button(card(page), "Apply").click();
  await page.getByLabel("Message to the GM").fill("I bring snacks and a cleric.");
  await expectAccessible(page);
  await button(page, "Send application").click();

  await expect(card(page).getByText("Pending")).toBeVisible();
  await expect(button(page, "Apply")).toHaveCount(0);
  await card(page).getByText(listing.title).click();
  await expect(page.getByText("Waiting for the GM's answer.")).toBeVisible();
  await expect(button(page, "Apply")).toHaveCount(0);
  await expect(player.applyTo(listing)).rejects.toMatchObject({ code: "already_applied" });
  expect((await gm.api.listApplications({ id: listing.id })).items).toMatchObject([
    { status: "pending", message: "I bring snacks and a cleric." },
  ]);
});

test("check 5: accepting into the last seat fills the listing and opens the chat", async ({
  world,
}) => {
  const { gm, listing } = await postedGame(world, { seatsTotal: 1 });
  const wren = await world.signUp({ displayName: "Wren" });
  await (await world.signUp({ displayName: "Osric" })).applyTo(listing);
  const gmPage = await world.open(gm, "/my-games");
  await expect(button(gmPage, "Applications (1 pending)")).toBeVisible();
  await wren.applyTo(listing, "A bard, if you will have one.");
  await expect(button(gmPage, "Applications (2 pending)")).toBeVisible();
  await expectAccessible(gmPage);
  const playerPage = await world.open(wren, "/my-applications");
  await expect(card(playerPage).getByText("Pending")).toBeVisible();

  await button(gmPage, "Applications (2 pending)").click();
  await expect(card(gmPage, "Wren")).toContainText("A bard, if you will have one.");
  await button(card(gmPage, "Wren"), "Accept").click();
  await expect(gmPage.getByRole("heading", { name: "Accepted (1)" })).toBeVisible();
  await expect(button(card(gmPage, "Osric"), "Accept")).toBeDisabled();
  await expect(card(gmPage, "Osric")).toContainText("All seats are taken.");
  await expectAccessible(gmPage);

  await expect(card(playerPage).getByText("Accepted")).toBeVisible();
  await expect(card(playerPage).getByText("Full")).toBeVisible();
  await expectAccessible(playerPage);
  await button(playerPage, "Party chat").click();
  await playerPage.getByRole("textbox").fill("Glad to be here!");
  await button(playerPage, "Send").click();
  await button(gmPage, "Party chat").click();
  await expect(gmPage.getByText("Glad to be here!")).toBeVisible();
});

test("check 6: an unverified user is asked to verify", async ({ world }) => {
  const { listing } = await postedGame(world);
  const page = await world.open(await world.signUp({ verified: false }));
  await card(page).getByText(listing.title).click();
  await expect(page.getByRole("heading", { name: listing.title })).toBeVisible();
  await button(page, "Apply").click();
  await expect(page.getByRole("heading", { name: /Verify your e-mail/ })).toBeVisible();
  await expect(page.getByLabel("Message to the GM")).toHaveCount(0);
});

test("a listing that closes under the Apply box refuses, and the text stays", async ({ world }) => {
  const { gm, listing } = await postedGame(world);
  const page = await world.open(await world.signUp());
  await button(card(page), "Apply").click();
  await page.getByLabel("Message to the GM").fill("A long and careful letter.");
  await gm.api.updateListing({ id: listing.id, body: { status: "closed" } });
  await button(page, "Send application").click();

  await expect(page.getByRole("alert")).toHaveText("This listing is closed to applications.");
  await expect(page.getByText(listing.title, { exact: true })).toHaveCount(0);
  await expect(page.getByLabel("Message to the GM")).toHaveValue("A long and careful letter.");
});

test("leaving a party frees the seat on the GM's screen", async ({ world }) => {
  const { gm, listing, players } = await world.formParty(1, { seatsTotal: 1 });
  const gmPage = await world.open(gm, `/listings/${listing.id}`);
  await expect(gmPage.getByText("1 of 1 seat taken")).toBeVisible();
  const page = await world.open(players[0], `/listings/${listing.id}`);
  await button(page, "Leave party").click();
  await expectAccessible(page);
  await button(page, "Leave the party").click();

  await expect(button(page, "Apply")).toBeVisible();
  await expect(gmPage.getByText("1 seat open")).toBeVisible();
});
