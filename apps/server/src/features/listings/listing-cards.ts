import { listingStatus, nextSession, toIso, type Listing, type Schedule } from "@tabletop/domain";
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNull,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";

import { nowIso, type Context } from "../../context";
import type { Db } from "../../database/database";
import { isAnyOf, preparedOnce, subquery, type Preparable } from "../../database/queries";
import { listings } from "../../database/schema";
import { isPresent, publicUserOf } from "../users/public-user";

export type ListingRow = typeof listings.$inferSelect;

/** The one rule for who may know that a listing exists. */
export function isVisibleTo(viewerId: SQLWrapper | string): SQL | undefined {
  return and(
    isNull(listings.deletedAt),
    or(eq(listings.gmId, viewerId), and(not(listings.hidden), isPresent(listings.gmId))),
  );
}

/** The stored next session, unless it has ended since it was last moved on. */
export function currentNextSession(
  context: Context,
  row: Schedule & Pick<ListingRow, "nextSessionAt" | "nextSessionEndsAt">,
): string | null {
  if (row.nextSessionEndsAt === null || row.nextSessionEndsAt > nowIso(context))
    return row.nextSessionAt;
  const start = nextSession(row, context.now());
  return start === null ? null : toIso(start);
}

const viewer = sql.placeholder("viewerId");

const cardFields = {
  ...getTableColumns(listings),
  gm: publicUserOf(listings.gmId),
  myApplication: subquery<Listing["myApplication"]>(sql`
    select json_build_object('id', mine.id, 'status', mine.status) from applications mine
    where mine.player_id = ${viewer} and mine.listing_id = ${listings.id}
    order by mine.position desc limit 1`),
};

type CardRow = ListingRow & Pick<Listing, "gm" | "myApplication">;
type CardQuery = { execute: (values: Record<string, unknown>) => Promise<CardRow[]> };

function cardQuery(db: Db, where: SQL | undefined): CardQuery & Preparable<CardQuery> {
  return db
    .select(cardFields)
    .from(listings)
    .where(and(where, isVisibleTo(viewer)))
    .orderBy(desc(listings.position));
}

function toCard(context: Context, row: CardRow): Listing {
  return { ...row, status: listingStatus(row), nextSessionAt: currentNextSession(context, row) };
}

/** The cards that match `where` and that the viewer may see, newest first. */
export async function listingCards(
  context: Context,
  viewerId: string,
  where: SQL | undefined,
): Promise<Listing[]> {
  const rows = await cardQuery(context.db, where).execute({ viewerId });
  return rows.map((row) => toCard(context, row));
}

const cardsByIds = preparedOnce((db) =>
  cardQuery(db, isAnyOf(listings.id, sql.placeholder("ids"))),
);

/** Those of these listings that the viewer may see, newest first. */
export async function listingCardsById(
  context: Context,
  viewerId: string,
  ids: string[],
): Promise<Map<string, Listing>> {
  const rows = ids.length > 0 ? await cardsByIds(context.db).execute({ viewerId, ids }) : [];
  return new Map(rows.map((row) => [row.id, toCard(context, row)]));
}
