import { fork } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { createInterface } from "node:readline";

import { buildFolder, commandIn } from "../../scripts/project";

const shiftedClock = new URL("./shifted-clock.js", import.meta.url).href;

/** The built command, running on a free port with its clock set to `time`. */
export async function startServerProcess(settings, time) {
  let shiftMs = Date.parse(time) - Date.now();
  const child = fork(commandIn(buildFolder), ["serve"], {
    // Away from the checkout, so that a developer's own .env is not read.
    cwd: tmpdir(),
    env: { PORT: "0", RATE_LIMITS: "off", CLOCK_SHIFT_MS: String(shiftMs), ...settings },
    execArgv: ["--import", shiftedClock],
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = /running at (\S+)\/app\//.exec(line)?.[1];
      if (address) resolve(address);
      if (line.startsWith('{"level"')) console.error(line);
    });
    void exited.then(() => reject(new Error("The server ended before it was ready")));
  });

  return {
    url,
    now: () => Date.now() + shiftMs,
    async setTime(newTime) {
      shiftMs = new Date(newTime).getTime() - Date.now();
      child.send(shiftMs);
      await once(child, "message");
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
