import { expect, test } from "vitest";

import { dayLabel, rowTimeLabel } from "./time-labels";

test.each([
  ["2027-01-19T23:30:00Z", "00:30", "Today"],
  ["2027-01-19T22:30:00Z", "Yesterday", "Yesterday"],
  ["2027-01-14T12:00:00Z", "Thu", "Thursday"],
  ["2027-01-13T12:00:00Z", "13 Jan", "Wednesday, 13 January"],
  ["2026-12-24T12:00:00Z", "24 Dec 2026", "24 December 2026"],
])("on 20 January in Berlin, %s reads %s and %s", (instant, row, day) => {
  const now = "2027-01-20T12:00:00Z";
  expect(rowTimeLabel(instant, now, "Europe/Berlin")).toBe(row);
  expect(dayLabel(instant, now, "Europe/Berlin")).toBe(day);
});
