/** A word as typed, once case, accents and punctuation are gone. */
export type TypedWord = { text: string; clause: number; endsQuestion: boolean };

/** Things that are not words but mean one. */
const notations: [RegExp, string][] = [
  [/(?:https?:\/\/)?(?:www\.)?\b(?:dndbeyond\.com|ddb\.ac)\S*/g, " dndbeyond link "],
  [/https?:\/\/\S+/g, " link "],
  [/\b[\w.+-]{1,64}@[\w-]+\.[\w.]+/g, " email "],
  [/\b(a?)d ?[&n] ?d(?![a-z])/g, "$1dnd"],
  [/([a-z]{3})(\d(?:\.5)?e)\b/g, "$1 $2"],
  [/(?:[+−]|\B-|\b(?:plus|minus)) ?(?:[12]|one|two) ?days?\b|\([+−-][12]\)/g, " daytag "],
  [/\b\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\b|\b\d{1,2}:\d\d\b/g, " oclock "],
  [/\bw\/o\b/g, " without "],
  [/\b(how|want|need|where|trying|able|way) 2\b(?! more| player| seat)/g, "$1 to"],
  [/\b(anything|everything|any (?:day|night|system|platform|tone)) but\b/g, "$1 except"],
  [
    /\b(mon|tue|wed|thu|fri|sat|sun)([a-z]{0,6}) ?[-–] ?(?=mon|tue|wed|thu|fri|sat|sun)/g,
    "$1$2 to ",
  ],
  [/[👍🙏👌🙌❤]/gu, " thumbsup "],
  [/\bid (?=like|love|rather|prefer|want|be|really|just)/g, "i would "],
  [/\b1:1\b/g, "1on1"],
  [/\bvampire:/g, "vampire"],
  [/&/g, " and "],
];

const wordOrMark = /[\p{L}\p{N}]+(?:(?:'|(?<=\d)\.(?=\d))[\p{L}\p{N}]+)*|[.,;:!?\n]|\s[-–—]\s/gu;
const clauseOpeners = new Set(["but", "how"]);

export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/[’‘`ʼ]/g, "'")
    .replace(/[^\S\n]+/g, " ");
}

export function splitWords(text: string): TypedWord[] {
  const spelledOut = notations.reduce(
    (result, [notation, words]) => result.replace(notation, words),
    fold(text),
  );
  const words: TypedWord[] = [];
  let clause = 0;
  for (const piece of spelledOut.match(wordOrMark) ?? []) {
    const isWord = /^[\p{L}\p{N}]/u.test(piece);
    const previous = words.at(-1);
    if (!isWord || clauseOpeners.has(piece)) clause += 1;
    if (isWord) words.push({ text: piece, clause, endsQuestion: false });
    else if (piece === "?" && previous) previous.endsQuestion = true;
  }
  return words;
}
