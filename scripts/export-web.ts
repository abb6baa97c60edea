import { cp, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { filesBelow } from "./fingerprint";
import { mobileFolder, run } from "./project";

/** Writes the app's web build into `folder`, with a gzipped twin of each script for the server to send. */
export async function exportWeb(folder: string): Promise<void> {
  const exported = path.join(mobileFolder, ".expo/web-export");
  // The web build always talks to the server that serves it, whatever address a phone is given.
  const env = { WEB_BASE_PATH: "/app", EXPO_PUBLIC_SERVER_URL: "", EXPO_NO_DOTENV: "1" };
  await run({ cwd: mobileFolder, env })`expo export --platform web --output-dir ${exported}`;

  await rm(folder, { recursive: true, force: true });
  await cp(exported, folder, { recursive: true });
  for (const script of filesBelow(folder).filter((file) => file.endsWith(".js"))) {
    await writeFile(`${script}.gz`, gzipSync(await readFile(script), { level: 9 }));
  }
}
