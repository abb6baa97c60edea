import { feedFilters, type FeedFilters, formatInZone } from "@tabletop/domain";

import { i18n } from "../../lib/i18n";

export const filterNames = feedFilters.keyof().options;
export const weekdays = [1, 2, 3, 4, 5, 6, 7];

/** Drops whatever filters nothing, so that equal searches share their cached pages. */
export function activeOnly(filters: FeedFilters): FeedFilters {
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value,
    ),
  );
}

/** Each is read by itself, so that one mistyped value does not cost a link the others. */
export function filtersInAddress(params: Record<string, unknown>): FeedFilters {
  const read = filterNames.map((name) => feedFilters.safeParse({ [name]: params[name] }).data);
  return activeOnly(Object.assign({}, ...read));
}

export function withWeekdayToggled(chosen: number[], day: number): number[] {
  return weekdays.filter((one) => chosen.includes(one) !== (one === day));
}

export function weekdayName(day: number, length: "short" | "long"): string {
  // January 2024 began on a Monday.
  return formatInZone(Date.UTC(2024, 0, day), "UTC", i18n.t(`feed:weekdayPattern.${length}`));
}
