import * as z from "zod";

import { limits, reservedNames } from "../limits";
import { comparisonKey } from "../text";
import { wording } from "../wording";
import { email, id, line, paragraph, timezone, verbatim } from "./fields";

export const roles = ["user", "moderator", "bot"] as const;
export type Role = (typeof roles)[number];

export const frame = z
  .object({ id: z.string(), name: z.string(), imageUrl: z.string() })
  .meta({ id: "Frame" });
export type Frame = z.infer<typeof frame>;

/** A user as anyone may see them. */
export const publicUser = z
  .object({
    id: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    role: z.enum(roles),
    frame: frame.nullable(),
  })
  .meta({ id: "PublicUser" });
export type PublicUser = z.infer<typeof publicUser>;

/** A user as only they see themselves. */
export const user = z
  .object({
    ...publicUser.shape,
    email: z.string(),
    emailVerified: z.boolean(),
    bio: z.string(),
    timezone: z.string(),
    timezoneOverride: z.string().nullable(),
    activeFrameId: z.string().nullable(),
    notifyMessages: z.boolean(),
    notifyApplications: z.boolean(),
    createdAt: z.string(),
    deletionRequestedAt: z.string().nullable(),
  })
  .meta({ id: "User" });
export type User = z.infer<typeof user>;

export function viewerZone(viewer: Pick<User, "timezone" | "timezoneOverride">): string {
  return viewer.timezoneOverride ?? viewer.timezone;
}

const reservedKeys = new Set(Object.values(reservedNames).map(comparisonKey));
const displayName = line("displayName", limits.displayName).refine(
  (name) => !reservedKeys.has(comparisonKey(name)),
  wording("problem", "reservedName"),
);
const newPassword = verbatim("password", limits.password);
const mailedToken = z.string().trim();

export const signUpInput = z.object({ email, password: newPassword, displayName, timezone });
export const logInInput = z.object({
  email,
  password: verbatim("password", { ...limits.password, min: 1 }),
});
export const verifyInput = z.object({ token: mailedToken });
export const forgotPasswordInput = z.object({ email });
export const resetPasswordInput = z.object({ token: mailedToken, password: newPassword });

export const profileChanges = z
  .object({
    displayName,
    bio: paragraph("bio", limits.bio),
    timezone,
    timezoneOverride: timezone.nullable(),
    activeFrameId: id.nullable(),
    notifyMessages: z.boolean(),
    notifyApplications: z.boolean(),
  })
  .partial();
