import { ApiError, limits, wording } from "@tabletop/domain";
import sharp, { type ResizeOptions } from "sharp";

// Only photo formats are ever parsed: an SVG is a document, and can be made to do work.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map((kind) => `VipsForeignLoad${kind}Buffer`),
});
// A picture is read once, so a cache would only hold memory.
sharp.cache(false);

export const pictureType = "image/webp";

const shapes = {
  avatar: { width: 384, height: 384, fit: "cover" },
  art: { width: 640, height: 640, fit: "inside", withoutEnlargement: true },
} satisfies Record<string, ResizeOptions>;

function refuseAsUnreadable(): never {
  throw new ApiError("invalid", { fields: { picture: wording("problem", "notAPicture") } });
}

/** A small, upright copy without metadata; throws `invalid` or `too_large`. */
export async function reencode(bytes: Uint8Array, shape: keyof typeof shapes): Promise<Buffer> {
  if (bytes.length === 0) refuseAsUnreadable();
  // Phones write JPEGs with harmless flaws, so only a missing end fails the read.
  const picture = sharp(bytes, { failOn: "truncated", limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (width * height > limits.imagePixels) {
    const problem = wording("problem", "tooManyPixels", { max: limits.imagePixels / 1e6 });
    throw new ApiError("too_large", { fields: { picture: problem } });
  }
  return picture.autoOrient().resize(shapes[shape]).webp().toBuffer().catch(refuseAsUnreadable);
}
