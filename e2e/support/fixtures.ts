import { AxeBuilder } from "@axe-core/playwright";
import { expect, test as base } from "@playwright/test";

import { createWorld } from "./world";

export { expect };

export const test = base.extend({
  /** Extra server settings, such as SHEET_SITE_URL. */
  settings: [{}, { option: true }],

  world: async ({ browser, settings }, provide) => {
    const world = await createWorld(browser, settings);
    await provide(world);
    await world.close();
    expect(world.pageErrors).toEqual([]);
  },
});

/** Fails on anything that axe rates serious or critical. Polls, so that a fade can finish. */
export async function expectAccessible(page) {
  async function seriousFindings() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }
  await expect.poll(seriousFindings, { timeout: 30_000 }).toEqual([]);
}
