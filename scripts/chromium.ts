import { existsSync } from "node:fs";

import { chromium } from "@playwright/test";
import which from "which";

/** CHROMIUM_PATH, else the system's Chromium, else the one that Playwright installed. */
export function findChromium(): string | undefined {
  const onPath = ["chromium", "chromium-browser", "google-chrome"].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()]
    .filter((file) => typeof file === "string")
    .find((file) => existsSync(file));
}
