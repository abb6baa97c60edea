import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import {
  formatRates,
  formatReport,
  parseQuestions,
  scoreQuestions,
} from "../packages/helper-bot/src/scoring";

const usage = `Usage: pnpm bot:score FILE [--summary]
FILE has one {"text": "...", "topic": "..."} on each line. --summary prints the rates alone.`;

function run(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { summary: { type: "boolean" }, help: { type: "boolean", short: "h" } },
  });
  if (values.help) return usage;
  const [file, ...extra] = positionals;
  if (file === undefined || extra.length > 0) throw new Error(`name one file.\n${usage}`);
  // pnpm runs scripts in the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? ".", file);
  const score = scoreQuestions(parseQuestions(readFileSync(path, "utf8")));
  return values.summary ? formatRates(score) : formatReport(score);
}

try {
  console.log(run());
} catch (error) {
  console.error(`Cannot score: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
