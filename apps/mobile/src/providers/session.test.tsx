import AsyncStorage from "@react-native-async-storage/async-storage";
import { sampleConversation, sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { act, screen } from "@testing-library/react-native";

import { api } from "@/lib/api";
import { logOut } from "@/lib/log-out";
import { queryClient } from "@/lib/query-client";
import { transport } from "@/lib/transport";
import { pass, press, renderApp } from "@/testing/render-app";

test("a refused socket rechecks the login, and a 401 signs out", async () => {
  const app = await renderApp("/");
  app.routes.failNext("getStatus", 401);
  await act(async () => app.socket.emit("refused"));
  expect(await screen.findByText(/Your login has ended/)).toBeOnTheScreen();
});

test("an unverified 403 opens the prompt, which closes once the account is verified", async () => {
  const app = await renderApp("/", { me: sampleUser({ emailVerified: false }) });
  app.routes.failNext("deleteListing", 403);
  await act(() => api.deleteListing({ id: sampleListing().id }).catch(() => {}));
  expect(screen.getByText("Verify your e-mail")).toBeOnTheScreen();

  app.world.me.emailVerified = true;
  await act(async () => app.socket.emit("account:update"));
  await pass(10);
  expect(screen.queryByText("Verify your e-mail")).toBeNull();
});

test("a slow server counts as offline until it answers again", async () => {
  const app = await renderApp("/");
  app.routes.failNext("getStatus", "timeout");
  await act(async () => app.socket.drop());
  await pass(8100);
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  await pass(3100);
  expect(screen.queryByText("Offline")).toBeNull();
});

test("the server learns the device's zone", async () => {
  const app = await renderApp("/", { prepare: ({ world }) => (world.me.timezone = "Asia/Tokyo") });
  expect(app.world.me.timezone).toBe("Europe/Berlin");
});

test("queries that opt in survive a restart offline, but not a logout", async () => {
  const app = await renderApp("/");
  await queryClient.fetchQuery({
    queryKey: ["kept"],
    queryFn: () => "saved text",
    meta: { persist: true },
  });
  await queryClient.fetchQuery({ queryKey: ["passing"], queryFn: () => "other text" });
  app.routes.reachable = false;
  await app.restart();
  expect(app.pathname()).toBe("/");
  expect(queryClient.getQueryData(["kept"])).toBe("saved text");
  expect(queryClient.getQueryData(["passing"])).toBeUndefined();

  await act(async () => logOut());
  await pass(2000);
  expect(await AsyncStorage.getItem("query-cache")).not.toContain("saved text");
});

test("a logout made offline reaches the server later, even after a restart", async () => {
  const app = await renderApp("/settings");
  app.routes.reachable = false;
  await press("Log out");
  await app.restart("/");
  expect(app.pathname()).toBe("/login");

  const fetch = jest.spyOn(transport, "fetch");
  app.routes.reachable = true;
  await pass(3100);
  expect(fetch).toHaveBeenCalledWith(
    expect.stringMatching(/logout$/),
    expect.objectContaining({ headers: { authorization: "Bearer fake-token" } }),
  );
  await app.restart("/");
  expect(app.callsTo("logOut")).toHaveLength(1);
  expect(await AsyncStorage.getItem("ended-logins")).not.toContain("fake-token");
});

test("opens the login and the drafts that release 0.1.0 stored", async () => {
  const me = sampleUser({ id: "wren" });
  const conversation = sampleConversation({ id: "party", members: [me] });
  const app = await renderApp("/", { signedIn: false, me, conversations: [conversation] });
  await AsyncStorage.multiSet([
    [
      "session",
      `{"state":{"token":"t","user":{"id":"wren","displayName":"Wren","bio":"","avatarUrl":null,
        "frame":null,"role":"user","email":"wren@example.com","emailVerified":true,
        "timezone":"Europe/Berlin","timezoneOverride":null,"activeFrameId":null,
        "notifyMessages":true,"notifyApplications":true}},"version":0}`,
    ],
    ["drafts:wren", `{"state":{"party":"Half a thought"},"version":0}`],
    [
      "listing-draft:wren",
      `{"state":{"draft":{"title":"Salt and Starlight","system":"Mothership","platform":"",
        "tones":["horror"],"firstSessionAt":"2027-01-13T19:00","recurrence":"weekly",
        "durationMin":180,"seatsTotal":4,"description":""}},"version":0}`,
    ],
  ]);
  await app.restart("/chat/party");
  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
  await app.restart("/listings/new");
  expect(await screen.findByDisplayValue("Salt and Starlight")).toBeOnTheScreen();
});

test("an unknown address says so", async () => {
  await renderApp("/no/such/page");
  expect(screen.getByText("This page is off the map")).toBeOnTheScreen();
});
