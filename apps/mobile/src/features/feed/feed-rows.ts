import { type FeedPage, limits, type Listing } from "@tabletop/domain";

export type FeedRow =
  | { kind: "listing"; key: string; listing: Listing }
  | { kind: "ad"; key: string; slot: number };

/** The loaded listings with an ad after every 8th, counted across pages. */
export function feedRows(pages: Pick<FeedPage, "items">[]): FeedRow[] {
  return pages
    .flatMap(({ items }) => items)
    .flatMap((listing, index): FeedRow[] => {
      const row: FeedRow = { kind: "listing", key: listing.id, listing };
      const slot = (index + 1) / limits.listingsPerAd;
      return Number.isInteger(slot) ? [row, { kind: "ad", key: `ad ${slot}`, slot }] : [row];
    });
}
