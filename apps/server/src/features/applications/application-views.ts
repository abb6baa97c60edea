import type { Application } from "@tabletop/domain";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";

import type { Context } from "../../context";
import { subquery } from "../../database/queries";
import { applications, characters } from "../../database/schema";
import { characterSeenBy } from "../characters/character-view";
import { listingCardsById } from "../listings/listing-cards";
import { isPresent, publicUserOf } from "../users/public-user";

/** The applications that match `where`, newest first. The caller has checked who may read them. */
export async function applicationViews(
  context: Context,
  viewerId: string,
  where: SQL | undefined,
): Promise<Application[]> {
  const rows = await context.db
    .select({
      application: applications,
      character: characters,
      player: publicUserOf(applications.playerId),
      partyId: subquery<string | null>(
        sql`select party.id from conversations party where party.listing_id = ${applications.listingId}`,
      ),
    })
    .from(applications)
    .leftJoin(
      characters,
      and(eq(characters.id, applications.characterId), isPresent(applications.playerId)),
    )
    .where(where)
    .orderBy(desc(applications.position));
  const cards = await listingCardsById(
    context,
    viewerId,
    rows.map(({ application }) => application.listingId),
  );
  return rows.map(({ application, character, player, partyId }) => ({
    ...application,
    player,
    character: character && characterSeenBy(viewerId, character),
    listing: cards.get(application.listingId) ?? null,
    conversationId: application.status === "accepted" ? partyId : null,
  }));
}
