import { wording } from "@tabletop/domain";
import { and, eq } from "drizzle-orm";

import { inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { characters } from "../../database/schema";
import { waitError } from "../../http/rate-limits";
import { replaceImage } from "../images/image-store";
import { lockUser } from "../profiles/user-access";
import { addCharacter, changeCharacter, isOwnCharacter } from "./character-access";
import { toCharacter, type CharacterRow } from "./character-view";
import { fetchSheet, type SheetResult } from "./sheet/fetch-sheet";

type SyncRequest = { ownerId: string; sheetId: string; characterId?: string | null };

async function ownCharacter(tx: Context, ownerId: string, id: string): Promise<CharacterRow> {
  return found(await tx.db.select().from(characters).where(isOwnCharacter(ownerId, id)));
}

/** The character that already has this link, else the one that the request names. */
async function findTarget(
  tx: Context,
  { ownerId, sheetId, characterId }: SyncRequest,
): Promise<CharacterRow | undefined> {
  const named = characterId ? await ownCharacter(tx, ownerId, characterId) : undefined;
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

  const attempt = { externalId: sheetId, syncTriedAt: nowIso(tx) };
  if (target) return changeCharacter(tx, target, attempt);
  return addCharacter(tx, {
    ...attempt,
    ownerId,
    name: wording("placeholder", "sheetName", { sheetId }),
    source: "linked",
    syncStatus: "failed",
  });
}

async function finishSync(
  tx: Context,
  started: CharacterRow,
  result: SheetResult,
): Promise<CharacterRow> {
  await lockUser(tx, started.ownerId);
  const current = await ownCharacter(tx, started.ownerId, started.id);
  const overtaken =
    current.externalId !== started.externalId || current.lastSyncedAt !== started.lastSyncedAt;
  if (overtaken) return current;
  if (result.status !== "ok") return changeCharacter(tx, current, { syncStatus: result.status });

  const { name, classes, stats, art } = result;
  return changeCharacter(tx, current, {
    name: name || current.name,
    classes,
    stats,
    artId: art === "failed" ? current.artId : await replaceImage(tx, current.artId, art),
    source: "linked",
    syncStatus: "ok",
    lastSyncedAt: nowIso(tx),
  });
}

/** Brings a character up to date with its sheet. Whatever the site does, the old data is kept. */
export async function syncCharacter(context: Context, request: SyncRequest): Promise<CharacterRow> {
  const started = await inTransaction(context, (tx) => startSync(tx, request));
  const result = await fetchSheet(context, request.sheetId);
  return inTransaction(context, (tx) => finishSync(tx, started, result));
}
