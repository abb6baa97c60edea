import type { HelpTopic } from "@tabletop/domain";

import { ads } from "./ads";
import { applicationStatus } from "./application-status";
import { apply } from "./apply";
import { character } from "./character";
import { deleteAccount } from "./delete";
import { directMessage } from "./direct-message";
import { findGame } from "./find-game";
import { frame } from "./frame";
import { hidden } from "./hidden";
import { manageListing } from "./manage-listing";
import { nextSession } from "./next-session";
import { notifications } from "./notifications";
import { offline } from "./offline";
import { partyChat } from "./party-chat";
import { password } from "./password";
import { postListing } from "./post-listing";
import { profile } from "./profile";
import { report } from "./report";
import { reviewApplications } from "./review-applications";
import { sheetSync } from "./sheet-sync";
import { thanks } from "./thanks";
import { timezone } from "./timezone";
import type { TopicKeywords } from "./topic";
import { verify } from "./verify";
import { withdraw } from "./withdraw";

export const topicKeywords: Record<HelpTopic, TopicKeywords> = {
  apply,
  "application-status": applicationStatus,
  withdraw,
  "find-game": findGame,
  "post-listing": postListing,
  "manage-listing": manageListing,
  "review-applications": reviewApplications,
  "party-chat": partyChat,
  "direct-message": directMessage,
  offline,
  timezone,
  "next-session": nextSession,
  character,
  "sheet-sync": sheetSync,
  frame,
  verify,
  password,
  profile,
  notifications,
  report,
  hidden,
  delete: deleteAccount,
  ads,
  thanks,
};
