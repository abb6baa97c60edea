import { email, id as anyId, wording } from "@tabletop/domain";
import { and, eq, isNull, ne, sql, type SQL } from "drizzle-orm";

import { inTransaction, type Context } from "../../context";
import { users } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { heldAwards } from "../frames/awards";
import { deleteImage } from "../images/image-store";
import { changeAccount } from "../users/change-account";
import { botId, publicUserOf } from "../users/public-user";
import { lockUser, refuseIfBot } from "../users/user-access";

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

/** An id or a whole address. A part of an address matches nothing, so that a search can't spell one out. */
function isIdentifiedBy(typed: string): SQL | undefined {
  const userId = anyId.safeParse(typed).data;
  if (userId) return eq(users.id, userId);
  const address = email.safeParse(typed).data;
  return address ? eq(users.email, address) : undefined;
}

export const memberRoutes: Handlers<"searchUsers" | "resetProfile"> = {
  async searchUsers(context, { query: { q = "" } }) {
    const isIdentified = isIdentifiedBy(q);
    const identified = isIdentified ? await findMembers(context, isIdentified) : [];
    const ids =
      identified.length > 0
        ? identified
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
      refuseIfBot(id);
      await deleteImage(tx, (await lockUser(tx, id)).avatarId);
      const displayName = wording("placeholder", "displayName", { tag: id.slice(0, 4) });
      await changeAccount(tx, id, { displayName, bio: "" });
    }),
};
