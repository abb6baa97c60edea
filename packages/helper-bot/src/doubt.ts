import { anyKeyword, familiarWords, grammar } from "./keywords";
import type { Message } from "./patterns/message";

/** The case against answering at all. */
export type Doubt = { points: number; foreignWords: string[]; offTopicWords: string[] };

const perStrayKeyword = 0.5;
const perForeignWord = 1.25;
/** In "my vacuum" the foreign word is the very thing asked about. */
const perForeignThing = 2.3;
const mostForForeignWords = 6;
const perOffTopicWord = 4.5;
const mostOffTopicWords = 2;
/** Just enough to stop one weak cue from speaking for a long message. */
const forLength = 0.75;
const reliefPerAppWord = 1.5;
/** A longer message tells a story, which has stray words; in a shorter one every word tells. */
const usualLength = 10;
const shortLength = 6;

const offTopic = grammar.compile("GAME_RULES|OUTSIDE_WORLD");
const atHome = grammar.compile("AT_HOME");
const catalogueName = grammar.compile("SYSTEM|PLATFORM|TONE|ADVENTURE");
const beforeAThing = grammar.compile("BEFORE_A_THING");

/** `explained` holds the positions of the words that the leading topic's cues matched. */
export function doubtAbout(message: Message, explained: number[]): Doubt {
  const harmless = new Set([...explained, ...message.positionsOf(catalogueName)]);
  const offTopicWords = message
    .find(offTopic)
    .filter((span) => !span.positions.every((at) => harmless.has(at)))
    .map(({ start, end }) => message.textAt(start, end));

  const familiar = new Set([...explained, ...message.positionsOf(familiarWords)]);
  const things = new Set(message.find(beforeAThing).map(({ end }) => end));
  const foreign = new Map<string, number>();
  const keywords = new Set(message.positionsOf(anyKeyword));
  message.words.forEach(({ text }, at) => {
    if (familiar.has(at) || (text.endsWith("ly") && !things.has(at))) return;
    if (keywords.has(at)) foreign.set(text, perStrayKeyword);
    else foreign.set(text, things.has(at) ? perForeignThing : perForeignWord);
  });

  const forForeignWords = [...foreign.values()].reduce((sum, points) => sum + points, 0);
  const brevity = usualLength / Math.max(message.words.length, shortLength);
  const against =
    Math.min(forForeignWords, mostForForeignWords) * brevity +
    perOffTopicWord * Math.min(offTopicWords.length, mostOffTopicWords) * Math.min(brevity, 1);
  const relief = reliefPerAppWord * new Set(message.find(atHome).map(({ end }) => end)).size;
  const least = message.words.length >= usualLength ? forLength : 0;
  return {
    points: Math.max(least, Math.round(10 * (against - relief)) / 10),
    foreignWords: [...foreign.keys()],
    offTopicWords,
  };
}
