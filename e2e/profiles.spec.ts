import { plainPicture } from "../apps/server/src/testing/pictures";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, expectImageLoaded } from "./support/locators";

async function choosePicture(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^(Choose|Change) picture/ }).click();
  await (await chooser).setFiles(file);
}

test("a picture, a name and a bio reach the public profile", async ({ world }) => {
  const [wren, marta] = await Promise.all([world.signUp(), world.signUp({ displayName: "Marta" })]);
  const page = await world.open(wren, "/profile");
  await expect(page.getByRole("heading", { name: "Characters" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Edit profile").click();
  await page.getByRole("textbox", { name: "Bio" }).fill("Plays <b>rangers</b>.");

  await choosePicture(page, {
    name: "notes.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("notes"),
  });
  await expect(page.getByRole("alert")).toContainText("isn't a picture");
  await choosePicture(page, {
    name: "fake.png",
    mimeType: "image/png",
    buffer: Buffer.from("notes"),
  });
  await expect(page.getByRole("alert")).toContainText(/isn't a picture/);
  await choosePicture(page, {
    name: "me.jpg",
    mimeType: "image/jpeg",
    buffer: await plainPicture().jpeg().toBuffer(),
  });
  await expect(page.getByText("Picture saved.")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("textbox", { name: "Display name" }).fill("Wren Alder");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Wren Alder" })).toBeVisible();

  const visitor = await world.open(marta, `/users/${wren.id}`);
  const image = visitor.getByRole("img", { name: "Picture of Wren Alder" }).locator("img");
  await expectImageLoaded(image);
  await expect(visitor.getByText("Plays <b>rangers</b>.")).toBeVisible();
  await expectAccessible(visitor);

  await button(page, "Edit profile").click();
  await button(page, "Remove picture").click();
  await expect(button(page, "Choose picture")).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByRole("heading", { name: "Wren Alder" })).toBeVisible();
  await expect(image).toHaveCount(0);
});

test("Message opens the direct conversation, and a block stops it from both sides", async ({
  world,
}) => {
  const [wren, marta] = await Promise.all([world.signUp(), world.signUp({ displayName: "Marta" })]);
  const page = await world.open(wren, `/users/${marta.id}`);
  await button(page, "Block").click();
  await expectAccessible(page);
  await button(page, "Block this person").click();
  await expect(page.getByText(/You blocked this person/)).toBeVisible();

  const blocked = await world.open(marta, `/users/${wren.id}`);
  await button(blocked, "Message").click();
  await expect(blocked.getByText("You can't contact this person.")).toBeVisible();

  await button(page, "Unblock").click();
  await button(page, "Message").click();
  await expect(page).toHaveURL(/\/chat\//);
  await button(blocked, "Message").click();
  await expect(blocked).toHaveURL(page.url());
});
