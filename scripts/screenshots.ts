import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

import { chromium, expect, type Page } from "@playwright/test";
import { execa } from "execa";
import sharp from "sharp";

import { demoEmail, demoPassword } from "../apps/server/src/demo/actors";
import story from "../apps/server/src/demo/data/story.json";
import { findChromium } from "./chromium";
import { buildFolder, commandIn, root } from "./project";

const outputFolder = path.join(root, "docs/screenshots");
/** Badges and pictures fade in. */
const SETTLE_MS = 1000;

async function save(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true, effort: 10 })
    .toFile(path.join(outputFolder, `${name}.png`));
}

async function openChat(page: Page, url: string, title: RegExp): Promise<void> {
  await page.goto(`${url}messages`);
  await page.getByRole("main").getByRole("button", { name: title }).click();
  await page.getByRole("log").waitFor();
}

async function photograph(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.getByRole("textbox", { name: "E-mail" }).fill(demoEmail(story.logins.Player));
  await page.getByRole("textbox", { name: "Password" }).fill(demoPassword);
  await page.getByRole("button", { name: "Log in" }).click();
  await page.getByRole("article").first().waitFor();
  await save(page, "feed");

  await openChat(page, url, /^The Sunken Observatory/);
  await expect(page.getByRole("log")).toContainText("The map is up");
  await save(page, "party-chat");

  await openChat(page, url, /^Helper Bot/);
  await page.getByRole("textbox", { name: "Message" }).fill("any mothership games with a seat?");
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(page.getByRole("log").getByRole("article").last()).toBeInViewport({ ratio: 1 });
  await page.getByRole("textbox", { name: "Message" }).blur();
  await save(page, "helper-bot");
}

const scratch = mkdtempSync(path.join(tmpdir(), "tabletop-screenshots-"));
const browser = await chromium.launch({ executablePath: findChromium() });
const server = execa({
  cwd: scratch,
  env: { PORT: "0", DATA_DIR: path.join(scratch, "data") },
  stderr: "inherit",
  reject: false,
})`node ${commandIn(buildFolder)} demo`;

async function appAddress(): Promise<string> {
  for await (const line of createInterface(server.stdout)) {
    const address = /running at (\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error("The demo ended before it was ready");
}

try {
  mkdirSync(outputFolder, { recursive: true });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    timezoneId: "Europe/Berlin",
    reducedMotion: "reduce",
  });
  await photograph(page, await appAddress());
  console.log(`Saved the screenshots in ${outputFolder}`);
} finally {
  await browser.close();
  server.kill();
  await server;
  rmSync(scratch, { recursive: true, force: true });
}
