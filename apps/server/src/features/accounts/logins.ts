import { ApiError, limits, toIso } from "@tabletop/domain";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { and, eq, getTableColumns, gt, lte, sql } from "drizzle-orm";

import { nowIso, type Context } from "../../context";
import { isAnyOf, preparedOnce } from "../../database/queries";
import { logins, mailedTokens, users } from "../../database/schema";
import type { Viewer } from "../../http/handlers";
import { hashToken, newToken } from "../../secret-tokens";

/** Use is recorded this coarsely so that reading doesn't mean writing. */
const useResolutionMs = 10 * millisecondsInMinute;

function lapsedBefore(context: Context): string {
  return toIso(context.now() - limits.loginIdleDays * millisecondsInDay);
}

function staleBefore(context: Context): string {
  return toIso(context.now() - useResolutionMs);
}

/** Puts off the lapse of these logins. One that has lapsed stays lapsed. */
export async function recordUse(context: Context, loginIds: string[]): Promise<void> {
  await context.db
    .update(logins)
    .set({ lastUsedAt: nowIso(context) })
    .where(
      and(
        isAnyOf(logins.id, loginIds),
        gt(logins.lastUsedAt, lapsedBefore(context)),
        lte(logins.lastUsedAt, staleBefore(context)),
      ),
    );
}

export async function startLogin(context: Context, userId: string): Promise<string> {
  const token = newToken();
  await context.db
    .insert(logins)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: nowIso(context) });
  return token;
}

const viewerByToken = preparedOnce((db) =>
  db
    .select({ ...getTableColumns(users), loginId: logins.id, lastUsedAt: logins.lastUsedAt })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(
      and(
        eq(logins.tokenHash, sql.placeholder("tokenHash")),
        gt(logins.lastUsedAt, sql.placeholder("lapsedBefore")),
      ),
    ),
);

/** Who holds this bearer token; throws `unauthenticated`. */
export async function findViewer(context: Context, token: string): Promise<Viewer> {
  const [viewer] = await viewerByToken(context.db).execute({
    tokenHash: hashToken(token),
    lapsedBefore: lapsedBefore(context),
  });
  if (!viewer) throw new ApiError("unauthenticated");
  if (viewer.lastUsedAt <= staleBefore(context)) await recordUse(context, [viewer.loginId]);
  return viewer;
}

export async function endLogin(context: Context, loginId: string): Promise<void> {
  await context.db.delete(logins).where(eq(logins.id, loginId));
  context.afterCommit(() => context.realtime.hangUp(loginId));
}

export async function endEveryLogin(context: Context, userId: string): Promise<void> {
  await context.db.delete(logins).where(eq(logins.userId, userId));
  context.afterCommit(() => context.realtime.hangUp(userId));
}

export async function forgetExpiredTokens(context: Context): Promise<void> {
  await context.db.delete(logins).where(lte(logins.lastUsedAt, lapsedBefore(context)));
  await context.db.delete(mailedTokens).where(lte(mailedTokens.expiresAt, nowIso(context)));
}

/** Those of these logins that have ended or lapsed. */
export async function endedLogins(context: Context, loginIds: string[]): Promise<string[]> {
  const live = await context.db
    .select({ id: logins.id })
    .from(logins)
    .where(and(isAnyOf(logins.id, loginIds), gt(logins.lastUsedAt, lapsedBefore(context))));
  const liveIds = new Set(live.map(({ id }) => id));
  return loginIds.filter((id) => !liveIds.has(id));
}
