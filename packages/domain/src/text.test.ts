import fc from "fast-check";
import { expect, test } from "vitest";

import { line, paragraph } from "./api/fields";
import { catalogue, catalogueName } from "./catalogue";
import { comparisonKey, isBlank, isStorable, textLength } from "./text";

const settings = { seed: 11, numRuns: 1_000 };
const troublemaker = fc.constantFrom(
  ...Array.from(" \t\n\0\u0007\u0085\u200b\u202e\u2066\u2800\u3164\ufeff\u0301a🎲"),
  "\ud83c",
  "\udfb2",
);
const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: troublemaker, maxLength: 5 }),
);

test("length counts code points", () => {
  expect(["", "abc", "🎲🎲", "e\u0301", "👩‍🚀"].map(textLength)).toEqual([0, 3, 2, 2, 3]);
});

test("text is storable exactly when it has no NUL and survives UTF-8", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(isStorable(text)).toBe(!text.includes("\0") && Buffer.from(text).toString() === text);
    }),
    settings,
  );
});

test.each(["", " \n\t", "\u200b\ufeff", "\u3164", "\u2800", "\u0007", "\u0085\u200b"])(
  "%j is blank",
  (text) => {
    expect(isBlank(text)).toBe(true);
  },
);

test.each([
  ["a line", line],
  ["a paragraph", paragraph],
])("%s that is accepted can be seen, fits, and is accepted again unchanged", (_kind, field) => {
  const schema = field("title", { min: 1, max: 8 });
  fc.assert(
    fc.property(anyText, (typed) => {
      const { success, data } = schema.safeParse(typed);
      fc.pre(success);
      expect([isBlank(data), isStorable(data), textLength(data) <= 8]).toEqual([false, true, true]);
      expect(schema.parse(data)).toBe(data);
    }),
    settings,
  );
});

test("a line holds no break, control character or change of direction", () => {
  expect(line("title", { max: 80 }).parse(" The\r\n\u202eSunken\u0007 City ")).toBe(
    "The Sunken City",
  );
});

test.each(Object.keys(catalogue))(
  "each %s alias leads to one name, however it is typed",
  (kind) => {
    for (const { name, aliases } of catalogue[kind]) {
      for (const spelling of [name, ...aliases]) {
        const variants = [spelling.toUpperCase(), ` ${spelling}. `, spelling.replaceAll(" ", "-")];
        for (const typed of variants) expect(catalogueName(kind, typed)).toBe(name);
      }
    }
  },
);

test.each([
  ["D&D 5.5e", "D&D 5e"],
  ["DnD 5.5e", "D&D 5e"],
  ["Dungeons & Dragons 5th Edition", "D&D 5e"],
  ["Dungeons and Dragons (Fifth Edition)", "D&D 5e"],
  ["D&D 5e (2024)", "D&D 5e"],
  ["Dungeons & Dragons 3.5 Edition", "D&D 3.5e"],
  ["Pathfinder 2nd Edition", "Pathfinder 2e"],
  ["PF 1st ed.", "Pathfinder 1e"],
  ["Call of Cthulhu 7th Edition", "Call of Cthulhu"],
  ["Cthulhu 7th", "Call of Cthulhu"],
  ["Vampire: The Masquerade 5th Edition", "Vampire: The Masquerade"],
  ["Dungeons & Dragons 4th Edition", "Dungeons & Dragons 4th Edition"],
  ["AD&D 2e", "AD&D 2e"],
])("the system %s is stored as %s", (typed, name) => {
  expect(catalogueName("system", typed)).toBe(name);
});

test("names outside the catalogue keep their spelling and stay apart", () => {
  expect(catalogueName("system", "Mork Borg")).toBe("Mörk Borg");
  const others = ["constructor", "ソード・ワールド", "D&D 4e", "???", "!!!"];
  expect(others.map((name) => catalogueName("system", name))).toEqual(others);
  expect(new Set(others.map(comparisonKey)).size).toBe(others.length);
});
