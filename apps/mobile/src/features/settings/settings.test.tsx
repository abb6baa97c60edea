import { sampleUser } from "@tabletop/api-client/fakes";
import { ApiError } from "@tabletop/domain";
import { screen } from "@testing-library/react-native";

import { fill, press, renderApp } from "@/testing/render-app";

test("a zone is found by a former name and becomes the override", async () => {
  const app = await renderApp("/settings");
  await press(/Europe\/Berlin, from this device/);
  await fill("Search time zones", "calcutta");
  await press(/Kolkata/);
  expect(app.world.me.timezoneOverride).toBe("Asia/Kolkata");
  expect(app.pathname()).toBe("/settings");
  expect(screen.getByText("Asia/Kolkata")).toBeOnTheScreen();
});

test("the override can be dropped for the device's zone", async () => {
  const me = sampleUser({ timezoneOverride: "Asia/Tokyo" });
  const app = await renderApp("/settings/timezone", { me });
  await press(/Use this device's zone/);
  expect(app.world.me.timezoneOverride).toBeNull();
});

test("a toggle is stored on the server, and flips back when that fails", async () => {
  const app = await renderApp("/settings");
  await press("Message banners", "switch");
  expect(app.world.me).toMatchObject({ notifyMessages: false, notifyApplications: true });
  expect(screen.getByRole("switch", { name: "Message banners" })).not.toBeChecked();

  app.routes.failNext("updateMe", new ApiError("server_error"));
  await press("Application notices", "switch");
  expect(screen.getByRole("switch", { name: "Application notices" })).toBeChecked();
  expect(screen.getByText(/went wrong on the server/)).toBeOnTheScreen();
});

test("logging out leads to Login", async () => {
  const app = await renderApp("/settings");
  await press("Log out");
  expect(app.pathname()).toBe("/login");
});

test("deleting the account explains itself and waits for DELETE", async () => {
  const app = await renderApp("/settings");
  app.routes.handlers.requestDeletion = () => {};
  await press("Delete account");
  expect(screen.getByText(/Logging in within 14 days cancels/)).toBeOnTheScreen();
  expect(screen.getByText(/under “Deleted user”/)).toBeOnTheScreen();

  await fill("Type DELETE to confirm", "delete");
  expect(screen.getByText("Type it in capital letters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();

  await fill("Type DELETE to confirm", "DELETE ");
  await press("Delete my account");
  expect(app.callsTo("requestDeletion")).toHaveLength(1);
  expect(app.pathname()).toBe("/login");
});
