import { ApiError } from "@tabletop/domain";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Db } from "./database";

/** A correlated subquery as a selected field. Drizzle would drop the table names from a bare one. */
export function subquery<Value>(query: SQL): SQL<Value> {
  return sql<Value>`(${query})`;
}

/** Unlike `inArray`, one query text however many ids there are, and so one prepared statement. */
export function isAnyOf(column: SQLWrapper, ids: string[] | SQLWrapper): SQL {
  return sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids})`;
}

/** The first row, or `not_found`. */
export function found<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError("not_found");
  return row;
}

/** Builds a prepared query once for each handle, for paths where building it would cost more than running it. */
export function preparedOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
