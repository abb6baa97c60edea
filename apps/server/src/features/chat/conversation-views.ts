import { pinnedThenLatest, type Conversation, type PublicUser } from "@tabletop/domain";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { isAnyOf, preparedOnce, subquery } from "../../database/queries";
import { conversations, listings, memberships, messages } from "../../database/schema";
import { isBlocked } from "../users/blocks";
import { botId, publicUserOf } from "../users/public-user";
import { messageFields, toMessages } from "./message-views";
import { partyTitle } from "./party-title";

const members = subquery<PublicUser[]>(sql`
  select json_agg(${publicUserOf(sql`seat.user_id`)} order by seat.user_id = ${listings.gmId} desc, seat.joined_at, seat.user_id)
  from memberships seat where seat.conversation_id = ${conversations.id}`);

const unreadCount = subquery<number>(sql`
  select count(*)::int from messages unread
  where unread.conversation_id = ${conversations.id} and unread.seq > ${memberships.lastReadSeq}
    and unread.sender_id <> ${memberships.userId} and not unread.hidden`);

const lastMessageId = subquery<string | null>(sql`
  select latest.id from messages latest
  where latest.conversation_id = ${conversations.id} and (not latest.hidden or latest.sender_id = ${memberships.userId})
  order by latest.seq desc limit 1`);

const conversationsOf = preparedOnce((db) =>
  db
    .select({
      ...getTableColumns(conversations),
      partyTitle: partyTitle(memberships.userId),
      gmId: listings.gmId,
      lastReadSeq: memberships.lastReadSeq,
      blocked: isBlocked(conversations.firstUserId, conversations.secondUserId),
      members,
      unreadCount,
      lastMessageId,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .leftJoin(listings, eq(listings.id, conversations.listingId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder("viewerId")),
        eq(
          memberships.conversationId,
          sql`coalesce(${sql.placeholder("onlyId")}, ${memberships.conversationId})`,
        ),
      ),
    ),
);

const messagesById = preparedOnce((db) =>
  db
    .select(messageFields)
    .from(messages)
    .where(isAnyOf(messages.id, sql.placeholder("ids"))),
);

/** The viewer's conversations, or only the one named: the bot's first, then by latest activity. */
export async function conversationViews(
  context: Context,
  viewerId: string,
  onlyId: string | null = null,
): Promise<Conversation[]> {
  const rows = await conversationsOf(context.db).execute({ viewerId, onlyId });
  const lastIds = rows.map((row) => row.lastMessageId).filter((id) => id !== null);
  const lastRows = await messagesById(context.db).execute({ ids: lastIds });
  const lastMessages = await toMessages(context, viewerId, lastRows);
  const lastByConversation = new Map(
    lastMessages.map((message) => [message.conversationId, message]),
  );
  return rows
    .map((row) => ({
      ...row,
      title:
        row.kind === "party"
          ? row.partyTitle
          : (row.members.find(({ id }) => id !== viewerId)?.displayName ?? ""),
      pinned: row.members.some(({ id }) => id === botId),
      lastMessage: lastByConversation.get(row.id) ?? null,
    }))
    .sort(pinnedThenLatest);
}
