import { existsSync } from "node:fs";
import { createRequire } from "node:module";

import type * as LanNetwork from "lan-network";

import { buildFolder, commandIn, mobileFolder, run } from "./project";

// The package can only be required.
const { lanNetwork } = createRequire(import.meta.url)("lan-network") as typeof LanNetwork;

if (existsSync(".env")) process.loadEnvFile();

// Chosen as Expo chooses its own, so that the two agree.
const { address } = await lanNetwork();
const serverUrl = `http://${address}:${process.env.PORT || 3000}`;

// Either one ending stops the other. Expo keeps the keyboard, for its own shortcuts.
const stop = new AbortController();
const together = { cancelSignal: stop.signal, reject: false };
const { exitCode } = await Promise.race([
  run({
    ...together,
    stdio: ["ignore", "inherit", "inherit"],
    env: { HOST: "0.0.0.0", PUBLIC_URL: serverUrl },
  })`node ${commandIn(buildFolder)} serve`,
  run({ ...together, cwd: mobileFolder, env: { EXPO_PUBLIC_SERVER_URL: serverUrl } })`expo start`,
]);
stop.abort();
process.exitCode = exitCode;
