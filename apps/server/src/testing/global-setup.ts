import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { openDatabase } from "../database/database";

/** Creating an embedded database takes seconds, so it is done once and each server gets a copy. */
export default async function setup(project) {
  const scratch = mkdtempSync(path.join(tmpdir(), "tabletop-tests-"));
  const template = path.join(scratch, "template");
  await (await openDatabase({ DATA_DIR: template })).close();
  project.provide("folders", { scratch, template });
  return () => rmSync(scratch, { recursive: true, force: true });
}
