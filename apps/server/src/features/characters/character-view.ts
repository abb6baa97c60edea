import { limits, toIso, type Character } from "@tabletop/domain";
import { millisecondsInMinute } from "date-fns/constants";

import type { characters } from "../../database/schema";

export type CharacterRow = typeof characters.$inferSelect;

/** When the wait after a sync ends. A private or never-synced character has none. */
function nextSyncAt({ syncTriedAt, lastSyncedAt, syncStatus }: CharacterRow): string | null {
  if (!syncTriedAt || !lastSyncedAt || syncStatus === "private") return null;
  return toIso(Date.parse(syncTriedAt) + limits.syncWaitMin * millisecondsInMinute);
}

/** Others see a linked character only once it has synced. */
export function isPublicCharacter(row: CharacterRow): boolean {
  return row.source === "manual" || row.lastSyncedAt !== null;
}

export function toCharacter(row: CharacterRow): Character {
  return {
    ...row,
    artUrl: row.artId && `/images/${row.artId}`,
    sourceUrl: row.externalId && `https://www.dndbeyond.com/characters/${row.externalId}`,
    nextSyncAt: nextSyncAt(row),
  };
}
