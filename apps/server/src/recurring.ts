import type { FastifyBaseLogger } from "fastify";

export type Recurring = {
  /** Runs the job now, or again right after the run in progress. */
  wake: () => Promise<void>;
  /** Resolves once the run in progress is over. */
  stop: () => Promise<void>;
};

/** Repeats a job. Runs never overlap, and a failed one is logged and tried again next time. */
export function recurring(
  name: string,
  everyMs: number,
  log: FastifyBaseLogger,
  job: () => Promise<unknown>,
): Recurring {
  let latest = Promise.resolve();
  let waiting = false;
  let stopped = false;

  async function run(): Promise<void> {
    waiting = false;
    try {
      if (!stopped) await job();
    } catch (err) {
      if (!stopped) log.error({ err }, `${name} failed`);
    }
  }

  function wake(): Promise<void> {
    if (!waiting) latest = latest.then(run);
    waiting = true;
    return latest;
  }

  const timer = setInterval(() => void wake(), everyMs);
  return {
    wake,
    stop() {
      stopped = true;
      clearInterval(timer);
      return latest;
    },
  };
}
