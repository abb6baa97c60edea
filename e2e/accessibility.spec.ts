import { readdirSync } from "node:fs";
import path from "node:path";

import { mobileFolder } from "../scripts/project";
import { expect, expectAccessible, test } from "./support/fixtures";

const SMALL_PHONE = { width: 320, height: 568 };
const TARGET = 44;
const CONTROLS =
  "a, button, input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";
/** As long as allowed, with nowhere to break a line. */
const title = "W".repeat(80);
const playerName = "M".repeat(30);

/** Each route file: who opens it (the GM unless named), its `[id]` or query, and a text that shows it loaded. */
const screens = {
  "(app)/(tabs)/index": { as: "player", shows: title },
  "(app)/(tabs)/messages": { shows: title },
  "(app)/(tabs)/profile": { shows: "Isolde Quill" },
  "(app)/characters/[id]": { id: "character", shows: "Add a class" },
  "(app)/characters/new": { shows: "Sheet link" },
  "(app)/chat/[id]": { id: "conversation", shows: "See you on Friday" },
  "(app)/listings/[id]/applications": { id: "listing", shows: playerName },
  "(app)/listings/[id]/edit": { id: "listing", shows: "Session length" },
  "(app)/listings/[id]/index": { as: "player", id: "listing", shows: "About this game" },
  "(app)/listings/new": { shows: "Session length" },
  "(app)/moderation": { as: "moderator", shows: "It asks for money." },
  "(app)/my-applications": { as: "player", shows: title },
  "(app)/my-games": { shows: title },
  "(app)/profile/edit": { shows: "Display name" },
  "(app)/settings/index": { shows: "Message banners" },
  "(app)/settings/timezone": { shows: "Use this device's zone" },
  "(app)/users/[id]": { id: "player", shows: title },
  "+not-found": { shows: "This page is off the map" },
  "forgot-password": { as: "nobody", shows: "Send reset link" },
  login: { as: "nobody", shows: "Welcome back" },
  "reset-password": { as: "nobody", link: "reset-password", shows: "Choose a new password" },
  "sign-up": { as: "nobody", shows: "Join the table" },
  verify: { as: "nobody", link: "verify", shows: "Confirm your e-mail" },
  "verify-pending": { as: "newcomer", shows: "Check your inbox" },
};

async function populate(world) {
  const [gm, player, newcomer, moderator] = await Promise.all([
    world.signUp({ displayName: "Marta", timezone: "America/New_York" }),
    world.signUp({ displayName: playerName }),
    world.signUp({ verified: false }),
    world.moderator(),
  ]);
  const listing = await gm.post({ title });
  const { conversationId } = await gm.api.acceptApplication(await player.applyTo(listing));
  const socket = await player.connect();
  for (const body of [title, "See you on Friday"]) await socket.send(conversationId, body);
  const character = await gm.api.createCharacter({
    body: { name: "Isolde Quill", classes: [{ name: "Wizard", level: 3 }] },
  });
  await player.api.createReport({
    body: { targetType: "listing", targetId: listing.id, reason: "It asks for money." },
  });
  await world.visitor.forgotPassword({ body: { email: newcomer.email } });
  const conversation = { id: conversationId };
  return { gm, player, newcomer, moderator, nobody: null, listing, character, conversation };
}

/** Whatever sticks out at the sides, unless it sits in a row that is meant to scroll sideways. */
function overflowing() {
  return [...document.querySelectorAll("#root *")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      if (width === 0 || (left > -1 && right < innerWidth + 1)) return false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === "auto" && overflowY === "hidden") return false;
      }
      return true;
    })
    .map(({ outerHTML }) => outerHTML.slice(0, 200));
}

function smallerThan(controls, least) {
  return controls.flatMap((control) => {
    if (control.closest("[inert]")) return [];
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    return Math.round(Math.min(width, height)) < least ? [`${name}: ${width}×${height}`] : [];
  });
}

test("every route file is listed here", () => {
  const files = readdirSync(path.join(mobileFolder, "src/app"), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replaceAll(path.sep, "/").replace(/\.tsx$/, ""));
  expect(new Set(Object.keys(screens))).toEqual(new Set(files));
});

test("every screen loads from its address, passes axe and fits a small phone", async ({
  world,
}) => {
  test.slow();
  const scene = await populate(world);

  for (const [file, { as = "gm", id, link, shows }] of Object.entries(screens)) {
    await test.step(file, async () => {
      const address = file.replaceAll(/\(\w+\)\/|\/?index$/g, "").replace("[id]", scene[id]?.id);
      const [token] = link ? await world.mailedTokens(scene.newcomer.id, link) : [];
      const query = token ? `?token=${token}` : "";
      const page = await world.open(scene[as], `/${address}${query}`, { viewport: SMALL_PHONE });
      await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();

      await expectAccessible(page);
      expect.soft(await page.evaluate(overflowing), `${file} overflows`).toEqual([]);
      const controls = page.locator(CONTROLS).filter({ visible: true });
      expect.soft(await controls.evaluateAll(smallerThan, TARGET), `${file} targets`).toEqual([]);
      await page.context().close();
    });
  }
});
