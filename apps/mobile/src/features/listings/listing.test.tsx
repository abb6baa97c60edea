import { sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { fill, pass, press, renderApp } from "@/testing/render-app";

const MESSAGE = "Message to the GM";

async function openApplyBox(text = "May I join?") {
  const listing = sampleListing();
  const app = await renderApp("/", { listings: [listing] });
  await press("Apply");
  await fill(MESSAGE, text);
  return { ...app, listing };
}

async function openOwnListing(changes) {
  const me = sampleUser();
  const listing = sampleListing({ gm: me, ...changes });
  return { ...(await renderApp(`/listings/${listing.id}`, { me, listings: [listing] })), listing };
}

describe("the Apply box", () => {
  test("sends once for a double tap, and the card shows the status", async () => {
    const app = await openApplyBox();
    const send = screen.getByRole("button", { name: "Send application" });
    fireEvent.press(send);
    fireEvent.press(send);
    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
    expect(app.callsTo("apply")).toMatchObject([{ body: { message: "May I join?" } }]);
  });

  test("names the limit, and keeps a draft when it is closed", async () => {
    const app = await openApplyBox("🎲".repeat(501));
    await press("Send application");
    expect(screen.getByText("Message can have at most 500 characters.")).toBeOnTheScreen();
    expect(app.callsTo("apply")).toEqual([]);
    await press("Close");
    await press("Apply");
    expect(screen.getByLabelText(MESSAGE)).toHaveDisplayValue("🎲".repeat(501));
  });

  test.each([
    ["closes", ({ listing }) => (listing.status = "closed"), /closed to applications/],
    ["fills", ({ listing }) => (listing.status = "full"), /listing is full/],
    ["is deleted", ({ world }) => world.listings.pop(), /no longer available/],
    ["is rate limited", ({ routes }) => routes.failNext("apply", 429), /wait 60 seconds/],
  ])("keeps the text when the listing %s", async (_, change, reason) => {
    change(await openApplyBox());
    await press("Send application");
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText(MESSAGE)).toHaveDisplayValue("May I join?");
  });

  test("waits out a timeout with the text kept", async () => {
    const app = await openApplyBox();
    app.routes.failNext("apply", "timeout");
    await press("Send application");
    await pass(8000);
    expect(screen.getByText(/Applying needs a connection/)).toBeOnTheScreen();
    await pass(4000);
    await press("Send application");
    expect(app.world.applications).toMatchObject([{ message: "May I join?" }]);
  });

  test("gives way to the verify prompt on a 403", async () => {
    const app = await openApplyBox();
    app.routes.failNext("apply", 403);
    await press("Send application");
    expect(screen.getByText("Verify your e-mail")).toBeOnTheScreen();
    await press("Close");
    await press("Apply");
    expect(screen.getByLabelText(MESSAGE)).toHaveDisplayValue("May I join?");
  });
});

describe("a listing", () => {
  test("shows the GM's time beside the viewer's, and goes when it is hidden", async () => {
    const listing = sampleListing();
    const app = await renderApp(`/listings/${listing.id}`, { listings: [listing] });
    expect(await screen.findByText("Saturday 01:00")).toBeOnTheScreen();
    expect(screen.getByText("GM's time: Friday 19:00, America/New York")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();

    app.world.listings.pop();
    await act(async () =>
      app.socket.emit("listing:hidden", { listingId: listing.id, hidden: true }),
    );
    expect(await screen.findByText("This listing is no longer available")).toBeOnTheScreen();
  });

  test("opens offline from its card", async () => {
    const app = await renderApp("/", { listings: [sampleListing()] });
    app.routes.reachable = false;
    await press(/The Sunken Observatory/, "link");
    expect(await screen.findByText("About this game")).toBeOnTheScreen();
    expect(await screen.findByText(/Applying needs a connection/)).toBeOnTheScreen();
  });

  test("is closed, reopened and deleted by its GM", async () => {
    const app = await openOwnListing({ pendingCount: 2 });
    app.routes.handlers.deleteListing = () => void app.world.listings.pop();
    expect(await screen.findByText("Applications (2 pending)")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();

    await press("Close listing");
    await press("Close to applications");
    expect(screen.getByText("Closed")).toBeOnTheScreen();
    await press("Reopen");
    expect(screen.getByText("4 seats open")).toBeOnTheScreen();
    await press("Delete listing");
    await press("Delete for good");
    expect(app.pathname()).toBe("/my-games");
    expect(await screen.findByText("You aren't running a game yet")).toBeOnTheScreen();
  });

  test("tells its GM that it is hidden", async () => {
    await openOwnListing({ status: "hidden" });
    expect(await screen.findByText("Hidden by a moderator")).toBeOnTheScreen();
  });
});
