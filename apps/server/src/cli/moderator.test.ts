import { expect, test } from "vitest";

import { outcome } from "../testing/checks";
import { runCommand } from "../testing/command";
import { embeddedStorage } from "../testing/storage";
import { serverForThisTest } from "../testing/test-server";

const moderator = (storage, ...args) => runCommand(["moderator", ...args], storage);
const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });

test("adds and removes a verified account, and says why when it can't", async () => {
  const first = await serverForThisTest();
  const { storage } = first;
  const person = await first.signUp({ email: "idris@example.com" });
  const unverified = await first.signUp({ verified: false });
  await first.close();
  async function panelAccess() {
    const server = await serverForThisTest(storage);
    return outcome(server.as(person).api.listReports()).finally(server.close);
  }

  expect(await moderator(storage, "add", "nobody@example.com")).toEqual(refusal("No account"));
  expect(await moderator(storage, "add", unverified.email)).toEqual(refusal("isn't verified"));
  expect((await moderator(storage, "add", " Idris@Example.com")).code).toBe(0);
  expect(await panelAccess()).toBe("ok");
  expect((await moderator(storage, "remove", person.email)).code).toBe(0);
  expect(await panelAccess()).toBe("forbidden");
}, 120_000);

test("on the embedded database it asks for the server to be stopped", async () => {
  const { storage } = await serverForThisTest(embeddedStorage());
  expect(await moderator(storage, "add", "idris@example.com")).toEqual(refusal("Stop that server"));
});
