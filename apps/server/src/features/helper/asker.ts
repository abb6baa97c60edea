import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Context } from "../../context";
import { found, preparedOnce, subquery } from "../../database/queries";
import { listings, users } from "../../database/schema";
import { isVisibleTo } from "../listings/listing-cards";

/** The one parameter of the answers' prepared queries, each of which reads only this person's rows. */
export const asker = sql.placeholder("askerId");

/** How many rows a query has before its limit. */
export const total = sql<number>`(count(*) over ())::int`;

/** A listing's title, or null once it is deleted or hidden from that person. */
export function titleSeenBy(userId: SQLWrapper): SQL<string | null> {
  return subquery(sql`case when ${isVisibleTo(userId)} then ${listings.title} end`);
}

/** What `currentNextSession` needs of a listing. */
export const scheduleFields = {
  firstSessionAt: listings.firstSessionAt,
  gmTimezone: listings.gmTimezone,
  recurrence: listings.recurrence,
  durationMin: listings.durationMin,
  nextSessionAt: listings.nextSessionAt,
  nextSessionEndsAt: listings.nextSessionEndsAt,
};

export const zoneFields = { timezone: users.timezone, timezoneOverride: users.timezoneOverride };

const { id, notifyMessages, notifyApplications } = users;
const settingsFields = { id, ...zoneFields, notifyMessages, notifyApplications };

const settingsQuery = preparedOnce((db) =>
  db.select(settingsFields).from(users).where(eq(users.id, asker)),
);

export type AskerSettings = Pick<typeof users.$inferSelect, keyof typeof settingsFields>;

export async function askerSettings(context: Context, askerId: string): Promise<AskerSettings> {
  return found(await settingsQuery(context.db).execute({ askerId }));
}
