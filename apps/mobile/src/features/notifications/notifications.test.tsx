import { act, screen } from "@testing-library/react-native";

import { showToast } from "@/components/toast";
import { me, openChat } from "@/features/chat/testing/open-chat";
import { pass, press } from "@/testing/render-app";

const banner = () => screen.queryByText("Marta in The Sunken Observatory");

test("a message raises a banner that opens its conversation, where it raises none", async () => {
  const app = await openChat({ at: "/" });
  await app.arrive("Roll initiative");
  await press(/Roll initiative/);
  expect(app.pathname()).toBe(`/chat/${app.id}`);
  expect(banner()).toBeNull();
  await app.arrive("Now, please");
  await press("Back");
  expect(banner()).toBeNull();
});

test("a banner leaves by itself, and at once when its message is hidden", async () => {
  const app = await openChat({ at: "/" });
  await app.arrive("One");
  expect(banner()).toBeOnTheScreen();
  await pass(6000);
  expect(banner()).toBeNull();
  await app.arrive("Rude");
  await app.setHidden(2, true);
  expect(banner()).toBeNull();
});

test("one's own message from another device raises none", async () => {
  const app = await openChat({ at: "/" });
  await app.arrive("From my laptop", { sender: me });
  expect(screen.queryByText("From my laptop")).toBeNull();
});

test("with message banners off, only the bot's notices raise one", async () => {
  const app = await openChat({ at: "/", me: { ...me, notifyMessages: false } });
  await app.arrive("Chatter");
  expect(banner()).toBeNull();
  await app.arrive("You're in!", {
    help: { topic: "notice", choices: [], buttons: [], listings: [] },
  });
  expect(screen.getByText("You're in!")).toBeOnTheScreen();
});

test("a banner waits until a toast has left its place", async () => {
  const app = await openChat({ at: "/" });
  await act(async () => showToast("Saved."));
  await app.arrive("One");
  expect(banner()).toBeNull();
  await pass(4000);
  expect(banner()).toBeOnTheScreen();
});
