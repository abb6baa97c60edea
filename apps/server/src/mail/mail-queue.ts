import { toIso } from "@tabletop/domain";
import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { eq, getTableColumns, inArray, lte, sql } from "drizzle-orm";

import { nowIso, type Context } from "../context";
import { subquery } from "../database/queries";
import { mailQueue, users } from "../database/schema";
import type { MailKind } from "./mailed-links";
import { isAddressRefused, type Postman } from "./postman";

type ClaimedMail = typeof mailQueue.$inferSelect & { address: string | null };

const sentAtOnce = 10;
/** How long a claimed mail is left to its server before any other may try it. */
const claimMs = millisecondsInMinute;

/** Call it in the transaction of the action that causes the mail. */
export async function queueMail(context: Context, userId: string, kind: MailKind): Promise<void> {
  const now = nowIso(context);
  await context.db.insert(mailQueue).values({ userId, kind, createdAt: now, dueAt: now });
  context.afterCommit(context.wakeMailer);
}

function claimDueMail(context: Context): Promise<ClaimedMail[]> {
  const { db } = context;
  const due = db
    .select({ id: mailQueue.id })
    .from(mailQueue)
    .where(lte(mailQueue.dueAt, nowIso(context)))
    .orderBy(mailQueue.dueAt)
    .limit(sentAtOnce)
    .for("update", { skipLocked: true });
  return db
    .update(mailQueue)
    .set({ attempts: sql`${mailQueue.attempts} + 1`, dueAt: toIso(context.now() + claimMs) })
    .where(inArray(mailQueue.id, due))
    .returning({
      ...getTableColumns(mailQueue),
      address: subquery<string | null>(
        sql`select ${users.email} from ${users} where ${users.id} = ${mailQueue.userId}`,
      ),
    });
}

async function attempt(context: Context, postman: Postman, mail: ClaimedMail): Promise<void> {
  const isThisMail = eq(mailQueue.id, mail.id);
  try {
    if (mail.address) await postman({ ...mail, address: mail.address });
  } catch (err) {
    const givingUp =
      isAddressRefused(err) || context.now() - Date.parse(mail.createdAt) > millisecondsInDay;
    context.log.error(
      { err },
      `Sending mail failed; ${givingUp ? "giving up" : "it will be retried"}`,
    );
    if (!givingUp) {
      const waitMs = Math.min(2 ** mail.attempts * millisecondsInSecond, millisecondsInMinute);
      await context.db
        .update(mailQueue)
        .set({ dueAt: toIso(context.now() + waitMs) })
        .where(isThisMail);
      return;
    }
  }
  await context.db.delete(mailQueue).where(isThisMail);
}

export async function sendDueMail(context: Context, postman: Postman): Promise<void> {
  for (let due = await claimDueMail(context); due.length > 0; due = await claimDueMail(context)) {
    await Promise.all(due.map((mail) => attempt(context, postman, mail)));
  }
}
