import { sheetIdFrom } from "@tabletop/domain";

import { inTransaction } from "../../context";
import { found } from "../../database/queries";
import { characters } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { deleteImage } from "../images/image-store";
import { lockUser } from "../users/user-access";
import { addCharacter, changeCharacter, isOwnCharacter } from "./character-access";
import { toCharacter } from "./character-view";
import { syncCharacter } from "./sync";

export const characterRoutes: Handlers<
  "createCharacter" | "updateCharacter" | "deleteCharacter" | "syncCharacter"
> = {
  createCharacter: (context, { viewer, body }) =>
    inTransaction(context, async (tx) => {
      await lockUser(tx, viewer.id);
      return toCharacter(await addCharacter(tx, { ...body, ownerId: viewer.id, source: "manual" }));
    }),

  updateCharacter: async (context, { viewer, id, body }) =>
    toCharacter(await changeCharacter(context, { id, ownerId: viewer.id }, body)),

  deleteCharacter: (context, { viewer, id }) =>
    inTransaction(context, async (tx) => {
      await lockUser(tx, viewer.id);
      const { artId } = found(
        await tx.db.delete(characters).where(isOwnCharacter(viewer.id, id)).returning(),
      );
      await deleteImage(tx, artId);
    }),

  syncCharacter: async (context, { viewer, body: { url, characterId } }) =>
    toCharacter(
      await syncCharacter(context, { ownerId: viewer.id, sheetId: sheetIdFrom(url), characterId }),
    ),
};
