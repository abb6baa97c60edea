import { grammar } from "../keywords";
import type { Message } from "../patterns/message";
import { type Mention, mentionsOf, type Nameable } from "./mentions";

/** A stretch of time relative to now, which only the asker's clock and zone can place. */
export type SearchPeriod = "today" | "tonight" | "tomorrow" | "weekend";

export const everyWeekday = [1, 2, 3, 4, 5, 6, 7];
const weekend = [6, 7];

function option<Value>(value: Value, names: string): Nameable<Value> {
  return { value, names: grammar.compile(names) };
}

const weekdayOptions = [
  option([1], "monday|mon"),
  option([2], "tuesday|tue|tues"),
  option([3], "wednesday|wed|weds"),
  option([4], "thursday|thu|thur|thurs"),
  option([5], "friday|fri"),
  option([6], "saturday|sat"),
  option([7], "sunday|sun"),
  option([1, 2, 3, 4, 5], "weeknight|weekday"),
  option(weekend, "weekends|next-weekend|every-weekend"),
];

const periodOptions = [
  option<SearchPeriod>("today", "today|this-afternoon|this-morning"),
  option<SearchPeriod>("tonight", "tonight|this-evening"),
  option<SearchPeriod>("tomorrow", "tomorrow"),
  option<SearchPeriod>("weekend", "=weekend"),
];

/** The days between the ends of "Friday to Monday". */
function daysInRange(message: Message, from: Mention<number[]>, to?: Mention<number[]>): number[] {
  const [first] = from.value;
  const [last] = to?.value ?? [];
  const link = message.textAt(from.end, to?.start ?? from.end);
  if (!first || !last || !["to", "through"].includes(link)) return [];
  return everyWeekday.filter((day) => (day - first + 7) % 7 <= (last - first + 7) % 7);
}

export type DaysAsked = { wanted: number[]; refused: number[]; period?: SearchPeriod };

export function readDays(message: Message): DaysAsked {
  const days = mentionsOf(message, weekdayOptions);
  const periods = mentionsOf(message, periodOptions);
  const wanted = days.flatMap((day, at) =>
    day.isWanted ? [...day.value, ...daysInRange(message, day, days[at + 1])] : [],
  );
  const refused = days.flatMap((day) => (day.isWanted ? [] : day.value));
  if (periods.some(({ value, isWanted }) => value === "weekend" && !isWanted)) {
    refused.push(...weekend);
  }
  // "Saturday this weekend" asks for Saturday: a named day is the more exact of the two.
  const period = wanted.length > 0 ? undefined : periods.find(({ isWanted }) => isWanted)?.value;
  return { wanted, refused, period };
}
