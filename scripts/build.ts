import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { bundleServer } from "./bundle-server";
import { exportWeb } from "./export-web";
import { fingerprint } from "./fingerprint";
import { buildFolder, root } from "./project";

const sharedSources = ["pnpm-lock.yaml", "scripts", "packages/domain"];

async function buildIfStale(
  part: string,
  sources: string[],
  build: () => Promise<unknown>,
): Promise<void> {
  const stamp = path.join(buildFolder, `.${part}-sources`);
  const current = fingerprint(
    [...sharedSources, ...sources].map((source) => path.join(root, source)),
  );
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === current) return;
  console.log(`Building the ${part}…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, current);
}

await buildIfStale("server", ["apps/server", "packages/helper-bot"], () =>
  bundleServer(buildFolder),
);
await buildIfStale("app", ["apps/mobile", "packages/api-client"], () =>
  exportWeb(path.join(buildFolder, "web")),
);
