// npm runs this when it packs the project or installs it from git, and can't link the workspace
// itself. Plain JavaScript, because nothing may be installed yet.
import { execSync } from "node:child_process";
import path from "node:path";

// pnpm runs it after every install, where building would only slow `test` and `start` down.
const afterPnpmInstall =
  path.basename(process.env.npm_execpath ?? "").includes("pnpm") &&
  process.env.npm_command !== "pack";

if (!afterPnpmInstall) {
  // The outer install's choices would make the inner one global, or leave out the build's tools.
  const inherited = Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_config_(global|location|prefix|omit|production|dry_run|json)|npm_command|NODE_ENV)$/i.test(
        name,
      ),
  );
  // To stderr: `npm pack` prints the tarball's name on stdout, and scripts read it.
  execSync("npx --yes pnpm@10 install --frozen-lockfile && npx --yes pnpm@10 build", {
    stdio: ["ignore", process.stderr, process.stderr],
    env: { ...Object.fromEntries(inherited), CI: "true" },
  });
}
