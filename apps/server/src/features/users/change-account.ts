import { eq } from "drizzle-orm";

import { announce, type Context } from "../../context";
import { users } from "../../database/schema";
import type { UserRow } from "./user-access";

/** Changes an account and tells its owner's devices. */
export async function changeAccount(
  tx: Context,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await tx.db.update(users).set(changes).where(eq(users.id, userId));
  announce(tx, [userId], "account:update");
}
