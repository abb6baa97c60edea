import { once } from "node:events";
import { connect, createServer } from "node:net";

import { onTestFinished } from "vitest";

/** A stretch of network in front of a service, which a test can break. `url` leads through it. */
export async function relayTo(serviceUrl, defaultPort) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port || defaultPort) };
  const open = new Set();
  let state = "up";

  function watch(socket) {
    open.add(socket.on("error", () => {}).on("close", () => open.delete(socket)));
    return socket;
  }

  const relay = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    watch(near);
    if (state === "cut") near.destroy();
    if (state !== "up") return;
    const far = watch(connect({ ...service, noDelay: true }));
    far.on("error", () => near.destroy());
    near
      .on("close", () => far.destroy())
      .pipe(far)
      .pipe(near);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    state = "cut";
    for (const socket of open) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });

  return {
    url: url.href,
    connections: () => open.size,
    cut,
    /** Nothing passes and nothing is closed. Connections caught in it stay silent for good. */
    hang() {
      state = "hanging";
      for (const socket of open) socket.unpipe().pause();
    },
    restore: () => (state = "up"),
  };
}
