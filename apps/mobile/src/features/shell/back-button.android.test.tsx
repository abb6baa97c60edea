import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { fill, pass, renderApp } from "@/testing/render-app";

const handlers = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** False when nothing takes it, and Android leaves the app. */
async function pressBack() {
  const taken = await act(async () => [...handlers].reverse().some((handler) => handler()));
  await pass(50);
  return taken;
}

test("leads from a linked screen to its tab, then the Feed, then out", async () => {
  const app = await renderApp("/settings");
  await pressBack();
  expect(app.pathname()).toBe("/profile");
  await pressBack();
  expect(app.pathname()).toBe("/");
  expect(await pressBack()).toBe(false);
});

test("leads from Sign up to Login", async () => {
  const app = await renderApp("/sign-up", { signedIn: false });
  await pressBack();
  expect(app.pathname()).toBe("/login");
});

test("asks before typed text is lost", async () => {
  await renderApp("/characters/new");
  await fill("Name", "Odalys");
  await pressBack();
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
