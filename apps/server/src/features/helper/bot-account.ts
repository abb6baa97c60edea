import { reservedNames } from "@tabletop/domain";

import { nowIso, type Context } from "../../context";
import { users } from "../../database/schema";
import { botId } from "../users/public-user";

export async function ensureBotAccount(context: Context): Promise<void> {
  await context.db
    .insert(users)
    .values({
      id: botId,
      role: "bot",
      displayName: reservedNames.bot,
      emailVerified: true,
      timezone: "UTC",
      createdAt: nowIso(context),
    })
    .onConflictDoNothing();
}
