import { tzOffset } from "@date-fns/tz";
import type { DateTimeFormat } from "@formatjs/intl-datetimeformat";
import { millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";

import { hostZone } from "./host-zone";
import "./install-zone-rules";

const shippedRules = Intl.DateTimeFormat as unknown as typeof DateTimeFormat;

/** A zone's name in its proper case, or null when the rules don't know it. */
export function zoneName(typed: string): string | null {
  // `Intl` also takes bare offsets, which would ignore clock changes.
  if (!/^[a-z]/i.test(typed)) return null;
  try {
    return new Intl.DateTimeFormat("en", { timeZone: typed }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** A zone's name as people read it. */
export function zoneLabel(zone: string): string {
  return zone.replaceAll("_", " ");
}

/** The zones worth offering in a list: places, and UTC. */
export function zoneNames(): string[] {
  const places = Object.keys(shippedRules.tzData).filter(
    (zone) => zone.includes("/") && !zone.startsWith("Etc/"),
  );
  return [...places.sort(), "UTC"];
}

function lookUpOffset(zone: string, instant: number): number {
  return Math.round(tzOffset(zone, new Date(instant)) * millisecondsInMinute);
}

const offsetsAtWeekStart = new Map<string, number>();

function offsetAtWeekStart(zone: string, week: number): number {
  const key = `${zone} ${week}`;
  const offset = offsetsAtWeekStart.get(key) ?? lookUpOffset(zone, week * millisecondsInWeek);
  offsetsAtWeekStart.set(key, offset);
  return offset;
}

/** Milliseconds by which the zone's clocks are ahead of UTC at that instant. */
export function zoneOffset(zone: string, instant: number): number {
  // A look-up is slow, and no zone changes its clocks and back within one week.
  const week = Math.floor(instant / millisecondsInWeek);
  const offset = offsetAtWeekStart(zone, week);
  return offset === offsetAtWeekStart(zone, week + 1) ? offset : lookUpOffset(zone, instant);
}

shippedRules.__setDefaultTimeZone(zoneName(hostZone) ?? "UTC");
