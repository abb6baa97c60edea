import { nextSession, sessionEnd, toIso, type Schedule } from "@tabletop/domain";
import { lte, sql } from "drizzle-orm";

import { inTransaction, nowIso, type Context } from "../../context";
import { preparedOnce } from "../../database/queries";
import { listings } from "../../database/schema";

const movedAtOnce = 500;

/** The stored copy of a listing's next session, which lets the Feed filter by index. */
export function nextSessionColumns(
  schedule: Schedule,
  now: number,
): { nextSessionAt: string | null; nextSessionEndsAt: string | null } {
  const start = nextSession(schedule, now);
  if (start === null) return { nextSessionAt: null, nextSessionEndsAt: null };
  return {
    nextSessionAt: toIso(start),
    nextSessionEndsAt: toIso(sessionEnd(start, schedule.durationMin)),
  };
}

const anyEnded = preparedOnce((db) =>
  db
    .select({ id: listings.id })
    .from(listings)
    .where(lte(listings.nextSessionEndsAt, sql.placeholder("now")))
    .orderBy(listings.nextSessionEndsAt)
    .limit(1),
);

async function moveSomeOn(tx: Context): Promise<void> {
  const { id, firstSessionAt, gmTimezone, recurrence, durationMin } = listings;
  const ended = await tx.db
    .select({ id, firstSessionAt, gmTimezone, recurrence, durationMin })
    .from(listings)
    .where(lte(listings.nextSessionEndsAt, nowIso(tx)))
    .orderBy(listings.nextSessionEndsAt)
    .limit(movedAtOnce)
    .for("no key update");
  const moved = ended.map((listing) => ({
    id: listing.id,
    ...nextSessionColumns(listing, tx.now()),
  }));
  await tx.db.execute(sql`
    update listings set next_session_at = moved."nextSessionAt", next_session_ends_at = moved."nextSessionEndsAt"
    from json_to_recordset(${JSON.stringify(moved)})
      as moved(id uuid, "nextSessionAt" timestamptz, "nextSessionEndsAt" timestamptz)
    where listings.id = moved.id`);
}

/** Moves every listing whose stored session has ended on to its next one. */
export async function moveSessionsOn(context: Context): Promise<void> {
  while ((await anyEnded(context.db).execute({ now: nowIso(context) })).length > 0) {
    await inTransaction(context, moveSomeOn);
  }
}
