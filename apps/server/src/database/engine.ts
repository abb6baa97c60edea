import type pg from "pg";

export type Engine = { pool: pg.Pool; close: () => Promise<void> };
