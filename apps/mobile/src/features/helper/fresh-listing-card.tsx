import type { Listing } from "@tabletop/domain";
import type { ReactNode } from "react";

import { ListingCard } from "@/features/listings/listing-card";
import { useListing } from "@/features/listings/use-listing";
import { hasCode } from "@/lib/errors";

/** A message is kept for weeks, so its card shows the listing as it is now, or not at all. */
export function FreshListingCard({ listing }: { listing: Listing }): ReactNode {
  const { data = listing, error } = useListing(listing.id);
  if (hasCode(error, "not_found") || data.status === "hidden") return null;
  return <ListingCard listing={data} />;
}
