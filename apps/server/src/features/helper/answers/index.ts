import { limits, reservedNames, type HelpTopic } from "@tabletop/domain";
import { readGameSearch } from "@tabletop/helper-bot";

import type { Answer, TopicAnswer } from "../answer";
import { open } from "../buttons";
import { findGames } from "../search/find-games";
import { say } from "../words";
import { applicationStatus } from "./application-status";
import { frame } from "./frame";
import { hidden } from "./hidden";
import { nextSessions } from "./next-session";
import { manageListing, reviewApplications } from "./own-listings";
import { partyChat } from "./party-chat";
import { notifications, timezone } from "./settings";
import { sheetSync } from "./sheet-sync";

export const menu: Answer = {
  body: say("menu"),
  choices: [
    "find-game",
    "apply",
    "application-status",
    "next-session",
    "post-listing",
    "party-chat",
    "frame",
    "verify",
    "report",
    "delete",
  ],
};

export const answers: Record<HelpTopic, TopicAnswer> = {
  apply: {
    body: say("apply"),
    buttons: [open("feed")],
    choices: ["find-game", "application-status", "character"],
  },
  "application-status": applicationStatus,
  withdraw: {
    body: say("withdraw"),
    buttons: [open("myApplications")],
    choices: ["application-status", "find-game"],
  },
  "find-game": (context, { askerId, text }) => findGames(context, askerId, readGameSearch(text)),
  "post-listing": {
    body: say("post-listing"),
    buttons: [open("newListing")],
    choices: ["review-applications", "manage-listing"],
  },
  "manage-listing": manageListing,
  "review-applications": reviewApplications,
  "party-chat": partyChat,
  "direct-message": {
    body: say("direct-message"),
    buttons: [open("messages")],
    choices: ["notifications", "report"],
  },
  offline: { body: say("offline"), buttons: [open("messages")] },
  timezone,
  "next-session": nextSessions,
  character: {
    body: say("character"),
    buttons: [open("newCharacter"), open("profile")],
    choices: ["sheet-sync"],
  },
  "sheet-sync": sheetSync,
  frame,
  // True of every asker: a question is stored, with its answer, only from a verified account.
  verify: { body: say("verify"), buttons: [open("feed")], choices: ["find-game", "password"] },
  password: {
    body: say("password", { count: limits.resetLinkHours }),
    buttons: [open("forgotPassword")],
  },
  profile: {
    body: say("profile"),
    buttons: [open("editProfile")],
    choices: ["frame", "character"],
  },
  notifications,
  report: { body: say("report"), buttons: [open("messages")], choices: ["hidden"] },
  hidden,
  delete: {
    body: say("delete", { erasedName: reservedNames.erased }),
    buttons: [open("settings")],
    // For those who typed only "delete", and meant something smaller.
    choices: ["manage-listing", "character", "withdraw"],
  },
  ads: { body: say("ads"), buttons: [open("feed")] },
  thanks: { body: say("thanks") },
};
