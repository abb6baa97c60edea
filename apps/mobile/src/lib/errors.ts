import { ApiError, type ErrorCode } from "@tabletop/domain";

import { i18n } from "./i18n";

const LONGEST_WAIT_IN_SECONDS = 90;

/** The sentence to show for any failure. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("error.unknown");
  const seconds = error.retryAfterSec;
  if (seconds === undefined) return error.message;
  return seconds > LONGEST_WAIT_IN_SECONDS
    ? i18n.t("error.waitMinutes", { count: Math.ceil(seconds / 60) })
    : i18n.t("error.waitSeconds", { count: Math.ceil(seconds) });
}

export function hasCode<Code extends ErrorCode>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}

/** The server understood and said no, so asking again at once is pointless. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}
