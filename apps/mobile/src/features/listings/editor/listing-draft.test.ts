import { sampleListing } from "@tabletop/api-client/fakes";
import { toIso, zoneNames } from "@tabletop/domain";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { changesTo, draftOf, draftSchema, newDraft } from "./listing-draft";

const now = Date.parse("2027-01-06T12:00:00Z");
const filled = { ...newDraft("UTC", now), title: "A fine game", system: "5e", platform: "r20" };

beforeAll(() => void vi.spyOn(Date, "now").mockReturnValue(now));
afterAll(() => void vi.restoreAllMocks());

test.each([
  ["America/Vancouver", "2027-01-15T19:00", "2027-01-16T02:00:00.000Z"],
  ["America/New_York", "2027-11-07T01:30", "2027-11-07T05:30:00.000Z"],
  ["America/New_York", "2027-03-14T02:30", "2027-03-14T07:30:00.000Z"],
])("in %s, %s is %s", (gmTimezone, reading, firstSessionAt) => {
  expect(draftSchema(gmTimezone).parse({ ...filled, firstSessionAt: reading })).toMatchObject({
    firstSessionAt,
    gmTimezone,
    system: "D&D 5e",
  });
});

test.each([
  ["2027-01-06T11:59", "First session must be in the future."],
  ["2040-01-01T19:00", "First session must be within 10 years."],
  ["T19:00", "First session must be a date and time."],
  ["0027-01-08T19:00", "First session must be a date and time."],
  ["275760-01-08T19:00", "First session must be a date and time."],
])("%s is refused along with the other fields' problems", (firstSessionAt, message) => {
  const { error } = draftSchema("UTC").safeParse({ ...filled, title: "", firstSessionAt });
  expect(error.issues.map((issue) => issue.message)).toEqual(["Title is required.", message]);
});

test("editing a title from any zone changes nothing else", () => {
  const zones = fc.constantFrom(...zoneNames());
  const starts = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) }).map(toIso);
  fc.assert(
    fc.property(zones, zones, starts, (gmTimezone, deviceZone, firstSessionAt) => {
      const saved = sampleListing({ gmTimezone, firstSessionAt });
      const draft = { ...draftOf(saved, deviceZone), title: "A new title" };
      const input = draftSchema(deviceZone, saved).parse(draft);
      expect(changesTo(saved, input)).toEqual({ title: "A new title" });
    }),
    { seed: 19 },
  );
});

test("a changed time moves the schedule to the device's zone", () => {
  const saved = sampleListing();
  const draft = { ...draftOf(saved, "Asia/Tokyo"), firstSessionAt: "2027-02-01T20:00" };
  expect(changesTo(saved, draftSchema("Asia/Tokyo", saved).parse(draft))).toEqual({
    firstSessionAt: "2027-02-01T11:00:00.000Z",
    gmTimezone: "Asia/Tokyo",
  });
});
