import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { simpleParser, type ParsedMail } from "mailparser";

import { eventually } from "./eventually";

/** The mail that a server without SMTP wrote for this user, oldest first. */
export async function mailFor(dataDir: string, userId: string): Promise<ParsedMail[]> {
  const folder = path.join(dataDir, "mail");
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  const theirs = names.filter((name) => name.includes(userId) && name.endsWith(".eml"));
  return Promise.all(theirs.map((name) => simpleParser(readFileSync(path.join(folder, name)))));
}

/** Waits for at least `count` links to the page (`verify` or `reset-password`), and gives their tokens. */
export function mailedTokens(
  dataDir: string,
  userId: string,
  page: string,
  count = 1,
): Promise<string[]> {
  const link = new RegExp(`/app/${page}\\?token=([\\w-]+)`);
  return eventually(async () => {
    const tokens = (await mailFor(dataDir, userId)).flatMap(
      ({ text = "" }) => link.exec(text)?.[1] ?? [],
    );
    if (tokens.length < count)
      throw new Error(`Only ${tokens.length} of ${count} ${page} mails came`);
    return tokens;
  });
}
