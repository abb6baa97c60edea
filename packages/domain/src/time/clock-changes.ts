import { millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";

import { zoneOffset } from "./zone-rules";

/** From `start` on, the zone's clocks are `offset` milliseconds ahead of UTC. */
export type OffsetPeriod = { start: number; offset: number };

function firstMinuteWithNewOffset(zone: string, before: number, after: number): number {
  const oldOffset = zoneOffset(zone, before);
  let [low, high] = [before / millisecondsInMinute, after / millisecondsInMinute];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (zoneOffset(zone, middle * millisecondsInMinute) === oldOffset) low = middle;
    else high = middle;
  }
  return high * millisecondsInMinute;
}

/** The zone's offsets over whole years, for a database that must not use zone rules of its own. */
export function offsetPeriods(zone: string, firstYear: number, lastYear: number): OffsetPeriod[] {
  const start = Date.UTC(firstYear, 0);
  let offset = zoneOffset(zone, start);
  const periods = [{ start, offset }];
  for (let week = start; week < Date.UTC(lastYear + 1, 0); week += millisecondsInWeek) {
    const weekEnd = week + millisecondsInWeek;
    if (zoneOffset(zone, weekEnd) === offset) continue;
    offset = zoneOffset(zone, weekEnd);
    periods.push({ start: firstMinuteWithNewOffset(zone, week, weekEnd), offset });
  }
  return periods;
}
