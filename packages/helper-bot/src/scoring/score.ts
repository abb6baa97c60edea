import { matchTopic, type TopicMatch } from "../match-topic";
import type { Question } from "./questions";

export type Rate = { count: number; of: number };

export type Miss = Question & { match: TopicMatch };

export type Score = { right: Rate; wrong: Rate; menu: Rate; misses: Miss[] };

export function scoreQuestions(questions: Question[]): Score {
  const misses = questions
    .map((question) => ({ ...question, match: matchTopic(question.text) }))
    .filter(({ topic, match }) => match.topic !== topic);
  const inScope = questions.filter(({ topic }) => topic !== "menu").length;
  const outOfScope = questions.length - inScope;
  const missedInScope = misses.filter(({ topic }) => topic !== "menu");
  return {
    right: { count: inScope - missedInScope.length, of: inScope },
    wrong: {
      count: missedInScope.filter(({ match }) => match.topic !== "menu").length,
      of: inScope,
    },
    menu: { count: outOfScope - (misses.length - missedInScope.length), of: outOfScope },
    misses,
  };
}
