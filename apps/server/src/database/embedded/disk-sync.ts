import fs from "node:fs";
import path from "node:path";

export function syncDescriptor(descriptor: number): void {
  // Windows can't sync a folder, and doesn't need to.
  if (process.platform === "win32" && fs.fstatSync(descriptor).isDirectory()) return;
  fs.fsyncSync(descriptor);
}

export function syncPath(fileOrFolder: string): void {
  const descriptor = fs.openSync(fileOrFolder, fs.statSync(fileOrFolder).isFile() ? "r+" : "r");
  syncDescriptor(descriptor);
  fs.closeSync(descriptor);
}

export function syncTree(folder: string): void {
  for (const name of ["", ...fs.readdirSync(folder, { recursive: true, encoding: "utf8" })]) {
    syncPath(path.join(folder, name));
  }
}
