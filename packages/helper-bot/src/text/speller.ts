import damerauLevenshtein from "damerau-levenshtein";

import { englishWords } from "./english";
import { possibleForms } from "./stems";

export type Speller = {
  knows: (typed: string) => boolean;
  /** The word or words meant by an unknown one; itself if nothing is near. */
  correct: (typed: string) => string[];
};

/** Between two equally near words, a keyword is the likelier. */
type Vocabulary = { keywords: string[]; otherWords: string[] };

type Spelling = { word: string; letters: number };

const shortestCorrected = 3;
const longestCorrected = 24;

/** What a slip costs beyond its errors. Swapped, doubled and dropped letters are the usual ones. */
const surcharge = { otherStart: 0.5, otherEnd: 0.12, strayLetter: 0.3, missingLetter: 0.1 };
const tieBreak = { notAKeyword: 0.45, rareKeyword: 0.25, notLonger: 0.05 };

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
  const isSwap = typed.letters === meant.letters && typed.word.length === meant.word.length;
  return (
    (typed.word[0] === meant.word[0] ? 0 : surcharge.otherStart) +
    (isSwap || typed.word.at(-1) === meant.word.at(-1) ? 0 : surcharge.otherEnd) +
    ((typed.letters & ~meant.letters) === 0 ? 0 : surcharge.strayLetter) +
    ((meant.letters & ~typed.letters) === 0 ? 0 : surcharge.missingLetter)
  );
}

/** The highest cost forgiven. Short words have many neighbours, names among them. */
function tolerance(typed: string, meant: string): number {
  if (typed.length === 3) {
    const isLikely =
      meant.length === 3 || meant.startsWith(typed.slice(0, 2)) || !/[aeiou]/.test(typed);
    return isLikely && meant.length >= 3 ? 1.25 : 0;
  }
  if (typed.length === 4) return meant.length < typed.length ? 1.05 : 1.25;
  if (typed.length === 5) return meant.length < typed.length ? 1.45 : 1.55;
  // People who spell by ear get the start of a word right.
  if (typed.length >= 10 || typed.slice(0, 4) === meant.slice(0, 4)) return 2.65;
  return typed.length === 6 || Math.max(typed.length, meant.length) < 8 ? 1.95 : 2.45;
}

/** Each word and its English forms, with how often the list mentions the word. */
function mentionsIn(words: string[]): Map<string, number> {
  const mentions = new Map<string, number>();
  for (const word of words) mentions.set(word, (mentions.get(word) ?? 0) + 1);
  for (const [word, count] of Array.from(mentions)) {
    // The word list lacks slang such as "admin", and its plural too.
    const forms =
      englishWords.has(word) || word.length < 4
        ? possibleForms(word).filter((form) => englishWords.has(form))
        : [`${word}s`];
    for (const form of forms) mentions.set(form, Math.max(count, mentions.get(form) ?? 0));
  }
  return mentions;
}

export function createSpeller(vocabulary: Vocabulary): Speller {
  const keywords = mentionsIn(vocabulary.keywords);
  const known = new Set([...keywords.keys(), ...mentionsIn(vocabulary.otherWords).keys()]);
  const shelves = new Map<string, Spelling[]>();
  for (const word of known) {
    const spelling = spellingOf(word);
    for (const label of [`${word[0]}${word.length}`, `${word.length}${word.at(-1)}`]) {
      const shelf = shelves.get(label) ?? [];
      shelf.push(spelling);
      shelves.set(label, shelf);
    }
  }

  /** One error leaves the first or the last letter alone; two are forgiven only after the first. */
  function shelvesNear(word: string, errors: 1 | 2): Spelling[][] {
    return Array.from({ length: 2 * errors + 1 }, (_, step) => word.length - errors + step)
      .flatMap((length) => [`${word[0]}${length}`, errors === 1 ? `${length}${word.at(-1)}` : ""])
      .map((label) => shelves.get(label) ?? []);
  }

  /** Settles ties: "campaing" is nearer to the much-used "campaign" than to "camping". */
  function rarity(word: string): number {
    const mentions = keywords.get(word);
    return mentions ? tieBreak.rareKeyword / mentions : tieBreak.notAKeyword;
  }

  function nearest(word: string, errors: 1 | 2): string | undefined {
    const typed = spellingOf(word);
    let best: string | undefined;
    let lowest = Infinity;
    for (const candidates of shelvesNear(word, errors)) {
      for (const meant of candidates) {
        if (hasMoreBitsThan(typed.letters & ~meant.letters, errors)) continue;
        if (hasMoreBitsThan(meant.letters & ~typed.letters, errors)) continue;
        const extra = surchargeFor(typed, meant);
        if (errors + extra > tolerance(word, meant.word)) continue;
        const oddness =
          extra + rarity(meant.word) + (meant.word.length > word.length ? 0 : tieBreak.notLonger);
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

  function correct(typed: string): string[] {
    const shortened = ["$1$1", "$1"].map((kept) => typed.replace(/([a-z])\1{2,}/g, kept));
    const stretchedWord = shortened.find((word) => known.has(word));
    if (stretchedWord) return [stretchedWord];
    if (typed.length < shortestCorrected || typed.length > longestCorrected) return [typed];
    if (!/^[a-z]+\d{0,2}$/.test(typed)) return [typed];
    const oneErrorAway = nearest(typed, 1);
    if (oneErrorAway) return [oneErrorAway];
    return runTogether(typed) ?? [nearest(typed, 2) ?? typed];
  }

  return { knows: (typed) => known.has(typed) || englishWords.has(typed), correct };
}
