import { sampleListing } from "@tabletop/api-client/fakes";
import { expect, test } from "vitest";

import { currentSession, shortDate } from "./session-facts";

const firstSessionAt = "2027-01-09T00:00:00.000Z";

test.each([
  ["weekly", "2027-01-09T02:59:00Z", Date.parse(firstSessionAt)],
  ["weekly", "2027-01-09T03:00:00Z", Date.parse("2027-01-16T00:00:00Z")],
  ["once", "2027-01-09T03:00:00Z", null],
])("a stored %s card at %s shows the session that has not ended", (recurrence, now, start) => {
  expect(currentSession(sampleListing({ firstSessionAt, recurrence }), Date.parse(now))).toBe(
    start,
  );
});

test("a date names its year only when that is not the viewer's present one", () => {
  const now = Date.parse("2026-12-31T23:30:00Z");
  expect(shortDate(firstSessionAt, "Europe/Berlin", now)).toBe("9 Jan");
  expect(shortDate(firstSessionAt, "America/New_York", now)).toBe("8 Jan 2027");
});
