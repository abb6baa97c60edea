import { zoneNames } from "@tabletop/domain";
import { expect, test } from "vitest";

import { zone } from "../../locales/en/settings.json";
import { clockIn, searchZones } from "./zone-search";

const zonesFor = (text) => searchZones(text).map((choice) => choice.zone);

test.each([
  ["new york", "America/New_York"],
  ["  NewYork ", "America/New_York"],
  ["America/New_York", "America/New_York"],
  ["new", "America/New_York"],
  ["EST", "America/New_York"],
  ["kolkata", "Asia/Kolkata"],
  ["calcutta", "Asia/Kolkata"],
  ["calcu", "Asia/Kolkata"],
  ["india", "Asia/Kolkata"],
  ["Asia/Calcutta", "Asia/Calcutta"],
  ["são paulo", "America/Sao_Paulo"],
  ["kiev", "Europe/Kyiv"],
  ["utc", "UTC"],
])("%j finds %s first", (text, expected) => {
  expect(zonesFor(text)[0]).toBe(expected);
});

test("no text lists every zone, and nonsense none", () => {
  expect(zonesFor(" ").sort()).toEqual(zoneNames().sort());
  expect(zonesFor("waterdeep")).toEqual([]);
});

test("every zone with other names is in the list", () => {
  expect(zoneNames()).toEqual(expect.arrayContaining(Object.keys(zone.otherNames)));
});

test("a zone's clock shows its day, time and offset", () => {
  expect(clockIn("Asia/Kolkata", Date.parse("2027-01-06T20:00Z"))).toBe("Thu 01:30 (UTC+05:30)");
});
