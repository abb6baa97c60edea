import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";

import { zoneOffset } from "./zone-rules";

/** An ISO 8601 string, or milliseconds since the epoch. */
export type Instant = string | number;

/** What a clock and calendar show. `month` is 1 to 12; fields past their range carry over. */
export type WallTime = { year: number; month: number; day: number; hour: number; minute: number };

export function toMillis(instant: Instant): number {
  return typeof instant === "number" ? instant : Date.parse(instant);
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** A date whose UTC fields read as the zone's clocks do. */
function clockReading(instant: Instant, zone: string): Date {
  const millis = toMillis(instant);
  return new Date(millis + zoneOffset(zone, millis));
}

export function wallTimeAt(instant: Instant, zone: string): WallTime {
  const reading = clockReading(instant, zone);
  return {
    year: reading.getUTCFullYear(),
    month: reading.getUTCMonth() + 1,
    day: reading.getUTCDate(),
    hour: reading.getUTCHours(),
    minute: reading.getUTCMinutes(),
  };
}

/**
 * When the zone's clocks show this time. A time that happens twice means the first; a skipped one
 * moves forward by the gap. (`TZDate` would settle both by the host's own zone.)
 */
export function instantOf({ year, month, day, hour, minute }: WallTime, zone: string): number {
  const reading = Date.UTC(year, month - 1, day, hour, minute);
  const byOldOffset = reading - zoneOffset(zone, reading - millisecondsInDay);
  const byNewOffset = reading - zoneOffset(zone, reading + millisecondsInDay);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const shows = (instant: number): boolean => clockReading(instant, zone).getTime() === reading;
  return shows(byNewOffset) && !shows(byOldOffset) ? byNewOffset : byOldOffset;
}

/** The zone's calendar day, counted from 1 January 1970. */
export function dayNumber(instant: Instant, zone: string): number {
  return Math.floor(clockReading(instant, zone).getTime() / millisecondsInDay);
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayAt(instant: Instant, zone: string): number {
  return clockReading(instant, zone).getUTCDay() || 7;
}

/** The start of the zone's day, `daysLater` days after the one that holds `instant`. */
export function dayStart(instant: Instant, zone: string, daysLater = 0): number {
  const wall = wallTimeAt(instant, zone);
  return instantOf({ ...wall, day: wall.day + daysLater, hour: 0, minute: 0 }, zone);
}

/** How many days the viewer's calendar is ahead of the GM's at that session. */
export function dayShift(session: Instant, gmZone: string, viewerZone: string): number {
  return dayNumber(session, viewerZone) - dayNumber(session, gmZone);
}

/**
 * Formats with a date-fns pattern such as `EEEE HH:mm`; week numbers are not supported. `TZDate`
 * would do, but loses its zone wherever `Date` is replaced by a fake.
 */
export function formatInZone(instant: Instant, zone: string, pattern: string): string {
  const reading = clockReading(instant, zone);
  const zoned = Object.assign(new Date(instant), {
    getFullYear: () => reading.getUTCFullYear(),
    getMonth: () => reading.getUTCMonth(),
    getDate: () => reading.getUTCDate(),
    getDay: () => reading.getUTCDay(),
    getHours: () => reading.getUTCHours(),
    getMinutes: () => reading.getUTCMinutes(),
    getTimezoneOffset: () => (toMillis(instant) - reading.getTime()) / millisecondsInMinute,
  });
  return format(zoned, pattern, { in: () => zoned });
}
