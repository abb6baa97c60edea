import { reportStatuses, type Report, type ReportForReview } from "@tabletop/domain";
import { and, desc, eq, getTableColumns, inArray, or } from "drizzle-orm";

import { inTransaction, nowIso, type Context } from "../../context";
import { found } from "../../database/queries";
import { reports } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { publicUserOf } from "../users/public-user";
import { lockUser } from "../users/user-access";
import { isItemHidden, reportedItem, requireSight } from "./reported-items";

/** The open reports that have waited longest, or the latest resolved ones. */
const listedPerStatus = 100;

function listedReports(context: Context, status: Report["status"]): Promise<ReportForReview[]> {
  const hasStatus = eq(reports.status, status);
  const order = status === "open" ? reports.createdAt : desc(reports.createdAt);
  const first = context.db
    .select({ id: reports.id })
    .from(reports)
    .where(hasStatus)
    .orderBy(order)
    .limit(listedPerStatus);
  return context.db
    .select({
      ...getTableColumns(reports),
      reporter: publicUserOf(reports.reporterId),
      item: reportedItem,
    })
    .from(reports)
    // A hidden item stays listed however old its report is, since that is where it is unhidden.
    .where(and(hasStatus, or(inArray(reports.id, first), isItemHidden)))
    .orderBy(order);
}

export const reportRoutes: Handlers<"createReport" | "listReports" | "resolveReport"> = {
  createReport: (context, { viewer, body }) =>
    inTransaction(context, async (tx) => {
      await lockUser(tx, viewer.id);
      await requireSight[body.targetType](tx, viewer.id, body.targetId);
      const [repeated] = await tx.db
        .select()
        .from(reports)
        .where(
          and(
            eq(reports.reporterId, viewer.id),
            eq(reports.targetId, body.targetId),
            eq(reports.reason, body.reason),
            eq(reports.status, "open"),
          ),
        );
      if (repeated) return repeated;
      await tx.rateLimits.spend("reports", viewer.id);
      return found(
        await tx.db
          .insert(reports)
          .values({ ...body, reporterId: viewer.id, createdAt: nowIso(tx) })
          .returning(),
      );
    }),

  async listReports(context, { query }) {
    const statuses = query.status ? [query.status] : reportStatuses;
    const lists = await Promise.all(statuses.map((status) => listedReports(context, status)));
    return { items: lists.flat() };
  },

  async resolveReport(context, { id }) {
    found(
      await context.db
        .update(reports)
        .set({ status: "resolved" })
        .where(eq(reports.id, id))
        .returning({ id: reports.id }),
    );
  },
};
