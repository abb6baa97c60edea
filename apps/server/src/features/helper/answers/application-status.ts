import type { ApplicationStatus } from "@tabletop/domain";
import { and, desc, eq, sql } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { applications, listings } from "../../../database/schema";
import type { TopicAnswer } from "../answer";
import { asker, titleSeenBy, total } from "../asker";
import { open } from "../buttons";
import { bulleted, gameName, mostListed, say, sentences } from "../words";

const isLatestToItsListing = sql`not exists (
  select from applications later
  where later.player_id = ${applications.playerId} and later.listing_id = ${applications.listingId}
    and later.position > ${applications.position})`;

const ownApplications = preparedOnce((db) =>
  db
    .select({ title: titleSeenBy(asker), status: applications.status, total })
    .from(applications)
    .innerJoin(listings, eq(listings.id, applications.listingId))
    .where(and(eq(applications.playerId, asker), isLatestToItsListing))
    .orderBy(desc(eq(applications.status, "pending")), desc(applications.position))
    .limit(mostListed),
);

/** The states that people ask about most come first, since only two are explained. */
const explainedFirst: ApplicationStatus[] = ["pending", "declined", "accepted", "withdrawn"];

export const applicationStatus: TopicAnswer = async (context, { askerId }) => {
  const rows = await ownApplications(context.db).execute({ askerId });
  const count = rows[0]?.total;
  if (!count) {
    return {
      body: say("application-status.none"),
      buttons: [open("feed"), open("myApplications")],
      choices: ["find-game", "apply"],
    };
  }
  const explanations = explainedFirst
    .filter((status) => rows.some((row) => row.status === status))
    .slice(0, 2)
    .map((status) => say(`application-status.about.${status}`));
  return {
    body: bulleted(
      say("application-status.intro", { count }),
      rows.map(({ title, status }) =>
        say(`application-status.line.${status}`, { game: gameName(title) }),
      ),
      count,
      sentences(...explanations),
    ),
    buttons: [open("myApplications")],
    choices: ["next-session", "withdraw", "find-game"],
  };
};
