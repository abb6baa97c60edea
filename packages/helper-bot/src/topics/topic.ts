/** From the most telling to the least; see docs/bot-matching.md for what each can outweigh. */
export const strengths = ["naming", "decisive", "strong", "fair", "weak"] as const;

export type Strength = (typeof strengths)[number] | "hint";

/** A topic's cues, by strength. */
export type TopicKeywords = Partial<Record<(typeof strengths)[number], string[]>> & {
  /** Comma-separated words that prove nothing alone, but add up. */
  hints: string;
  /** Set where the topic's words often only set the scene, so that it loses close calls. */
  isOftenBackground?: true;
  /** A cue that makes the topic lose to any other with nearly as good a case. */
  givesWayTo?: string;
  /** The concepts that belong to this topic. Other topics may use them too. */
  concepts?: Record<string, string>;
};
