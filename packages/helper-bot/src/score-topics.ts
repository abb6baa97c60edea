import type { HelpTopic } from "@tabletop/domain";

import { type Condition, type Cue, cues, givingWay, grammar } from "./keywords";
import type { Pattern } from "./patterns/grammar";
import type { Message } from "./patterns/message";
import { topicKeywords } from "./topics";
import type { Strength } from "./topics/topic";

type MatchedCue = { cue: Cue; positions: number[] };

export type TopicScore = {
  topic: HelpTopic;
  /** How sure the cues make us, to be set against the doubt. */
  points: number;
  /** The points with tie-breaks, to be set against other topics. */
  rank: number;
  cues: MatchedCue[];
};

export const pointsFor: Record<Strength, number> = {
  naming: 11.5,
  decisive: 10,
  strong: 8,
  fair: 6,
  weak: 4,
  hint: 2,
};
const perFurtherCue = 0.5;
const mostFurtherCues = 2;
/** However many hints agree, they stay below one strong cue. */
const mostFromHints = 7;
const perMatchedWord = 0.1;
const forBeingAskedAbout = 2.25;
const forBeingOftenBackground = -0.75;
const forGivingWay = -2.5;

const asking = grammar.compile("ASKING");

function meets(message: Message, { required, forbidden }: Condition): boolean {
  return (
    required.every((part) => message.has(part)) && !forbidden.some((part) => message.has(part))
  );
}

function matchedCues(message: Message): MatchedCue[] {
  return cues
    .filter((cue) => meets(message, cue))
    .map((cue) => ({ cue, positions: cue.required.flatMap((part) => message.positionsOf(part)) }));
}

/** Keeps, strongest first, the cues that rest on a word which no stronger one has used. */
function independent(matches: MatchedCue[]): { kept: MatchedCue[]; used: Set<number> } {
  const used = new Set<number>();
  const kept = matches.filter(({ positions }) => {
    const before = used.size;
    for (const position of positions) used.add(position);
    return used.size > before;
  });
  return { kept, used };
}

function pointsOf(best: MatchedCue, furtherCues: number): number {
  const own = pointsFor[best.cue.strength];
  return Math.max(
    own + perFurtherCue * Math.min(furtherCues, mostFurtherCues),
    Math.min(own + pointsFor.hint * furtherCues, mostFromHints),
  );
}

/** In "I was accepted. How do I leave?" the first sentence is only background. */
function isAskedAbout(message: Message, { required: [subject] }: Cue): boolean {
  const clausesOf = (pattern: Pattern): (number | undefined)[] =>
    message.positionsOf(pattern).map((at) => message.words[at]?.clause);
  const askingClauses = clausesOf(asking);
  return subject !== undefined && clausesOf(subject).some((at) => askingClauses.includes(at));
}

function tieBreaks(message: Message, best: Cue, wordsMatched: number): number {
  const rivalWords = givingWay.get(best.topic);
  return (
    perMatchedWord * wordsMatched +
    (isAskedAbout(message, best) ? forBeingAskedAbout : 0) +
    (topicKeywords[best.topic].isOftenBackground ? forBeingOftenBackground : 0) +
    (rivalWords && meets(message, rivalWords) ? forGivingWay : 0)
  );
}

/** Every topic with a cue in the message, best first. */
export function scoreTopics(message: Message): TopicScore[] {
  const matches = matchedCues(message);
  return [...new Set(matches.map(({ cue }) => cue.topic))]
    .flatMap((topic): TopicScore[] => {
      const { kept, used } = independent(matches.filter(({ cue }) => cue.topic === topic));
      const [best, ...further] = kept;
      if (!best) return [];
      const points = pointsOf(best, further.length);
      return [
        { topic, points, rank: points + tieBreaks(message, best.cue, used.size), cues: kept },
      ];
    })
    .sort((a, b) => b.rank - a.rank);
}
