import { dayStart, instantOf, toIso, wallTimeAt, weekdayAt } from "@tabletop/domain";
import type { SearchPeriod } from "@tabletop/helper-bot";

const eveningHour = 17;
const saturday = 6;
const sunday = 7;

/** The period's first and last day, counted from the asker's today. */
function daysAhead(period: SearchPeriod, zone: string, now: number): [number, number] {
  if (period === "tomorrow") return [1, 1];
  if (period !== "weekend") return [0, 0];
  const today = weekdayAt(now, zone);
  return [Math.max(0, saturday - today), sunday - today];
}

/** The first and the last instant of a period on the asker's calendar. */
export function periodBounds(
  period: SearchPeriod,
  zone: string,
  now: number,
): { from: string; to: string } {
  const [first, last] = daysAhead(period, zone, now);
  const from =
    period === "tonight"
      ? instantOf({ ...wallTimeAt(now, zone), hour: eveningHour, minute: 0 }, zone)
      : dayStart(now, zone, first);
  return { from: toIso(from), to: toIso(dayStart(now, zone, last + 1) - 1) };
}
