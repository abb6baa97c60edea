import { randomUUID } from "node:crypto";

import { reservedNames } from "@tabletop/domain";

import { nowIso, type Context, type Happening } from "../../context";
import { users } from "../../database/schema";
import type { Question } from "../chat/chat-socket";
import { startDirect } from "../chat/membership";
import { storeMessages, type BotMessage } from "../chat/store-messages";
import { botId } from "../users/public-user";

const menu: BotMessage = {
  body: "How can I help?",
  help: { topic: "menu", choices: ["apply"], buttons: [], listings: [] },
};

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

export async function answerQuestion(_context: Context, _question: Question): Promise<BotMessage> {
  return menu;
}

export async function tellHelper(tx: Context, happening: Happening): Promise<void> {
  if (happening.kind !== "signed-up") return;
  const conversationId = await startDirect(tx, botId, happening.userId);
  await storeMessages(tx, [
    { ...menu, conversationId, senderId: botId, loginId: null, clientId: randomUUID() },
  ]);
}
