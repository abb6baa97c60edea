import { ApiError, email, wording } from "@tabletop/domain";
import { and, eq, isNull, ne, sql, type SQL } from "drizzle-orm";

import { inTransaction, type Context } from "../../context";
import { users } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { heldAwards } from "../frames/awards";
import { deleteImage } from "../images/image-store";
import { changeAccount } from "../profiles/change-account";
import { lockUser } from "../profiles/user-access";
import { botId, publicUserOf } from "../users/public-user";

const usersListed = 25;

/** Shortest names first, which puts an exact match on top. No index serves a part of a name. */
async function findMembers(context: Context, where: SQL): Promise<string[]> {
  const members = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(where, isNull(users.deletionRequestedAt), ne(users.id, botId)))
    .orderBy(sql`length(${users.displayName})`, users.displayName, users.id)
    .limit(usersListed);
  return members.map(({ id }) => id);
}

export const memberRoutes: Handlers<"searchUsers" | "resetProfile"> = {
  async searchUsers(context, { query: { q = "" } }) {
    // Only a whole address matches, so that a search can't spell one out.
    const address = email.safeParse(q).data;
    const byAddress = address ? await findMembers(context, eq(users.email, address)) : [];
    const ids =
      byAddress.length > 0
        ? byAddress
        : await findMembers(context, sql`strpos(lower(${users.displayName}), lower(${q})) > 0`);
    const people = await context.db
      .select({ person: publicUserOf(sql`hit.id`) })
      .from(sql`unnest(${sql.param(ids)}::uuid[]) as hit(id)`);
    const awards = await heldAwards(context, ids);
    return {
      items: people.map(({ person }) => ({
        ...person,
        awards: awards.filter(({ userId }) => userId === person.id),
      })),
    };
  },

  resetProfile: (context, { id }) =>
    inTransaction(context, async (tx) => {
      if (id === botId)
        throw new ApiError("invalid", { fields: { userId: wording("problem", "notTheBot") } });
      await deleteImage(tx, (await lockUser(tx, id)).avatarId);
      const displayName = wording("placeholder", "displayName", { tag: id.slice(0, 4) });
      await changeAccount(tx, id, { displayName, bio: "" });
    }),
};
