import { sampleApplication, sampleListing, sampleUser } from "@tabletop/api-client/fakes";
import { toIso } from "@tabletop/domain";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { RefreshControl, ScrollView } from "react-native";

import { fill, pass, press, renderApp } from "@/testing/render-app";

const TITLE = "The Sunken Observatory";
/** The height that FlashList's test setup gives every row. */
const ROW_HEIGHT = 100;

const campaigns = (length) =>
  Array.from({ length }, (_, index) => sampleListing({ title: `Campaign ${index + 1}` }));
const lastQuery = (app) => app.callsTo("getFeed").at(-1).query;
const list = () => screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.refreshControl);

async function scrollToRow(row) {
  fireEvent.scroll(list(), { nativeEvent: { contentOffset: { x: 0, y: row * ROW_HEIGHT } } });
  await pass(200);
}

describe("cards", () => {
  test("show every fact in the viewer's zone", async () => {
    await renderApp("/", { listings: [sampleListing({ seatsFilled: 1 })] });
    const card = within(await screen.findByLabelText(TITLE));
    for (const fact of ["D&D 5e", "Saturday 01:00", "(+1 day)", "horror", "3 seats open", "Marta"])
      expect(card.getByText(fact)).toBeOnTheScreen();
    expect(card.getByText("Foundry VTT · Weekly · 3 h")).toBeOnTheScreen();
    expect(card.getByLabelText("Picture of Marta")).toBeOnTheScreen();
  });

  test("tag an earlier day, and a session under way", async () => {
    await renderApp("/", {
      me: sampleUser({ timezone: "America/Los_Angeles" }),
      listings: [
        sampleListing({ gmTimezone: "Asia/Tokyo" }),
        sampleListing({ gmTimezone: "America/Los_Angeles", firstSessionAt: toIso(Date.now() - 1) }),
      ],
    });
    expect(await screen.findByText("(−1 day)")).toBeOnTheScreen();
    expect(screen.getByText("Playing now")).toBeOnTheScreen();
  });

  test("stay few over 1,000 listings, and carry no other card's status", async () => {
    const me = sampleUser();
    const listings = campaigns(1000);
    const applications = [sampleApplication({ listing: listings[0], player: me })];
    const onePage = { items: listings, asOf: "0", nextPage: null, nextAsOf: null };
    const prepare = ({ routes }) => (routes.handlers.getFeed = () => onePage);
    await renderApp("/", { me, applications, prepare });
    expect(within(await screen.findByLabelText("Campaign 1")).getByText("Pending")).toBeTruthy();
    expect(screen.getByText("Ad")).toBeOnTheScreen();

    for (const row of [30, 500, 1100]) await scrollToRow(row);
    expect(screen.getAllByText(/^Campaign [3-9]\d\d$/)).not.toEqual([]);
    expect(screen.getAllByText(/^Campaign /).length).toBeLessThan(50);
    expect(screen.queryByText("Pending")).toBeNull();
  });
});

describe("filters", () => {
  test("all five reach the server, and Clear filters undoes them", async () => {
    const app = await renderApp("/", { listings: [sampleListing()] });
    await press("Weekday");
    await press("Saturday", "checkbox");
    await press("Friday", "checkbox");
    await press("Show games");
    await press("Open seats only", "checkbox");
    await press("Platform");
    await press("Roll20", "radio");
    await press("Tone");
    await press("horror", "radio");
    await press("System");
    await press("Other", "radio");
    await fill("Other system", " coc ");
    await press("Show games");

    expect(lastQuery(app)).toEqual({
      system: "Call of Cthulhu",
      weekday: [5, 6],
      openOnly: true,
      platform: "Roll20",
      tone: "horror",
    });
    expect(
      screen.getByText(/^Call of Cthulhu · Fri, Sat · horror · Roll20 · Open/),
    ).toBeOnTheScreen();
    expect(await screen.findByText("No campaigns match")).toBeOnTheScreen();
    await press("Clear filters");
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test("come from a link, each time that it is followed", async () => {
    const link = "/?system=5e&from=2036-01-04T23:00:00Z";
    const app = await renderApp(link, { listings: [sampleListing()] });
    expect(lastQuery(app)).toEqual({ system: "D&D 5e", from: "2036-01-04T23:00:00.000Z" });
    await press("Remove the period From 5 Jan 00:00");
    expect(lastQuery(app)).toEqual({ system: "D&D 5e" });

    await act(async () => router.navigate(link));
    expect(await screen.findByText("From 5 Jan 00:00")).toBeOnTheScreen();
  });
});

describe("freshness", () => {
  test("a pull starts again from the newest listing", async () => {
    const app = await renderApp("/", { listings: campaigns(30) });
    await scrollToRow(12);
    await scrollToRow(0);
    app.world.listings.unshift(sampleListing());
    const before = app.callsTo("getFeed").length;
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
    expect(app.callsTo("getFeed")[before].query).toEqual({});
  });

  test("coming back to a long search fetches only its first pages again", async () => {
    const app = await renderApp("/", { listings: campaigns(120) });
    for (const row of [12, 35, 57, 80]) await scrollToRow(row);
    await press("Open seats only", "checkbox");
    await pass(60_000);
    const before = app.callsTo("getFeed").length;
    await press("Clear all filters");
    await pass(1000);
    expect(app.callsTo("getFeed").length - before).toBe(3);
  });

  test("a change of zone fetches again", async () => {
    const app = await renderApp("/", { listings: [sampleListing()] });
    app.world.me.timezoneOverride = "Asia/Tokyo";
    await act(async () => app.socket.emit("account:update"));
    expect(await screen.findByText("Saturday 09:00")).toBeOnTheScreen();
    expect(app.callsTo("getFeed")).toHaveLength(2);
  });

  test("a listing hidden while disconnected leaves a long Feed once its page is in view", async () => {
    const listings = campaigns(120);
    const app = await renderApp("/", { listings });
    for (const row of [12, 35, 57, 80]) await scrollToRow(row);
    await pass(1000);
    expect(screen.getByText("Campaign 74")).toBeOnTheScreen();

    await act(async () => app.socket.drop());
    for (const index of [2, 73]) listings[index].status = "hidden";
    const before = app.callsTo("getFeed").length;
    await act(async () => app.socket.restore());
    await pass(1000);
    expect(screen.queryByText("Campaign 74")).toBeNull();
    expect(screen.getByText("Campaign 75")).toBeOnTheScreen();
    expect(app.callsTo("getFeed").length - before).toBeLessThan(3);

    await scrollToRow(0);
    await pass(1000);
    expect(screen.queryByText("Campaign 3")).toBeNull();
    expect(screen.getByText("Campaign 4")).toBeOnTheScreen();
  });

  test("a hidden listing goes at once, and stays gone after a restart offline", async () => {
    const listings = campaigns(2);
    const app = await renderApp("/", { listings });
    await screen.findByText("Campaign 1");
    app.routes.reachable = false;
    await act(async () =>
      app.socket.emit("listing:hidden", { listingId: listings[0].id, hidden: true }),
    );
    await pass(10);
    expect(screen.queryByText("Campaign 1")).toBeNull();

    app.socket.drop();
    await app.restart();
    expect(await screen.findByText("Campaign 2")).toBeOnTheScreen();
    expect(screen.queryByText("Campaign 1")).toBeNull();
  });
});

describe("failures", () => {
  test("a slow server leaves stored cards under the Offline banner", async () => {
    const app = await renderApp("/", { listings: [sampleListing()] });
    await screen.findByText(TITLE);
    app.routes.failNext("getFeed", "timeout");
    await app.restart();
    await pass(8000);

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Applying and posting need a connection.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Post a game" })).toBeDisabled();
    await pass(4000);
    expect(screen.getByRole("button", { name: "Apply" })).toBeEnabled();
  });

  test("a 429 shows the wait, and Try again recovers", async () => {
    await renderApp("/", { prepare: ({ routes }) => routes.failNext("getFeed", 429) });
    expect(await screen.findByText(/wait 60 seconds/)).toBeOnTheScreen();
    await press("Try again");
    expect(await screen.findByText("The first table is yours")).toBeOnTheScreen();
  });

  test("a next page that fails can be tried again", async () => {
    const app = await renderApp("/", { listings: campaigns(45) });
    await scrollToRow(12);
    app.routes.failNext("getFeed", 429);
    await scrollToRow(35);
    await press("Try again");
    await scrollToRow(41);
    expect(screen.getByText("Campaign 45")).toBeOnTheScreen();
  });

  test("a 401 signs out", async () => {
    const app = await renderApp("/", { prepare: ({ routes }) => routes.failNext("getFeed", 401) });
    expect(app.pathname()).toBe("/login");
  });
});
