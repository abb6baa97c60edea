import { Command } from "commander";

import { openDatabase, toDb } from "../database/database";
import { setRole } from "../features/moderation/moderator-role";
import { readSettings } from "../settings";

async function giveRole(email: string, role: "moderator" | "user"): Promise<void> {
  const engine = await openDatabase(readSettings(process.env));
  await setRole(toDb(engine.pool), email, role).finally(engine.close);
  console.log(`${email} is ${role === "moderator" ? "now" : "no longer"} a moderator.`);
}

export const moderatorCommand = new Command("moderator").description(
  "add or remove a moderator (on the embedded database, stop the server first)",
);

moderatorCommand
  .command("add <email>")
  .description("make a verified account a moderator")
  .action((email: string) => giveRole(email, "moderator"));

moderatorCommand
  .command("remove <email>")
  .description("make a moderator an ordinary user")
  .action((email: string) => giveRole(email, "user"));
