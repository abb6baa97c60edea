import { sampleApplication } from "@tabletop/api-client/fakes";
import { expect, test } from "vitest";

import { groupedRows } from "./application-groups";

test("pending lead, oldest first; empty groups and the withdrawn are left out", () => {
  const newestFirst = [
    sampleApplication({ id: "no", status: "declined" }),
    sampleApplication({ id: "late" }),
    sampleApplication({ id: "gone", status: "withdrawn" }),
    sampleApplication({ id: "early" }),
  ];
  expect(groupedRows(newestFirst).map(({ key }) => key)).toEqual([
    "pending",
    "early",
    "late",
    "declined",
    "no",
  ]);
});
