import { fileURLToPath } from "node:url";

/** The build lays these folders out beside `dist/bin` as they lie beside `src` here. */
export function bundledFolder(name: "migrations" | "frames" | "web"): string {
  return fileURLToPath(new URL(`../${name}`, import.meta.url));
}
