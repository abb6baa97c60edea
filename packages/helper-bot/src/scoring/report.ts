import type { Miss, Rate, Score } from "./score";

const confusionsShown = 10;
const candidatesShown = 3;

function rateLine(name: string, { count, of }: Rate, meaning: string): string {
  const share = of === 0 ? "n/a" : `${((100 * count) / of).toFixed(1)}%`;
  return `${name.padEnd(5)} ${share.padStart(6)}  ${count} of ${of} ${meaning}`;
}

function confusionOf({ topic, match }: Miss): string {
  return `${topic} -> ${match.topic}`;
}

function commonestConfusions(misses: Miss[]): string[] {
  const counts = new Map<string, number>();
  for (const confusion of misses.map(confusionOf)) {
    counts.set(confusion, (counts.get(confusion) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, confusionsShown)
    .map(([confusion, count]) => `${String(count).padStart(4)}  ${confusion}`);
}

function explain(miss: Miss): string[] {
  const { candidates, corrections, doubt } = miss.match.evidence;
  const reasons = candidates
    .slice(0, candidatesShown)
    .flatMap(({ topic, points, cues }) =>
      cues.slice(0, 1).map(({ pattern, words }) => `${topic} ${points}: "${words}" by ${pattern}`),
    );
  if (candidates.length === 0) reasons.push("no keyword matched");
  reasons.push(...corrections.map(({ typed, readAs }) => `read "${typed}" as "${readAs}"`));
  if (candidates.length > 0 && doubt.points > 0) {
    const words = new Set([...doubt.offTopicWords, ...doubt.foreignWords]);
    reasons.push(`doubt ${doubt.points}: ${[...words].join(", ")}`);
  }
  return [
    `${confusionOf(miss)}: ${JSON.stringify(miss.text)}`,
    ...reasons.map((reason) => `    ${reason}`),
  ];
}

export function formatRates({ right, wrong, menu }: Score): string {
  return [
    rateLine("Right", right, "in-scope lines got their own topic"),
    rateLine("Wrong", wrong, "in-scope lines got another topic"),
    rateLine("Menu", menu, "out-of-scope lines got the menu"),
  ].join("\n");
}

export function formatReport(score: Score): string {
  if (score.misses.length === 0) return formatRates(score);
  return [
    formatRates(score),
    "\nCommonest confusions (expected -> answered)",
    ...commonestConfusions(score.misses),
    "\nMisses",
    ...score.misses.toSorted((a, b) => a.topic.localeCompare(b.topic)).flatMap(explain),
  ].join("\n");
}
