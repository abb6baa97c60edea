import { matchTopic } from "@tabletop/helper-bot";

import type { Context } from "../../context";
import type { Question } from "../chat/chat-socket";
import type { BotMessage } from "../chat/store-messages";
import { toBotMessage } from "./answer";
import { answers, menu } from "./answers";
import { findGames } from "./search/find-games";
import { followedUpSearch } from "./search/last-search";

const mostChoices = 3;

/** Only reads: the chat stores the reply in the same commit as its question. */
export async function answerQuestion(context: Context, question: Question): Promise<BotMessage> {
  const search = await followedUpSearch(context, question);
  if (search) return toBotMessage("find-game", await findGames(context, question.askerId, search));

  const { topic, alternatives } = matchTopic(question.text);
  if (topic === "menu") return toBotMessage("menu", menu);

  const topicAnswer = answers[topic];
  const answer =
    typeof topicAnswer === "function" ? await topicAnswer(context, question) : topicAnswer;
  const choices = [...new Set([...alternatives, ...(answer.choices ?? [])])].slice(0, mostChoices);
  return toBotMessage(topic, { ...answer, choices });
}
