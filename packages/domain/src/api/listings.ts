import * as z from "zod";

import { catalogueName, type CatalogueKind } from "../catalogue";
import { limits } from "../limits";
import { applicationStatuses, listingStatuses } from "../seats";
import { recurrences } from "../time/schedule";
import { wording } from "../wording";
import { character } from "./characters";
import {
  choice,
  id,
  instant,
  line,
  maxPosition,
  numeral,
  paragraph,
  timezone,
  wholeNumber,
} from "./fields";
import { publicUser } from "./users";

const applicationFields = z.object({
  id: z.string(),
  listingId: z.string(),
  playerId: z.string(),
  characterId: z.string().nullable(),
  message: z.string(),
  status: z.enum(applicationStatuses),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});

/** A listing as its card shows it. */
export const listing = z
  .object({
    id: z.string(),
    gmId: z.string(),
    gm: publicUser,
    title: z.string(),
    system: z.string(),
    platform: z.string(),
    tones: z.array(z.string()),
    seatsTotal: z.number(),
    seatsFilled: z.number(),
    firstSessionAt: z.string(),
    gmTimezone: z.string(),
    recurrence: z.enum(recurrences),
    durationMin: z.number(),
    description: z.string(),
    status: z.enum(listingStatuses),
    createdAt: z.string(),
    /** Null once a one-off has ended. */
    nextSessionAt: z.string().nullable(),
    /** The viewer's latest application to it. */
    myApplication: applicationFields.pick({ id: true, status: true }).nullable(),
  })
  .meta({ id: "Listing" });
export type Listing = z.infer<typeof listing>;

export const listingDetail = z
  .object({
    ...listing.shape,
    upcomingSessions: z.array(z.string()),
    /** The party chat, for its members. */
    conversationId: z.string().nullable(),
    /** Applications waiting; 0 for all but the GM. */
    pendingCount: z.number(),
  })
  .meta({ id: "ListingDetail" });
export type ListingDetail = z.infer<typeof listingDetail>;

export const feedPage = z.object({
  items: z.array(listing),
  nextPage: z.number().nullable(),
  asOf: z.string(),
  /** As `asOf` without `page`, continues right after these items, even if some have since closed. */
  nextAsOf: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPage>;

export const application = z
  .object({
    ...applicationFields.shape,
    player: publicUser,
    character: character.nullable(),
    /** Null when the listing has been deleted or is out of the viewer's sight. */
    listing: listing.nullable(),
    /** The party chat, while the application is accepted. */
    conversationId: z.string().nullable(),
  })
  .meta({ id: "Application" });
export type Application = z.infer<typeof application>;

function catalogued(kind: CatalogueKind): z.ZodString {
  return line(kind, limits.catalogueName).overwrite((typed) => catalogueName(kind, typed));
}

/** Tones are filtered as they are stored, so a free one gets one spelling: lower case, with spaces. */
const tone = line("tone", limits.catalogueName)
  .toLowerCase()
  .overwrite((typed) =>
    catalogueName("tone", typed.replace(/[\s\p{Pd}_]+/gu, " ").trim() || typed),
  );

export const listingInput = z.object({
  title: line("title", limits.title),
  system: catalogued("system"),
  platform: catalogued("platform"),
  tones: z
    .array(tone)
    .overwrite((tones) => [...new Set(tones)])
    .max(limits.tones.max, wording("problem", "tooManyTones", limits.tones)),
  seatsTotal: wholeNumber("seats", limits.seats),
  firstSessionAt: instant("firstSession"),
  gmTimezone: timezone,
  recurrence: choice("recurrence", recurrences),
  durationMin: wholeNumber("duration", limits.durationMin),
  description: paragraph("description", limits.description),
});
export type ListingInput = z.infer<typeof listingInput>;

/** Posting again with the same `clientId` updates the listing that it made, and makes no other. */
export const newListingInput = listingInput.extend({ clientId: id.optional() });

export const listingChanges = listingInput.extend({ status: z.enum(["open", "closed"]) }).partial();
export type ListingChanges = z.infer<typeof listingChanges>;

const weekdays = z
  .string()
  .regex(/^\s*[1-7]\s*(,\s*[1-7]\s*){0,6}$/, wording("problem", "weekday"))
  .transform((days) => days.split(",").map(Number));

/** Read from a query string, by the route and by links into the Feed. */
export const feedFilters = z
  .object({
    system: catalogued("system"),
    platform: catalogued("platform"),
    tone,
    weekday: weekdays,
    from: instant("from"),
    to: instant("to"),
    openOnly: z.stringbool(),
  })
  .partial();
export type FeedFilters = z.infer<typeof feedFilters>;

export const feedQuery = feedFilters.extend({
  page: numeral("page", { min: 1, max: 100_000 }).optional(),
  asOf: numeral("position", { min: 0, max: maxPosition }).transform(String).optional(),
});
export type FeedQuery = z.infer<typeof feedQuery>;

export const applicationInput = z.object({
  message: paragraph("message", limits.applicationMessage).default(""),
  characterId: id.nullish(),
});
