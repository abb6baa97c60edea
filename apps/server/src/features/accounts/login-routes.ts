import { hash, verify } from "@node-rs/argon2";
import { ApiError, wording } from "@tabletop/domain";
import { eq } from "drizzle-orm";

import { inTransaction, nowIso } from "../../context";
import { users } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { queueMail } from "../../mail/mail-queue";
import { graceCutoff } from "../erasure/deletion-grace";
import { eraseIfDue } from "../erasure/due-erasures";
import { ownUser } from "../users/own-user";
import { endEveryLogin, endLogin, startLogin } from "./logins";
import { setPresent } from "./presence";

export const loginRoutes: Handlers<
  "signUp" | "logIn" | "getStatus" | "logOut" | "requestDeletion"
> = {
  async signUp(context, { body: { password, ...account }, ip }) {
    await context.rateLimits.spend("signUpsPerAddress", ip);
    const passwordHash = await hash(password);
    // An address is free from the moment its account is due, not from the next hourly erasure.
    await eraseIfDue(context, eq(users.email, account.email));
    return inTransaction(context, async (tx) => {
      const [created] = await tx.db
        .insert(users)
        .values({ ...account, passwordHash, createdAt: nowIso(tx) })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (!created)
        throw new ApiError("email_taken", { fields: { email: wording("error", "email_taken") } });
      await queueMail(tx, created.id, "verify");
      await tx.tellHelper(tx, { kind: "signed-up", userId: created.id });
      return { token: await startLogin(tx, created.id), user: await ownUser(tx, created.id) };
    });
  },

  async logIn(context, { body: { email, password }, ip }) {
    await context.rateLimits.spend("loginsPerAddress", ip);
    // Keyed by address too, so that a stranger's guesses can't lock the owner out.
    await context.rateLimits.spend("loginsPerAccount", `${ip} ${email}`);
    const [account] = await context.db.select().from(users).where(eq(users.email, email));
    if (!account?.passwordHash || !(await verify(account.passwordHash, password))) {
      throw new ApiError("wrong_credentials");
    }

    return inTransaction(context, async (tx) => {
      // A reset or an erasure may have landed while the password was being checked.
      const isAccount = eq(users.id, account.id);
      const [current] = await tx.db.select().from(users).where(isAccount).for("no key update");
      const requestedAt = current?.deletionRequestedAt;
      if (
        current?.passwordHash !== account.passwordHash ||
        (requestedAt && requestedAt <= graceCutoff(tx))
      ) {
        throw new ApiError("wrong_credentials");
      }
      if (requestedAt) await setPresent(tx, account.id, true);
      return {
        token: await startLogin(tx, account.id),
        user: await ownUser(tx, account.id),
        deletionCancelled: Boolean(requestedAt),
      };
    });
  },

  getStatus: async (context, { viewer }) => ({ user: await ownUser(context, viewer.id) }),

  logOut: (context, { viewer }) => endLogin(context, viewer.loginId),

  requestDeletion: (context, { viewer }) =>
    inTransaction(context, async (tx) => {
      await setPresent(tx, viewer.id, false);
      await endEveryLogin(tx, viewer.id);
    }),
};
