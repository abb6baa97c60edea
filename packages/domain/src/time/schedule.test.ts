import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";
import { expect, test } from "vitest";

import { offsetPeriods } from "./clock-changes";
import {
  firstSessionProblem,
  isPlaying,
  nextSession,
  sessionEnd,
  upcomingSessions,
} from "./schedule";
import { dayStart, formatInZone, instantOf, toIso, wallTimeAt, weekdayAt } from "./wall-time";
import { zoneName, zoneNames, zoneOffset } from "./zone-rules";

const settings = { seed: 2027, numRuns: 100 };
const zone = fc.oneof(
  fc.constantFrom(
    "America/New_York",
    "Europe/Dublin",
    "Australia/Lord_Howe",
    "America/Santiago",
    "Antarctica/Troll",
  ),
  fc.constantFrom(...zoneNames()),
);

/** A zone and an instant in it, most often within hours of a clock change. */
const moment = fc
  .record({
    zone,
    year: fc.integer({ min: 2027, max: 2037 }),
    pick: fc.nat(),
    quarters: fc.integer({ min: -12, max: 12 }),
  })
  .map(({ zone, year, pick, quarters }) => {
    const periods = offsetPeriods(zone, year, year);
    return {
      zone,
      at: periods[pick % periods.length].start + quarters * 15 * millisecondsInMinute,
    };
  });

/** Series that run into a clock change with one of their first sessions. */
const schedule = fc
  .record({
    moment,
    weeksBefore: fc.nat(4),
    recurrence: fc.constantFrom("weekly", "biweekly", "monthly"),
    durationMin: fc.integer({ min: 30, max: 720 }),
  })
  .map(({ moment, weeksBefore, ...rest }) => ({
    ...rest,
    gmTimezone: moment.zone,
    firstSessionAt: toIso(moment.at - weeksBefore * 7 * millisecondsInDay),
  }));

test("a wall time leads back to its instant, or to the first of the two that show it", () => {
  fc.assert(
    fc.property(moment, ({ zone, at }) => {
      const found = instantOf(wallTimeAt(at, zone), zone);
      expect(wallTimeAt(found, zone)).toEqual(wallTimeAt(at, zone));
      expect(at - found).toBe(zoneOffset(zone, found) - zoneOffset(zone, at));
      expect(found).toBeLessThanOrEqual(at);
    }),
    settings,
  );
});

test("sessions keep the GM's wall time and day; only a skipped time moves, forward by the gap", () => {
  fc.assert(
    fc.property(schedule, (series) => {
      const { gmTimezone, recurrence } = series;
      const first = wallTimeAt(series.firstSessionAt, gmTimezone);
      upcomingSessions(series, 0, 14).forEach((start, n) => {
        const daysInMonth = new Date(Date.UTC(first.year, first.month + n, 0)).getUTCDate();
        const [month, day] = {
          weekly: [first.month, first.day + 7 * n],
          biweekly: [first.month, first.day + 14 * n],
          monthly: [first.month + n, Math.min(first.day, daysInMonth)],
        }[recurrence];
        const wanted = Date.UTC(first.year, month - 1, day, first.hour, first.minute);
        const late = start + zoneOffset(gmTimezone, start) - wanted;
        const gap = zoneOffset(gmTimezone, start) - zoneOffset(gmTimezone, start - late);
        expect(late).toBe(Math.max(0, gap));
      });
    }),
    settings,
  );
});

test("the next session is the first that has not ended, however late one asks", () => {
  fc.assert(
    fc.property(schedule, fc.nat(38), (series, n) => {
      const sessions = upcomingSessions(series, 0, 40);
      const end = sessionEnd(sessions[n], series.durationMin);
      expect(nextSession(series, end - 1)).toBe(sessions[n]);
      expect(nextSession(series, end)).toBe(sessions[n + 1]);
      const playingAt = (now) => isPlaying(sessions[n], series.durationMin, now);
      expect([sessions[n] - 1, sessions[n], end - 1, end].map(playingAt)).toEqual([
        false,
        true,
        true,
        false,
      ]);
    }),
    { ...settings, numRuns: 60 },
  );
});

test("the offsets handed to the database are those that print the card", () => {
  fc.assert(
    fc.property(moment, ({ zone, at }) => {
      const year = new Date(at).getUTCFullYear();
      const period = offsetPeriods(zone, year, year).findLast(({ start }) => start <= at);
      expect(period.offset).toBe(zoneOffset(zone, at));
      expect(formatInZone(at, zone, "i H m")).toBe(
        `${weekdayAt(at, zone)} ${wallTimeAt(at, zone).hour} ${wallTimeAt(at, zone).minute}`,
      );
    }),
    settings,
  );
});

test("a day starts at its first instant, even where midnight is skipped or repeated", () => {
  fc.assert(
    fc.property(moment, ({ zone, at }) => {
      const start = dayStart(at, zone);
      expect(weekdayAt(start, zone)).toBe(weekdayAt(at, zone));
      expect(weekdayAt(start - 1, zone)).not.toBe(weekdayAt(at, zone));
      expect(dayStart(at, zone, 1)).toBeGreaterThan(at);
    }),
    settings,
  );
});

test("at 02:00 UTC on 9 January it is still Friday the 8th in Los Angeles", () => {
  expect(toIso(dayStart("2027-01-09T02:00:00Z", "America/Los_Angeles"))).toBe(
    "2027-01-08T08:00:00.000Z",
  );
});

test("monthly from 31 January is 28 February, 31 March, 30 April", () => {
  const series = {
    firstSessionAt: "2027-01-31T12:00:00Z",
    gmTimezone: "UTC",
    recurrence: "monthly",
    durationMin: 60,
  };
  expect(
    upcomingSessions(series, Date.parse("2027-02-01"), 3).map((at) =>
      formatInZone(at, "UTC", "d MMM"),
    ),
  ).toEqual(["28 Feb", "31 Mar", "30 Apr"]);
});

test("a first session lies in the future, within ten years", () => {
  const now = Date.parse("2027-01-06T12:00:00Z");
  expect(firstSessionProblem(now, now)).toMatch(/future/);
  expect(firstSessionProblem(now + millisecondsInHour, now)).toBeNull();
  expect(firstSessionProblem("2037-02-01T00:00:00Z", now)).toMatch(/10 years/);
});

test("every zone on offer is known in any case, under a name with the same clocks", () => {
  const at = Date.parse("2027-07-01");
  for (const name of zoneNames())
    expect(zoneOffset(zoneName(name.toLowerCase()), at)).toBe(zoneOffset(name, at));
  expect(["", "Mars/Olympus", "+02:00", "constructor"].map(zoneName)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});
