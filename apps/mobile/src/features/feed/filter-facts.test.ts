import { expect, test } from "vitest";

import { activeOnly, filtersInAddress, weekdayName, withWeekdayToggled } from "./filter-facts";

test("an address is read with aliases, and a bad value costs only itself", () => {
  expect(
    filtersInAddress({ system: " pf2e ", weekday: "9", openOnly: "true", from: "soon", page: "2" }),
  ).toEqual({ system: "Pathfinder 2e", openOnly: true });
});

test("filters that filter nothing are dropped", () => {
  expect(activeOnly({ weekday: [], openOnly: false, tone: undefined })).toStrictEqual({});
});

test("weekdays toggle, in the week's order", () => {
  expect(withWeekdayToggled([6], 2)).toEqual([2, 6]);
  expect(withWeekdayToggled([2, 6], 6)).toEqual([2]);
  expect([weekdayName(1, "long"), weekdayName(7, "short")]).toEqual(["Monday", "Sun"]);
});
