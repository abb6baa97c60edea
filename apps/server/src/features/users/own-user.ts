import { user, type User } from "@tabletop/domain";
import { eq, getTableColumns } from "drizzle-orm";

import type { Context } from "../../context";
import { found } from "../../database/queries";
import { users } from "../../database/schema";
import { publicUserOf } from "./public-user";

/** The account as its owner sees it. Parsing drops the columns that stay on the server. */
export async function ownUser(context: Context, userId: string): Promise<User> {
  const { publicForm, ...account } = found(
    await context.db
      .select({ ...getTableColumns(users), publicForm: publicUserOf(users.id) })
      .from(users)
      .where(eq(users.id, userId)),
  );
  return user.parse({ ...account, ...publicForm });
}
