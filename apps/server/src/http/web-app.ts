import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const unlisted = { schema: { hide: true } };

/** The app's web build under /app/. Any path there that is not a file is one of its screens. */
export async function registerWebApp(app: FastifyInstance, root: string): Promise<void> {
  for (const path of ["/", "/app"])
    app.get(path, unlisted, (_request, reply) => reply.redirect("/app/"));

  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        suppressWarning: true,
        cacheControl: false,
        setHeaders(reply, file) {
          const namedByContent = /[.-][0-9a-f]{32}\./.test(file);
          reply.header(
            "cache-control",
            namedByContent ? "public, max-age=31536000, immutable" : "no-cache",
          );
        },
      });
      web.setNotFoundHandler((_request, reply) => reply.status(200).sendFile("index.html"));
    },
    { prefix: "/app" },
  );
}
