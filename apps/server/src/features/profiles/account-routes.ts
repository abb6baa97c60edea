import { ApiError, wording, type User } from "@tabletop/domain";

import { inTransaction, type Context } from "../../context";
import type { Handlers } from "../../http/handlers";
import { heldAwards } from "../frames/awards";
import { replaceImage } from "../images/image-store";
import { reencode } from "../images/pictures";
import { changeAccount } from "../users/change-account";
import { ownUser } from "../users/own-user";
import { lockUser } from "../users/user-access";

async function requireHeldFrame(tx: Context, userId: string, frameId: string): Promise<void> {
  if ((await heldAwards(tx, [userId])).some((award) => award.frameId === frameId)) return;
  throw new ApiError("invalid", { fields: { activeFrameId: wording("problem", "notYourFrame") } });
}

function changeAvatar(context: Context, userId: string, picture: Buffer | null): Promise<User> {
  return inTransaction(context, async (tx) => {
    const { avatarId } = await lockUser(tx, userId);
    await changeAccount(tx, userId, { avatarId: await replaceImage(tx, avatarId, picture) });
    return ownUser(tx, userId);
  });
}

export const accountRoutes: Handlers<"updateMe" | "setAvatar" | "removeAvatar"> = {
  updateMe: (context, { viewer, body }) =>
    inTransaction(context, async (tx) => {
      await lockUser(tx, viewer.id);
      if (body.activeFrameId) await requireHeldFrame(tx, viewer.id, body.activeFrameId);
      await changeAccount(tx, viewer.id, body);
      return ownUser(tx, viewer.id);
    }),

  async setAvatar(context, { viewer, body }) {
    await context.rateLimits.spend("pictures", viewer.id);
    return changeAvatar(context, viewer.id, await reencode(body, "avatar"));
  },

  removeAvatar: (context, { viewer }) => changeAvatar(context, viewer.id, null),
};
