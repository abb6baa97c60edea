import fc from "fast-check";
import { expect, test } from "vitest";

import { sheetIdFrom } from "./sheet-link";

const refusal = expect.objectContaining({ code: "invalid_sheet_link" });

test.each([
  "https://www.dndbeyond.com/characters/123",
  "http://dndbeyond.com/characters/123/",
  "dndbeyond.com/characters/123",
  "www.dndbeyond.com/profile/Gandalf99/characters/123",
  "https://www.dndbeyond.com/profile/4567/characters/123",
  "https://www.dndbeyond.com/characters/123/AbC1de",
  "https://ddb.ac/characters/123/AbC1de",
  "https://www.dndbeyond.com/characters/123/builder#/class/manage",
  "https://www.dndbeyond.com/characters/123?from=456",
  "https://www.dndbeyond.com/characters/123#spells",
  "https://www.dndbeyond.com/sheet-pdfs/player_77_123.pdf",
  "https://www.dndbeyond.com/characters/123/json",
  "https://www.dndbeyond.com/character/123/json",
  "https://character-service.dndbeyond.com/character/v5/character/123",
  "HTTPS://WWW.DNDBEYOND.COM/CHARACTERS/123",
  "  Here is my level 5 bard: https://ddb.ac/characters/123/AbC1de, enjoy!\n",
  "<https://www.dndbeyond.com/characters/123>",
  "[my sheet](https://www.dndbeyond.com/characters/123).",
  "sheet:https://www.dndbeyond.com/characters/123",
  "'dndbeyond.com/characters/00123'",
  "dndbeyond.com/characters/123 or ddb.ac/characters/123",
  "here,https://ddb.ac/characters/123",
  "here,ddb.ac/characters/123",
  "Thorin—https://ddb.ac/characters/123—my dwarf",
  "like this?https://ddb.ac/characters/123",
  "https://ddb.ac/characters/123,thanks",
  "https://ddb.ac/characters/123.Thanks!",
  "_https://ddb.ac/characters/123_",
  "**_ddb.ac/characters/123_**",
  "//ddb.ac/characters/123",
  "https://ddb.ac/characters/123?from=https://ddb.ac/characters/456",
])("reads the id in %j", (pasted) => {
  expect(sheetIdFrom(pasted)).toBe("123");
});

test.each([
  "https://dndbeyond.com.example.org/characters/123",
  "https://dndbeyond.com@example.org/characters/123",
  "https://dndbeyond.com:443@example.org/characters/123",
  "https://example.org\\@dndbeyond.com/characters/123",
  "https://notdndbeyond.com/characters/123",
  "https://ddb.ac.example.org/characters/123",
  "https://example.org/dndbeyond.com/characters/123",
  "https://example.org/?next=https://dndbeyond.com/characters/123",
  "https://dndbeyоnd.com/characters/123",
  "ftp://dndbeyond.com/characters/123",
  "https://www.dndbeyond.com/characters/",
  "https://www.dndbeyond.com/characters/123abc",
  "https://www.dndbeyond.com/campaigns/123",
  "https://www.dndbeyond.com/characters/1234567890123456789",
  "dndbeyond.com/characters/123 dndbeyond.com/characters/456",
  "123",
  "example.org?next=https://ddb.ac/characters/123",
  "example.org#ddb.ac/characters/123",
  "https://example.org/a,https://ddb.ac/characters/123",
  "here,https://not-ddb.ac/characters/123",
  "not-ddb.ac/characters/123",
  "not_ddb.ac/characters/123",
  "example.org.ddb.ac/characters/123",
  "https://ddb.ac/characters/123.456",
  "ddb.ac/characters/123,https://ddb.ac/characters/456",
])("refuses %j", (pasted) => {
  expect(() => sheetIdFrom(pasted)).toThrow(refusal);
});

test("any other host is refused, whatever is put around the site's name", () => {
  const label = fc.stringMatching(/^[a-v\d]{1,8}$/);
  const hosts = (other) => [`${other}dndbeyond.com`, `dndbeyond.com.${other}`, `ddb.ac@${other}`];
  fc.assert(
    fc.property(label, fc.nat(), (other, id) => {
      for (const host of hosts(other))
        expect(() => sheetIdFrom(`https://${host}/characters/${id}`)).toThrow(refusal);
    }),
    { seed: 1 },
  );
});
