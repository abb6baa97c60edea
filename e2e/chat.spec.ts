import { composerOf, conversationOf, say } from "./support/chat";
import { expect, expectAccessible, test } from "./support/fixtures";

const retryOf = (page) => page.getByRole("button", { name: /retry/ });
const lineOf = (page, text) => conversationOf(page).getByText(text, { exact: true });

/** A party of two with the GM's greeting, and the player's phone open on it. */
async function openParty(world, { before, ...options } = {}) {
  const party = await world.formParty();
  const gmSocket = await party.gm.connect();
  const gmSays = (body) => gmSocket.send(party.conversationId, body);
  await before?.(gmSays);
  const { message: greeting } = await gmSays("Welcome");
  const page = await world.open(party.players[0], `/chat/${party.conversationId}`, options);
  await expect(lineOf(page, "Welcome")).toBeInViewport();

  async function stored() {
    const { items } = await party.gm.api.getHistory({ id: party.conversationId, query: {} });
    return items.map(({ body }) => body);
  }
  return { ...party, page, greeting, gmSays, stored };
}

/** Puts the phone's socket behind a switch that drops every frame without closing it. */
async function interceptSocket(page) {
  const wire = { dead: false };
  await page.routeWebSocket(/socket\.io/, (phone) => {
    const server = phone.connectToServer();
    phone.onMessage((frame) => wire.dead || server.send(frame));
    server.onMessage((frame) => wire.dead || phone.send(frame));
  });
  await page.reload();
  return wire;
}

test("check 8: a message sent offline shows retry, and is sent once on reconnect", async ({
  world,
}) => {
  const { page, stored } = await openParty(world);
  await page.context().setOffline(true);
  await say(page, "Running late");
  await expect(retryOf(page)).toBeInViewport();
  await expectAccessible(page);
  expect(await stored()).toEqual(["Welcome"]);

  await page.context().setOffline(false);
  await expect(retryOf(page)).toHaveCount(0);
  await expect(lineOf(page, "Running late")).toHaveCount(1);
  expect(await stored()).toEqual(["Welcome", "Running late"]);
});

test("when the network dies under an open socket, the queue shows retry and outlives a reload", async ({
  world,
}) => {
  const { page, stored } = await openParty(world);
  const wire = await interceptSocket(page);
  await say(page, "Here");
  await expect.poll(stored).toContain("Here");

  wire.dead = true;
  for (const body of ["A", "B", "C"]) await say(page, body);
  await page.clock.fastForward(8000);
  await expect(retryOf(page)).toHaveCount(3);
  await page.reload();
  await expect(retryOf(page)).toHaveCount(3);

  wire.dead = false;
  await page.reload();
  await expect.poll(stored).toEqual(["Welcome", "Here", "A", "B", "C"]);
  await expect(lineOf(page, "C")).toHaveCount(1);
  await expect(retryOf(page)).toHaveCount(0);
});

test("two tabs of one account keep each other's unsent messages", async ({ world }) => {
  const { page, stored } = await openParty(world);
  const phone = page.context();
  const otherTab = await phone.newPage();
  await otherTab.goto(page.url());
  await expect(lineOf(otherTab, "Welcome")).toBeVisible();

  await phone.setOffline(true);
  await say(page, "Running late");
  await expect
    .poll(() => otherTab.evaluate(() => JSON.stringify(localStorage)))
    .toContain("Running late");
  await say(otherTab, "Start without me");
  await expect(retryOf(otherTab)).toHaveCount(2);
  await page.close();
  await phone.setOffline(false);
  await expect.poll(stored).toEqual(["Welcome", "Running late", "Start without me"]);
});

test("an accepted player hears the party on the open socket, and loses it when removed", async ({
  world,
}) => {
  const [gm, player] = await Promise.all([world.signUp({ displayName: "Marta" }), world.signUp()]);
  const { id } = await player.applyTo(await gm.post());
  const page = await world.open(player, "/messages");
  await page.getByRole("button", { name: /Helper Bot/ }).click();
  await say(page, "thanks");
  await expect
    .poll(async () => (await player.botConversation()).lastMessage.help?.topic)
    .toBe("thanks");
  await page.getByRole("button", { name: "Back" }).click();
  const newSockets = [];
  page.on("websocket", (socket) => newSockets.push(socket));

  const { conversationId } = await gm.api.acceptApplication({ id });
  const row = page.getByRole("main").getByRole("button", { name: /^The Sunken Observatory/ });
  await expect(row).toBeVisible();
  await (await gm.connect()).send(conversationId, "The vault code is 1234");
  await expect(row).toHaveAccessibleName(/Marta: The vault code is 1234 1 unread/);
  await page.getByRole("button", { name: /Marta in The Sunken Observatory/ }).click();
  await expect(lineOf(page, "The vault code is 1234")).toBeVisible();
  expect(newSockets).toEqual([]);

  await page.getByRole("button", { name: /Members and next session/ }).click();
  await expect(page.getByRole("dialog")).toContainText("Saturday 01:00");
  await expectAccessible(page);

  await gm.api.removePlayer({ id });
  await expect(page.getByText("You're not in this conversation")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("vault code");
  await expectAccessible(page);
});

test("a message is reported by keyboard, vanishes when hidden and comes back", async ({
  world,
}) => {
  const { page, greeting } = await openParty(world);
  // A list that is still scrolling into place cancels a long press, as any scroll does.
  await expect(async () => {
    await lineOf(page, "Welcome").click({ delay: 1000, timeout: 5000 });
    await expect(page.getByRole("button", { name: "Report" })).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 45_000 });
  await expectAccessible(page);
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Options for Marta's message" }).press("Enter");
  await page.getByRole("button", { name: "Report" }).press("Enter");
  await page.getByRole("textbox", { name: "Reason" }).fill("Too welcoming");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Options for Marta's message" }).press("Enter");
  await page.getByRole("button", { name: "Report" }).press("Enter");
  await expect(page.getByRole("textbox", { name: "Reason" })).toHaveValue("Too welcoming");
  await page.getByRole("button", { name: "Send report" }).press("Enter");
  await expect(page.getByText(/Report sent/)).toBeVisible();

  const { api } = await world.moderator();
  await api.hideMessage({ id: greeting.id });
  await expect(lineOf(page, "Welcome")).toHaveCount(0);
  await api.unhideMessage({ id: greeting.id });
  await expect(lineOf(page, "Welcome")).toBeVisible();
});

test("five lines with the keyboard up keep Send in view, and the draft outlives a reload", async ({
  world,
}) => {
  // What a keyboard leaves of the smallest phone.
  const { page } = await openParty(world, { viewport: { width: 320, height: 320 } });
  for (const word of ["one", "two", "three", "four"]) {
    await composerOf(page).pressSequentially(word);
    await composerOf(page).press("Shift+Enter");
  }
  await composerOf(page).pressSequentially("five");
  await expect(composerOf(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Send" })).toBeInViewport({ ratio: 1 });
  await expect(lineOf(page, "Welcome")).toBeInViewport();

  await page.reload();
  await expect(composerOf(page)).toHaveValue("one\ntwo\nthree\nfour\nfive");
});

test("history pages upward in place with few rows mounted, and a pill counts new messages", async ({
  world,
}) => {
  const { page, gmSays } = await openParty(world, {
    async before(send) {
      for (let line = 1; line <= 200; line++) await send(`line ${line}`);
    },
  });
  const scrollUp = (pixels) => page.mouse.move(200, 400).then(() => page.mouse.wheel(0, -pixels));

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/before=/, (route) => released.then(() => route.continue()));
  await page.reload();
  await expect(lineOf(page, "Welcome")).toBeInViewport();
  // The list repeats its opening scroll on timers, which would undo an instant scroll up.
  await page.clock.runFor(500);
  const older = page.getByRole("button", { name: "Load earlier messages" });
  await expect(async () => {
    await scrollUp(2000);
    await expect(page.getByRole("button", { name: "Jump to latest" })).toBeVisible({
      timeout: 500,
    });
    await expect(older).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const top = async () => Math.round((await lineOf(page, "line 160").boundingBox()).y);
  const topBefore = await top();
  release();
  await expect(lineOf(page, "line 151")).toBeInViewport();
  await expect.poll(top).toBe(topBefore);

  await expect(async () => {
    await scrollUp(3000);
    await expect(lineOf(page, "line 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  const mounted = await conversationOf(page)
    .getByText(/^line \d+$/)
    .allTextContents();
  expect(mounted.length).toBeLessThan(150);
  // Screen readers and the Tab key follow the order of the document.
  expect(mounted).toEqual(mounted.toSorted(new Intl.Collator("en", { numeric: true }).compare));

  await gmSays("Still there?");
  await gmSays("Hello?");
  await page.getByRole("button", { name: "2 new messages" }).click();
  await expect(lineOf(page, "Hello?")).toBeInViewport();
  await gmSays("Good");
  await expect(lineOf(page, "Good")).toBeInViewport();
});
