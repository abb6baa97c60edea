import { randomUUID } from "node:crypto";

import { afterAll, beforeAll } from "vitest";

import { listingInput, password } from "./community";
import { mailedTokens } from "./mailbox";
import { signUpModerator } from "./moderator";
import { pngBlob } from "./pictures";
import { sheetLink, startSheetSite } from "./sheet-site";
import { startServer } from "./test-server";

export const roles = [
  "nobody",
  "unverified",
  "stranger",
  "applicant",
  "member",
  "former",
  "gm",
  "moderator",
];

/** Things to act on, each made when it is first asked for. The member owns all but the listing. */
function things(server, { gm, applicant, member, former, moderator, bystander }) {
  const made = new Map();
  const lazily = (make) => () => made.get(make) ?? made.set(make, make()).get(make);
  const accept = async (player, listing) => gm.api.acceptApplication(await player.applyTo(listing));

  const party = lazily(async () => {
    const listing = await gm.post();
    const seat = await accept(member, listing);
    await gm.api.removePlayer(await accept(former, listing));
    return { listing, seat, pending: await applicant.applyTo(listing) };
  });
  const conversation = async () => ({ id: (await party()).seat.conversationId });
  const frameId = async () => (await gm.api.listFrames()).items[0].id;
  return {
    bystander,
    conversation,
    frameId,
    listing: async () => (await party()).listing,
    pending: async () => (await party()).pending,
    seat: async () => (await party()).seat,
    message: lazily(async () => {
      const { send, socket } = await member.connect();
      const { message } = await send((await conversation()).id, "For the party alone");
      socket.close();
      return message;
    }),
    character: lazily(() => member.api.createCharacter({ body: { name: "Ysolde" } })),
    report: () =>
      member.api.createReport({ body: { targetType: "user", targetId: gm.id, reason: "Rude" } }),
    award: async () =>
      moderator.api.awardFrame({ body: { userId: member.id, frameId: await frameId() } }),
    mailedToken: (page) => mailedToken(server, page),
  };
}

async function mailedToken(server, page) {
  const { id, email } = await server.signUp({ verified: false });
  if (page === "reset-password") await server.visitor.forgotPassword({ body: { email } });
  return (await mailedTokens(server.storage.DATA_DIR, id, page))[0];
}

const character = { name: "Ysolde", classes: [{ name: "Bard", level: 3 }], stats: { str: 9 } };
const on = (thing, body) => async (scene) => ({ id: (await scene[thing]()).id, body });
const given = (body) => () => ({ body });

/** A well-formed call of each route that takes anything. */
// oxfmt-ignore
const sampleCalls = {
  signUp: () => ({ body: { email: `${randomUUID()}@example.com`, password, displayName: "Wren", timezone: "UTC" } }),
  logIn: ({ bystander }) => ({ body: { email: bystander.email, password } }),
  verifyEmail: async (scene) => ({ body: { token: await scene.mailedToken("verify") } }),
  forgotPassword: given({ email: "nobody@example.com" }),
  resetPassword: async (scene) => ({ body: { token: await scene.mailedToken("reset-password"), password } }),
  updateMe: given({ bio: "Forever GM" }),
  setAvatar: async () => ({ body: await pngBlob() }),
  getProfile: ({ bystander }) => ({ id: bystander.id }),
  blockUser: ({ bystander }) => ({ id: bystander.id }),
  unblockUser: ({ bystander }) => ({ id: bystander.id }),
  getListing: on("listing"),
  createListing: given(listingInput),
  updateListing: on("listing", { title: "Under new management" }),
  deleteListing: on("listing"),
  apply: on("listing", { message: "May I?" }),
  listApplications: on("listing"),
  acceptApplication: on("pending"),
  declineApplication: on("pending"),
  withdrawApplication: on("pending"),
  removePlayer: on("seat"),
  getConversation: on("conversation"),
  openDirect: ({ bystander }) => ({ body: { userId: bystander.id } }),
  getHistory: on("conversation"),
  markRead: on("conversation", { seq: 1 }),
  createCharacter: given(character),
  updateCharacter: on("character", character),
  deleteCharacter: on("character"),
  syncCharacter: given({ url: sheetLink(12345) }),
  createReport: async (scene) => ({ body: { targetType: "message", targetId: (await scene.message()).id, reason: "Rude" } }),
  resolveReport: on("report"),
  resetProfile: ({ bystander }) => ({ id: bystander.id }),
  hideListing: on("listing"),
  unhideListing: on("listing"),
  hideMessage: on("message"),
  unhideMessage: on("message"),
  awardFrame: async (scene) => ({ body: { userId: scene.bystander.id, frameId: await scene.frameId() } }),
  revokeFrame: on("award"),
};

/** A server with one person in each role. Its sheet site is a stand-in that has no characters. */
export function stageForTests(settings = {}) {
  const stage = {};
  let sheetSite;

  beforeAll(async () => {
    sheetSite = await startSheetSite();
    const server = await startServer({ SHEET_SITE_URL: sheetSite.url, ...settings });
    const people = { nobody: server.as({}), moderator: await signUpModerator(server) };
    for (const role of roles.filter((role) => !people[role]))
      people[role] = await server.signUp({ verified: role !== "unverified" });

    Object.assign(stage, {
      server,
      people,
      /** Fresh things, untouched by earlier calls. */
      newScene: (bystander) => things(server, { ...people, bystander }),
      sampleCall: async (name, scene) => (await sampleCalls[name]?.(scene)) ?? {},
    });
  });
  afterAll(async () => {
    await stage.server.close();
    await sheetSite.close();
  });
  return stage;
}
