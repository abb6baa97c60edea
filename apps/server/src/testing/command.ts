import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { inject, onTestFinished } from "vitest";

import { community } from "./community";
import { eventually } from "./eventually";

/** The built command as a real process, which sees no settings but these. It ends with the test. */
export function startCommand(args, settings) {
  const { command, scratch } = inject("folders");
  const child = spawn(process.execPath, [command, ...args], { cwd: scratch, env: settings });
  const run = { child, output: "", exited: once(child, "close").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => (run.output += text));
  run.stop = (signal) => {
    child.kill(signal);
    return run.exited;
  };
  onTestFinished(() => run.stop("SIGKILL"));
  return run;
}

export async function runCommand(args, settings) {
  const run = startCommand(args, settings);
  return { code: await run.exited, output: run.output };
}

/** `serve` as a real process, on the real clock, once it says that it is running. */
export async function serveProcess(settings) {
  const run = startCommand(["serve"], { PORT: "0", RATE_LIMITS: "off", ...settings });
  const address = () => /running at (\S+)\/app\//.exec(run.output)?.[1];
  await eventually(() => {
    if (!address() && run.child.exitCode === null) throw new Error(`Not running: ${run.output}`);
  }, 90_000);
  if (!address()) throw new Error(`The server exited: ${run.output}`);
  const url = settings.PUBLIC_URL ? `http://127.0.0.1:${settings.PORT}` : address();
  return Object.assign(run, community(url, settings.DATA_DIR), { url });
}

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return String(port);
}

/** For listings posted to a server on the real clock. */
export function nextWeek() {
  return { firstSessionAt: new Date(Date.now() + 7 * 86_400_000).toISOString() };
}
