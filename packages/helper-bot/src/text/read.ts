import { compounds, shorthand } from "./shorthand";
import type { Speller } from "./speller";
import { splitWords, type TypedWord } from "./split";

export type Word = TypedWord & { correctedFrom?: string };

/** People ask at the start or the end of a long message, so its middle is not read. */
const wordsReadAtEachEnd = 60;
/** Correcting is the slow step, and a message with more unknown words is not in English. */
const mostCorrections = 12;

function writtenOut(text: string): string[] {
  const bare = text.replaceAll("'", "");
  const long = shorthand.get(text) ?? shorthand.get(bare);
  return long?.split(" ") ?? [text.endsWith("'s") ? bare.slice(0, -1) : bare];
}

function joinCompounds(words: Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const previous = joined.at(-1);
    const pair = previous?.clause === word.clause && compounds.get(`${previous.text} ${word.text}`);
    if (pair) joined[joined.length - 1] = { ...word, text: pair };
    else joined.push(word);
  }
  return joined;
}

/** Turns a message into the plain, correctly spelt words that keywords are written in. */
export function readWords(text: string, speller?: Speller): Word[] {
  const typedWords = splitWords(text);
  typedWords.splice(wordsReadAtEachEnd, Math.max(0, typedWords.length - 2 * wordsReadAtEachEnd));
  const words: Word[] = [];
  let correctionsLeft = mostCorrections;
  for (const { text: written, clause, endsQuestion } of typedWords) {
    for (const typed of writtenOut(written)) {
      const isUnknown = speller && correctionsLeft > 0 && !speller.knows(typed);
      if (isUnknown) correctionsLeft -= 1;
      for (const meant of isUnknown ? speller.correct(typed).flatMap(writtenOut) : [typed]) {
        const correctedFrom = meant === typed ? undefined : typed;
        words.push({ text: meant, clause, endsQuestion, correctedFrom });
      }
    }
  }
  return joinCompounds(words);
}
