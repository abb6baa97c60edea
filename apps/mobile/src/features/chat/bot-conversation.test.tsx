import { sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { press } from "@/testing/render-app";

import { me, openChat } from "./testing/open-chat";

const bot = sampleUser({ displayName: "Helper Bot", role: "bot" });
const conversation = { kind: "direct", pinned: true, title: bot.displayName };

async function botReplies(help, options) {
  const app = await openChat({ other: bot, conversation, ...options });
  await app.arrive("Here you go.", {
    help: { topic: "menu", choices: [], buttons: [], listings: [], ...help },
  });
  return app;
}

test("is pinned in Messages, with its badge", async () => {
  await openChat({ at: "/messages", other: bot, conversation });
  expect(screen.getByRole("button", { name: "Helper Bot" })).toHaveTextContent(/BOT/);
  expect(screen.getByLabelText("Pinned")).toBeOnTheScreen();
});

test("announces a reply, whose choices ask and whose buttons open screens", async () => {
  const app = await botReplies({
    choices: ["frame"],
    buttons: [
      { kind: "ask", label: "Try any day", text: "5e games" },
      { kind: "screen", label: "Open Settings", path: "/settings" },
    ],
  });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Helper Bot: Here you go.",
  );
  await press("Avatar frames");
  await press("Try any day");
  expect(app.socket.sent).toMatchObject([{ body: "Avatar frames" }, { body: "5e games" }]);
  await press("Open Settings");
  expect(app.pathname()).toBe("/settings");
});

test("an unverified account can resend its e-mail, and a choice leads to the verify prompt", async () => {
  const app = await botReplies(
    { choices: ["frame"], buttons: [{ kind: "resend-verification", label: "Resend" }] },
    { me: { ...me, emailVerified: false } },
  );
  await press("Resend verification");
  expect(app.callsTo("resendVerification")).toHaveLength(1);
  await press("Avatar frames");
  expect(screen.getByRole("button", { name: "I've verified" })).toBeOnTheScreen();
  expect(app.socket.sent).toEqual([]);
});

test("cards show a listing as it is now, and drop out when it is hidden or deleted", async () => {
  const [renamed, deleted] = [sampleListing(), sampleListing({ title: "Deleted since" })];
  const app = await botReplies(
    { listings: [renamed, deleted] },
    { listings: [{ ...renamed, title: "Renamed since" }] },
  );
  expect(await screen.findByText("Renamed since")).toBeOnTheScreen();
  expect(screen.queryByText("Deleted since")).toBeNull();

  app.routes.reachable = false;
  await app.emit("listing:hidden", { listingId: renamed.id, hidden: true });
  expect(screen.queryByText("Renamed since")).toBeNull();
});
