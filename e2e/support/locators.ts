import { expect } from "@playwright/test";

import { listingInput } from "../../apps/server/src/testing/community";

export function button(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** A listing's or an applicant's card. By default, the listing that `post()` makes. */
export function card(page, name = listingInput.title) {
  return page.getByRole("article", { name, exact: true });
}

/** The browser has fetched and decoded it. */
export async function expectImageLoaded(image) {
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}
