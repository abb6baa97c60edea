import { conversationOf } from "./support/chat";
import { expect, test } from "./support/fixtures";

const CARDS = 1000;
const MESSAGES = 5000;

/** Scrolls, a frame at a time, until a row has that text. Returns the most rows mounted on the way. */
async function scrollUntil(rows, text, pixels) {
  let most = 0;
  await expect(async () => {
    const texts = await rows.evaluateAll((mounted, top) => {
      let list = mounted[0];
      while (list && getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
      list?.dispatchEvent(new WheelEvent("wheel", { bubbles: true }));
      list?.scrollBy({ top });
      return mounted.map((row) => row.ariaLabel ?? row.textContent);
    }, pixels);
    most = Math.max(most, texts.length);
    expect(texts).toContain(text);
  }).toPass({ intervals: [0] });
  return most;
}

async function inBatches(count, create) {
  for (let done = 0; done < count; done += 50)
    await Promise.all(Array.from({ length: 50 }, (_, index) => create(done + index + 1)));
}

test("1,000 cards scroll by with few mounted, in the document's order", async ({ world }) => {
  const gm = await world.signUp();
  await gm.post({ title: "The oldest campaign" });
  await inBatches(CARDS, (number) => gm.post({ title: `Campaign ${number}` }));
  const page = await world.open(await world.signUp());
  const cards = page.getByRole("article");

  const most = await scrollUntil(cards, "The oldest campaign", 20_000);
  console.log(`At most ${most} of ${CARDS} cards were mounted.`);
  expect(most).toBeLessThan(30);
  const tops = await cards.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().top));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  await expect(page.getByText("That's every game for now.")).toBeVisible();
});

test("5,000 messages scroll by with few mounted", async ({ world }) => {
  const { gm, players, conversationId } = await world.formParty();
  const socket = await gm.connect();
  await socket.send(conversationId, "line first");
  await inBatches(MESSAGES, (number) => socket.send(conversationId, `line ${number}`));
  const page = await world.open(players[0], `/chat/${conversationId}`);

  const most = await scrollUntil(conversationOf(page).getByText(/^line /), "line first", -20_000);
  console.log(`At most ${most} of ${MESSAGES} messages were mounted.`);
  expect(most).toBeLessThan(150);
});
