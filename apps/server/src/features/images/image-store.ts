import { eq } from "drizzle-orm";

import type { Context } from "../../context";
import { found } from "../../database/queries";
import { images } from "../../database/schema";

/** An image's address is this and its id. */
export const imagesPath = "/images/";

export async function deleteImage(tx: Context, imageId: string | null): Promise<void> {
  if (imageId) await tx.db.delete(images).where(eq(images.id, imageId));
}

/** Gives the id to store in place of the old one, whose row must be locked. No content, no image. */
export async function replaceImage(
  tx: Context,
  oldId: string | null,
  content: Buffer | null,
): Promise<string | null> {
  await deleteImage(tx, oldId);
  if (!content) return null;
  return found(await tx.db.insert(images).values({ content }).returning({ id: images.id })).id;
}
