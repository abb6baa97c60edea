import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { ApiError } from "@tabletop/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { endSession, startSession } from "@/lib/session";
import { fill, pass, press, renderApp } from "@/testing/render-app";

const YEAR = new Date().getFullYear() + 1;
const ios = Platform.OS === "ios";

async function select(label, value) {
  if (ios) await press(label);
  const picker = screen.UNSAFE_getByProps({ prompt: label });
  fireEvent(picker, "valueChange", value);
  if (ios) await press("Done");
  await pass();
}

async function pickerFor(mode) {
  if (ios)
    return screen.UNSAFE_getAllByType(DateTimePicker).find(({ props }) => props.mode === mode)
      .props;
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  await press(new RegExp(`^First session ${mode}`));
  return open.mock.lastCall[0];
}

async function pick(mode, reading) {
  const { onValueChange } = await pickerFor(mode);
  await act(async () => onValueChange({}, new Date(reading)));
  await pass();
}

async function openFilledEditor() {
  const app = await renderApp("/listings/new", { me: sampleUser({ timezone: "Asia/Tokyo" }) });
  await fill("Title", "Salt and Starlight");
  await select("System", "other");
  await fill("Other system", "pf2e");
  await select("Platform", "Roll20");
  return app;
}

async function openSavedListing() {
  const me = sampleUser({ timezone: "Asia/Tokyo" });
  const listing = sampleListing({ gm: me, system: "Moth & Lantern", durationMin: 100 });
  return renderApp(`/listings/${listing.id}/edit`, { me, listings: [listing] });
}

test("publishes once, with the pickers' clock read in the device's zone", async () => {
  const app = await openFilledEditor();
  await press("cozy", "checkbox");
  await press("Other", "checkbox");
  await fill("Other tone", "Nautical");
  await pick("date", `${YEAR}-03-05T12:00Z`);
  await pick("time", "2000-01-01T20:30Z");
  await select("Seats", "6");
  const publish = screen.getByRole("button", { name: "Publish" });
  fireEvent.press(publish);
  fireEvent.press(publish);
  await pass(50);

  expect(app.callsTo("createListing")).toHaveLength(1);
  expect(app.world.listings[0]).toMatchObject({
    system: "Pathfinder 2e",
    tones: ["cozy", "nautical"],
    seatsTotal: 6,
    firstSessionAt: `${YEAR}-03-05T11:30:00.000Z`,
    gmTimezone: "Asia/Tokyo",
  });
  expect(app.pathname()).toBe(`/listings/${app.world.listings[0].id}`);
});

test("names every field that is wrong, and asks before discarding", async () => {
  const app = await renderApp("/");
  await press("Post a game");
  await fill("Title", "Hi");
  await press("Other", "checkbox");
  await fill("Other tone", "x".repeat(61));
  await pick("date", "2020-01-01T12:00Z");
  await press("Publish");
  for (const problem of [
    "Title needs at least 5 characters.",
    "System is required.",
    "Platform is required.",
    "Tone can have at most 60 characters.",
    "First session must be in the future.",
  ])
    expect(screen.getByText(problem)).toBeOnTheScreen();
  expect(app.callsTo("createListing")).toEqual([]);

  await press("Back");
  await press("Keep editing");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Hi");
});

test.each([
  [429, /wait 60 seconds/],
  [403, "Verify your e-mail"],
  ["timeout", /Posting and saving need a connection/],
])("keeps the draft after %s", async (failure, shown) => {
  const app = await openFilledEditor();
  app.routes.failNext("createListing", failure);
  await press("Publish");
  await pass(8000);
  expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Salt and Starlight", { hidden: true })).toBeOnTheScreen();
});

describe("an unpublished listing", () => {
  const title = () => screen.findByLabelText("Title");

  test("is back after a 401 and a new login, until it is published", async () => {
    const app = await openFilledEditor();
    app.routes.failNext("createListing", 401);
    await press("Publish");
    await fill("E-mail", app.world.me.email);
    await fill("Password", "correct horse");
    await press("Log in");
    expect(await title()).toHaveDisplayValue("Salt and Starlight");

    await press("Publish");
    expect(app.world.listings).toMatchObject([{ system: "Pathfinder 2e", platform: "Roll20" }]);
    await app.restart();
    expect(await title()).toHaveDisplayValue("");
  });

  test("outlives the app, until it is discarded", async () => {
    const app = await openFilledEditor();
    await app.restart();
    expect(await title()).toHaveDisplayValue("Salt and Starlight");

    await press("Back");
    await press("Discard");
    await app.restart();
    expect(await title()).toHaveDisplayValue("");
  });

  test("is not shown to another account", async () => {
    const app = await openFilledEditor();
    app.world.me = sampleUser();
    await act(async () => endSession());
    await act(async () => startSession({ token: "another", user: app.world.me }));
    await app.restart();
    expect(await title()).toHaveDisplayValue("");
  });
});

test("a Publish that is tried again carries the same clientId", async () => {
  const app = await openFilledEditor();
  app.routes.failNext("createListing", new ApiError("server_error"));
  await press("Publish");
  await press("Publish");
  const clientIds = app.callsTo("createListing").map(({ body }) => body.clientId);
  expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});

test("sends only what a travelling GM changed", async () => {
  const app = await openSavedListing();
  expect(await screen.findByLabelText("Other system")).toHaveDisplayValue("Moth & Lantern");
  await fill("Description", "Now with maps.");
  await press("Save");
  expect(app.callsTo("updateListing")[0].body).toEqual({ description: "Now with maps." });
});

test("shows the server's refusal beside Seats", async () => {
  const app = await openSavedListing();
  const fields = { seatsTotal: "Too few seats." };
  app.routes.failNext("updateListing", new ApiError("seats_below_filled", { fields }));
  await select("Seats", "1");
  await press("Save");
  expect(screen.getByText("Too few seats.")).toBeOnTheScreen();
});

test("is closed to anyone but the GM", async () => {
  const listing = sampleListing();
  await renderApp(`/listings/${listing.id}/edit`, { listings: [listing] });
  expect(await screen.findByText("Only its GM can open this")).toBeOnTheScreen();
});
