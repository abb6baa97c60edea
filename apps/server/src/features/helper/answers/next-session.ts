import { isPlaying, toMillis, viewerZone, zoneLabel } from "@tabletop/domain";
import { and, eq, gt, isNotNull, not, or } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { listings, users } from "../../../database/schema";
import { isRunOrJoinedBy } from "../../listings/listing-access";
import { currentNextSession, isVisibleTo } from "../../listings/listing-cards";
import type { TopicAnswer } from "../answer";
import { asker, scheduleFields, zoneFields } from "../asker";
import { open } from "../buttons";
import { bulleted, gameName, mostListed, say, timeName } from "../words";

/** A closed game goes on for as long as it has players. */
const isStillPlayed = or(not(listings.closed), gt(listings.seatsFilled, 0));

const ownGames = preparedOnce((db) =>
  db
    .select({ id: listings.id, title: listings.title, ...scheduleFields, ...zoneFields })
    .from(listings)
    .innerJoin(users, eq(users.id, asker))
    .where(
      and(
        isRunOrJoinedBy(asker),
        isStillPlayed,
        isNotNull(listings.nextSessionAt),
        isVisibleTo(asker),
      ),
    )
    .orderBy(listings.position),
);

export const nextSessions: TopicAnswer = async (context, { askerId }) => {
  const now = context.now();
  const sessions = (await ownGames(context.db).execute({ askerId }))
    .flatMap((game) => {
      const start = currentNextSession(context, game);
      return start === null ? [] : [{ ...game, start: toMillis(start) }];
    })
    .sort((one, other) => one.start - other.start);
  const [soonest] = sessions;
  if (!soonest) {
    return {
      body: say("next-session.none"),
      buttons: [open("feed")],
      choices: ["find-game", "application-status", "timezone"],
    };
  }
  const zone = viewerZone(soonest);
  const lines = sessions.slice(0, mostListed).map(({ title, start, durationMin }) =>
    say(isPlaying(start, durationMin, now) ? "next-session.playing" : "next-session.line", {
      game: gameName(title),
      time: timeName(start, zone, now),
    }),
  );
  return {
    body: bulleted(
      say("next-session.intro", { count: sessions.length }),
      lines,
      sessions.length,
      say("next-session.zone", { zone: zoneLabel(zone) }),
    ),
    buttons: [open("listing", soonest.id)],
    choices: ["party-chat", "timezone"],
  };
};
