import { characterSources, syncStatuses, type Character } from "@tabletop/domain";
import { isNotNull } from "drizzle-orm";
import { index, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant, randomId } from "./columns";
import { images, userReference } from "./users";

export const characters = pgTable(
  "characters",
  {
    id: randomId(),
    ownerId: userReference(),
    name: text().notNull(),
    classes: jsonb().$type<Character["classes"]>().notNull().default([]),
    stats: jsonb().$type<Character["stats"]>().notNull().default({}),
    artId: uuid().references(() => images.id, { onDelete: "set null" }),
    source: text({ enum: characterSources }).notNull(),
    externalId: text(),
    /** The last sync that succeeded. */
    lastSyncedAt: instant(),
    /** The last sync that was tried; the wait counts from here. */
    syncTriedAt: instant(),
    syncStatus: text({ enum: syncStatuses }).notNull().default("ok"),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("characters_one_per_sheet").on(table.ownerId, table.externalId),
    index().on(table.artId).where(isNotNull(table.artId)),
  ],
);
