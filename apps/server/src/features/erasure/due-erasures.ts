import { and, eq, isNotNull, isNull, lte, type SQL } from "drizzle-orm";

import { inTransaction, type Context } from "../../context";
import { users } from "../../database/schema";
import { eraseLocalMail } from "../../mail/mail-folder";
import { graceCutoff } from "./deletion-grace";
import { eraseAccount } from "./erase-account";

/** Erases the accounts that match `where` and whose deletion can no longer be cancelled. */
export async function eraseIfDue(context: Context, where?: SQL): Promise<void> {
  const { db, log } = context;
  const isDue = and(
    where,
    lte(users.deletionRequestedAt, graceCutoff(context)),
    isNull(users.erasedAt),
  );

  for (const { id } of await db.select({ id: users.id }).from(users).where(isDue)) {
    await inTransaction(context, async (tx) => {
      // Read again under the lock: a login or another server may have come first.
      const [account] = await tx.db
        .select()
        .from(users)
        .where(and(eq(users.id, id), isDue))
        .for("no key update");
      if (account) await eraseAccount(tx, account);
    }).catch((err: unknown) => log.error({ err }, `Erasing account ${id} failed`));
  }
}

export async function eraseDueAccounts(context: Context): Promise<void> {
  const { db, settings } = context;
  await eraseIfDue(context);
  // Each server has a mail folder of its own, whichever of them did the erasing.
  const erased = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isNotNull(users.deletionRequestedAt), isNotNull(users.erasedAt)));
  await eraseLocalMail(settings.DATA_DIR, new Set(erased.map(({ id }) => id)));
}
