import type { HelpTopic } from "@tabletop/domain";

import { type Doubt, doubtAbout } from "./doubt";
import { readMessage } from "./keywords";
import type { Message } from "./patterns/message";
import { pointsFor, scoreTopics, type TopicScore } from "./score-topics";
import { fold } from "./text/split";
import type { Strength } from "./topics/topic";

/** Why the matcher answered as it did. It quotes the message, so treat it as the user's text. */
export type Evidence = {
  /** Every topic that had a cue, best first. */
  candidates: {
    topic: HelpTopic;
    points: number;
    cues: { strength: Strength; pattern: string; words: string }[];
  }[];
  corrections: { typed: string; readAs: string }[];
  doubt: Doubt;
};

export type TopicMatch = {
  topic: HelpTopic | "menu";
  /** Close runners-up, worth offering as choices. */
  alternatives: HelpTopic[];
  evidence: Evidence;
};

const pointsToAnswer = pointsFor.weak;
const closeRunnerUp = 1.5;
const mostAlternatives = 2;

/** A message with one of these words always gets a topic: failing all else, the one it names. */
const alwaysAnswered = (["apply", "frame", "verify", "delete"] as const).map((topic) => ({
  topic,
  word: new RegExp(`(?<![a-z])${topic}(?![a-z])`),
}));

/** Between two faint and equal cases, the menu is better than a guess. */
function isCoinToss(best: TopicScore, runnerUp?: TopicScore): boolean {
  return (
    runnerUp !== undefined && best.points <= runnerUp.points && runnerUp.points < pointsFor.strong
  );
}

function evidenceFor(message: Message, scores: TopicScore[], doubt: Doubt): Evidence {
  return {
    candidates: scores.map(({ topic, points, cues }) => ({
      topic,
      points,
      cues: cues.map(({ cue, positions }) => ({
        strength: cue.strength,
        pattern: cue.source,
        words: [...new Set(positions)].map((at) => message.textAt(at, at + 1)).join(" "),
      })),
    })),
    corrections: message.words.flatMap(({ text, correctedFrom }) =>
      correctedFrom ? [{ typed: correctedFrom, readAs: text }] : [],
    ),
    doubt,
  };
}

export function matchTopic(text: string): TopicMatch {
  const message = readMessage(text);
  const scores = scoreTopics(message);
  const explained = scores[0]?.cues.flatMap(({ positions }) => positions) ?? [];
  const doubt = doubtAbout(message, explained);
  const evidence = evidenceFor(message, scores, doubt);

  const [best, ...others] = scores.filter(({ points }) => points - doubt.points >= pointsToAnswer);
  if (best && !isCoinToss(best, others[0])) {
    const close = others.filter(
      ({ rank, points }) => best.rank - rank <= closeRunnerUp || points >= pointsFor.decisive,
    );
    const alternatives = close.slice(0, mostAlternatives).map(({ topic }) => topic);
    return { topic: best.topic, alternatives, evidence };
  }
  const folded = fold(text);
  const named = alwaysAnswered.find(({ word }) => word.test(text) || word.test(folded));
  const doubted = scores.find(({ points }) => points > pointsToAnswer);
  return { topic: named ? (doubted ?? named).topic : "menu", alternatives: [], evidence };
}
