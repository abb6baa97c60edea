import { randomUUID } from "node:crypto";

import { createApi } from "@tabletop/api-client";

import { mailedTokens } from "./mailbox";
import { connectSocket } from "./test-socket";

export const password = "correct horse battery";

/** Friday 19:00 in New York, two days after the test clock starts. */
export const listingInput = {
  title: "The Sunken Observatory",
  system: "D&D 5e",
  platform: "Foundry VTT",
  tones: ["horror"],
  seatsTotal: 4,
  firstSessionAt: "2027-01-09T00:00:00.000Z",
  gmTimezone: "America/New_York",
  recurrence: "weekly",
  durationMin: 180,
  description: "Something is still watching the stars.",
};

/** People who use a running server as the app does: through its routes, socket and mail. */
export function community(url, dataDir) {
  const apiFor = (token) => createApi({ serverUrl: url, getToken: () => token });
  const visitor = apiFor(null);

  function person({ token, user }) {
    const api = apiFor(token);
    return {
      id: user.id,
      email: user.email,
      token,
      api,
      connect: () => connectSocket(url, token),
      post: (changes = {}) => api.createListing({ body: { ...listingInput, ...changes } }),
      applyTo: (listing, message = "May I join?") =>
        api.apply({ id: listing.id, body: { message } }),
      botConversation: async () => (await api.listConversations()).items[0],
    };
  }

  async function signUp({ verified = true, ...account } = {}) {
    const body = {
      email: `${randomUUID()}@example.com`,
      password,
      displayName: "Wren",
      timezone: "Europe/Berlin",
      ...account,
    };
    const login = await visitor.signUp({ body });
    if (verified) {
      const [token] = await mailedTokens(dataDir, login.user.id, "verify");
      await visitor.verifyEmail({ body: { token } });
    }
    return person(login);
  }

  return {
    visitor,
    signUp,
    /** The same login, talking to this server. */
    as: ({ token, id, email }) => person({ token, user: { id, email } }),
    /** The same person on another device. */
    logIn: async ({ email }) => person(await visitor.logIn({ body: { email, password } })),
    /** A GM, a listing and accepted players. */
    async formParty(playerCount = 1, listingChanges = {}) {
      const gm = await signUp({ displayName: "Marta", timezone: "America/New_York" });
      const listing = await gm.post(listingChanges);
      const players = await Promise.all(Array.from({ length: playerCount }, () => signUp()));
      const applications = [];
      for (const player of players) {
        applications.push(
          await gm.api.acceptApplication({ id: (await player.applyTo(listing)).id }),
        );
      }
      return { gm, listing, players, applications, conversationId: applications[0].conversationId };
    },
  };
}
