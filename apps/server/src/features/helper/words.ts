import { formatInZone, limits, toMillis, translator, type Instant } from "@tabletop/domain";
import { millisecondsInDay } from "date-fns/constants";

import en from "./en.json";

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key extends `${infer Base}_${string}`
      ? Base
      : Key
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

type Values = Record<string, string | number | string[]>;

const t = translator(en);

/** How many of the asker's things an answer lists before "and N more". */
export const mostListed = 5;

const daysWithoutYear = 180;

/** A text of `en.json`. Every text can quote `{{limits.…}}`; values are inserted as they are. */
export function say(key: KeysOf<typeof en>, values?: Values): string {
  return t(key, { limits, ...values });
}

export function sentences(...texts: string[]): string {
  return texts.join(" ");
}

/** A list between two lines of prose. `total` counts the items that were left out too. */
export function bulleted(intro: string, items: string[], total: number, outro: string): string {
  const more = total > items.length ? [say("more", { count: total - items.length })] : [];
  return [intro, ...[...items, ...more].map((line) => say("bullet", { line })), outro].join("\n");
}

/** A listing's full title. It is null for one that the asker may no longer see. */
export function gameName(title: string | null): string {
  return title === null ? say("unavailableListing") : say("title", { title });
}

/** Weekday, date and time in that zone, with the year when it is far off. */
export function timeName(instant: Instant, zone: string, now: number): string {
  const isNear = toMillis(instant) - now < daysWithoutYear * millisecondsInDay;
  return formatInZone(instant, zone, say(isNear ? "pattern.time" : "pattern.timeWithYear"));
}
