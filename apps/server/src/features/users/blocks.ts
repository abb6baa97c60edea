import { ApiError } from "@tabletop/domain";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Context } from "../../context";
import { subquery } from "../../database/queries";

/** Whether either has blocked the other. */
export function isBlocked(one: SQLWrapper | string, other: SQLWrapper | string): SQL<boolean> {
  return subquery(sql`
    coalesce(
      (select true from blocks where blocker_id = ${one} and blocked_id = ${other}),
      (select true from blocks where blocker_id = ${other} and blocked_id = ${one}),
      false
    )`);
}

export async function refuseIfBlocked(
  context: Context,
  oneId: string,
  otherId: string,
): Promise<void> {
  const { rows } = await context.db.execute<{ blocked: boolean }>(
    sql`select ${isBlocked(oneId, otherId)} as blocked`,
  );
  if (rows[0]?.blocked) throw new ApiError("blocked");
}
