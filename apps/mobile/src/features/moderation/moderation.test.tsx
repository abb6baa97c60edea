import { sampleId, sampleUser } from "@tabletop/api-client/fakes";
import { ApiError, toIso } from "@tabletop/domain";
import { screen } from "@testing-library/react-native";

import { sampleFrame } from "@/testing/people";
import { fill, press, renderApp } from "@/testing/render-app";

const author = sampleUser({ displayName: "Grub" });

function renderPanel(handlers) {
  return renderApp("/moderation", {
    me: sampleUser({ role: "moderator" }),
    prepare: ({ routes }) =>
      Object.assign(routes.handlers, { listReports: () => ({ items: [] }) }, handlers),
  });
}

function renderReport(targetType) {
  const item = { id: sampleId(), author, title: null, body: "Buy gold", hidden: false };
  const report = {
    id: sampleId(),
    targetType,
    targetId: item.id,
    item,
    reporter: sampleUser(),
    reason: "Spam",
    status: "open",
    createdAt: toIso(Date.now()),
  };
  const setHidden = (hidden) => () => void (item.hidden = hidden);
  return renderPanel({
    listReports: ({ query }) => ({ items: query.status === report.status ? [report] : [] }),
    resolveReport: () => void (report.status = "resolved"),
    resetProfile: () => void (item.body = ""),
    hideListing: setHidden(true),
    hideMessage: setHidden(true),
    unhideListing: setHidden(false),
    unhideMessage: setHidden(false),
  });
}

test("anyone else is refused, and nothing is fetched", async () => {
  const app = await renderApp("/moderation");
  expect(screen.getByText("For moderators only")).toBeOnTheScreen();
  expect(app.callsTo("listReports")).toEqual([]);
});

test.each([
  ["listing", "Listing"],
  ["message", "Message"],
])("a %s is hidden, and can be unhidden after its report is resolved", async (type, route) => {
  const app = await renderReport(type);
  await press("Hide");
  expect(screen.getByText("Hidden")).toBeOnTheScreen();
  await press("Resolve");
  expect(screen.getByText("No open reports")).toBeOnTheScreen();

  await press("Resolved", "radio");
  await press("Unhide");
  expect(screen.queryByText("Hidden")).toBeNull();
  expect(app.callsTo(`hide${route}`)).toHaveLength(1);
  expect(app.callsTo(`unhide${route}`)).toHaveLength(1);
});

test("a failed action is shown on its report", async () => {
  const app = await renderReport("message");
  app.routes.failNext("hideMessage", new ApiError("not_found"));
  await press("Hide");
  expect(screen.getByText("That is no longer available.")).toBeOnTheScreen();
});

test("a reported profile is reset after a confirmation", async () => {
  const app = await renderReport("user");
  await press("Reset profile");
  await press("Reset");
  expect(app.callsTo("resetProfile")).toMatchObject([{ id: author.id }]);
  expect(screen.queryByText("Buy gold")).toBeNull();
});

test("a frame is awarded to a member found by search, then revoked", async () => {
  const frame = sampleFrame();
  const awards = [];
  const app = await renderPanel({
    listFrames: () => ({ items: [frame] }),
    searchUsers: ({ query }) => ({ items: query.q === "gru" ? [{ ...author, awards }] : [] }),
    awardFrame: ({ body }) => (awards[0] = { ...body, id: sampleId(), frame, revokedAt: null }),
    revokeFrame: () => awards.pop(),
  });
  await press("Frames", "radio");
  await fill("Find a member", " gru ");
  await press(/Grub/);
  await press("Golden Laurel", "radio");
  await press("Award frame");
  expect(app.callsTo("awardFrame")).toMatchObject([
    { body: { userId: author.id, frameId: frame.id } },
  ]);
  expect(screen.getByText(/Golden Laurel awarded/)).toBeOnTheScreen();

  await press("Revoke Golden Laurel");
  expect(awards).toEqual([]);
  expect(screen.getByRole("radio", { name: "Golden Laurel" })).not.toBeChecked();
});
