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
const mostFillers = 3;
const owners = new Set(["my", "our"]);
const nowhere: readonly Span[] = [];

function isAmong(spans: readonly Span[], start: number, end: number): boolean {
  return spans.some((span) => span.start === start && span.end === end);
}

function union(spans: readonly Span[], more: readonly Span[]): readonly Span[] {
  if (spans.length === 0) return more;
  if (more.length === 0) return spans;
  return spans.concat(more.filter(({ start, end }) => !isAmong(spans, start, end)));
}

/** A message's words, ready to be asked where any pattern of a grammar occurs. */
export class Message {
  readonly words: readonly Word[];
  /** By pattern id. */
  readonly #found: (readonly Span[] | undefined)[];
  /** By pattern id, the openers worth trying; unset where the message lacks every first word. */
  readonly #openers: (Pattern[] | undefined)[];
  /** For each position, how many words before it are not fillers. */
  readonly #solidBefore = [0];

  constructor(words: readonly Word[], grammar: Grammar) {
    this.words = words;
    this.#found = Array(grammar.size);
    this.#openers = Array(grammar.size);
    const note = (key: string, start: number, end: number): void => {
      const pattern = grammar.words.get(key);
      if (!pattern) return;
      const span = { start, end, positions: start < end ? [start] : [] };
      const earlier = this.#found[pattern.id];
      this.#found[pattern.id] = earlier ? [...earlier, span] : [span];
      if (!earlier) this.#offerToLarger(pattern);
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
    return (this.#found[pattern.id] ??= this.#search(pattern));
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

  #offerToLarger(opener: Pattern): void {
    for (const larger of opener.starts) {
      const others = this.#openers[larger.id];
      if (others) others.push(opener);
      else {
        this.#openers[larger.id] = [opener];
        this.#offerToLarger(larger);
      }
    }
  }

  #search(pattern: Pattern): readonly Span[] {
    let spans = nowhere;
    for (const opener of this.#openers[pattern.id] ?? []) spans = union(spans, this.find(opener));
    for (const step of pattern.steps) {
      if (spans.length === 0) break;
      spans = this.#extend(spans, step);
    }
    return spans;
  }

  #extend(spans: readonly Span[], { pattern, gap, kind }: Step): readonly Span[] {
    const nextSpans = this.find(pattern);
    if (nextSpans.length === 0) return kind === "required" ? nowhere : spans;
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
    // "My" and "my place" share a word when a pattern asks for "my SEAT".
    const sharesWord = next.end > span.end && owners.has(this.words[next.start]?.text ?? "");
    if (next.start < span.end - Number(sharesWord)) return false;
    if (next.start > span.end + gap + mostFillers) return false;
    const between = (this.#solidBefore[next.start] ?? 0) - (this.#solidBefore[span.end] ?? 0);
    return between <= gap && this.words[span.start]?.clause === this.words[next.end - 1]?.clause;
  }
}
