import type { HelpTopic } from "@tabletop/domain";

import { type Cue, cues, grammar } from "./keywords";
import type { Message } from "./patterns/message";
import { topicKeywords } from "./topics";
import type { Strength } from "./topics/topic";

export type MatchedCue = { cue: Cue; positions: number[] };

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

const asking = grammar.compile("ASKING");

function matchedCues(message: Message): MatchedCue[] {
  const has = message.has.bind(message);
  return cues
    .filter((cue) => cue.required.every(has) && !cue.forbidden.some(has))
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

/** Every topic with a cue in the message, best first. */
export function scoreTopics(message: Message): TopicScore[] {
  const matches = matchedCues(message);
  const clauseAt = (position: number): number | undefined => message.words[position]?.clause;
  const askingClauses = new Set(message.positionsOf(asking).map(clauseAt));

  return [...new Set(matches.map(({ cue }) => cue.topic))]
    .flatMap((topic): TopicScore[] => {
      const { kept, used } = independent(matches.filter(({ cue }) => cue.topic === topic));
      const [best, ...further] = kept;
      if (!best) return [];
      const points = pointsOf(best, further.length);
      // In "I was accepted. How do I leave?" the first sentence is only background.
      const [subject] = best.cue.required.map((part) => message.positionsOf(part));
      const isAskedAbout = subject?.some((position) => askingClauses.has(clauseAt(position)));
      const rank =
        points +
        perMatchedWord * used.size +
        (isAskedAbout ? forBeingAskedAbout : 0) +
        (topicKeywords[topic].isOftenBackground ? forBeingOftenBackground : 0);
      return [{ topic, points, rank, cues: kept }];
    })
    .sort((a, b) => b.rank - a.rank);
}
