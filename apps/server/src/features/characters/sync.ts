import { wording } from "@tabletop/domain";
import { and, eq } from "drizzle-orm";

import { inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { characters } from "../../database/schema";
import { waitError } from "../../http/rate-limits";
import { replaceImage } from "../images/image-store";
import { lockUser } from "../users/user-access";
import { addCharacter, changeCharacter, isOwnCharacter } from "./character-access";
import { toCharacter, type CharacterRow } from "./character-view";
import { fetchSheet, type SheetResult } from "./sheet/fetch-sheet";

type SyncRequest = { ownerId: string; sheetId: string; characterId?: string | null };

function placeholderName(sheetId: string): string {
  return wording("placeholder", "sheetName", { sheetId });
}

/** The character that already has this link, else the one that the request names. */
async function findTarget(
  tx: Context,
  { ownerId, sheetId, characterId }: SyncRequest,
): Promise<CharacterRow | undefined> {
  const named = characterId
    ? found(await tx.db.select().from(characters).where(isOwnCharacter(ownerId, characterId)))
    : undefined;
  const [linked] = await tx.db
    .select()
    .from(characters)
    .where(and(eq(characters.ownerId, ownerId), eq(characters.externalId, sheetId)));
  return linked ?? named;
}

/** Starts the wait before the site is asked, so that it holds against requests made meanwhile. */
async function startSync(tx: Context, request: SyncRequest): Promise<CharacterRow> {
  const { ownerId, sheetId } = request;
  await lockUser(tx, ownerId);
  const target = await findTarget(tx, request);
  const nextSyncAt = target && toCharacter(target).nextSyncAt;
  if (nextSyncAt && nextSyncAt > nowIso(tx)) throw waitError(Date.parse(nextSyncAt) - tx.now());
  await tx.rateLimits.spend("syncs", ownerId);

  const syncTriedAt = nowIso(tx);
  // A link that has synced gives way only to another that does.
  if (target?.lastSyncedAt) return changeCharacter(tx, target, { syncTriedAt });
  const attempt = { externalId: sheetId, syncTriedAt, name: placeholderName(sheetId) };
  if (!target)
    return addCharacter(tx, { ...attempt, ownerId, source: "linked", syncStatus: "failed" });
  const isNamed = !target.externalId || target.name !== placeholderName(target.externalId);
  return changeCharacter(tx, target, isNamed ? { ...attempt, name: target.name } : attempt);
}

async function finishSync(
  tx: Context,
  started: CharacterRow,
  sheetId: string,
  result: SheetResult,
): Promise<CharacterRow> {
  const { id: characterId, ownerId } = started;
  await lockUser(tx, ownerId);
  const current = (await findTarget(tx, { ownerId, sheetId, characterId })) ?? started;
  const overtaken =
    current.id !== started.id ||
    current.externalId !== started.externalId ||
    current.lastSyncedAt !== started.lastSyncedAt;
  if (overtaken) return current;
  if (result.status !== "ok") return changeCharacter(tx, current, { syncStatus: result.status });

  const { name, classes, stats, art } = result;
  const isSameSheet = current.externalId === sheetId;
  const newArt = art === "failed" ? null : art;
  return changeCharacter(tx, current, {
    externalId: sheetId,
    name: name || (isSameSheet ? current.name : placeholderName(sheetId)),
    classes,
    stats,
    artId:
      art === "failed" && isSameSheet
        ? current.artId
        : await replaceImage(tx, current.artId, newArt),
    source: "linked",
    syncStatus: "ok",
    lastSyncedAt: nowIso(tx),
  });
}

/** Brings a character up to date with its sheet. Whatever the site does, the old data is kept. */
export async function syncCharacter(context: Context, request: SyncRequest): Promise<CharacterRow> {
  const started = await inTransaction(context, (tx) => startSync(tx, request));
  const result = await fetchSheet(context, request.sheetId);
  return inTransaction(context, (tx) => finishSync(tx, started, request.sheetId, result));
}
