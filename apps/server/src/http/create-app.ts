import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { ApiError, limits } from "@tabletop/domain";
import Fastify, { type FastifyInstance } from "fastify";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";

import type { Settings } from "../settings";
import { loggableError, replyWithFailure } from "./failures";

export type Output = { write: (text: string) => unknown };

/** Fastify with everything that is not a feature: logging, headers, errors and the OpenAPI document. */
export async function createApp(settings: Settings, output: Output): Promise<FastifyInstance> {
  const app = Fastify({
    // Below "warn" Fastify logs each address, and mailed links carry their token in theirs.
    logger: { level: "warn", stream: output, serializers: { err: loggableError } },
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: limits.requestBytes,
    requestTimeout: 120_000,
    frameworkErrors: replyWithFailure,
    // While draining, requests are answered rather than refused in a shape that clients don't know.
    return503OnClosing: false,
  });
  app.setErrorHandler(replyWithFailure);
  app.setNotFoundHandler((request, reply) =>
    replyWithFailure(new ApiError("not_found"), request, reply),
  );

  // Calls carry a bearer token and no cookie, so another origin gains nothing by making them.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 86_400 });
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: "cross-origin" },
    contentSecurityPolicy: {
      directives: {
        // A picked picture is a blob: or data: address until it is uploaded.
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A server on a home network is plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tabletop Group Finder", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  return app;
}
