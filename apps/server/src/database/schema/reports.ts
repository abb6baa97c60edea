import { reportStatuses, reportTargets } from "@tabletop/domain";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, randomId } from "./columns";
import { userReference } from "./users";

export const reports = pgTable(
  "reports",
  {
    id: randomId(),
    reporterId: userReference(),
    targetType: text({ enum: reportTargets }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    status: text({ enum: reportStatuses }).notNull().default("open"),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.status, table.createdAt),
    index().on(table.reporterId),
    index().on(table.targetId),
  ],
);
