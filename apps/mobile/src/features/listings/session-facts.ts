import {
  formatInZone,
  type Instant,
  type Listing,
  nextSession,
  sessionEnd,
  toMillis,
  wallTimeAt,
} from "@tabletop/domain";

import { i18n } from "../../lib/i18n";

/** The server's next session, moved on where a stored card has outlived it. */
export function currentSession(listing: Listing, now: number): number | null {
  const { nextSessionAt, durationMin } = listing;
  if (nextSessionAt === null) return null;
  const stillAhead = sessionEnd(nextSessionAt, durationMin) > now;
  return stillAhead ? toMillis(nextSessionAt) : nextSession(listing, now);
}

/** Such as "Saturday 01:00". */
export function weekdayAndTime(instant: Instant, zone: string): string {
  return formatInZone(instant, zone, i18n.t("listings:timePattern.session"));
}

/** Such as "9 Jan", with the year when it is not this one. */
export function shortDate(instant: Instant, zone: string, now: number): string {
  const thisYear = wallTimeAt(instant, zone).year === wallTimeAt(now, zone).year;
  return formatInZone(
    instant,
    zone,
    i18n.t(`listings:timePattern.${thisYear ? "thisYear" : "otherYear"}`),
  );
}
