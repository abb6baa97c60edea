import { and, count, desc, eq, isNull } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { listings, messages } from "../../../database/schema";
import type { TopicAnswer } from "../answer";
import { asker, total } from "../asker";
import { open } from "../buttons";
import { bulleted, gameName, mostListed, say, sentences } from "../words";

const hiddenListings = preparedOnce((db) =>
  db
    .select({ title: listings.title, total })
    .from(listings)
    .where(and(eq(listings.gmId, asker), listings.hidden, isNull(listings.deletedAt)))
    .orderBy(desc(listings.position))
    .limit(mostListed),
);

const hiddenMessages = preparedOnce((db) =>
  db
    .select({ count: count() })
    .from(messages)
    .where(and(eq(messages.senderId, asker), messages.hidden)),
);

export const hidden: TopicAnswer = async (context, { askerId }) => {
  const [rows, [tally]] = await Promise.all([
    hiddenListings(context.db).execute({ askerId }),
    hiddenMessages(context.db).execute({ askerId }),
  ]);
  const messageLines = tally?.count ? [say("hidden.messages", tally)] : [];
  const lines = [
    ...messageLines,
    ...rows.map(({ title }) => say("hidden.listing", { game: gameName(title) })),
  ];
  const lineCount = messageLines.length + (rows[0]?.total ?? 0);
  return {
    body:
      lineCount > 0
        ? bulleted(say("hidden.intro"), lines, lineCount, say("hidden.how"))
        : sentences(say("hidden.none"), say("hidden.how")),
    buttons: [open("myGames"), ...(tally?.count ? [open("messages")] : [])],
    choices: ["report"],
  };
};
