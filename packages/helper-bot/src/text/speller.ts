import damerauLevenshtein from "damerau-levenshtein";

import { englishWords } from "./english";
import { possibleForms } from "./stems";

/** Gives the word or words that were meant: the typed word itself unless it is a near miss. */
export type Speller = (typed: string) => string[];

type Candidate = { word: string; letters: number };

const shortestCorrected = 4;
const longestCorrected = 24;
const twoErrorsFrom = 8;

/** One bit for each letter used: a cheap way to rule out most candidates. */
function letterSet(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at += 1) letters |= 1 << (word.charCodeAt(at) % 32);
  return letters;
}

function hasMoreBitsThan(bits: number, most: number): boolean {
  let rest = bits;
  for (let dropped = 0; dropped < most; dropped += 1) rest &= rest - 1;
  return rest !== 0;
}

/** How unusual the slip is, in errors: swapped, doubled and dropped letters are the usual ones. */
function oddness(typed: string, typedLetters: number, { word, letters }: Candidate): number {
  const otherStart = typed[0] === word[0] ? 0 : 0.5;
  const otherEnd = typed.at(-1) === word.at(-1) ? 0 : 0.12;
  const strayLetter = (typedLetters & ~letters) === 0 ? 0 : 0.3;
  const missingLetter = (letters & ~typedLetters) === 0 ? 0 : 0.1;
  return otherStart + otherEnd + strayLetter + missingLetter;
}

/** Short words and names have many neighbours, so they are forgiven only the usual slips. */
function tolerance(typed: string, word: string): number {
  if (typed.length === shortestCorrected) return word.length < typed.length ? 0 : 1.25;
  if (typed.length === 5) return word.length < typed.length ? 1.35 : 1.55;
  if (Math.max(typed.length, word.length) < twoErrorsFrom || typed.length < 7) return 1.95;
  return typed.length < 10 ? 2.45 : 2.65;
}

export function createSpeller(keywords: Iterable<string>): Speller {
  const known = new Set<string>();
  for (const keyword of keywords) {
    known.add(keyword);
    for (const form of possibleForms(keyword)) if (englishWords.has(form)) known.add(form);
  }
  const byLength = Array.from({ length: longestCorrected + 3 }, (): Candidate[] => []);
  for (const word of known) byLength[word.length]?.push({ word, letters: letterSet(word) });

  function nearest(typed: string, errors: number): string | undefined {
    const letters = letterSet(typed);
    let best: string | undefined;
    let lowestCost = Infinity;
    for (const candidates of byLength.slice(typed.length - errors, typed.length + errors + 1)) {
      for (const candidate of candidates) {
        if (hasMoreBitsThan(letters & ~candidate.letters, errors)) continue;
        if (hasMoreBitsThan(candidate.letters & ~letters, errors)) continue;
        const slip = oddness(typed, letters, candidate);
        const allowed = Math.min(tolerance(typed, candidate.word), errors + 0.95);
        if (errors + slip > allowed) continue;
        const cost = damerauLevenshtein(typed, candidate.word).steps + slip;
        if (cost > allowed || cost >= lowestCost) continue;
        best = candidate.word;
        lowestCost = cost;
      }
    }
    return best;
  }

  function runTogether(typed: string): string[] | undefined {
    for (let at = 2; at <= typed.length - 3; at += 1) {
      const halves = [typed.slice(0, at), typed.slice(at)];
      const canStart = at > 2 || /^(?:my|to|no|dm|gm)/.test(typed);
      if (canStart && halves.every((half) => known.has(half))) return halves;
    }
    return undefined;
  }

  return (typed) => {
    if (known.has(typed) || englishWords.has(typed)) return [typed];
    if (typed.length > longestCorrected || !/^[a-z]+\d{0,2}$/.test(typed)) return [typed];
    const unstretched = ["$1$1", "$1"].map((kept) => typed.replace(/(.)\1{2,}/g, kept));
    const stretchedWord = unstretched.find((word) => known.has(word));
    if (stretchedWord) return [stretchedWord];
    if (typed.length < shortestCorrected) return [typed];
    const oneErrorAway = nearest(typed, 1);
    if (oneErrorAway) return [oneErrorAway];
    return runTogether(typed) ?? [nearest(typed, 2) ?? typed];
  };
}
