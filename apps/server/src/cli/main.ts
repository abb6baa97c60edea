import { existsSync } from "node:fs";

import { program } from "commander";

import { OperatorError } from "../operator-error";
import { buildServer } from "../server";
import { readSettings } from "../settings";
import { copyToPostgres } from "./copy-to-postgres";
import { demo } from "./demo";
import { moderatorCommand } from "./moderator";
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

program
  .command("demo")
  .description("serve a sample community on this machine only, from a data folder of its own")
  .action(demo);

program.addCommand(moderatorCommand);

program
  .command("copy-to-postgres")
  .description(
    "copy the embedded database in DATA_DIR to the empty PostgreSQL at DATABASE_URL; stop the server first",
  )
  .action(async () => console.log(await copyToPostgres(readSettings(process.env))));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
