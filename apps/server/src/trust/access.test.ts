import { ApiError, routeAddress, routeNames } from "@tabletop/domain";
import { describe, expect, test } from "vitest";

import { outcome } from "../testing/checks";
import { roles, stageForTests } from "../testing/scene";

const stage = stageForTests();

const [ok, out, unv, no, gone] = ["ok", "unauthenticated", "unverified", "forbidden", "not_found"];
const [again, own] = ["already_applied", "own_listing"];

// oxfmt-ignore
const matrix = {
  //                    nobody unverified stranger applicant member former GM  moderator
  health:              [ok,  ok,   ok,   ok,    ok,    ok,   ok,   ok],
  signUp:              [ok,  ok,   ok,   ok,    ok,    ok,   ok,   ok],
  logIn:               [ok,  ok,   ok,   ok,    ok,    ok,   ok,   ok],
  verifyEmail:         [ok,  ok,   ok,   ok,    ok,    ok,   ok,   ok],
  forgotPassword:      [ok,  ok,   ok,   ok,    ok,    ok,   ok,   ok],
  resetPassword:       [ok,  ok,   ok,   ok,    ok,    ok,   ok,   ok],
  getStatus:           [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  resendVerification:  [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  logOut:              [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  updateMe:            [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  setAvatar:           [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  removeAvatar:        [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  requestDeletion:     [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  listMyApplications:  [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  listMyListings:      [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  listMyFrames:        [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  getProfile:          [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  blockUser:           [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  unblockUser:         [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  getFeed:             [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  getListing:          [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  createListing:       [out, unv,  ok,   ok,    ok,    ok,   ok,   ok],
  updateListing:       [out, unv,  no,   no,    no,    no,   ok,   no],
  deleteListing:       [out, unv,  no,   no,    no,    no,   ok,   no],
  apply:               [out, unv,  ok,   again, again, ok,   own,  ok],
  listApplications:    [out, unv,  no,   no,    no,    no,   ok,   no],
  acceptApplication:   [out, unv,  gone, no,    gone,  gone, ok,   gone],
  declineApplication:  [out, unv,  gone, no,    gone,  gone, ok,   gone],
  withdrawApplication: [out, unv,  gone, ok,    gone,  gone, no,   gone],
  removePlayer:        [out, unv,  gone, gone,  no,    gone, ok,   gone],
  listConversations:   [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  getConversation:     [out, gone, gone, gone,  ok,    gone, ok,   gone],
  openDirect:          [out, unv,  ok,   ok,    ok,    ok,   ok,   ok],
  getHistory:          [out, gone, gone, gone,  ok,    gone, ok,   gone],
  markRead:            [out, gone, gone, gone,  ok,    gone, ok,   gone],
  createCharacter:     [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  updateCharacter:     [out, gone, gone, gone,  ok,    gone, gone, gone],
  deleteCharacter:     [out, gone, gone, gone,  ok,    gone, gone, gone],
  syncCharacter:       [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  listFrames:          [out, ok,   ok,   ok,    ok,    ok,   ok,   ok],
  createReport:        [out, gone, gone, gone,  ok,    gone, ok,   gone],
  listReports:         [out, no,   no,   no,    no,    no,   no,   ok],
  resolveReport:       [out, no,   no,   no,    no,    no,   no,   ok],
  searchUsers:         [out, no,   no,   no,    no,    no,   no,   ok],
  resetProfile:        [out, no,   no,   no,    no,    no,   no,   ok],
  hideListing:         [out, no,   no,   no,    no,    no,   no,   ok],
  unhideListing:       [out, no,   no,   no,    no,    no,   no,   ok],
  hideMessage:         [out, no,   no,   no,    no,    no,   no,   ok],
  unhideMessage:       [out, no,   no,   no,    no,    no,   no,   ok],
  awardFrame:          [out, no,   no,   no,    no,    no,   no,   ok],
  revokeFrame:         [out, no,   no,   no,    no,    no,   no,   ok],
};

const socketMatrix = { "message:send": [out, unv, gone, gone, ok, gone, ok, gone] };

/** Served to anyone, outside the table of routes. */
const publicPaths = ["/", "/app", "/app/*", "/openapi.json", "/images/:id", "/frames/*"];

const byRole = (outcomes) => Object.fromEntries(roles.map((role, n) => [role, outcomes[n]]));

test("every route and every event that a socket listens for has a row", async () => {
  const { app, context } = stage.server;
  expect(Object.keys(matrix).sort()).toEqual(routeNames.toSorted());
  for (const url of publicPaths) expect(app.hasRoute({ method: "GET", url })).toBe(true);
  expect(app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g)).toHaveLength(
    routeNames.length + publicPaths.length,
  );

  const { socket } = await stage.people.gm.connect();
  const listenedFor = context.realtime.io.sockets.sockets.get(socket.id).eventNames();
  expect(listenedFor.filter((event) => !["error", "disconnect"].includes(event))).toEqual(
    Object.keys(socketMatrix),
  );
  socket.close();
});

test.each(Object.entries(matrix))("%s", async (name, expected) => {
  const { server, people, newScene, sampleCall } = stage;
  const bystander = await server.signUp({ verified: false });
  const outcomes = [];
  let scene = newScene(bystander);

  for (const role of roles) {
    const result = await outcome(people[role].api[name](await sampleCall(name, scene)));
    outcomes.push(result);
    if (result !== ok || routeAddress(name).method === "GET") continue;
    if (["logOut", "requestDeletion"].includes(name))
      people[role] = await server.logIn(people[role]);
    scene = newScene(bystander);
  }

  expect(byRole(outcomes)).toEqual(byRole(expected));
});

describe("the socket", () => {
  test("message:send", async () => {
    const { id } = await stage.newScene().conversation();
    async function send(person) {
      const socket = await person.connect().catch(({ data }) => Promise.reject(data));
      const { error } = await socket.send(id, "Hello");
      if (error) throw new ApiError(error.code);
    }
    const outcomes = await Promise.all(roles.map((role) => outcome(send(stage.people[role]))));
    expect(byRole(outcomes)).toEqual(byRole(socketMatrix["message:send"]));
  });

  test("each event reaches those it concerns and nobody else", async () => {
    const { member, gm, moderator } = stage.people;
    const scene = stage.newScene();
    const [listing, pending, { id }] = [
      await scene.listing(),
      await scene.pending(),
      await scene.conversation(),
    ];
    const signedIn = roles.slice(1);
    const sockets = await Promise.all(signedIn.map((role) => stage.people[role].connect()));

    const message = await scene.message();
    await member.api.markRead({ id, body: { seq: 1 } });
    await moderator.api.hideMessage(message);
    await gm.api.declineApplication(pending);
    await gm.api.updateListing({ id: listing.id, body: { title: "A better title" } });
    await member.api.updateMe({ body: { bio: "New here" } });
    await moderator.api.hideListing(listing);
    await Promise.all(sockets.map(({ hears }) => hears("listing:hidden")));

    const whoHeard = (event, test = () => true) =>
      signedIn.filter((_role, n) => sockets[n].heard(event).some(test));
    expect(whoHeard("message:new", ({ help }) => !help)).toEqual(["member", "gm"]);
    expect(whoHeard("message:new", ({ help }) => help)).toEqual(["applicant"]);
    expect(whoHeard("message:hidden")).toEqual(["member", "gm"]);
    expect(whoHeard("read:update")).toEqual(["member"]);
    expect(whoHeard("application:update")).toEqual(["applicant", "gm"]);
    expect(whoHeard("conversation:update")).toEqual(["member", "gm"]);
    expect(whoHeard("account:update")).toEqual(["member"]);
  });
});

test("no answer holds another person's address, or any hash", async () => {
  const { people, newScene, sampleCall } = stage;
  const scene = newScene(people.stranger);
  await scene.report();
  const reads = routeNames.filter((name) => routeAddress(name).method === "GET");
  for (const role of ["gm", "moderator"]) {
    for (const name of reads) {
      const answer = await people[role].api[name](await sampleCall(name, scene)).catch(() => null);
      const text = JSON.stringify(answer).replaceAll(people[role].email, "");
      expect(text, `${name} as ${role}`).not.toMatch(/@example\.com|argon2|hash/i);
    }
  }
});
