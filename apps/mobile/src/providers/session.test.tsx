import AsyncStorage from "@react-native-async-storage/async-storage";
import { sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { act, screen } from "@testing-library/react-native";

import { api, logOut } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { pass, renderApp } from "@/testing/render-app";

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

test("an unknown address says so", async () => {
  await renderApp("/no/such/page");
  expect(screen.getByText("This page is off the map")).toBeOnTheScreen();
});
