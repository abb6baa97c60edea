// Node 20 can't start a thread from TypeScript. The build puts the compiled thread in this file's place.
import { tsImport } from "tsx/esm/api";

await tsImport("./thread.ts", import.meta.url);
