import { entriesOf } from "../text/lists";
import { readWords } from "../text/read";
import { isDerived, isInflected, stemOf } from "../text/stems";

/** Named lists of comma-separated patterns. The notation is in docs/bot-matching.md. */
export type Concepts = Record<string, string>;

export type Step = { pattern: Pattern; gap: number; kind: "required" | "optional" | "forbidden" };

/** A word, or else any of the patterns that start it, followed by its steps. */
export type Pattern = {
  id: number;
  steps: Step[];
  /** The larger patterns that can begin with this one. */
  starts: Pattern[];
};

export const marks = { clauseStart: "^", clauseEnd: "$", question: "?", number: "#" };

const markKeys = new Set(Object.values(marks));
const gaps = new Map([
  ["~", 3],
  ["~~", 8],
]);

export function exactKey(word: string): string {
  return `=${word}`;
}

/** A pattern for any one of some names taken word for word, such as a game system's aliases. */
export function anyName(names: readonly string[]): string {
  return names
    .map((name) =>
      readWords(name)
        .map((word) => exactKey(word.text))
        .join(" "),
    )
    .join(",");
}

/** Compiles keyword patterns, sharing every repeated part so that it is looked for only once. */
export class Grammar {
  /** Single words, by stem, exact form or mark. */
  readonly words = new Map<string, Pattern>();
  size = 0;
  readonly #compiled = new Map<string, Pattern>();
  readonly #concepts: Concepts;

  constructor(concepts: Concepts) {
    this.#concepts = concepts;
    for (const name of Object.keys(concepts)) this.compile(name);
  }

  compile(source: string): Pattern {
    const pattern = this.#compiled.get(source) ?? this.#parse(source);
    this.#compiled.set(source, pattern);
    return pattern;
  }

  #parse(source: string): Pattern {
    if (source.includes(",")) return this.#choice(entriesOf(source));
    if (source.includes(" ")) return this.#sequence(source.split(/\s+/));
    if (source.includes("|")) return this.#choice(source.split("|"));
    if (/^[A-Z][A-Z_]*$/.test(source)) return this.#concept(source);
    if (source.includes("-")) return this.#sequence(source.split("-"));
    if (!source.startsWith("=") && isDerived(source)) {
      return this.#choice([exactKey(source), exactKey(`${source}s`)]);
    }
    return this.#word(source);
  }

  #concept(name: string): Pattern {
    const list = this.#concepts[name];
    if (list === undefined) throw new Error(`A keyword uses the unknown concept ${name}.`);
    return this.#choice(entriesOf(list));
  }

  #choice(sources: string[]): Pattern {
    return this.#add(sources.map((source) => this.compile(source)));
  }

  #sequence([opening = "", ...terms]: string[]): Pattern {
    const first = this.compile(opening);
    const steps = terms.flatMap((term, at) =>
      gaps.has(term) ? [] : [this.#step(term, gaps.get(terms[at - 1] ?? "") ?? 0)],
    );
    return this.#add([first], steps);
  }

  #step(term: string, gap: number): Step {
    if (term.startsWith("[")) {
      return { pattern: this.compile(term.slice(1, -1)), gap, kind: "optional" };
    }
    if (term.startsWith("!")) {
      return { pattern: this.compile(term.slice(1)), gap, kind: "forbidden" };
    }
    return { pattern: this.compile(term), gap, kind: "required" };
  }

  #word(source: string): Pattern {
    const key = markKeys.has(source) ? source : this.#keyOf(source);
    const pattern = this.words.get(key) ?? this.#add([]);
    this.words.set(key, pattern);
    return pattern;
  }

  #keyOf(source: string): string {
    const word = source.replace(/^=/, "");
    if (!/^[a-z\d.]+$/.test(word)) throw new Error(`"${source}" is not a keyword.`);
    return source !== word || isInflected(word) ? exactKey(word) : stemOf(word);
  }

  #add(openers: Pattern[], steps: Step[] = []): Pattern {
    const pattern = { id: this.size, steps, starts: [] };
    this.size += 1;
    for (const opener of openers) opener.starts.push(pattern);
    return pattern;
  }
}
