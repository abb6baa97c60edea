import { formatInZone, type FeedFilters } from "@tabletop/domain";
import type { GameSearch } from "@tabletop/helper-bot";

import { say } from "../words";

type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export function weekdayName(weekday: number): string {
  return say(`search.weekday.${weekday as Weekday}`);
}

function onWeekdays(weekdays: number[]): string {
  const names = weekdays.map(weekdayName);
  const last = names.pop() ?? "";
  return say("search.weekdays", { count: weekdays.length, others: names.join(", "), last });
}

/** "D&D 5e horror games using Roll20 on Friday" */
export function searchName(search: GameSearch, count = 0): string {
  const { system, tone, platform, weekdays, period } = search;
  const parts = [
    system,
    tone,
    say("search.games", { count }),
    platform && say("search.platform", { name: platform, context: platform }),
    weekdays && onWeekdays(weekdays),
    period && say(`search.period.${period}`),
  ];
  return parts.filter(Boolean).join(" ");
}

/** Adds the dates that "tonight" or "this weekend" was taken to mean. */
export function withDates(search: string, { from, to }: FeedFilters, zone: string): string {
  if (!from || !to) return search;
  const dates = new Set([from, to].map((end) => formatInZone(end, zone, say("pattern.day"))));
  return say("search.dated", { search, dates: [...dates] });
}

/** A question that the matcher reads as exactly this search, whatever was searched before. */
export function searchQuestion(search: GameSearch): string {
  return say("search.question", { search: searchName(search) });
}
