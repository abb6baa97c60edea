import { once } from "node:events";
import { connect } from "node:net";

import { expect, test } from "vitest";

import { times, wholeHistory } from "../testing/checks";
import { freePort, nextWeek, serveProcess } from "../testing/command";
import { eventually } from "../testing/eventually";
import { relayTo } from "../testing/relay";
import { smtpInbox, smtpSettings } from "../testing/smtp-inbox";
import { freshStorage } from "../testing/storage";
import { connectSocket } from "../testing/test-socket";

// A server that misses its deadline exits with 1, so the exit code is the check on time.

async function openRequest(server, text) {
  const socket = connect(new URL(server.url).port, "127.0.0.1").on("error", () => {});
  await once(socket, "connect");
  socket.write(text);
  return socket.setEncoding("utf8");
}

test("SIGTERM answers the requests under way and keeps every acknowledged message", async () => {
  const settings = { ...(await freshStorage()), PORT: await freePort() };
  const server = await serveProcess(settings);
  const { gm, conversationId } = await server.formParty(1, nextWeek());
  const sender = await gm.connect();
  const body = JSON.stringify({ email: gm.email });
  const upload = await openRequest(
    server,
    `POST /auth/forgot-password HTTP/1.1\r\nHost: x\r\nExpect: 100-continue\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(upload, "data");
  const sends = times(100, (n) => sender.send(conversationId, `${n}`));
  await sends[0];

  const [exit, dropped] = [server.stop("SIGTERM"), once(sender.socket, "disconnect")];
  const acks = (await Promise.allSettled(sends)).flatMap(({ value }) => value?.message ?? []);
  // Any other reason would stop the app from reconnecting by itself.
  expect((await dropped)[0]).toBe("transport close");
  upload.write(body);

  expect((await once(upload, "data"))[0]).toMatch(/^HTTP\/1.1 204/);
  expect(await exit).toBe(0);
  expect(server.output).not.toContain('"level"');
  await serveProcess(settings);
  expect((await wholeHistory(gm, conversationId)).slice(0, acks.length)).toEqual(acks);
});

test("SIGTERM is not held up by a silent phone, idle connections or a hanging SMTP server", async () => {
  const smtp = await relayTo((await smtpInbox()).url);
  smtp.hang();
  const server = await serveProcess({
    ...(await freshStorage()),
    ...smtpSettings(smtp.url),
    PORT: await freePort(),
  });
  const person = await server.signUp({ verified: false });
  await eventually(() => expect(smtp.connections()).toBe(1));
  const network = await relayTo(server.url);
  await connectSocket(network.url, person.token);
  network.hang();
  await once(await openRequest(server, "GET /health HTTP/1.1\r\nHost: x\r\n\r\n"), "data");
  await openRequest(server, "GET /health HTTP/1.1\r\nHo");

  expect(await server.stop("SIGTERM")).toBe(0);
});
