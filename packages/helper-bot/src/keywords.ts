import { type HelpTopic, helpTopics } from "@tabletop/domain";

import { actions } from "./concepts/actions";
import { catalogueConcepts } from "./concepts/catalogue";
import { context } from "./concepts/context";
import { phrasing } from "./concepts/phrasing";
import { plainWords } from "./concepts/plain-words";
import { searching } from "./concepts/searching";
import { things } from "./concepts/things";
import { type Concepts, Grammar, type Pattern } from "./patterns/grammar";
import { Message } from "./patterns/message";
import { entriesOf } from "./text/lists";
import { readWords } from "./text/read";
import { compounds, shorthand } from "./text/shorthand";
import { createSpeller } from "./text/speller";
import { topicKeywords } from "./topics";
import { type Strength, strengths } from "./topics/topic";

export type Cue = {
  topic: HelpTopic;
  strength: Strength;
  source: string;
  required: Pattern[];
  forbidden: Pattern[];
};

function mergeConcepts(groups: Concepts[]): Concepts {
  const merged: Concepts = {};
  for (const [name, list] of groups.flatMap((group) => Object.entries(group))) {
    if (name in merged) throw new Error(`The concept ${name} is defined twice.`);
    merged[name] = list;
  }
  return merged;
}

const sharedConcepts = mergeConcepts([phrasing, actions, things, catalogueConcepts]);
const appConcepts = mergeConcepts([
  sharedConcepts,
  searching,
  ...helpTopics.map((topic) => topicKeywords[topic].concepts ?? {}),
]);

export const grammar = new Grammar(mergeConcepts([appConcepts, context]));

function compileCue(topic: HelpTopic, strength: Strength, source: string): Cue {
  const parts = source.split(" & ");
  return {
    topic,
    strength,
    source,
    required: parts.filter((part) => !part.startsWith("!")).map((part) => grammar.compile(part)),
    forbidden: parts
      .filter((part) => part.startsWith("!"))
      .map((part) => grammar.compile(part.slice(1))),
  };
}

export const cues = helpTopics.flatMap((topic) => [
  ...strengths.flatMap((strength) =>
    (topicKeywords[topic][strength] ?? []).map((source) => compileCue(topic, strength, source)),
  ),
  ...entriesOf(topicKeywords[topic].hints).map((source) => compileCue(topic, "hint", source)),
]);

/** Every word that is at ease in a question about the app. */
export const familiarWords = grammar.compile(
  [...plainWords, ...Object.keys(sharedConcepts)].join(),
);

function wordsIn(patterns: string[]): string[] {
  return patterns.join().match(/[a-z\d]+/g) ?? [];
}

const keywords = wordsIn([...Object.values(appConcepts), ...cues.map((cue) => cue.source)]);

export const anyKeyword = grammar.compile([...new Set(keywords)].join());

const speller = createSpeller({
  keywords,
  otherWords: wordsIn([
    ...plainWords,
    ...Object.values(context),
    ...compounds.keys(),
    ...shorthand.keys(),
  ]),
});

export function readMessage(text: string): Message {
  return new Message(readWords(text, speller), grammar);
}
