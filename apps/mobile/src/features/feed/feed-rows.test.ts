import { sampleListing } from "@tabletop/api-client/fakes";
import fc from "fast-check";
import { expect, test } from "vitest";

import { feedRows } from "./feed-rows";

test("an ad follows every 8th listing, however the pages are cut", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { maxLength: 6 }), (sizes) => {
      const pages = sizes.map((length) => ({
        items: Array.from({ length }, () => sampleListing()),
      }));
      const total = sizes.reduce((sum, size) => sum + size, 0);
      const rows = feedRows(pages);

      expect(rows.map(({ kind }) => kind[0]).join("")).toBe(
        "lllllllla".repeat(Math.floor(total / 8)) + "l".repeat(total % 8),
      );
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    }),
    { seed: 8 },
  );
});
