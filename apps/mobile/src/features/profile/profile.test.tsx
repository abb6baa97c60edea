import { sampleConversation, sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { ApiError, limits } from "@tabletop/domain";
import { act, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { sampleCharacter, sampleFrame, sampleProfile } from "@/testing/people";
import { fill, pass, press, renderApp } from "@/testing/render-app";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const button = (name) => screen.queryByRole("button", { name });

function renderProfileOf(person, options = {}) {
  const profile = sampleProfile(person);
  const conversation = sampleConversation({ kind: "direct", members: [person] });
  return renderApp(`/users/${person.id}`, {
    ...options,
    conversations: [conversation],
    prepare: ({ routes }) =>
      Object.assign(routes.handlers, {
        getProfile: () => ({ ...profile, ...options.profile }),
        openDirect: () => conversation,
        blockUser: () => void (profile.blockedByMe = true),
        unblockUser: () => void (profile.blockedByMe = false),
        createReport: ({ body }) => body,
      }),
  });
}

describe("someone's profile", () => {
  const marta = sampleUser({
    displayName: "Marta",
    role: "moderator",
    bio: "Runs horror.",
    timezone: "America/New_York",
    frame: sampleFrame(),
  });

  test("shows who they are and opens the direct conversation", async () => {
    const profile = {
      characters: [sampleCharacter(marta)],
      campaigns: [sampleListing({ gm: marta })],
    };
    const app = await renderProfileOf(marta, { profile });
    for (const text of [
      "MOD",
      "Runs horror.",
      /America\/New York ·/,
      "Ranger 4",
      "The Sunken Observatory",
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getAllByLabelText("Picture of Marta, with the Golden Laurel frame")).toHaveLength(
      2,
    );

    await press("Message");
    expect(app.pathname()).toBe(`/chat/${app.world.conversations[0].id}`);
  });

  test("Message asks an unverified account to verify", async () => {
    const app = await renderProfileOf(marta, { me: sampleUser({ emailVerified: false }) });
    await press("Message");
    expect(screen.getByText("Verify your e-mail")).toBeOnTheScreen();
    expect(app.callsTo("openDirect")).toEqual([]);
  });

  test("blocking takes Message away until it is undone", async () => {
    await renderProfileOf(marta);
    await press("Block");
    await press("Block this person");
    expect(button("Message")).toBeNull();
    await press("Unblock");
    expect(button("Message")).toBeEnabled();
  });

  test("a report needs a reason, which outlasts closing the sheet", async () => {
    const app = await renderProfileOf(marta);
    await press("Report");
    await press("Send report");
    expect(screen.getByText("Reason is required.")).toBeOnTheScreen();
    await fill("Reason", "Spam");
    await press("Close");
    await press("Report");
    await press("Send report");
    expect(app.callsTo("createReport")).toMatchObject([
      { body: { targetType: "user", targetId: marta.id, reason: "Spam" } },
    ]);
    expect(screen.getByText(/Report sent/)).toBeOnTheScreen();
  });

  test("the bot can only be messaged", async () => {
    await renderProfileOf(sampleUser({ role: "bot" }));
    expect(screen.getByText("BOT")).toBeOnTheScreen();
    expect(button("Message")).toBeEnabled();
    expect(button("Block")).toBeNull();
  });

  test("a deleted account says so", async () => {
    await renderApp(`/users/${marta.id}`, {
      prepare: ({ routes }) => {
        routes.handlers.getProfile = () => Promise.reject(new ApiError("not_found"));
      },
    });
    expect(screen.getByText("This profile isn't available")).toBeOnTheScreen();
  });
});

describe("one's own profile", () => {
  test.each([
    ["user", 0],
    ["moderator", 1],
  ])("a %s sees %i ways into the Mod panel", async (role, count) => {
    await renderApp("/profile", { me: sampleUser({ role }) });
    expect(screen.queryAllByRole("button", { name: "Mod panel" })).toHaveLength(count);
  });

  test("an awarded frame appears by itself, and can be put on and taken off", async () => {
    const frame = sampleFrame();
    const app = await renderApp("/profile");
    app.routes.handlers.listMyFrames = () => ({ items: [frame] });
    await act(async () => app.socket.emit("account:update"));
    await pass(10);

    await press("Golden Laurel", "radio");
    expect(app.world.me.activeFrameId).toBe(frame.id);
    await press("No frame", "radio");
    expect(app.world.me.activeFrameId).toBeNull();
  });

  test("a refused edit keeps its text, and a saved one shows on the profile", async () => {
    const app = await renderApp("/profile");
    await press("Edit profile");
    await fill("Display name", "helper bot");
    await fill("Bio", "Forever GM");
    await press("Save");
    expect(screen.getByText(/name is reserved/)).toBeOnTheScreen();

    await fill("Display name", "Wren Alder");
    await press("Save");
    expect(app.pathname()).toBe("/profile");
    expect(screen.getByText("Wren Alder")).toBeOnTheScreen();
    expect(screen.getByText("Forever GM")).toBeOnTheScreen();
  });
});

describe("the picture", () => {
  async function choose(file) {
    const app = await renderApp("/profile/edit");
    app.routes.handlers.setAvatar = () => ({ ...app.world.me, avatarUrl: "/images/1" });
    app.routes.handlers.removeAvatar = () => app.world.me;
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ assets: file && [{ uri: "file:///crop.jpg" }] });
    jest.spyOn(globalThis, "fetch").mockResolvedValue({ arrayBuffer: async () => file });
    await fill("Bio", "Not saved yet");
    await press("Choose picture");
    return app;
  }

  test("is uploaded and removed without touching typed text", async () => {
    const app = await choose({ byteLength: 2000 });
    expect(app.callsTo("setAvatar")).toMatchObject([{ body: { byteLength: 2000 } }]);
    await press("Remove picture");
    expect(button("Choose picture")).toBeEnabled();
    expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Not saved yet");
  });

  test("is refused before uploading when too large", async () => {
    const app = await choose({ byteLength: limits.imageBytes + 1 });
    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
    expect(app.callsTo("setAvatar")).toEqual([]);
  });

  test("stays as it is when the user backs out", async () => {
    const app = await choose(null);
    expect(app.callsTo("setAvatar")).toEqual([]);
    expect(button("Choose picture")).toBeEnabled();
  });
});
