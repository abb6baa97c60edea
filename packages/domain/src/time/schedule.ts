import { daysInYear, millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { limits } from "../limits";
import { wording } from "../wording";
import { instantOf, toMillis, wallTimeAt, type Instant, type WallTime } from "./wall-time";

export const recurrences = ["once", "weekly", "biweekly", "monthly"] as const;
export type Recurrence = (typeof recurrences)[number];

export type Schedule = {
  firstSessionAt: string;
  gmTimezone: string;
  recurrence: Recurrence;
  durationMin: number;
};

const longestStepDays = { weekly: 7, biweekly: 14, monthly: 31 };

/** Always counted from the first session, so a short month or a clock change never drifts it. */
function nthWallTime(
  first: WallTime,
  recurrence: keyof typeof longestStepDays,
  n: number,
): WallTime {
  if (recurrence !== "monthly")
    return { ...first, day: first.day + n * longestStepDays[recurrence] };
  const month = first.month + n;
  const lastDay = new Date(Date.UTC(first.year, month, 0)).getUTCDate();
  return { ...first, month, day: Math.min(first.day, lastDay) };
}

export function sessionEnd(start: Instant, durationMin: number): number {
  return toMillis(start) + durationMin * millisecondsInMinute;
}

/** The starts of up to `count` sessions that have not ended by `now`. */
export function upcomingSessions(schedule: Schedule, now: number, count: number): number[] {
  const { recurrence, gmTimezone, durationMin } = schedule;
  const first = toMillis(schedule.firstSessionAt);
  if (recurrence === "once") return sessionEnd(first, durationMin) > now ? [first] : [];

  const firstWall = wallTimeAt(first, gmTimezone);
  const seconds = first % millisecondsInMinute;
  const surelyOver = Math.floor((now - first) / (longestStepDays[recurrence] * millisecondsInDay));
  const sessions: number[] = [];
  for (let n = Math.max(0, surelyOver); sessions.length < count; n++) {
    const start =
      n === 0 ? first : instantOf(nthWallTime(firstWall, recurrence, n), gmTimezone) + seconds;
    if (sessionEnd(start, durationMin) > now) sessions.push(start);
  }
  return sessions;
}

/** The first session that has not ended, which may be running now. */
export function nextSession(schedule: Schedule, now: number): number | null {
  return upcomingSessions(schedule, now, 1)[0] ?? null;
}

export function isPlaying(start: Instant, durationMin: number, now: number): boolean {
  return toMillis(start) <= now && now < sessionEnd(start, durationMin);
}

/** What is wrong with a new or changed first session, or null. */
export function firstSessionProblem(start: Instant, now: number): string | null {
  const years = limits.firstSessionYearsAhead;
  const ahead = toMillis(start) - now;
  if (ahead <= 0) return wording("problem", "firstSessionPast");
  return ahead > years * daysInYear * millisecondsInDay
    ? wording("problem", "firstSessionFar", { years })
    : null;
}
