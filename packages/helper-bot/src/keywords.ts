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
import { irregularForms } from "./text/stems";
import { topicKeywords } from "./topics";
import { type Strength, strengths } from "./topics/topic";

export type Condition = { required: Pattern[]; forbidden: Pattern[] };

export type Cue = Condition & { topic: HelpTopic; strength: Strength; source: string };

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

function compileCondition(source: string): Condition {
  const parts = source.split(" & ");
  return {
    required: parts.filter((part) => !part.startsWith("!")).map((part) => grammar.compile(part)),
    forbidden: parts
      .filter((part) => part.startsWith("!"))
      .map((part) => grammar.compile(part.slice(1))),
  };
}

function compileCue(topic: HelpTopic, strength: Strength, source: string): Cue {
  return { topic, strength, source, ...compileCondition(source) };
}

export const cues = helpTopics.flatMap((topic) => [
  ...strengths.flatMap((strength) =>
    (topicKeywords[topic][strength] ?? []).map((source) => compileCue(topic, strength, source)),
  ),
  ...entriesOf(topicKeywords[topic].hints).map((source) => compileCue(topic, "hint", source)),
]);

export const givingWay = new Map(
  helpTopics.flatMap((topic) => {
    const source = topicKeywords[topic].givesWayTo;
    return source ? [[topic, compileCondition(source)] as const] : [];
  }),
);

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
    ...irregularForms.keys(),
  ]),
});

const courtesy = grammar.compile("COURTESY");

export function readMessage(text: string): Message {
  const whole = new Message(readWords(text, speller), grammar);
  const dropped = whole.find(courtesy);
  const rest = whole.words.filter(
    (_, at) => !dropped.some(({ start, end }) => start <= at && at < end),
  );
  return dropped.length > 0 && rest.length > 0 ? new Message(rest, grammar) : whole;
}
