import { randomUUID } from "node:crypto";

import { openChatSocket } from "@tabletop/api-client";
import { expect, onTestFinished, test } from "vitest";

import { outcome, wholeHistory } from "../testing/checks";
import { eventually } from "../testing/eventually";
import { relayTo } from "../testing/relay";
import { serverForTests } from "../testing/test-server";

const server = serverForTests();

/** The app's own socket client, on a network that the test controls. */
async function phoneInParty() {
  const { gm, conversationId } = await server.formParty();
  const network = await relayTo(server.url);
  const socket = openChatSocket(network.url, gm.token);
  onTestFinished(socket.close);
  const connected = (state) => eventually(() => expect(socket.connected).toBe(state), 30_000);
  await connected(true);
  const input = { conversationId, clientId: randomUUID(), body: "Hello" };
  const stored = () => wholeHistory(gm, conversationId);
  return { gm, network, socket, connected, input, stored };
}

test("a send while offline fails at once and is not sent later by itself", async () => {
  const { network, socket, connected, input, stored } = await phoneInParty();
  network.cut();
  await connected(false);

  expect(await outcome(socket.send(input))).toBe("unreachable");
  network.restore();
  await connected(true);

  const later = await socket.send({ ...input, clientId: randomUUID() });
  expect(await stored()).toEqual([later]);
});

test("when the network dies under a connected socket, the send times out and its retry is stored once", async () => {
  const { network, socket, connected, input, stored } = await phoneInParty();
  network.hang();
  network.restore();

  expect(await outcome(socket.send(input))).toBe("unreachable");
  await connected(true);

  const message = await socket.send(input);
  expect(await stored()).toEqual([message]);
});

test("a refusal keeps its reason, and the end of the login is reported", async () => {
  const { gm, socket, input } = await phoneInParty();
  await expect(socket.send({ ...input, body: " " })).rejects.toMatchObject({
    code: "invalid",
    isTemporary: false,
  });

  const refused = new Promise((resolve) => socket.on("refused", resolve));
  await gm.api.logOut();

  await refused;
  expect(socket.connected).toBe(false);
});
