import { createHash, randomBytes } from "node:crypto";

/** 144 random bits: unguessable, yet short enough that a mailed link fits on one line. */
export function newToken(): string {
  return randomBytes(18).toString("base64url");
}

/** Only this is stored, so a copy of the database opens no account. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}
