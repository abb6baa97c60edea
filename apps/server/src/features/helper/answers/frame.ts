import { and, desc, eq, isNull, sql } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { frameAwards, frames, users } from "../../../database/schema";
import type { TopicAnswer } from "../answer";
import { asker, total } from "../asker";
import { open } from "../buttons";
import { bulleted, mostListed, say, sentences } from "../words";

const isActive = sql<boolean>`${frames.id} is not distinct from ${users.activeFrameId}`;

const heldFrames = preparedOnce((db) =>
  db
    .select({ name: frames.name, isActive, total })
    .from(frameAwards)
    .innerJoin(frames, eq(frames.id, frameAwards.frameId))
    .innerJoin(users, eq(users.id, frameAwards.userId))
    .where(and(eq(frameAwards.userId, asker), isNull(frameAwards.revokedAt)))
    .orderBy(desc(isActive), frames.name)
    .limit(mostListed),
);

export const frame: TopicAnswer = async (context, { askerId }) => {
  const rows = await heldFrames(context.db).execute({ askerId });
  const [first] = rows;
  const body = first
    ? bulleted(
        sentences(say("frame.about"), say("frame.intro", { count: first.total })),
        rows.map((row) => (row.isActive ? say("frame.active", { name: row.name }) : row.name)),
        first.total,
        say(first.isActive ? "frame.how" : "frame.noneActive"),
      )
    : sentences(say("frame.about"), say("frame.none"));
  return { body, buttons: [open("profile")], choices: ["profile"] };
};
