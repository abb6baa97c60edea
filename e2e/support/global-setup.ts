import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { execa } from "execa";

import { community } from "../../apps/server/src/testing/community";
import { buildFolder, commandIn } from "../../scripts/project";
import { startServerProcess } from "./server-process";
import { moderatorEmail, startOfTests } from "./world";

/** Makes the installation that each test gets a copy of: empty, but for one moderator. */
export default async function setup() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), "tabletop-e2e-"));
  const server = await startServerProcess({ DATA_DIR }, startOfTests);
  await community(server.url, DATA_DIR).signUp({ email: moderatorEmail, displayName: "Morgan" });
  await server.stop();
  await execa({
    cwd: tmpdir(),
    env: { DATA_DIR, DATABASE_URL: "" },
  })`node ${commandIn(buildFolder)} moderator add ${moderatorEmail}`;

  process.env.E2E_TEMPLATE = DATA_DIR;
  return () => rmSync(DATA_DIR, { recursive: true, force: true });
}
