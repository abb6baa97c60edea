import { compounds, shorthand } from "./shorthand";
import type { Speller } from "./speller";
import { splitWords, type TypedWord } from "./split";

export type Word = TypedWord & { correctedFrom?: string };

/** People ask at the start or the end of a long message, so its middle is not read. */
const wordsReadAtEachEnd = 60;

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
    else joined.push({ ...word, text: compounds.get(word.text) ?? word.text });
  }
  return joined;
}

/** Turns a message into the plain, correctly spelt words that keywords are written in. */
export function readWords(text: string, spell: Speller = (typed) => [typed]): Word[] {
  const typedWords = splitWords(text);
  typedWords.splice(wordsReadAtEachEnd, Math.max(0, typedWords.length - 2 * wordsReadAtEachEnd));
  return joinCompounds(
    typedWords.flatMap((word) =>
      writtenOut(word.text).flatMap((typed) =>
        spell(typed).flatMap((meant): Word[] =>
          meant === typed
            ? [{ ...word, text: typed }]
            : writtenOut(meant).map((part) => ({ ...word, text: part, correctedFrom: typed })),
        ),
      ),
    ),
  );
}
