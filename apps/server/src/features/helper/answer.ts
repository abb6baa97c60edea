import type { Help, HelpButton, HelpTopic, Listing } from "@tabletop/domain";
import type { GameSearch } from "@tabletop/helper-bot";

import type { Context } from "../../context";
import type { Question } from "../chat/chat-socket";
import type { BotMessage } from "../chat/store-messages";

export type Answer = {
  /** Makes sense by itself, and never holds another person's name. */
  body: string;
  buttons?: HelpButton[];
  /** Topics that are a useful next step. */
  choices?: HelpTopic[];
  listings?: Listing[];
  /** Kept with the message, for a follow-up to refine. */
  search?: GameSearch;
};

/** One topic's answer: the same for everyone, or made from the asker's own data. */
export type TopicAnswer = Answer | ((context: Context, question: Question) => Promise<Answer>);

export function toBotMessage(
  topic: Help["topic"],
  { body, buttons = [], choices = [], listings = [], search }: Answer,
): BotMessage {
  return { body, help: { topic, choices, buttons, listings }, search };
}
