import { sampleApplication, sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { act, screen } from "@testing-library/react-native";

import { press, renderApp } from "@/testing/render-app";

/** Makes a route move an application to `status`, and its listing's seats by `seats`. */
function decides({ world }, status, seats = 0) {
  return ({ id }) => {
    const application = world.applications.find((candidate) => candidate.id === id);
    application.listing.seatsFilled += seats;
    return Object.assign(application, { status });
  };
}

async function openAsGm() {
  const me = sampleUser({ displayName: "Marta" });
  const listing = sampleListing({ gm: me, seatsTotal: 1 });
  const applications = [sampleApplication({ listing, message: "A bard, please." })];
  const path = `/listings/${listing.id}/applications`;
  return { ...(await renderApp(path, { me, listings: [listing], applications })), listing };
}

describe("a GM", () => {
  test("accepts, is stopped by a full table, removes and declines", async () => {
    const app = await openAsGm();
    const { listing } = app;
    Object.assign(app.routes.handlers, {
      acceptApplication: decides(app, "accepted", 1),
      removePlayer: decides(app, "declined", -1),
      declineApplication: decides(app, "declined"),
    });
    expect(await screen.findByText("A bard, please.")).toBeOnTheScreen();
    await press("Accept");
    expect(await screen.findByText("Accepted (1)")).toBeOnTheScreen();

    const player = sampleUser({ displayName: "Osric" });
    app.world.applications.unshift(sampleApplication({ listing, player }));
    await act(async () => app.socket.emit("application:update", { listingId: listing.id }));
    expect(await screen.findByText(/All seats are taken/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();

    await press("Remove");
    expect(screen.getByText("Remove Wren from the party?")).toBeOnTheScreen();
    await press("Remove from the party");
    expect(await screen.findByRole("button", { name: "Accept", disabled: false })).toBeTruthy();
    await press("Decline");
    expect(await screen.findByText("Declined (2)")).toBeOnTheScreen();
  });

  test("sees why a decision failed, and is signed out by a 401", async () => {
    const app = await openAsGm();
    app.routes.failNext("acceptApplication", 429);
    await press("Accept");
    expect(screen.getByText(/wait 60 seconds/)).toBeOnTheScreen();
    app.routes.failNext("acceptApplication", 401);
    await press("Accept");
    expect(app.pathname()).toBe("/login");
  });

  test("finds games in every state under My games", async () => {
    const me = sampleUser();
    const listings = [
      sampleListing({ gm: me, pendingCount: 3 }),
      sampleListing({ gm: me, status: "closed" }),
      sampleListing({ gm: me, status: "hidden" }),
      sampleListing({ gm: me, nextSessionAt: null }),
    ];
    await renderApp("/my-games", { me, listings });
    for (const text of ["Applications (3 pending)", "Closed", "Reopen", "Hidden", "Ended"])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe("a player", () => {
  test("sees an acceptance missed while disconnected, then leaves", async () => {
    const me = sampleUser();
    const mine = sampleApplication({ player: me });
    const app = await renderApp("/my-applications", { me, applications: [mine] });
    app.routes.handlers.withdrawApplication = decides(app, "withdrawn");
    expect(await screen.findByRole("button", { name: "Withdraw" })).toBeOnTheScreen();

    Object.assign(mine, { status: "accepted", conversationId: "party" });
    await act(async () => app.socket.restore());
    expect(await screen.findByRole("button", { name: "Party chat" })).toBeOnTheScreen();
    await press("Leave party");
    await press("Leave the party");
    expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
  });

  test("can still withdraw from a listing that is out of sight", async () => {
    const me = sampleUser();
    const applications = [{ ...sampleApplication({ player: me }), listing: null }];
    await renderApp("/my-applications", { me, applications });
    expect(await screen.findByText("This listing is no longer available")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Withdraw" })).toBeOnTheScreen();
  });
});
