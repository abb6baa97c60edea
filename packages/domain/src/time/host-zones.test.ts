import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { expect, test } from "vitest";

const { REFERENCE_DIR } = process.env;

function series(gmTimezone, firstSession, recurrence, viewerTimezone, ...rows) {
  const sessions = rows.map(([at, viewerSees, dayShift]) => ({
    at: `${at}:00.000Z`,
    viewerSees,
    dayShift,
  }));
  return { gmTimezone, firstSession, recurrence, viewerTimezone, sessions };
}

// oxfmt-ignore
const ownCases = [
  // Europe's clocks go back a week before New York's.
  series("America/New_York", "2027-10-29 19:00", "weekly", "Europe/Berlin",
    ["2027-10-29T23:00", "Sat 2027-10-30 01:00", 1],
    ["2027-11-05T23:00", "Sat 2027-11-06 00:00", 1],
    ["2027-11-13T00:00", "Sat 2027-11-13 01:00", 1]),
  // Older zone rules put Vancouver an hour off.
  series("America/Vancouver", "2027-01-15 19:00", "once", "Asia/Kolkata", ["2027-01-16T02:00", "Sat 2027-01-16 07:30", 1]),
  // 01:30 happens twice, and the first counts.
  series("America/New_York", "2027-11-07 01:30", "once", "Asia/Calcutta", ["2027-11-07T05:30", "Sun 2027-11-07 11:00", 0]),
  // 02:30 is skipped on 28 March, for that session only.
  series("Europe/Berlin", "2027-03-14 02:30", "biweekly", "Europe/Berlin",
    ["2027-03-14T01:30", "Sun 2027-03-14 02:30", 0],
    ["2027-03-28T01:30", "Sun 2027-03-28 03:30", 0],
    ["2027-04-11T00:30", "Sun 2027-04-11 02:30", 0]),
  // A gap of half an hour.
  series("Australia/Lord_Howe", "2027-09-26 02:15", "weekly", "Australia/Lord_Howe",
    ["2027-09-25T15:45", "Sun 2027-09-26 02:15", 0],
    ["2027-10-02T15:45", "Sun 2027-10-03 02:45", 0]),
  // The 31st, through a leap February.
  series("Asia/Tokyo", "2028-01-31 08:00", "monthly", "America/Phoenix",
    ["2028-01-30T23:00", "Sun 2028-01-30 16:00", -1],
    ["2028-02-28T23:00", "Mon 2028-02-28 16:00", -1],
    ["2028-03-30T23:00", "Thu 2028-03-30 16:00", -1],
    ["2028-04-29T23:00", "Sat 2028-04-29 16:00", -1]),
  // Two days apart.
  series("Pacific/Pago_Pago", "2027-12-30 23:30", "once", "Pacific/Kiritimati", ["2027-12-31T10:30", "Sat 2028-01-01 00:30", 2]),
  // The viewer's clock shows a time that Los Angeles and Berlin, as hosts, skip or repeat.
  series("UTC", "2027-03-14 02:30", "biweekly", "UTC",
    ["2027-03-14T02:30", "Sun 2027-03-14 02:30", 0],
    ["2027-03-28T02:30", "Sun 2027-03-28 02:30", 0]),
];

const referenceCases = REFERENCE_DIR
  ? JSON.parse(readFileSync(path.join(REFERENCE_DIR, "schedule/sessions.json"), "utf8")).cases
  : [];

test.each(["UTC", "America/Los_Angeles", "Europe/Berlin", "Australia/Lord_Howe"])(
  "sessions come out the same on a host set to %s",
  async (TZ) => {
    const cases = [...ownCases, ...referenceCases];
    const script = fileURLToPath(new URL("../testing/print-sessions.ts", import.meta.url));

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ["--import", "tsx", script, JSON.stringify(cases)],
      { env: { ...process.env, TZ } },
    );

    expect(JSON.parse(stdout)).toEqual(cases.map(({ sessions }) => sessions));
  },
);
