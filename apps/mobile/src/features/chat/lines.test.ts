import { sampleMessage, sampleUser } from "@tabletop/api-client/fakes";
import { expect, test } from "vitest";

import { continuesRun, lineKey, startsDay, toLines } from "./lines";

const me = sampleUser();
const at = (createdAt, sender = me) => sampleMessage({ seq: 1, createdAt, sender });

test("a queued message keeps its row once stored, and only its own author's copy replaces it", () => {
  const unsent = { clientId: "same", body: "mine" };
  const theirs = sampleMessage({ seq: 1, clientId: "same" });
  const stored = sampleMessage({ seq: 2, sender: me, ...unsent });
  const before = toLines([theirs], [unsent], me).lines;
  const after = toLines([theirs, stored], [unsent], me).lines;
  expect(after).toEqual([theirs, stored]);
  expect(before.map(lineKey)).toEqual(after.map(lineKey));
});

test("days change at the viewer's midnight", () => {
  const [evening, night] = [at("2027-01-06T22:50:00Z"), at("2027-01-06T23:10:00Z")];
  expect(startsDay(night, evening, "Europe/Berlin")).toBe(true);
  expect(startsDay(night, evening, "America/New_York")).toBe(false);
});

test("a run ends with another sender or a pause of five minutes", () => {
  const first = at("2027-01-06T12:00:00Z");
  expect(continuesRun(at("2027-01-06T12:04:59Z"), first)).toBe(true);
  expect(continuesRun(at("2027-01-06T12:05:00Z"), first)).toBe(false);
  expect(continuesRun(at("2027-01-06T12:00:01Z", sampleUser()), first)).toBe(false);
});
