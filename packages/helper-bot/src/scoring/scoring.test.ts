import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { formatReport, parseQuestions, scoreQuestions } from "./index";

const line = (text: string, topic: string) => JSON.stringify({ text, topic });

test("the report gives the rates, the confusions and the reason for each miss", () => {
  const file = [
    line("frame", "frame"),
    line("forgot my pasword", "verify"),
    line("hello", "ads"),
    line("hello", "menu"),
  ].join("\n");
  const report = formatReport(scoreQuestions(parseQuestions(file)));
  expect(report).toMatch(/Right +33\.3% +1 of 3.*\nWrong +33\.3% +1 of 3.*\nMenu +100\.0% +1 of 1/);
  expect(report).toContain("1  verify -> password");
  expect(report).toContain('read "pasword" as "password"');
  expect(report).toContain("no keyword matched");
});

test("a rate with no lines behind it is not a number", () => {
  const score = scoreQuestions(parseQuestions(line("frame", "frame")));
  expect(formatReport(score)).toMatch(/Menu +n\/a/);
});

test("a byte order mark, CRLF, blank lines and other fields are fine", () => {
  const file = `\uFEFF${line("hi", "menu")}\r\n\r\n{"text":"ads","topic":"ads","source":"x"}\r\n`;
  expect(parseQuestions(file)).toEqual([
    { text: "hi", topic: "menu" },
    { text: "ads", topic: "ads" },
  ]);
});

test.each([
  ["\n\n", "the file has no questions"],
  [`${line("hi", "menu")}\n\n{"text":`, "line 3: not valid JSON"],
  [line("hi", "greeting"), 'line 1: "topic" must be "menu" or one of apply'],
  ['{"topic":"menu"}', 'line 1: "text" must be a string'],
  ["null", "line 1: expected an object"],
])("the file %j is refused", (file, reason) => {
  expect(() => parseQuestions(file)).toThrow(reason);
});

const referenceDir = process.env.REFERENCE_DIR ?? "";

test.skipIf(!referenceDir)("the reference questions meet the targets", () => {
  const file = readFileSync(join(referenceDir, "helper-bot/questions.jsonl"), "utf8");
  const { right, wrong, menu } = scoreQuestions(parseQuestions(file));
  expect(right.count / right.of).toBeGreaterThanOrEqual(0.85);
  expect(wrong.count / wrong.of).toBeLessThanOrEqual(0.06);
  expect(menu.count / menu.of).toBeGreaterThanOrEqual(0.93);
});
