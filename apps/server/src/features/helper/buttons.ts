import { queryString, type FeedFilters, type HelpButton } from "@tabletop/domain";

import { say } from "./words";

/** Every screen that the bot opens, spelled as the app's route files are. */
export const screens = {
  feed: "/",
  messages: "/messages",
  profile: "/profile",
  editProfile: "/profile/edit",
  settings: "/settings",
  forgotPassword: "/forgot-password",
  myGames: "/my-games",
  myApplications: "/my-applications",
  newListing: "/listings/new",
  listing: "/listings/[id]",
  applications: "/listings/[id]/applications",
  partyChat: "/chat/[id]",
  newCharacter: "/characters/new",
  character: "/characters/[id]",
} as const;

type Screen = keyof typeof screens;
type IdFor<Name extends Screen> = (typeof screens)[Name] extends `${string}[id]${string}`
  ? [id: string]
  : [];

export function open<Name extends Screen>(screen: Name, ...[id]: IdFor<Name>): HelpButton {
  const name: Screen = screen;
  const path = screens[name].replace("[id]", id ?? "");
  return { kind: "screen", label: say(`button.${name}`), path };
}

export function seeAll(filters: FeedFilters): HelpButton {
  return { kind: "screen", label: say("button.seeAll"), path: screens.feed + queryString(filters) };
}
