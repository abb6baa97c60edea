import { type ChatSocket, openChatSocket } from "@tabletop/api-client";

import { serverUrl } from "./server-url";

type Transport = { fetch: typeof fetch; openSocket: (token: string) => ChatSocket };

/** The app's only two ways to the network. Tests put the stand-ins here. */
export const transport: Transport = {
  fetch: (address, init) => fetch(address, init),
  openSocket: (token) => openChatSocket(serverUrl(), token),
};
