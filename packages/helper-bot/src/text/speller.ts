import damerauLevenshtein from "damerau-levenshtein";

import { englishWords } from "./english";
import { possibleForms } from "./stems";

/** Gives the word or words that were meant: the typed word itself unless it is a near miss. */
export type Speller = (typed: string) => string[];

/** Between two equally near words, a keyword is the likelier. */
type Vocabulary = { keywords: string[]; otherWords: string[] };

type Spelling = { word: string; letters: number };

const shortestCorrected = 3;
const longestCorrected = 24;

/** What a slip costs beyond its errors. Swapped, doubled and dropped letters are the usual ones. */
const surcharge = { otherStart: 0.5, otherEnd: 0.12, strayLetter: 0.3, missingLetter: 0.1 };
const tieBreak = { notAKeyword: 0.35, notLonger: 0.05 };

/** One bit for each letter used: a cheap way to rule out most candidates. */
function spellingOf(word: string): Spelling {
  let letters = 0;
  for (let at = 0; at < word.length; at += 1) letters |= 1 << (word.charCodeAt(at) % 32);
  return { word, letters };
}

function hasMoreBitsThan(bits: number, most: number): boolean {
  let rest = bits;
  for (let dropped = 0; dropped < most; dropped += 1) rest &= rest - 1;
  return rest !== 0;
}

function surchargeFor(typed: Spelling, meant: Spelling): number {
  return (
    (typed.word[0] === meant.word[0] ? 0 : surcharge.otherStart) +
    (typed.word.at(-1) === meant.word.at(-1) ? 0 : surcharge.otherEnd) +
    ((typed.letters & ~meant.letters) === 0 ? 0 : surcharge.strayLetter) +
    ((meant.letters & ~typed.letters) === 0 ? 0 : surcharge.missingLetter)
  );
}

/** The highest cost forgiven. Short words have many neighbours, names among them. */
function tolerance(typed: string, meant: string): number {
  if (typed.length === 3) return meant.length < typed.length ? 0 : 1.25;
  if (typed.length === 4) return meant.length < typed.length ? 1.05 : 1.25;
  if (typed.length === 5) return meant.length < typed.length ? 1.45 : 1.55;
  // People who spell by ear get the start of a word right.
  if (typed.length >= 10 || typed.slice(0, 4) === meant.slice(0, 4)) return 2.65;
  return typed.length === 6 || Math.max(typed.length, meant.length) < 8 ? 1.95 : 2.45;
}

function withForms(words: string[]): Set<string> {
  return new Set(
    [...new Set(words)].flatMap((word) => [
      word,
      ...possibleForms(word).filter((form) => englishWords.has(form)),
      // The word list lacks the plurals of slang such as "admin".
      ...(englishWords.has(word) ? [] : [`${word}s`]),
    ]),
  );
}

export function createSpeller(vocabulary: Vocabulary): Speller {
  const keywords = withForms(vocabulary.keywords);
  const known = new Set([...keywords, ...withForms(vocabulary.otherWords)]);
  const byLength = Array.from({ length: longestCorrected }, (): Spelling[] => []);
  for (const word of known) byLength[word.length]?.push(spellingOf(word));

  function nearest(word: string, errors: number): string | undefined {
    const typed = spellingOf(word);
    let best: string | undefined;
    let lowest = Infinity;
    for (const candidates of byLength.slice(word.length - errors, word.length + errors + 1)) {
      for (const meant of candidates) {
        if (hasMoreBitsThan(typed.letters & ~meant.letters, errors)) continue;
        if (hasMoreBitsThan(meant.letters & ~typed.letters, errors)) continue;
        const extra = surchargeFor(typed, meant);
        if (errors + extra > tolerance(word, meant.word)) continue;
        const oddness =
          extra +
          (keywords.has(meant.word) ? 0 : tieBreak.notAKeyword) +
          (meant.word.length > word.length ? 0 : tieBreak.notLonger);
        if (oddness >= lowest || damerauLevenshtein(word, meant.word).steps > errors) continue;
        best = meant.word;
        lowest = oddness;
      }
    }
    return best;
  }

  function runTogether(typed: string): string[] | undefined {
    const shortestFirst = /^(?:my|to|no|dm|gm)/.test(typed) ? 2 : 3;
    for (let at = shortestFirst; at <= typed.length - 3; at += 1) {
      const halves = [typed.slice(0, at), typed.slice(at)];
      if (halves.every((half) => keywords.has(half))) return halves;
    }
    return undefined;
  }

  return (typed) => {
    if (known.has(typed) || englishWords.has(typed)) return [typed];
    const shortened = ["$1$1", "$1"].map((kept) => typed.replace(/([a-z])\1{2,}/g, kept));
    const stretchedWord = shortened.find((word) => known.has(word));
    if (stretchedWord) return [stretchedWord];
    if (typed.length < shortestCorrected || typed.length > longestCorrected) return [typed];
    if (!/^[a-z]+\d{0,2}$/.test(typed)) return [typed];
    const oneErrorAway = nearest(typed, 1);
    if (oneErrorAway) return [oneErrorAway];
    return runTogether(typed) ?? [nearest(typed, 2) ?? typed];
  };
}
