import {
  ApiError,
  errorBody,
  id,
  limits,
  parseInput,
  routeAddress,
  routeNames,
  routes,
  type Access,
  type Route,
} from "@tabletop/domain";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";
import * as z from "zod";

import type { Context } from "../context";
import type { Handlers, Viewer } from "./handlers";
import { networkOf } from "./rate-limits";

type FindViewer = (context: Context, token: string) => Promise<Viewer>;
type AnyHandler = (context: Context, request: object) => Promise<unknown>;

function checkAccess(viewer: Viewer, access: Access): void {
  if (access === "moderator" && viewer.role !== "moderator") throw new ApiError("forbidden");
  if (access === "verified" && !viewer.emailVerified) throw new ApiError("unverified");
}

function successStatus(route: Route): number {
  if (route.creates) return 201;
  return route.gives ? 200 : 204;
}

/** A missing body is an empty file, which the route refuses in its own words. */
const uploadedBytes = z
  .instanceof(Uint8Array)
  .catch(() => new Uint8Array())
  .meta({ type: "string", format: "binary", default: undefined });

function schemaOf(route: Route): FastifySchema {
  return {
    ...(route.at.includes(":id") && { params: z.object({ id }) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && { body: uploadedBytes, consumes: ["application/octet-stream"] }),
    response: { [successStatus(route)]: route.gives ?? z.undefined(), default: errorBody },
    security: route.access === "anyone" ? [] : [{ bearer: [] }],
  };
}

/** `?system=&weekday=5&weekday=6` reads as `?weekday=5,6`. */
function tidyQuery(query: object): object {
  const pairs = Object.entries(query).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  return Object.fromEntries(pairs.filter(([, value]) => value.trim() !== ""));
}

function parsePart(part: string | undefined, schema: z.ZodType, input: object): unknown {
  // An id that could name nothing is simply not found.
  if (part === "params" && !schema.safeParse(input).success) throw new ApiError("not_found");
  return parseInput(schema, part === "querystring" ? tidyQuery(input) : input);
}

/** The route decides how a body is read: clients label JSON wrongly, or name it and send nothing. */
function acceptBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (request, bytes, done) => {
    const expected = request.routeOptions.schema?.body;
    if (!expected || bytes.length === 0) done(null);
    else if (expected === uploadedBytes) done(null, bytes);
    else void parseJson(request, bytes.toString(), done);
  });
}

/** Serves every route of the shared table. */
export function registerApi(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers,
  findViewer: FindViewer,
): void {
  const viewers = new WeakMap<FastifyRequest, Viewer>();
  acceptBodies(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: object | null) => ({
    value: parsePart(httpPart, schema, input ?? {}),
  }));

  for (const name of routeNames) {
    const route: Route = routes[name];
    const { method, path } = routeAddress(name);
    app.route<{ Params: { id?: string } }>({
      method,
      url: path,
      schema: { ...schemaOf(route), operationId: name },
      bodyLimit: route.upload ? limits.imageBytes : limits.requestBytes,
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request, reply) {
        reply.header("cache-control", "no-store");
        if (route.access === "anyone") return;
        const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
        const viewer = await findViewer(context, token);
        checkAccess(viewer, route.access);
        viewers.set(request, viewer);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const viewer = viewers.get(request);
        const caller = viewer ? { viewer } : { ip: networkOf(request.ip) };
        const input = { id: params.id, query, body, ...caller };
        const answer = await (handlers[name] as AnyHandler)(context, input);
        return reply.status(successStatus(route)).send(answer);
      },
    });
  }
}
