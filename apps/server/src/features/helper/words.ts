import { formatInZone, limits, wallTimeAt, type Instant } from "@tabletop/domain";

import { translator } from "../../translator";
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

/** Weekday, date and time in that zone, with the year unless it is this one. */
export function timeName(instant: Instant, zone: string, now: number): string {
  const isThisYear = wallTimeAt(instant, zone).year === wallTimeAt(now, zone).year;
  return formatInZone(instant, zone, say(isThisYear ? "pattern.time" : "pattern.timeWithYear"));
}
