import { expect, test } from "vitest";

import { redirectSystemPath } from "./deep-links";

test.each([
  ["tabletop://", "/"],
  ["tabletop://app", "/"],
  ["tabletop://messages", "/messages"],
  ["tabletop:///listings/7", "/listings/7"],
  ["tabletop://app/verify?token=a-b_c", "/verify?token=a-b_c"],
  ["tabletop:///app/chat/7", "/chat/7"],
  ["tabletop://app?system=D%26D+5e", "/?system=D%26D+5e"],
  ["tabletop://applications", "/applications"],
  ["https://games.example:8443/app/reset-password?token=t", "/reset-password?token=t"],
  ["exp://192.168.1.5:8081/--/messages", "exp://192.168.1.5:8081/--/messages"],
  ["tabletop://expo-development-client/?url=x", "tabletop://expo-development-client/?url=x"],
])("%s opens %s", (path, address) => {
  expect(redirectSystemPath({ path })).toBe(address);
});
