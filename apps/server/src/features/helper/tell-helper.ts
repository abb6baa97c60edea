import { v5 as uuidFromName } from "uuid";

import type { Context, Happening } from "../../context";
import { findDirect, startDirect } from "../chat/membership";
import { postMessages, type BotMessage } from "../chat/store-messages";
import { botId } from "../users/public-user";
import { toBotMessage } from "./answer";
import { menu } from "./answers";
import { open } from "./buttons";
import { noticeOf } from "./notices";
import { say } from "./words";

/** An unverified account can't ask the bot anything, so this is the whole verification help. */
const opening = toBotMessage("verify", {
  body: say("opening"),
  buttons: [{ kind: "resend-verification", label: say("button.resend") }, open("feed")],
});

const welcome = toBotMessage("menu", { ...menu, body: say("welcome") });

/** The clientId comes from the cause, so the store drops a repeat as it does any resent message. */
async function sendOnce(
  tx: Context,
  userId: string,
  cause: string,
  message: BotMessage,
): Promise<void> {
  const conversationId = await findDirect(tx, botId, userId);
  // An erased account has no conversation left.
  if (!conversationId) return;
  const clientId = uuidFromName(`${userId} ${cause}`, botId);
  await postMessages(tx, [
    { ...message, conversationId, clientId, senderId: botId, loginId: null },
  ]);
}

/** The messages that nobody asked for. Each commits, or not, with the transaction that caused it. */
export async function tellHelper(tx: Context, happening: Happening): Promise<void> {
  if ("userId" in happening) {
    const { kind, userId } = happening;
    if (kind === "signed-up") await startDirect(tx, botId, userId);
    return sendOnce(tx, userId, kind, kind === "signed-up" ? opening : welcome);
  }
  const notice = await noticeOf(tx, happening);
  if (notice)
    await sendOnce(tx, notice.userId, notice.cause, toBotMessage("notice", notice.answer));
}
