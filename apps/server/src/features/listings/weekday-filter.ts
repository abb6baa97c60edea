import { limits, offsetPeriods, toIso, type OffsetPeriod } from "@tabletop/domain";
import { millisecondsInDay, millisecondsInSecond, secondsInDay } from "date-fns/constants";
import { sql, type SQL } from "drizzle-orm";

import { listings } from "../../database/schema";

const periodsByZoneAndYear = new Map<string, OffsetPeriod[]>();

/** Covers every instant at which a next session can start, from one that is running now. */
function periodsAhead(zone: string, now: number): OffsetPeriod[] {
  const year = new Date(now - millisecondsInDay).getUTCFullYear();
  const key = `${zone} ${year}`;
  const periods =
    periodsByZoneAndYear.get(key) ??
    offsetPeriods(zone, year, year + limits.firstSessionYearsAhead + 1);
  periodsByZoneAndYear.set(key, periods);
  return periods;
}

/**
 * Whether the next session falls on one of these weekdays for the viewer. The offsets come from the
 * rules that print the card; `AT TIME ZONE` would use the database's, which may be older.
 */
export function startsOnWeekday(weekdays: number[], zone: string, now: number): SQL {
  const periods = periodsAhead(zone, now);
  const starts = sql.param(periods.map(({ start }) => toIso(start)));
  const offsets = sql.param(periods.map(({ offset }) => offset / millisecondsInSecond));
  const offset = sql`(${offsets}::int[])[width_bucket(${listings.nextSessionAt}, ${starts}::timestamptz[])]`;
  const localDay = sql`floor((date_part('epoch', ${listings.nextSessionAt}) + ${offset}) / ${secondsInDay})::int`;
  // Day 0 was a Thursday. A look-up rather than `= any`, which the planner takes to match almost nothing.
  const wanted = sql.param([4, 5, 6, 7, 1, 2, 3].map((weekday) => weekdays.includes(weekday)));
  return sql`(${wanted}::boolean[])[${localDay} % 7 + 1]`;
}
