import { limits, maxPosition, type HistoryPage, type HistoryQuery } from "@tabletop/domain";
import { and, between, eq, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { found, preparedOnce, subquery } from "../../database/queries";
import { conversations, messages } from "../../database/schema";
import { requireMember } from "./membership";
import { messageFields, toMessages } from "./message-views";

const conversation = sql.placeholder("conversationId");

const outline = preparedOnce((db) =>
  db
    .select({
      lastSeq: conversations.lastSeq,
      hiddenSeqs: subquery<number[]>(
        sql`array(select seq from messages where conversation_id = ${conversations.id} and hidden)`,
      ),
    })
    .from(conversations)
    .where(eq(conversations.id, conversation)),
);

const messagesBetween = preparedOnce((db) =>
  db
    .select(messageFields)
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversation),
        between(messages.seq, sql.placeholder("first"), sql.placeholder("last")),
      ),
    )
    .orderBy(messages.seq),
);

export async function historyPage(
  context: Context,
  viewerId: string,
  conversationId: string,
  { before = maxPosition, after, limit = limits.historyPageSize }: HistoryQuery,
): Promise<HistoryPage> {
  await requireMember(context, conversationId, viewerId);
  const { lastSeq, hiddenSeqs } = found(await outline(context.db).execute({ conversationId }));
  // `seq` has no gaps, so a page is a range.
  const last = Math.min(lastSeq, after === undefined ? before - 1 : after + limit);
  const first = (after === undefined ? last - limit : Math.min(after, last)) + 1;
  const rows = await messagesBetween(context.db).execute({ conversationId, first, last });

  return {
    items: (await toMessages(context, viewerId, rows)).map((message) =>
      message.hidden && message.senderId !== viewerId
        ? { id: message.id, seq: message.seq, hidden: true }
        : message,
    ),
    hiddenSeqs,
  };
}
