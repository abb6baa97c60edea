import { limits, type HistoryPage, type HistoryQuery } from "@tabletop/domain";
import { and, asc, desc, eq, gt, lt } from "drizzle-orm";

import type { Context } from "../../context";
import { messages } from "../../database/schema";
import { requireMember } from "./membership";
import { messageFields, toMessages } from "./message-views";

export async function historyPage(
  context: Context,
  viewerId: string,
  conversationId: string,
  { before, after, limit = limits.historyPageSize }: HistoryQuery,
): Promise<HistoryPage> {
  await requireMember(context, conversationId, viewerId);
  const isHere = eq(messages.conversationId, conversationId);
  const rows = await context.db
    .select(messageFields)
    .from(messages)
    .where(
      and(
        isHere,
        before === undefined ? undefined : lt(messages.seq, before),
        after === undefined ? undefined : gt(messages.seq, after),
      ),
    )
    .orderBy(after === undefined ? desc(messages.seq) : asc(messages.seq))
    .limit(limit);
  const hidden = await context.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(isHere, messages.hidden));

  const page = await toMessages(
    context,
    viewerId,
    rows.sort((one, other) => one.seq - other.seq),
  );
  return {
    items: page.map((message) =>
      message.hidden && message.senderId !== viewerId
        ? { id: message.id, seq: message.seq, hidden: true }
        : message,
    ),
    hiddenSeqs: hidden.map(({ seq }) => seq),
  };
}
