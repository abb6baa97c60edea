import { sampleListing } from "@tabletop/api-client/fakes";

import { renderApp } from "@/testing/render-app";

test("a link with the web build's prefix opens its screen, and its query stays whole", async () => {
  const app = await renderApp("tabletop://app/?system=D%26D+5e", { listings: [sampleListing()] });
  expect(app.pathname()).toBe("/");
  expect(app.callsTo("getFeed").at(-1).query).toEqual({ system: "D&D 5e" });
});
