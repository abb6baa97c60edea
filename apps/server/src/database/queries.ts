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

export type Preparable<Prepared> = { prepare: (name: string) => Prepared };

let queriesPrepared = 0;

/** Turns a query into SQL once for each handle, for paths where that would cost more than running it. */
export function preparedOnce<Prepared>(
  build: (db: Db) => Preparable<Prepared>,
): (db: Db) => Prepared {
  const name = `prepared_${queriesPrepared++}`;
  const built = new WeakMap<Db, Prepared>();
  return (db) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}
