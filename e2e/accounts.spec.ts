import { password } from "../apps/server/src/testing/community";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

async function logIn(page, email, typedPassword = password) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password", exact: true }).fill(typedPassword);
  await button(page, "Log in").click();
}

async function expectFeed(page) {
  await expect(page.getByRole("heading", { name: "Feed" })).toBeVisible();
}

test("check 1: Resend confirms and stays disabled for 60 seconds", async ({ world }) => {
  const wren = await world.signUp({ verified: false });
  const page = await world.open(null, "/login");
  await expect(button(page, "Log in")).toBeVisible();
  await expectAccessible(page);
  await logIn(page, wren.email);
  const resend = page.getByRole("button", { name: /Resend verification/ });
  await expect(resend).toBeEnabled();
  await expectAccessible(page);

  const pressedAt = world.now();
  await page.clock.setFixedTime(pressedAt);
  await resend.click();

  await expect(page.getByText(`Verification e-mail sent to ${wren.email}.`)).toBeVisible();
  await expect(resend).toBeDisabled();
  expect(await world.mailedTokens(wren.id, "verify", 2)).toHaveLength(2);
  await page.clock.setFixedTime(pressedAt + 59_000);
  await expect(resend).toHaveText("Resend verification (1 s)");
  await expect(resend).toBeDisabled();
  await page.clock.setFixedTime(pressedAt + 60_000);
  await expect(resend).toBeEnabled();
});

test("signing up leads through the mailed page to the Feed, even after a mail scanner", async ({
  world,
}) => {
  const page = await world.open(null, "/login");
  await button(page, "Create an account").click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Wren");
  await page.getByRole("textbox", { name: "E-mail" }).fill(" Wren@Example.com ");
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await expectAccessible(page);
  await button(page, "Sign up").click();
  await expect(page.getByText("wren@example.com")).toBeVisible();
  await expectAccessible(page);

  const [token] = await world.mailedTokens(
    (await world.logIn({ email: "wren@example.com" })).id,
    "verify",
  );
  const scanner = await world.open(null, `/verify?token=${token}`);
  await expect(button(scanner, "Confirm")).toBeVisible();
  await expectAccessible(scanner);
  await button(page, "I've verified").click();
  await expect(page.getByText(/Not verified yet/)).toBeVisible();

  const mailApp = await world.open(null, `/verify?token=${token}`);
  await button(mailApp, "Confirm").click();
  await expect(mailApp.getByText("E-mail verified")).toBeVisible();
  await button(scanner, "Confirm").click();
  await expect(scanner.getByText("Already verified")).toBeVisible();

  await button(page, "I've verified").click();
  await expectFeed(page);
});

test("a forgotten password is reset once by its link, which ends other logins", async ({
  world,
}) => {
  const wren = await world.signUp();
  const otherPhone = await world.open(wren, "/settings");
  const page = await world.open(null, "/login");
  await button(page, "Forgot your password?").click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(wren.email);
  await button(page, "Send reset link").click();
  await expect(page.getByText(/a reset link is on its way/)).toBeVisible();
  await expectAccessible(page);

  const [token] = await world.mailedTokens(wren.id, "reset-password");
  async function choosePassword() {
    await page.goto(`/app/reset-password?token=${token}`);
    await page.getByRole("textbox", { name: "New password" }).fill("a brand new phrase");
    await expectAccessible(page);
    await button(page, "Save password").click();
  }
  await choosePassword();
  await expect(otherPhone.getByText(/Your login has ended/)).toBeVisible();
  await logIn(page, wren.email);
  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
  await logIn(page, wren.email, "a brand new phrase");
  await expectFeed(page);

  await choosePassword();
  await expect(page.getByText("This link doesn't work")).toBeVisible();
});

test("check 12: logging in within 14 days cancels a deletion", async ({ world }) => {
  const [wren, marta] = await Promise.all([world.signUp(), world.signUp({ displayName: "Marta" })]);
  const page = await world.open(wren, "/profile");
  await button(page, "Settings").click();
  await button(page, "Delete account").click();
  await expect(page.getByText(/Logging in within 14 days cancels/)).toBeVisible();
  await expect(button(page, "Delete my account")).toBeDisabled();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await expectAccessible(page);
  await button(page, "Delete my account").click();
  await expect(page.getByText(/will be erased in 14 days/)).toBeVisible();
  await expect(button(page, "Log in")).toBeVisible();
  await expect(page.getByText(/Your login has ended/)).toBeHidden();

  const visitor = await world.open(marta, `/users/${wren.id}`);
  await expect(visitor.getByText("This profile isn't available")).toBeVisible();

  await world.travelTo("2027-01-19T12:00:00Z");
  await logIn(page, wren.email);
  await expect(page.getByText(/deletion of your account is cancelled/)).toBeVisible();
  await expectFeed(page);
  await visitor.reload();
  await expect(visitor.getByRole("heading", { name: "Wren" })).toBeVisible();
});

test("settings are stored on the server, and logging out ends the login", async ({ world }) => {
  const wren = await world.signUp();
  await (await world.signUp({ displayName: "Marta" })).post();
  const page = await world.open(wren);
  await expect(page.getByText(/Saturday 01:00/)).toBeVisible();

  await page.getByRole("tab", { name: "Profile" }).click();
  await button(page, "Settings").click();
  await page.getByRole("switch", { name: "Message banners" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await page.getByRole("searchbox", { name: "Search time zones" }).fill("calcutta");
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Kolkata/ }).click();
  await expect(page.getByRole("button", { name: "Time zone Asia/Kolkata" })).toBeVisible();
  expect((await wren.api.getStatus()).user).toMatchObject({
    timezoneOverride: "Asia/Kolkata",
    notifyMessages: false,
    notifyApplications: true,
  });

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText(/Saturday 05:30/)).toBeVisible();

  await page.goto("/app/settings");
  await button(page, "Log out").click();
  await expect(button(page, "Log in")).toBeVisible();
  await expect.poll(() => wren.api.getStatus().catch(({ code }) => code)).toBe("unauthenticated");
});
