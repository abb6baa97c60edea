import { toMillis, type Character } from "@tabletop/domain";
import { millisecondsInMinute } from "date-fns/constants";
import { and, desc, eq, isNotNull } from "drizzle-orm";

import { preparedOnce } from "../../../database/queries";
import { characters } from "../../../database/schema";
import { toCharacter } from "../../characters/character-view";
import type { TopicAnswer } from "../answer";
import { asker } from "../asker";
import { open } from "../buttons";
import { say, sentences } from "../words";

const lastSynced = preparedOnce((db) =>
  db
    .select()
    .from(characters)
    .where(and(eq(characters.ownerId, asker), isNotNull(characters.syncTriedAt)))
    .orderBy(desc(characters.syncTriedAt))
    .limit(1),
);

function waitLeft({ nextSyncAt }: Character, now: number): string {
  const minutes = Math.ceil((toMillis(nextSyncAt ?? now) - now) / millisecondsInMinute);
  return minutes > 0 ? say("sheet-sync.wait", { count: minutes }) : say("sheet-sync.ready");
}

export const sheetSync: TopicAnswer = async (context, { askerId }) => {
  const [last] = (await lastSynced(context.db).execute({ askerId })).map(toCharacter);
  if (!last) {
    return {
      body: sentences(say("sheet-sync.how"), say("sheet-sync.rules")),
      buttons: [open("newCharacter")],
      choices: ["character"],
    };
  }
  const outcome = say(`sheet-sync.${last.syncStatus}`, { name: last.name });
  return {
    body: sentences(outcome, waitLeft(last, context.now()), say("sheet-sync.how")),
    buttons: [open("character", last.id), open("newCharacter")],
    choices: ["character"],
  };
};
