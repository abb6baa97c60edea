import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { community } from "../../apps/server/src/testing/community";
import { mailedTokens } from "../../apps/server/src/testing/mailbox";
import { startServerProcess } from "./server-process";

/** A Wednesday, in the weeks when New York and Berlin are six hours apart. */
export const startOfTests = "2027-01-06T12:00:00Z";
export const moderatorEmail = "moderator@example.com";

/** A server of its own, its people (see `community`) and their phones, all on one pinned clock. */
export async function createWorld(browser, settings) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), "tabletop-e2e-"));
  cpSync(process.env.E2E_TEMPLATE, DATA_DIR, { recursive: true });
  const server = await startServerProcess({ DATA_DIR, ...settings }, startOfTests);
  const people = community(server.url, DATA_DIR);
  const phones = [];
  const pageErrors = [];

  return {
    ...people,
    url: server.url,
    pageErrors,
    now: server.now,
    moderator: () => people.logIn({ email: moderatorEmail }),
    mailedTokens: (userId, page, count) => mailedTokens(DATA_DIR, userId, page, count),

    /** A phone of its own, signed in as `person` (null for nobody), open at a screen such as `/messages`. */
    async open(person, screen = "/", { timezoneId, ...options } = {}) {
      const session = person && { token: person.token, ...(await person.api.getStatus()) };
      const localStorage = session
        ? [{ name: "session", value: JSON.stringify({ state: session, version: 0 }) }]
        : [];
      const phone = await browser.newContext({
        baseURL: server.url,
        timezoneId: timezoneId ?? session?.user.timezone ?? "Europe/Berlin",
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      phones.push(phone);
      phone.on("weberror", (failure) => pageErrors.push(failure.error()));
      await phone.clock.install({ time: server.now() });
      const page = await phone.newPage();
      await page.goto(`/app${screen}`);
      return page;
    },

    /** Sets the server's clock and every phone's. */
    async travelTo(time) {
      await server.setTime(time);
      await Promise.all(phones.map((phone) => phone.clock.setSystemTime(server.now())));
    },

    async close() {
      await Promise.all(phones.map((phone) => phone.close()));
      await server.stop();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
