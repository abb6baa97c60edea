import { dayNumber, viewerZone } from "@tabletop/domain";
import { and, eq } from "drizzle-orm";

import type { Context, Happening } from "../../context";
import { applications, conversations, listings, users } from "../../database/schema";
import { currentNextSession } from "../listings/listing-cards";
import type { Answer } from "./answer";
import { scheduleFields, titleSeenBy, zoneFields } from "./asker";
import { open } from "./buttons";
import { gameName, say, sentences, timeName } from "./words";

type ApplicationNews = Extract<Happening, { applicationId: string }>;

type Notice = {
  userId: string;
  /** Notices with the same cause are one notice. */
  cause: string;
  answer: Answer;
};

/** What to tell the GM of a new application, or the player of a decision; null if they opted out. */
export async function noticeOf(
  tx: Context,
  { kind, applicationId }: ApplicationNews,
): Promise<Notice | null> {
  const [row] = await tx.db
    .select({
      reader: { id: users.id, ...zoneFields },
      listing: { id: listings.id, ...scheduleFields },
      title: titleSeenBy(users.id),
      playerId: applications.playerId,
      partyId: conversations.id,
    })
    .from(applications)
    .innerJoin(listings, eq(listings.id, applications.listingId))
    .innerJoin(users, eq(users.id, kind === "applied" ? listings.gmId : applications.playerId))
    .leftJoin(conversations, eq(conversations.listingId, listings.id))
    .where(and(eq(applications.id, applicationId), users.notifyApplications));
  if (!row) return null;

  const { reader, listing, title, playerId, partyId } = row;
  const now = tx.now();
  const zone = viewerZone(reader);
  const news = say(`notice.${kind}`, { game: title ? gameName(title) : say("notice.someGame") });
  if (kind === "applied") {
    return {
      userId: reader.id,
      cause: `${kind} ${listing.id} ${playerId} ${dayNumber(now, zone)}`,
      answer: { body: news, buttons: [open("applications", listing.id)] },
    };
  }

  const decision = { userId: reader.id, cause: `${kind} ${applicationId}` };
  if (kind !== "accepted" || !partyId) {
    const buttons = [open("myApplications")];
    return { ...decision, answer: { body: news, buttons, choices: ["find-game"] } };
  }
  const start = title ? currentNextSession(tx, listing) : null;
  const when = start ? [say("notice.nextSession", { time: timeName(start, zone, now) })] : [];
  const buttons = [open("partyChat", partyId)];
  return { ...decision, answer: { body: sentences(news, ...when), buttons } };
}
