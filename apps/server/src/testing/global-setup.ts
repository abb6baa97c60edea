import { randomUUID } from "node:crypto";
import { mkdtempSync, symlinkSync, writeFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { bundleServer } from "../../../../scripts/bundle-server";
import { root } from "../../../../scripts/project";
import { openDatabase } from "../database/database";
import { runSql } from "./run-sql";

async function dropDatabases(prefix) {
  const url = process.env.TEST_DATABASE_URL;
  if (!url) return;
  const made = await runSql(url, `select datname from pg_database where datname ^@ '${prefix}'`);
  await Promise.all(made.map(({ datname }) => runSql(url, `drop database ${datname} (force)`)));
}

/** Creating an embedded database takes seconds, so it is done once and each server gets a copy.
 * The command is bundled once too, for the tests that start and kill real processes. */
export default async function setup(project) {
  const scratch = mkdtempSync(path.join(tmpdir(), "tabletop-tests-"));
  const template = path.join(scratch, "template");
  symlinkSync(path.join(root, "node_modules"), path.join(scratch, "node_modules"), "junction");
  writeFileSync(path.join(scratch, "package.json"), JSON.stringify({ type: "module" }));
  const [command] = await Promise.all([
    bundleServer(path.join(scratch, "dist")),
    openDatabase({ DATA_DIR: template }).then((engine) => engine.close()),
  ]);
  project.provide("folders", { scratch, template, command });
  const databasePrefix = `test_${randomUUID().slice(0, 8)}_`;
  project.provide("databasePrefix", databasePrefix);
  return async () => {
    await rm(scratch, { recursive: true, force: true });
    await dropDatabases(databasePrefix);
  };
}
