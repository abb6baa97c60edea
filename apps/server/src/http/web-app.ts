import fastifyStatic from "@fastify/static";
import { ApiError } from "@tabletop/domain";
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

const unlisted = { schema: { hide: true } };

function serveApp(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (request.method !== "GET" && request.method !== "HEAD") throw new ApiError("not_found");
  return reply.status(200).sendFile("index.html");
}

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
      web.setNotFoundHandler(serveApp);
      // A folder, or a name that no file could have.
      web.setErrorHandler<FastifyError>((error, request, reply) => {
        if (error.statusCode === 400 || error.statusCode === 403) return serveApp(request, reply);
        throw error;
      });
    },
    { prefix: "/app" },
  );
}
