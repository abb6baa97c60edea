import { ApiError } from "@tabletop/domain";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** An ended login counts as temporary: the same person may log in again. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTemporary && error.code !== "unauthenticated";
}

type Backoff = { retryAfter: (error: unknown) => void; reset: () => void };

/** Calls `retry` after the wait that the server names, or else after one that doubles each time. */
export function createBackoff(retry: () => void): Backoff {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    retryAfter(error) {
      const seconds = error instanceof ApiError ? error.retryAfterSec : undefined;
      const doubled = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
      clearTimeout(timer);
      timer = setTimeout(retry, seconds ? seconds * 1000 : doubled);
    },
    reset() {
      failures = 0;
      clearTimeout(timer);
    },
  };
}
