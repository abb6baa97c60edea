import { findChromium } from "./chromium";
import { mobileFolder, run } from "./project";

const suites = [
  await run({ reject: false })`vitest run`,
  await run({ reject: false, cwd: mobileFolder })`jest`,
];

if (findChromium()) {
  await run`tsx scripts/build.ts`;
  suites.push(await run({ reject: false })`playwright test`);
} else {
  console.warn(
    "\nThe browser tests were skipped: no Chromium was found. Install it (`apt install chromium`, " +
      "or `npx playwright install chromium`) or set CHROMIUM_PATH, and run this again.",
  );
}

for (const { command } of suites.filter(({ failed }) => failed)) {
  console.error(`Failed: ${command}`);
  process.exitCode = 1;
}
