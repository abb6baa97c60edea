import { ApiError, id } from "@tabletop/domain";
import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";

import type { Context } from "../../context";
import { found } from "../../database/queries";
import { images } from "../../database/schema";
import { imagesPath } from "./image-store";
import { pictureType } from "./pictures";

/** An image never changes: a new picture gets a new, unguessable id. */
export function serveImages(app: FastifyInstance, context: Context): void {
  app.get<{ Params: { id: string } }>(
    `${imagesPath}:id`,
    { schema: { hide: true } },
    async ({ params }, reply) => {
      if (!id.safeParse(params.id).success) throw new ApiError("not_found");
      const { content } = found(
        await context.db.select().from(images).where(eq(images.id, params.id)),
      );
      return reply
        .type(pictureType)
        .header("cache-control", "public, max-age=31536000, immutable")
        .send(content);
    },
  );
}
