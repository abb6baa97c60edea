import { expect, test } from "./support/fixtures";

test("the server's own address opens the app", async ({ world }) => {
  const page = await world.open(null);

  await page.goto("/");

  await expect(page).toHaveURL("/app/login");
  await expect(page.getByRole("button", { name: "Log in" })).toBeVisible();
});
