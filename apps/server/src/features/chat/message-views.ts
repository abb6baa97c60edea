import { listing, type Help, type Listing, type Message, type PublicUser } from "@tabletop/domain";
import { and, eq, getTableColumns } from "drizzle-orm";

import type { Context } from "../../context";
import { messages } from "../../database/schema";
import { listingCardsById } from "../listings/listing-cards";
import { publicUserOf } from "../users/public-user";

type MessageRow = typeof messages.$inferSelect & { sender: PublicUser };

export const messageFields = {
  ...getTableColumns(messages),
  sender: publicUserOf(messages.senderId),
};

/** Socket events pass through no response schema, so the server's own fields are dropped here. */
export function publicHelp({ topic, choices, buttons, listings }: Help): Help {
  return { topic, choices, buttons, listings: listings.map((card) => listing.parse(card)) };
}

function toMessage({ help, ...row }: MessageRow, cards: Map<string, Listing>): Message {
  if (!help) return row;
  const listings = help.listingIds.map((id) => cards.get(id)).filter((card) => card !== undefined);
  return { ...row, help: publicHelp({ ...help, listings }) };
}

/** Messages with the bot's cards read fresh, so that a hidden or deleted listing drops out. */
export async function toMessages(
  context: Context,
  viewerId: string,
  rows: MessageRow[],
): Promise<Message[]> {
  const cards = await listingCardsById(
    context,
    viewerId,
    rows.flatMap(({ help }) => help?.listingIds ?? []),
  );
  return rows.map((row) => toMessage(row, cards));
}

/** The message that this sender already stored under this clientId, if there is one. */
export async function findSent(
  context: Context,
  senderId: string,
  clientId: string,
): Promise<Message[]> {
  const rows = await context.db
    .select(messageFields)
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
  return toMessages(context, senderId, rows);
}
