import { applicationStatuses, recurrences } from "@tabletop/domain";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type IndexBuilder,
} from "drizzle-orm/pg-core";

import { characters } from "./characters";
import { instant, randomId } from "./columns";
import { userReference } from "./users";

/** Spelled once, so that the Feed's query always matches its partial indexes. */
export const isInFeed = sql`(not hidden and not closed and deleted_at is null and next_session_at is not null)`;

export const listings = pgTable(
  "listings",
  {
    id: randomId(),
    /** Order of posting, which no clock can upset. */
    position: integer().generatedByDefaultAsIdentity(),
    gmId: userReference(),
    title: text().notNull(),
    system: text().notNull(),
    systemKey: text().notNull(),
    platform: text().notNull(),
    platformKey: text().notNull(),
    tones: text().array().notNull(),
    seatsTotal: integer().notNull(),
    seatsFilled: integer().notNull().default(0),
    firstSessionAt: instant().notNull(),
    gmTimezone: text().notNull(),
    recurrence: text({ enum: recurrences }).notNull(),
    durationMin: integer().notNull(),
    nextSessionAt: instant(),
    nextSessionEndsAt: instant(),
    description: text().notNull(),
    closed: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** The row outlives deletion because the party chat keeps its title. */
    deletedAt: instant(),
  },
  (table) => {
    const {
      id,
      gmId,
      position,
      systemKey,
      platformKey,
      tones,
      nextSessionAt,
      seatsFilled,
      seatsTotal,
    } = table;
    const searched = [
      position,
      systemKey,
      platformKey,
      nextSessionAt,
      tones,
      seatsFilled,
      seatsTotal,
      gmId,
      id,
    ];
    // Each holds every column that a search reads, so a rare mix of filters never visits the wide rows.
    const feedIndex = (name: string, first: (typeof searched)[number]): IndexBuilder =>
      index(name)
        .on(first, ...searched.filter((column) => column !== first))
        .where(isInFeed);
    return [
      check("listings_seats_within_total", sql`seats_filled between 0 and seats_total`),
      index().on(gmId),
      index().on(table.nextSessionEndsAt),
      feedIndex("listings_feed", position),
      feedIndex("listings_feed_by_system", systemKey),
      feedIndex("listings_feed_by_platform", platformKey),
      feedIndex("listings_feed_by_session", nextSessionAt),
      index("listings_feed_by_tone")
        .using("gin", tones)
        .with({ fastupdate: "off" })
        .where(isInFeed),
    ];
  },
);

export const applications = pgTable(
  "applications",
  {
    id: randomId(),
    position: integer().generatedByDefaultAsIdentity(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    playerId: userReference(),
    characterId: uuid().references(() => characters.id, { onDelete: "set null" }),
    message: text().notNull(),
    status: text({ enum: applicationStatuses }).notNull().default("pending"),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    uniqueIndex("applications_one_live")
      .on(table.listingId, table.playerId)
      .where(sql`status in ('pending', 'accepted')`),
    index().on(table.listingId, table.status),
    index().on(table.playerId, table.listingId, table.position),
    index().on(table.characterId).where(isNotNull(table.characterId)),
  ],
);
