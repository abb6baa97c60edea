import { wording } from "./wording";

export const helpTopics = [
  "apply",
  "application-status",
  "withdraw",
  "find-game",
  "post-listing",
  "manage-listing",
  "review-applications",
  "party-chat",
  "direct-message",
  "offline",
  "timezone",
  "next-session",
  "character",
  "sheet-sync",
  "frame",
  "verify",
  "password",
  "profile",
  "notifications",
  "report",
  "hidden",
  "delete",
  "ads",
  "thanks",
] as const;
export type HelpTopic = (typeof helpTopics)[number];

/** The words on a topic's chip. Tapping it sends them as the question, so they must match the topic. */
export function helpTopicLabel(topic: HelpTopic): string {
  return wording("topic", topic);
}
