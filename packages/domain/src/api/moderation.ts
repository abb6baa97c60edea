import * as z from "zod";

import { limits } from "../limits";
import { id, line, paragraph } from "./fields";
import { frame, publicUser } from "./users";

export const reportTargets = ["user", "listing", "message"] as const;
export type ReportTarget = (typeof reportTargets)[number];
export const reportStatuses = ["open", "resolved"] as const;

export const report = z
  .object({
    id: z.string(),
    reporterId: z.string(),
    targetType: z.enum(reportTargets),
    targetId: z.string(),
    reason: z.string(),
    status: z.enum(reportStatuses),
    createdAt: z.string(),
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof report>;

/** The reported thing and nothing around it: a bio, a listing's text, or one message. */
const reportedItem = z.object({
  id: z.string(),
  author: publicUser,
  title: z.string().nullable(),
  body: z.string(),
  hidden: z.boolean(),
});

export const reportForReview = z.object({
  ...report.shape,
  reporter: publicUser,
  /** Null once the item has been deleted. */
  item: reportedItem.nullable(),
});
export type ReportForReview = z.infer<typeof reportForReview>;

export const frameAward = z
  .object({
    id: z.string(),
    frameId: z.string(),
    frame,
    userId: z.string(),
    awardedBy: z.string(),
    reason: z.string(),
    createdAt: z.string(),
    revokedAt: z.string().nullable(),
  })
  .meta({ id: "FrameAward" });
export type FrameAward = z.infer<typeof frameAward>;

export const userWithAwards = z.object({ ...publicUser.shape, awards: z.array(frameAward) });
export type UserWithAwards = z.infer<typeof userWithAwards>;

export const reportInput = z.object({
  targetType: z.enum(reportTargets),
  targetId: id,
  reason: paragraph("reason", limits.reason),
});
export const reportsQuery = z.object({ status: z.enum(reportStatuses).optional() });
export const userSearchQuery = z.object({ q: line("search", limits.email).optional() });
export const awardInput = z.object({
  userId: id,
  frameId: id,
  reason: paragraph("reason", { ...limits.reason, min: 0 }).default(""),
});
