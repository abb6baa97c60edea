import { ApiError } from "@tabletop/domain";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isDatabaseDown, withoutQueryValues } from "../database/failures";

/** All that a log gets of an error. PostgreSQL's `detail` can quote a whole row. */
export function loggableError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  const {
    name,
    message,
    stack = "",
    code,
  } = (withoutQueryValues(error) ?? {}) as NodeJS.ErrnoException;
  return { type: name, message, stack, code };
}

/** What the caller is told about any failure. Those that are not the caller's fault are logged. */
export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError("too_large");
  if (statusCode === 403 || statusCode === 404) return new ApiError("not_found");
  if (statusCode < 500) return new ApiError("invalid", { fields: { input: message } });
  const databaseDown = isDatabaseDown(error);
  log.error({ err: error }, databaseDown ? "Can't reach the database" : "Unexpected failure");
  return new ApiError(databaseDown ? "unavailable" : "server_error");
}

export function replyWithFailure(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const failure = toApiError(error, request.log);
  if (failure.retryAfterSec) reply.header("retry-after", failure.retryAfterSec);
  reply.status(failure.status).send(failure.toJSON());
}
