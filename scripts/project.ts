import path from "node:path";
import { fileURLToPath } from "node:url";

import { execa } from "execa";

export const root = fileURLToPath(new URL("..", import.meta.url));
export const mobileFolder = path.join(root, "apps/mobile");
export const buildFolder = path.resolve(root, process.env.BUILD_DIR ?? "dist");

export function commandIn(folder: string): string {
  return path.join(folder, "bin/tabletop-group-finder.js");
}

// Expo's tools would otherwise go online.
Object.assign(process.env, { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" });

/** Runs a tool from the workspace, showing its output. */
export const run = execa({
  cwd: root,
  preferLocal: true,
  stdio: "inherit",
});
