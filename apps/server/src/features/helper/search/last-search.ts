import { refineGameSearch, type GameSearch } from "@tabletop/helper-bot";
import { desc, eq, sql } from "drizzle-orm";

import type { Context } from "../../../context";
import { preparedOnce } from "../../../database/queries";
import { messages } from "../../../database/schema";
import type { Question } from "../../chat/chat-socket";

/** A search further back than this has scrolled out of mind. */
const messagesRemembered = 20;

const recentSearches = preparedOnce((db) =>
  db
    .select({ search: sql<GameSearch | null>`${messages.help} -> 'search'` })
    .from(messages)
    .where(eq(messages.conversationId, sql.placeholder("conversationId")))
    .orderBy(desc(messages.seq))
    .limit(messagesRemembered),
);

/** The last search as this question changes it, or null when it is no follow-up. */
export async function followedUpSearch(
  context: Context,
  { conversationId, text }: Question,
): Promise<GameSearch | null> {
  // The wording alone says whether this can be a follow-up, so most questions cost no query.
  if (!refineGameSearch({}, text)) return null;
  const recent = await recentSearches(context.db).execute({ conversationId });
  const last = recent.find(({ search }) => search)?.search;
  return last ? refineGameSearch(last, text) : null;
}
