import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync } from "node:fs";
import path from "node:path";

import { inject } from "vitest";

import { runSql } from "./run-sql";

/** When set, the server's tests run on this PostgreSQL instead of the embedded engine. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export function scratchFolder() {
  return mkdtempSync(path.join(inject("folders").scratch, "data-"));
}

export function embeddedStorage() {
  const DATA_DIR = scratchFolder();
  cpSync(inject("folders").template, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

export async function postgresStorage(options = "") {
  const name = inject("databasePrefix") + randomUUID().replaceAll("-", "");
  await runSql(postgresUrl, `create database ${name} ${options}`);
  return { DATA_DIR: scratchFolder(), DATABASE_URL: new URL(name, postgresUrl).href };
}

/** Settings for an empty installation on the engine under test. */
export async function freshStorage() {
  return postgresUrl ? postgresStorage() : embeddedStorage();
}
