import { ApiError, limits, wording } from "@tabletop/domain";
import { and, eq, type SQL } from "drizzle-orm";

import { nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { characters } from "../../database/schema";
import type { CharacterRow } from "./character-view";

type NewCharacter = Omit<typeof characters.$inferInsert, "createdAt">;

/** Only its owner may change a character. To anyone else it is `not_found`. */
export function isOwnCharacter(ownerId: string, characterId: string): SQL | undefined {
  return and(eq(characters.id, characterId), eq(characters.ownerId, ownerId));
}

/** The owner must be locked, or two additions at once could pass the cap. */
export async function addCharacter(tx: Context, character: NewCharacter): Promise<CharacterRow> {
  const max = limits.charactersPerUser;
  if ((await tx.db.$count(characters, eq(characters.ownerId, character.ownerId))) >= max)
    throw new ApiError("invalid", {
      fields: { characters: wording("problem", "tooManyCharacters", { max }) },
    });
  return found(
    await tx.db
      .insert(characters)
      .values({ ...character, createdAt: nowIso(tx) })
      .returning(),
  );
}

export async function changeCharacter(
  context: Context,
  { id, ownerId }: Pick<CharacterRow, "id" | "ownerId">,
  changes: Partial<CharacterRow>,
): Promise<CharacterRow> {
  return found(
    await context.db
      .update(characters)
      // The owner is set again so that an empty change is still a statement.
      .set({ ...changes, ownerId })
      .where(isOwnCharacter(ownerId, id))
      .returning(),
  );
}
