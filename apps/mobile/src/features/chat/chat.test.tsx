import AsyncStorage from "@react-native-async-storage/async-storage";
import { sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { ApiError } from "@tabletop/domain";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { logOut } from "@/lib/log-out";
import { startSession } from "@/lib/session";
import { fill, pass, press } from "@/testing/render-app";

import * as layouts from "./message-layouts";
import { marta, me, openChat, say } from "./testing/open-chat";

const retry = () => screen.queryByRole("button", { name: /retry/ });

async function everythingStored() {
  await pass(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("sending", () => {
  test("shows a message at once, and once when the server repeats it", async () => {
    const app = await openChat();
    app.socket.spoilNextSend("repeat");
    await fill("Message", "  <b>{{hi}}</b> ");
    const send = screen.getByRole("button", { name: "Send" });
    await act(async () => {
      fireEvent.press(send);
      fireEvent.press(send);
    });
    await pass(50);
    expect(screen.getAllByText("<b>{{hi}}</b>")).toHaveLength(1);
    expect(app.socket.sent).toHaveLength(1);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  test("offline it shows retry, outlives a restart, and goes once on reconnect", async () => {
    const app = await openChat({ bodies: ["Welcome"] });
    app.routes.reachable = false;
    await act(async () => app.socket.drop());
    await say("Running late");
    expect(retry()).toBeOnTheScreen();

    await app.restart();
    expect(screen.getByText("Welcome")).toBeOnTheScreen();
    expect(screen.getByText("Running late")).toBeOnTheScreen();
    app.routes.reachable = true;
    await act(async () => app.socket.restore());
    await pass(5000);
    expect(retry()).toBeNull();
    expect(app.socket.sent).toMatchObject([{ body: "Running late" }]);
  });

  test("after a lost ack, tapping retry leaves one message", async () => {
    const app = await openChat();
    app.socket.spoilNextSend("lose-ack");
    await say("Anyone there?");
    await press(/retry/);
    expect(retry()).toBeNull();
    expect(screen.getAllByText("Anyone there?")).toHaveLength(1);
    expect(app.world.messages).toHaveLength(1);
  });

  test("a refusal shows its reason with Discard", async () => {
    const app = await openChat();
    app.socket.spoilNextSend(new ApiError("blocked"));
    await say("Hello?");
    expect(screen.getByText("You can't contact this person.")).toBeOnTheScreen();
    await press("Discard");
    expect(screen.queryByText("Hello?")).toBeNull();
  });

  test("another account sees neither the queue nor the draft, which wait for their author", async () => {
    const app = await openChat();
    await act(async () => app.socket.drop());
    await say("My secret");
    await fill("Message", "Half a thought");

    async function switchTo(user) {
      await act(async () => logOut());
      app.world.me = user;
      await act(async () => startSession({ token: user.id, user }));
      await app.restart();
    }
    await switchTo(sampleUser());
    await act(async () => app.socket.restore());
    await pass(5000);
    expect(screen.queryByText("My secret")).toBeNull();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
    expect(app.socket.sent).toEqual([]);

    await switchTo(me);
    expect(app.world.messages).toMatchObject([{ body: "My secret", senderId: me.id }]);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
  });
});

describe("the composer", () => {
  test("takes 2,000 code points, and keeps longer text with the reason", async () => {
    const app = await openChat();
    await say("🎲".repeat(2001));
    expect(screen.getByText("Message can have at most 2000 characters.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("🎲".repeat(2001));
    await say(" \n\u200b");
    await say("🎲".repeat(2000));
    expect(app.socket.sent).toMatchObject([{ body: "🎲".repeat(2000) }]);
  });

  test("renders no message row while typing", async () => {
    const rendered = jest.spyOn(layouts, "FlatLayout");
    await openChat({ bodies: ["One", "Two"] });
    await pass(1000);
    expect(rendered).toHaveBeenCalled();
    rendered.mockClear();
    for (const text of ["a", "ab", "ab\nc"]) await fill("Message", text);
    expect(rendered).not.toHaveBeenCalled();
    rendered.mockRestore();
  });

  test.each([
    [{ readOnly: true }, /read-only/],
    [{ kind: "direct", blocked: true }, /has blocked the other/],
  ])("gives way to a notice for %j", async (conversation, notice) => {
    await openChat({ conversation });
    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  test("gives way to the verify prompt for an unverified account", async () => {
    await openChat({ me: { ...me, emailVerified: false } });
    await press("Verify e-mail");
    expect(screen.getByRole("button", { name: "I've verified" })).toBeOnTheScreen();
  });
});

describe("unread counts", () => {
  test("rise live, and clear when another device reads", async () => {
    const app = await openChat({ at: "/messages", bodies: ["One"] });
    await app.arrive("Two");
    expect(screen.getByLabelText("2 unread")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 Messages unread")).toBeOnTheScreen();
    expect(screen.getByText("Marta: Two")).toBeOnTheScreen();

    await app.emit("read:update", { conversationId: app.id, userId: me.id, seq: 2 });
    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });

  test("clear only while the chat is focused and the app in the foreground", async () => {
    const app = await openChat({ bodies: ["One"] });
    const read = () => app.callsTo("markRead").map(({ body }) => body.seq);
    await act(async () => focusManager.setFocused(false));
    await app.arrive("Two");
    expect(read()).toEqual([1]);
    await act(async () => focusManager.setFocused(true));
    await pass(50);
    expect(read()).toEqual([1, 2]);

    await press("View Marta's profile");
    await app.arrive("Three");
    expect(read()).toEqual([1, 2]);
  });

  test("an erased sender's message opens as Deleted user, and the badge clears", async () => {
    const app = await openChat({
      at: "/messages",
      conversation: { kind: "direct" },
      bodies: ["Hi"],
    });
    Object.assign(app.world.conversations[0], {
      title: "Deleted user",
      members: [me, { ...marta, displayName: "Deleted user" }],
    });
    await app.emit("conversation:update", { conversationId: app.id });
    await press(/Deleted user/);
    await pass(50);
    expect(screen.getByText("Hi")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Marta/)).toBeNull();
    await press("Back");
    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });

  test("with the only unread message hidden, the count is 0 and the preview the one before", async () => {
    const app = await openChat({
      at: "/messages",
      conversation: { lastReadSeq: 1 },
      bodies: ["Kind", "Rude"],
    });
    expect(screen.getByLabelText("1 unread")).toBeOnTheScreen();
    await app.setHidden(2, true);
    expect(screen.getByText("Marta: Kind")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });
});

describe("moderation", () => {
  test("a hidden message vanishes, from the device too, and comes back on unhide", async () => {
    const app = await openChat({ bodies: ["Kind", "Rude"] });
    expect(await everythingStored()).toContain("Rude");
    await app.setHidden(2, true);
    expect(screen.queryByText("Rude")).toBeNull();
    expect(await everythingStored()).not.toContain("Rude");
    await app.setHidden(2, false);
    expect(screen.getByText("Rude")).toBeOnTheScreen();
  });

  test("its author keeps it, labelled", async () => {
    const app = await openChat();
    await say("Rude");
    await app.setHidden(1, true);
    expect(screen.getByText("Rude")).toBeOnTheScreen();
    expect(screen.getByText("hidden")).toBeOnTheScreen();
    await app.setHidden(1, false);
    expect(screen.queryByText("hidden")).toBeNull();
  });

  test.each(["longPress", "accessibilityAction"])("%s offers Report", async (gesture) => {
    const app = await openChat({ bodies: ["Rude"] });
    app.routes.handlers.createReport = () => ({});
    fireEvent(screen.getByText("Rude"), gesture);
    await press("Report");
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    await fill(/reason|wrong/i, "Insults");
    await press("Send report");
    expect(app.callsTo("createReport")[0].body).toEqual({
      targetType: "message",
      targetId: app.world.messages[0].id,
      reason: "Insults",
    });
  });
});

describe("a party", () => {
  test("has its members, next session and listing behind the header", async () => {
    const listing = sampleListing({ gm: marta });
    const app = await openChat({ listings: [listing], conversation: { listingId: listing.id } });
    await press(/2 members/);
    expect(screen.getByRole("button", { name: "Marta" })).toHaveTextContent(/GM/);
    expect(await screen.findByText(/Saturday 01:00/)).toBeOnTheScreen();
    await press("View listing");
    expect(app.pathname()).toBe(`/listings/${listing.id}`);
  });

  test("tells a removed member, whose device keeps none of it", async () => {
    const app = await openChat({ bodies: ["The vault code is 1234"] });
    expect(await everythingStored()).toContain("vault code");
    app.world.conversations.length = 0;
    app.routes.failNext("getHistory", new ApiError("not_found"));
    await app.emit("conversation:update", { conversationId: app.id });
    expect(screen.getByText("You're not in this conversation")).toBeOnTheScreen();
    expect(await everythingStored()).not.toContain("vault code");
  });
});

test("a direct chat's header opens the profile", async () => {
  const app = await openChat({ conversation: { kind: "direct", title: "Marta" } });
  await press(/Marta/);
  expect(app.pathname()).toBe(`/users/${marta.id}`);
});
