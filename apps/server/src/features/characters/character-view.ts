import { limits, toIso, type Character } from "@tabletop/domain";
import { millisecondsInMinute } from "date-fns/constants";

import type { characters } from "../../database/schema";
import { imagesPath } from "../images/image-store";

export type CharacterRow = typeof characters.$inferSelect;

/** When the wait after a sync ends. A private or never-synced character has none. */
function nextSyncAt({ syncTriedAt, lastSyncedAt, syncStatus }: CharacterRow): string | null {
  if (!syncTriedAt || !lastSyncedAt || syncStatus === "private") return null;
  return toIso(Date.parse(syncTriedAt) + limits.syncWaitMin * millisecondsInMinute);
}

export function toCharacter(row: CharacterRow): Character {
  return {
    ...row,
    artUrl: row.artId && imagesPath + row.artId,
    sourceUrl: row.externalId && `https://www.dndbeyond.com/characters/${row.externalId}`,
    nextSyncAt: nextSyncAt(row),
  };
}

/** Others see nothing of a link until it has synced: only what was typed, if anything was. */
export function characterSeenBy(viewerId: string, row: CharacterRow): Character | null {
  if (row.ownerId === viewerId || row.lastSyncedAt) return toCharacter(row);
  return row.source === "manual"
    ? toCharacter({ ...row, externalId: null, syncStatus: "ok" })
    : null;
}
