import { grammar } from "../keywords";
import type { Pattern } from "../patterns/grammar";
import type { Message, Span } from "../patterns/message";
import { englishWords } from "../text/english";

/** Something to filter by, and the words that name it. */
export type Nameable<Value> = { value: Value; names: Pattern };

export type Mention<Value> = Span & { value: Value; isWanted: boolean };

const filterInUse = grammar.compile("FILTER_IN_USE");
const filter = grammar.compile("FILTER");
const plainlyADay = grammar.compile("DAY");
const unwanted = grammar.compile("UNWANTED");
const notARefusal = grammar.compile("NOT_A_REFUSAL");
const connective = grammar.compile("CONNECTIVE|ANY_DAY|ANY_SYSTEM|ANY_PLATFORM|ANY_TONE");

function contains(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

function isWithin(message: Message, span: Span, pattern: Pattern): boolean {
  return message.find(pattern).some((outer) => contains(outer, span));
}

/** The "5e" of "VtM 5e" names nothing by itself. */
function isPartOfLongerName(message: Message, span: Span): boolean {
  return (
    !isWithin(message, span, plainlyADay) &&
    message.find(filter).some((other) => contains(other, span) && !contains(span, other))
  );
}

function isEverydayWord(message: Message, span: Span): boolean {
  return (
    englishWords.has(message.textAt(span.start, span.end)) &&
    ![plainlyADay, filterInUse, unwanted].some((pattern) => isWithin(message, span, pattern)) &&
    !holdsOnlyFilters(message)
  );
}

function isRefused(message: Message, span: Span): boolean {
  const harmless = message.positionsOf(notARefusal);
  return message
    .find(unwanted)
    .some((refusal) => contains(refusal, span) && !harmless.includes(refusal.start));
}

export function holdsOnlyFilters(message: Message): boolean {
  const covered = [filter, connective, unwanted].flatMap((part) => message.positionsOf(part));
  return new Set(covered).size === message.words.length;
}

/** Where a message names any of the options, in reading order. */
export function mentionsOf<Value>(message: Message, options: Nameable<Value>[]): Mention<Value>[] {
  return options
    .flatMap(({ value, names }) => message.find(names).map((span) => ({ ...span, value })))
    .filter((span) => !isPartOfLongerName(message, span) && !isEverydayWord(message, span))
    .map((span) => ({ ...span, isWanted: !isRefused(message, span) }))
    .sort((a, b) => a.start - b.start);
}
