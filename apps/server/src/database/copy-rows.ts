import type pg from "pg";

import { OperatorError } from "../operator-error";

export type RowCounts = Map<string, number>;

const rowsAtOnce = 1_000;

/** The quoted names of the tables, each after those that it refers to. */
async function tablesInOrder(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(`
    with recursive placed as (
      select oid, 0 as depth from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union
      select conrelid, depth + 1 from placed join pg_constraint on confrelid = placed.oid
      where conrelid <> confrelid and depth < 100
    )
    select oid::regclass::text as name from placed group by oid order by max(depth), name`);
  return rows.map(({ name }) => name);
}

export async function countRows(client: pg.ClientBase): Promise<RowCounts> {
  const counts: RowCounts = new Map();
  for (const table of await tablesInOrder(client)) {
    const { rows } = await client.query<{ count: string }>(`select count(*) from ${table}`);
    counts.set(table, Number(rows[0]?.count));
  }
  return counts;
}

/** Rows travel in PostgreSQL's own text form, so no value is changed by passing through JavaScript. */
async function copyTable(from: pg.ClientBase, to: pg.ClientBase, table: string): Promise<void> {
  await from.query(`declare copied cursor for select whole::text as row from ${table} whole`);
  for (;;) {
    const { rows } = await from.query<{ row: string }>(`fetch ${rowsAtOnce} from copied`);
    if (rows.length === 0) break;
    await to.query(`insert into ${table} select * from unnest($1::public.${table}[])`, [
      rows.map(({ row }) => row),
    ]);
  }
  await from.query("close copied");
}

async function copySequences(from: pg.ClientBase, to: pg.ClientBase): Promise<void> {
  const { rows } = await from.query<{ name: string; value: string }>(`
    select quote_ident(sequencename) as name, last_value as value
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  for (const { name, value } of rows) await to.query("select setval($1, $2)", [name, value]);
}

/** Copies between two databases of one schema. It commits only when every table's count agrees. */
export async function copyRows(from: pg.ClientBase, to: pg.ClientBase): Promise<RowCounts> {
  await from.query("begin read only");
  await to.query("begin");
  const expected = await countRows(from);
  for (const table of expected.keys()) await copyTable(from, to, table);
  await copySequences(from, to);

  const copied = await countRows(to);
  for (const [table, count] of expected) {
    if (copied.get(table) !== count)
      throw new OperatorError(`${table} has ${copied.get(table)} rows instead of ${count}`);
  }
  await to.query(`analyze ${[...expected.keys()].join()}`);
  await from.query("commit");
  await to.query("commit");
  return expected;
}
