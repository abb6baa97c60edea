import { listingStatus } from "@tabletop/domain";
import { and, desc, eq, isNull } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { listings } from "../../../database/schema";
import { pendingCount } from "../../listings/listing-details";
import type { Answer, TopicAnswer } from "../answer";
import { asker, total } from "../asker";
import { open } from "../buttons";
import { bulleted, gameName, mostListed, say, sentences } from "../words";

const ownListings = preparedOnce((db) => {
  const { id, title, seatsTotal, seatsFilled, closed, hidden } = listings;
  return db
    .select({ id, title, seatsTotal, seatsFilled, closed, hidden, pendingCount, total })
    .from(listings)
    .where(and(eq(listings.gmId, asker), isNull(listings.deletedAt)))
    .orderBy(desc(pendingCount), closed, desc(listings.position))
    .limit(mostListed);
});

function withoutListings(topic: "manage-listing" | "review-applications"): Answer {
  return {
    body: sentences(say(`${topic}.none`), say(`${topic}.how`)),
    buttons: [open("newListing"), open("myGames")],
    choices: ["post-listing"],
  };
}

export const manageListing: TopicAnswer = async (context, { askerId }) => {
  const rows = await ownListings(context.db).execute({ askerId });
  const [first] = rows;
  if (!first) return withoutListings("manage-listing");
  const lines = rows.map((row) =>
    say("manage-listing.line", {
      game: gameName(row.title),
      status: say(`manage-listing.status.${listingStatus(row)}`),
      filled: row.seatsFilled,
      count: row.seatsTotal,
    }),
  );
  const intro = say("manage-listing.intro", { count: first.total });
  return {
    body: bulleted(intro, lines, first.total, say("manage-listing.how")),
    buttons: [...(first.total === 1 ? [open("listing", first.id)] : []), open("myGames")],
    choices: ["review-applications", "post-listing"],
  };
};

export const reviewApplications: TopicAnswer = async (context, { askerId }) => {
  const rows = await ownListings(context.db).execute({ askerId });
  const [busiest] = rows;
  if (!busiest) return withoutListings("review-applications");
  const lines = rows.map((row) =>
    say("review-applications.line", { game: gameName(row.title), count: row.pendingCount }),
  );
  const count = rows.reduce((waiting, row) => waiting + row.pendingCount, 0);
  const how = say("review-applications.how");
  return {
    body:
      count > 0
        ? bulleted(say("review-applications.intro", { count }), lines, busiest.total, how)
        : sentences(say("review-applications.noneWaiting"), how),
    buttons: [open("applications", busiest.id), ...(busiest.total > 1 ? [open("myGames")] : [])],
    choices: ["manage-listing", "party-chat"],
  };
};
