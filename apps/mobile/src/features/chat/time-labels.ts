import { dayNumber, formatInZone, type Instant, wallTimeAt } from "@tabletop/domain";
import { daysInWeek } from "date-fns/constants";

import { i18n } from "../../lib/i18n";

type Age = "today" | "yesterday" | "week" | "year" | "older";

function age(instant: Instant, now: Instant, zone: string): Age {
  const days = dayNumber(now, zone) - dayNumber(instant, zone);
  if (days <= 0) return "today";
  if (days === 1) return "yesterday";
  if (days < daysInWeek) return "week";
  return wallTimeAt(instant, zone).year === wallTimeAt(now, zone).year ? "year" : "older";
}

export function clockLabel(instant: Instant, zone: string): string {
  return formatInZone(instant, zone, i18n.t("chat:rowTimePattern.today"));
}

/** For a row of Messages. */
export function rowTimeLabel(instant: Instant, now: Instant, zone: string): string {
  return formatInZone(instant, zone, i18n.t(`chat:rowTimePattern.${age(instant, now, zone)}`));
}

/** For the separator above a day's first message. */
export function dayLabel(instant: Instant, now: Instant, zone: string): string {
  return formatInZone(instant, zone, i18n.t(`chat:dayPattern.${age(instant, now, zone)}`));
}
