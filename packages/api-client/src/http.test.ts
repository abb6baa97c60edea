import { afterEach, expect, test, vi } from "vitest";

import { createApi } from "./http";

function apiAnswering(answer) {
  const [fetch, onOutcome] = [vi.fn(answer), vi.fn()];
  const api = createApi({
    serverUrl: "https://games.test",
    getToken: () => "t0ken",
    fetch,
    onOutcome,
  });
  return { api, fetch, onOutcome };
}

afterEach(() => vi.useRealTimers());

test("a call carries its token, and its id and query stay text", async () => {
  const { api, fetch, onOutcome } = apiAnswering(async () => Response.json({ items: [] }));

  await api.getFeed({
    query: { system: "D&D 5e", weekday: [5, 6], tone: undefined, openOnly: true },
  });
  await api.getListing({ id: "../me?x" });

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    "https://games.test/listings?system=D%26D+5e&weekday=5%2C6&openOnly=true",
    "https://games.test/listings/..%2Fme%3Fx",
  ]);
  expect(fetch.mock.calls[0][1].headers).toEqual({ authorization: "Bearer t0ken" });
  expect(onOutcome).toHaveBeenLastCalledWith(null, "t0ken");
});

test("a refusal is thrown as the server worded it", async () => {
  const refusal = { code: "rate_limited", message: "Wait a little.", retryAfterSec: 12 };
  const { api, onOutcome } = apiAnswering(async () => Response.json(refusal, { status: 429 }));

  const error = await api.resendVerification().catch((thrown) => thrown);

  expect(error).toMatchObject({ ...refusal, status: 429, isTemporary: true });
  expect(onOutcome).toHaveBeenCalledWith(error, "t0ken");
});

test.each([
  ["no network", () => Promise.reject(new TypeError("Network request failed"))],
  ["a Wi-Fi login page", async () => new Response("<html>Log in</html>")],
  ["a proxy's own 401", async () => Response.json({ error: "Who are you?" }, { status: 401 })],
])("%s is unreachable, and signs nobody out", async (_what, answer) => {
  await expect(apiAnswering(answer).api.getStatus()).rejects.toMatchObject({ code: "unreachable" });
});

test("a silent server is given up on, later when it waits on the sheet site", async () => {
  vi.useFakeTimers();
  const { api, onOutcome } = apiAnswering(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const calls = Promise.allSettled([api.getFeed(), api.syncCharacter({ body: { url: "x" } })]);

  await vi.advanceTimersByTimeAsync(8_000);
  expect(onOutcome).toHaveBeenCalledOnce();
  await vi.advanceTimersByTimeAsync(22_000);

  expect((await calls).map(({ reason }) => reason.code)).toEqual(["unreachable", "unreachable"]);
});
