import * as z from "zod";

import { wording } from "../wording";

const statusByCode = {
  invalid: 400,
  invalid_sheet_link: 400,
  link_expired: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  unverified: 403,
  forbidden: 403,
  blocked: 403,
  read_only: 403,
  not_found: 404,
  email_taken: 409,
  already_applied: 409,
  own_listing: 409,
  listing_full: 409,
  listing_closed: 409,
  already_decided: 409,
  seats_below_filled: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
  /** Raised by the client when no answer arrives in time. */
  unreachable: 0,
};

export type ErrorCode = keyof typeof statusByCode;

export const errorBody = z
  .object({
    code: z.enum(Object.keys(statusByCode) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSec: z.number().optional(),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorBody>;

/** A refusal, thrown by the server and thrown again by the client. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly retryAfterSec?: number;

  constructor(code: ErrorCode, { message, fields, retryAfterSec }: Partial<ErrorBody> = {}) {
    super(message ?? Object.values(fields ?? {})[0] ?? wording("error", code, { retryAfterSec }));
    this.code = code;
    this.status = statusByCode[code];
    this.fields = fields;
    this.retryAfterSec = retryAfterSec;
  }

  /** Whether the same request could succeed later, unchanged. */
  get isTemporary(): boolean {
    return this.code === "unreachable" || this.code === "rate_limited" || this.status >= 500;
  }

  toJSON(): ErrorBody {
    const { code, message, fields, retryAfterSec } = this;
    return { code, message, fields, retryAfterSec };
  }
}

/** Parses input, or throws `invalid` with the first problem of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues)
    fields[String(path[0] ?? "input")] ??= message;
  throw new ApiError("invalid", { fields });
}
