import { expect, test } from "vitest";

import { readWords } from "../text/read";
import { Grammar } from "./grammar";
import { Message } from "./message";

function matches(source: string, text: string) {
  const grammar = new Grammar({ SEAT: "seat, my place", REMOVE: "delete, take ~ down" });
  const pattern = grammar.compile(source);
  return new Message(readWords(text), grammar).has(pattern);
}

test.each([
  ["apply", "she applied", "an apple"],
  ["applied", "she applied", "she applies"],
  ["=apply", "apply", "applied"],
  ["deletion", "deletions", "delete"],
  ["send", "it was sent", "sender"],
  ["REMOVE ads", "delete all the ads", "delete your ads"],
  ["REMOVE", "take my old game down", "take it. Down"],
  ["ask ~~ seat", "ask them when you can for one seat", "seat ask"],
  ["quit|bow-out", "bow out", "bow"],
  ["edit [my] bio", "edit bio", "edit his bio"],
  ["sign up !for", "sign up now", "sign up for it"],
  ["^ ok $", "well, ok", "ok then"],
  ["# seats ?", "2 seats?", "2 seats"],
  ["my SEAT", "my place", "a place"],
  ["can not login", "CAN'T sign-in", "can sign in"],
])("%s matches %j and not %j", (source, hit, miss) => {
  expect(matches(source, hit)).toBe(true);
  expect(matches(source, miss)).toBe(false);
});

test("a mistyped pattern is refused by name", () => {
  expect(() => matches("REMOVE SEET", "")).toThrow("unknown concept SEET");
  expect(() => matches("can't", "")).toThrow(`"can't" is not a keyword`);
});
