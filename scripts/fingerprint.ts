import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

/** The file itself, or a folder's files without installed or hidden ones. */
export function filesBelow(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => name !== "node_modules" && !name.startsWith("."))
    .sort()
    .flatMap((name) => filesBelow(path.join(entry, name)));
}

/** Changes whenever a file below these paths does, tests aside. */
export function fingerprint(entries: string[]): string {
  const hash = createHash("sha256");
  for (const file of entries.flatMap(filesBelow).filter((name) => !/\.test\.tsx?$/.test(name))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}
