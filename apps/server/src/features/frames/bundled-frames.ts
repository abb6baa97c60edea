import fastifyStatic from "@fastify/static";
import type { Frame } from "@tabletop/domain";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";

import { bundledFolder } from "../../bundled-files";
import type { Context } from "../../context";
import { frames } from "../../database/schema";

function frame(number: number, name: string, file: string): Frame {
  const id = `00000000-0000-4000-8000-f${String(number).padStart(11, "0")}`;
  return { id, name, imageUrl: `/frames/${file}.png` };
}

/** A frame's number is its id in every database, so a new frame takes the next one. */
const bundledFrames = [
  frame(1, "Golden Laurel", "golden-laurel"),
  frame(2, "Ember Wyrm", "ember-wyrm"),
  frame(3, "Arcane Seal", "arcane-seal"),
  frame(4, "Frost Crown", "frost-crown"),
  frame(5, "Briar Rose", "briar-rose"),
  frame(6, "Clockwork", "clockwork"),
  frame(7, "Neon Circuit", "neon-circuit"),
];

export async function ensureFrames(context: Context): Promise<void> {
  await context.db
    .insert(frames)
    .values(bundledFrames)
    .onConflictDoUpdate({
      target: frames.id,
      set: { name: sql`excluded.name`, imageUrl: sql`excluded.image_url` },
    });
}

export async function serveFrameImages(app: FastifyInstance): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root: bundledFolder("frames"),
      prefix: "/frames/",
      allowedPath: (file) => file.endsWith(".png"),
      maxAge: "1d",
    });
  });
}
