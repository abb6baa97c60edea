import { existsSync } from "node:fs";

import { program } from "commander";

import { OperatorError } from "../operator-error";
import { buildServer } from "../server";
import { readSettings } from "../settings";
import { serve } from "./serve";

if (existsSync(".env")) process.loadEnvFile();

program
  .name("tabletop-group-finder")
  .description(
    "The Tabletop Group Finder's server. Settings come from the environment or from .env.",
  );

program
  .command("serve")
  .description("serve the API, the chat and the web app")
  .action(async () => serve(await buildServer(readSettings(process.env))));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
