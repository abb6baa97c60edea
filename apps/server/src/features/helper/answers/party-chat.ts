import { desc, eq } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { conversations, listings, memberships } from "../../../database/schema";
import { partyTitle } from "../../chat/party-title";
import type { TopicAnswer } from "../answer";
import { asker, total } from "../asker";
import { open } from "../buttons";
import { bulleted, gameName, mostListed, say, sentences } from "../words";

const ownParties = preparedOnce((db) =>
  db
    .select({
      id: conversations.id,
      readOnly: conversations.readOnly,
      title: partyTitle(asker),
      total,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .innerJoin(listings, eq(listings.id, conversations.listingId))
    .where(eq(memberships.userId, asker))
    .orderBy(conversations.readOnly, desc(memberships.joinedAt), desc(listings.position))
    .limit(mostListed),
);

export const partyChat: TopicAnswer = async (context, { askerId }) => {
  const rows = await ownParties(context.db).execute({ askerId });
  const [first] = rows;
  if (!first) {
    return {
      body: sentences(say("party-chat.none"), say("party-chat.how")),
      buttons: [open("messages")],
      choices: ["application-status", "find-game", "direct-message"],
    };
  }
  const lines = rows.map(({ title, readOnly }) =>
    readOnly ? say("party-chat.readOnly", { game: gameName(title) }) : gameName(title),
  );
  const intro = say("party-chat.intro", { count: first.total });
  return {
    body: bulleted(intro, lines, first.total, say("party-chat.how")),
    buttons: [first.total === 1 ? open("partyChat", first.id) : open("messages")],
    choices: ["next-session", "direct-message", "offline"],
  };
};
