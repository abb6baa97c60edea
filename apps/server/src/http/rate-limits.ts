import { ApiError } from "@tabletop/domain";
import { secondsInHour, secondsInMinute } from "date-fns/constants";
import ipaddr from "ipaddr.js";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

/** Counted by each server on its own, and set well above real use. */
const allowances = {
  loginsPerAccount: { points: 20, duration: 5 * secondsInMinute },
  loginsPerAddress: { points: 100, duration: secondsInMinute },
  signUpsPerAddress: { points: 60, duration: secondsInHour },
  mailPerAccount: { points: 10, duration: secondsInHour },
  mailPerAddress: { points: 60, duration: secondsInHour },
  listings: { points: 60, duration: secondsInHour },
  applications: { points: 60, duration: secondsInHour },
  newConversations: { points: 60, duration: secondsInHour },
  messages: { points: 300, duration: secondsInMinute },
  reports: { points: 30, duration: secondsInHour },
  syncs: { points: 30, duration: 10 * secondsInMinute },
  pictures: { points: 30, duration: secondsInHour },
};

export type RateLimits = {
  /** Counts one use against `key`, a user or network address; throws `rate_limited` past the allowance. */
  spend: (allowance: keyof typeof allowances, key: string) => Promise<void>;
};

/** What a caller's address counts as. One IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

export function waitError(waitMs: number): ApiError {
  return new ApiError("rate_limited", { retryAfterSec: Math.max(1, Math.ceil(waitMs / 1000)) });
}

export function createRateLimits(enforced: boolean): RateLimits {
  const limiters = new Map(
    Object.entries(enforced ? allowances : {}).map(([name, allowance]) => [
      name,
      new RateLimiterMemory(allowance),
    ]),
  );
  return {
    async spend(allowance, key) {
      await limiters
        .get(allowance)
        ?.consume(key)
        .catch(({ msBeforeNext }: RateLimiterRes) => {
          throw waitError(msBeforeNext);
        });
    },
  };
}
