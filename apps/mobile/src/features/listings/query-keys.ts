/** In one place, because a change to a listing or an application reaches all of them. */
export const keys = {
  feeds: ["feed"],
  listings: ["listing"],
  listing: (id: string) => ["listing", id],
  myListings: ["my-listings"],
  myApplications: ["my-applications"],
  applications: ["applications"],
  applicationsTo: (listingId: string) => ["applications", listingId],
} as const;
