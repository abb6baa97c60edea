import { ApiError, limits, toIso } from "@tabletop/domain";
import { millisecondsInHour } from "date-fns/constants";
import { and, eq, gt } from "drizzle-orm";

import { nowIso, type Context } from "../context";
import { mailedTokens, type mailKinds } from "../database/schema";
import { hashToken, newToken } from "../secret-tokens";

export type MailKind = (typeof mailKinds)[number];

export const linkHours: Record<MailKind, number> = {
  verify: limits.verifyLinkHours,
  "reset-password": limits.resetLinkHours,
};

export async function issueLinkToken(
  context: Context,
  userId: string,
  kind: MailKind,
): Promise<string> {
  const token = newToken();
  const expiresAt = toIso(context.now() + linkHours[kind] * millisecondsInHour);
  await context.db
    .insert(mailedTokens)
    .values({ tokenHash: hashToken(token), userId, kind, expiresAt });
  return token;
}

/** The id of the user that a link was mailed to; throws `link_expired`. Locks it until commit. */
export async function linkOwner(context: Context, token: string, kind: MailKind): Promise<string> {
  const [link] = await context.db
    .select()
    .from(mailedTokens)
    .where(
      and(
        eq(mailedTokens.tokenHash, hashToken(token)),
        eq(mailedTokens.kind, kind),
        gt(mailedTokens.expiresAt, nowIso(context)),
      ),
    )
    .for("update");
  if (!link) throw new ApiError("link_expired");
  return link.userId;
}

export async function revokeLinks(context: Context, userId: string, kind: MailKind): Promise<void> {
  await context.db
    .delete(mailedTokens)
    .where(and(eq(mailedTokens.userId, userId), eq(mailedTokens.kind, kind)));
}
