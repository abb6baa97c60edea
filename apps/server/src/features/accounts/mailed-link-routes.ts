import { hash } from "@node-rs/argon2";
import { limits } from "@tabletop/domain";
import { millisecondsInSecond } from "date-fns/constants";
import { and, eq, not } from "drizzle-orm";

import { announce, inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { users } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { waitError } from "../../http/rate-limits";
import { queueMail } from "../../mail/mail-queue";
import { linkOwner, revokeLinks } from "../../mail/mailed-links";
import { endEveryLogin } from "./logins";

/** Returns whether the address was unverified until now. */
async function markVerified(tx: Context, userId: string): Promise<boolean> {
  const changed = await tx.db
    .update(users)
    .set({ emailVerified: true })
    .where(and(eq(users.id, userId), not(users.emailVerified)))
    .returning({ id: users.id });
  if (changed.length === 0) return false;
  await tx.tellHelper(tx, { kind: "verified", userId });
  announce(tx, [userId], "account:update");
  return true;
}

export const mailedLinkRoutes: Handlers<
  "verifyEmail" | "resendVerification" | "forgotPassword" | "resetPassword"
> = {
  verifyEmail: (context, { body }) =>
    inTransaction(context, async (tx) => ({
      alreadyVerified: !(await markVerified(tx, await linkOwner(tx, body.token, "verify"))),
    })),

  async resendVerification(context, { viewer }) {
    if (viewer.emailVerified) return { alreadyVerified: true, retryAfterSec: 0 };
    await inTransaction(context, async (tx) => {
      const isViewer = eq(users.id, viewer.id);
      const { verificationResentAt } = found(
        await tx.db.select().from(users).where(isViewer).for("no key update"),
      );
      const sinceLastMs = verificationResentAt
        ? tx.now() - Date.parse(verificationResentAt)
        : Infinity;
      const waitMs = limits.resendWaitSec * millisecondsInSecond - sinceLastMs;
      if (waitMs > 0) throw waitError(waitMs);
      await tx.rateLimits.spend("mailPerAccount", viewer.id);
      await tx.db
        .update(users)
        .set({ verificationResentAt: nowIso(tx) })
        .where(isViewer);
      await queueMail(tx, viewer.id, "verify");
    });
    return { alreadyVerified: false, retryAfterSec: limits.resendWaitSec };
  },

  async forgotPassword(context, { body: { email }, ip }) {
    // Counted before the look-up, so that known and unknown addresses are refused alike too.
    await context.rateLimits.spend("mailPerAddress", ip);
    await context.rateLimits.spend("mailPerAccount", email);
    const [account] = await context.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (account) await queueMail(context, account.id, "reset-password");
  },

  async resetPassword(context, { body: { token, password } }) {
    // Hashing is slow on purpose, so a dead link is refused first.
    await linkOwner(context, token, "reset-password");
    const passwordHash = await hash(password);
    await inTransaction(context, async (tx) => {
      const userId = await linkOwner(tx, token, "reset-password");
      await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
      await revokeLinks(tx, userId, "reset-password");
      await markVerified(tx, userId);
      await endEveryLogin(tx, userId);
    });
  },
};
