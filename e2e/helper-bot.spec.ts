import { composerOf, conversationOf, say } from "./support/chat";
import { expect, expectAccessible, test } from "./support/fixtures";

async function openBot(world, person) {
  return world.open(person, `/chat/${(await person.botConversation()).id}`);
}

test("check 7: the pinned bot answers “frame” within 5 seconds", async ({ world }) => {
  const { players } = await world.formParty();
  const page = await world.open(players[0], "/messages");
  const first = page.getByRole("main").getByRole("button").first();
  await expect(first).toHaveAccessibleName(/Helper Bot BOT.*Pinned/);
  await expectAccessible(page);
  await first.click();

  await composerOf(page).fill("frame");
  await composerOf(page).press("Enter");
  await expect(
    conversationOf(page).getByText(/moderators?\b.*frame|frame.*moderator/i),
  ).toBeInViewport({ timeout: 5000 });
  await expect(composerOf(page)).toHaveValue("");
  await expectAccessible(page);
});

test("a search is read from its start, and its cards can be applied to until hidden", async ({
  world,
}) => {
  const gm = await world.signUp({ displayName: "Marta" });
  const titles = ["The Amber Abbey", "Night Below", "Dead Gods"];
  const listings = await Promise.all(titles.map((title) => gm.post({ title })));
  const page = await openBot(world, await world.signUp());
  const chat = conversationOf(page);

  await say(page, "any 5e horror games?");
  await expect(chat.getByText(/I found 3/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await chat
    .getByRole("article", { name: "Night Below" })
    .getByRole("button", { name: "Apply" })
    .click();
  await page.getByRole("dialog").getByRole("textbox").fill("I bring snacks.");
  await page.getByRole("button", { name: "Send application" }).click();
  await expect(chat.getByText("Pending", { exact: true })).toBeVisible();
  const { items } = await gm.api.listApplications({ id: listings[1].id });
  expect(items).toMatchObject([{ message: "I bring snacks.", status: "pending" }]);

  await (await world.moderator()).api.hideListing({ id: listings[2].id });
  await expect(chat.getByText("Dead Gods")).toHaveCount(0);
  await say(page, "frame");
  await expect(chat.getByText(/moderator/i)).toBeInViewport();
  await chat.getByRole("button", { name: /See all/ }).click();
  await expect(page.getByText(/D&D 5e · horror/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Feed" })).toBeVisible();
});

test("a topic asked offline is answered once on reconnect", async ({ world }) => {
  const player = await world.signUp();
  const page = await openBot(world, player);
  const topic = page.getByRole("button", { name: "How to apply" });
  await expect(topic).toBeVisible();
  await page.context().setOffline(true);
  await topic.click();
  await expect(page.getByRole("button", { name: /retry/ })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole("button", { name: /retry/ })).toHaveCount(0);
  const { items } = await player.api.getHistory({
    id: (await player.botConversation()).id,
    query: {},
  });
  expect(items.filter(({ help }) => help?.topic === "apply")).toHaveLength(1);
});
