import { email, type Role } from "@tabletop/domain";
import { eq } from "drizzle-orm";

import type { Db } from "../../database/database";
import { users } from "../../database/schema";
import { OperatorError } from "../../operator-error";

/** No route grants a role: only the operator does, through this. */
export async function setRole(db: Db, typed: string, role: Exclude<Role, "bot">): Promise<void> {
  const [account] = await db
    .select()
    .from(users)
    .where(eq(users.email, email.safeParse(typed).data ?? ""));
  if (!account) throw new OperatorError(`No account has the address ${typed}. Sign up first.`);
  if (role === "moderator" && !account.emailVerified)
    throw new OperatorError(`${typed} isn't verified yet. Open the mailed link first.`);
  await db.update(users).set({ role }).where(eq(users.id, account.id));
}
