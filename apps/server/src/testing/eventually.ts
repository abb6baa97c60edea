import { setTimeout as sleep } from "node:timers/promises";

/** Retries until `attempt` stops throwing. The browser tests share it, and can't load Vitest's own. */
export async function eventually<Result>(
  attempt: () => Result | Promise<Result>,
  timeoutMs = 15_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(10);
    }
  }
}
