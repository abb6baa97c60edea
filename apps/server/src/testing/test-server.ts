import { afterAll, beforeAll, onTestFinished } from "vitest";

import { buildServer } from "../server";
import { readSettings } from "../settings";
import { community } from "./community";
import { freshStorage } from "./storage";

/** A Wednesday. The test clock stands still until a test moves it. */
export const startOfTests = Date.parse("2027-01-06T12:00:00Z");

/** A real server on a free port. Pass another server's `storage` as settings to restart or join it. */
export async function startServer(settings = {}, options = {}) {
  const storage = settings.DATA_DIR
    ? { DATA_DIR: settings.DATA_DIR, DATABASE_URL: settings.DATABASE_URL }
    : await freshStorage();
  const clock = { now: startOfTests, advance: (ms) => (clock.now += ms) };
  const printed = [];
  const server = await buildServer(
    readSettings({ PORT: "0", RATE_LIMITS: "off", ...storage, ...settings }),
    {
      now: () => clock.now,
      output: { write: (text) => printed.push(text) },
      ...options,
    },
  );
  await server.listen();
  const url = server.app.listeningOrigin;
  return { ...server, ...community(url, storage.DATA_DIR), url, storage, clock, printed };
}

/** One server for the tests of a file or a `describe`. Its fields are set before the first test. */
export function serverForTests(settings = {}) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(settings)));
  afterAll(() => server.close());
  return server;
}

/** A server of this test's own. The test may close it earlier. */
export async function serverForThisTest(settings, options) {
  const server = await startServer(settings, options);
  let closed;
  const close = () => (closed ??= server.close());
  onTestFinished(close);
  return { ...server, close };
}
