import { wordsOf } from "../text/lists";
import type { Word } from "../text/read";
import { stemOf } from "../text/stems";
import { exactKey, type Grammar, marks, type Pattern, type Step } from "./grammar";

/** The words from `start` up to but not including `end`; `positions` leaves out those skipped. */
export type Span = { start: number; end: number; positions: number[] };

/** Words that may stand between any two words of a pattern. */
const fillers = new Set(
  wordsOf(`
    the a an this that these those some any all just really even ever actually please also still
    own whole entire little damn stupid dumb fucking freaking bloody literally simply already
    currently accidentally completely totally quickly always suddenly somehow kinda like maybe
  `),
);
const nowhere: readonly Span[] = [];

function isAmong(spans: Span[], start: number, end: number): boolean {
  return spans.some((span) => span.start === start && span.end === end);
}

/** A message's words, ready to be asked where any pattern of a grammar occurs. */
export class Message {
  readonly words: readonly Word[];
  readonly #found = new Map<Pattern, readonly Span[]>();
  /** Set for the patterns whose first word is in the message; the others cost one look-up. */
  readonly #possible: Uint8Array;
  /** For each position, how many words before it are not fillers. */
  readonly #solidBefore = [0];

  constructor(words: readonly Word[], grammar: Grammar) {
    this.words = words;
    this.#possible = new Uint8Array(grammar.size);
    const note = (key: string, start: number, end: number): void => {
      const pattern = grammar.words.get(key);
      if (!pattern) return;
      const span = { start, end, positions: start < end ? [start] : [] };
      this.#found.set(pattern, [...(this.#found.get(pattern) ?? []), span]);
      this.#allow(pattern);
    };
    let solid = 0;
    words.forEach(({ text, clause, endsQuestion }, at) => {
      note(stemOf(text), at, at + 1);
      note(exactKey(text), at, at + 1);
      if (/^\d+$/.test(text)) note(marks.number, at, at + 1);
      if (endsQuestion) note(marks.question, at + 1, at + 1);
      if (words[at - 1]?.clause !== clause) note(marks.clauseStart, at, at);
      if (words[at + 1]?.clause !== clause) note(marks.clauseEnd, at + 1, at + 1);
      if (!fillers.has(text)) solid += 1;
      this.#solidBefore.push(solid);
    });
  }

  find(pattern: Pattern): readonly Span[] {
    if (!this.#possible[pattern.id]) return nowhere;
    const spans = this.#found.get(pattern) ?? this.#search(pattern);
    this.#found.set(pattern, spans);
    return spans;
  }

  has(pattern: Pattern): boolean {
    return this.find(pattern).length > 0;
  }

  positionsOf(pattern: Pattern): number[] {
    return this.find(pattern).flatMap((span) => span.positions);
  }

  textAt(start: number, end: number): string {
    return this.words
      .slice(start, end)
      .map((word) => word.text)
      .join(" ");
  }

  #allow(pattern: Pattern): void {
    if (this.#possible[pattern.id]) return;
    this.#possible[pattern.id] = 1;
    for (const larger of pattern.starts) this.#allow(larger);
  }

  #search(pattern: Pattern): readonly Span[] {
    if (pattern.kind === "word") return nowhere;
    if (pattern.kind === "choice") {
      const spans: Span[] = [];
      for (const option of pattern.options) {
        for (const span of this.find(option)) {
          if (!isAmong(spans, span.start, span.end)) spans.push(span);
        }
      }
      return spans;
    }
    let spans = this.find(pattern.first);
    for (const step of pattern.steps) {
      if (spans.length === 0) break;
      spans = this.#extend(spans, step);
    }
    return spans;
  }

  #extend(spans: readonly Span[], { pattern, gap, kind }: Step): readonly Span[] {
    const nextSpans = this.find(pattern);
    if (kind === "forbidden") {
      return spans.filter((span) => !nextSpans.some((next) => this.#follows(span, next, gap)));
    }
    const extended = kind === "optional" ? [...spans] : [];
    for (const span of spans) {
      for (const next of nextSpans) {
        if (!this.#follows(span, next, gap) || isAmong(extended, span.start, next.end)) continue;
        const positions = [...span.positions, ...next.positions];
        extended.push({ start: span.start, end: next.end, positions });
      }
    }
    return extended;
  }

  #follows(span: Span, next: Span, gap: number): boolean {
    if (next.start < span.end || next.start > span.end + gap + 3) return false;
    const between = (this.#solidBefore[next.start] ?? 0) - (this.#solidBefore[span.end] ?? 0);
    return between <= gap && this.words[span.start]?.clause === this.words[next.end - 1]?.clause;
  }
}
