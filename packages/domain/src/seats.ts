export const listingStatuses = ["open", "full", "closed", "hidden"] as const;
export type ListingStatus = (typeof listingStatuses)[number];

export const applicationStatuses = ["pending", "accepted", "declined", "withdrawn"] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

type Seats = { seatsTotal: number; seatsFilled: number };

export function openSeats({ seatsTotal, seatsFilled }: Seats): number {
  return seatsTotal - seatsFilled;
}

/** Derived rather than stored, so unhiding or reopening always lands in the right state. */
export function listingStatus(
  listing: Seats & { hidden: boolean; closed: boolean },
): ListingStatus {
  if (listing.hidden) return "hidden";
  if (listing.closed) return "closed";
  return openSeats(listing) > 0 ? "open" : "full";
}

/** A live application stops its player from applying to the same listing again. */
export const liveStatuses = ["pending", "accepted"] as const;

export function isLive(application: { status: ApplicationStatus } | null | undefined): boolean {
  return liveStatuses.some((status) => status === application?.status);
}

export type ApplyRefusal = "own_listing" | "already_applied" | "listing_full" | "listing_closed";

/** Why this player can't apply, or null when they can. */
export function applyRefusal(
  listing: {
    gmId: string;
    status: ListingStatus;
    nextSessionAt: string | null;
    myApplication: { status: ApplicationStatus } | null;
  },
  playerId: string,
): ApplyRefusal | null {
  if (listing.gmId === playerId) return "own_listing";
  if (isLive(listing.myApplication)) return "already_applied";
  if (listing.status === "full") return "listing_full";
  if (listing.status !== "open" || listing.nextSessionAt === null) return "listing_closed";
  return null;
}
