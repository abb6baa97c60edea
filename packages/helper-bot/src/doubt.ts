import { familiarWords, grammar } from "./keywords";
import type { Message } from "./patterns/message";

/** The case against answering at all. */
export type Doubt = { points: number; foreignWords: string[]; offTopicWords: string[] };

const perForeignWord = 1.5;
const mostForeignWords = 4;
const perOffTopicWord = 3;
const mostOffTopicWords = 2;
const reliefPerAppWord = 1.5;

const offTopic = grammar.compile("GAME_RULES|OUTSIDE_WORLD");
const atHome = grammar.compile("AT_HOME");

/** `explained` holds the positions of words that some cue has matched. */
export function doubtAbout(message: Message, explained: ReadonlySet<number>): Doubt {
  const homeSpans = message.find(atHome);
  const familiar = new Set([...explained, ...message.positionsOf(familiarWords)]);
  const named = new Set(message.positionsOf(grammar.compile("SYSTEM|PLATFORM|TONE")));
  const offTopicWords = message
    .find(offTopic)
    .filter(({ start }) => !named.has(start))
    .map(({ start, end }) => message.textAt(start, end));
  const foreignWords = [
    ...new Set(message.words.filter((_, at) => !familiar.has(at)).map((word) => word.text)),
  ];
  const points =
    perForeignWord * Math.min(foreignWords.length, mostForeignWords) +
    perOffTopicWord * Math.min(offTopicWords.length, mostOffTopicWords) -
    reliefPerAppWord * new Set(homeSpans.map(({ end }) => end)).size;
  return { points: Math.max(0, points), foreignWords, offTopicWords };
}
