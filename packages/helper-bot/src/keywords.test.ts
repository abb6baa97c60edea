import { expect, test } from "vitest";

import { grammar } from "./keywords";
import { readWords } from "./text/read";

test("no keyword is a spelling that reading a message rewrites, so that it could never match", () => {
  const exactWords = [...grammar.words.keys()].flatMap((key) => key.match(/(?<=^=).+/) ?? []);
  expect(exactWords.filter((word) => readWords(word)[0]?.text !== word)).toEqual([]);
});
